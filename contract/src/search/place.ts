import { parseState } from '../core/states';
import { describePlace, type SearchFilters } from './filters';

export type Place = Required<Pick<SearchFilters, 'city' | 'state' | 'zip' | 'address'>>;

export const ANYWHERE: Place = { city: null, state: null, zip: null, address: null };
const MOST_WORDS_IN_A_STATE = 2;

const LAST_ZIP = /(?:^|\s)(\d{5})(?:[- ]\d{4})?$/;
const ONLY_ZIPS = /^\d{5}( \d{5})+$/;
const STREET_ADDRESS = /^(lot )?\d[\w/-]* +(?!and\b|or\b)\d*[a-z]/i;
const MLS_NUMBER = /^(mls\W*\w*\d|#?[a-z]{1,4}-?\d{4,}|#?\d{6,})\w*$/i;
const SEPARATOR = /[,;]| (?:and|or|&) /i;

/** Only the served states count as states, since Port Washington is a town in New York. */
function parseOne(part: string, servedStates: readonly string[]): Place {
  const zip = /^\d+$/.exec(part)?.[0] ?? LAST_ZIP.exec(part)?.[1] ?? null;
  const words = zip === part ? [] : part.replace(LAST_ZIP, '').split(' ').filter(Boolean);
  for (let count = MOST_WORDS_IN_A_STATE; count > 0; count -= 1) {
    const state = parseState(words.slice(-count).join(' '));
    if (state && servedStates.includes(state))
      return { ...ANYWHERE, zip, state, city: words.slice(0, -count).join(' ') || null };
  }
  return { ...ANYWHERE, zip, city: words.join(' ') || null };
}

const stateCodeIn = (part = ''): string | null =>
  /^[a-z]{2}( [\d-]+)?$/i.test(part.replace(/\./g, ''))
    ? parseState(part.replace(LAST_ZIP, ''))
    : null;

function parseList(text: string, servedStates: readonly string[]): Place[] {
  const parts = text
    .split(SEPARATOR)
    .map((part) => part.trim())
    .flatMap((part) => (ONLY_ZIPS.test(part) ? part.split(' ') : part || []));
  const places: Place[] = [];
  for (const [index, part] of parts.entries()) {
    // The first half of "New York, NY" is no state.
    const isTown = stateCodeIn(parts[index + 1]) && parseState(part);
    const place = isTown ? { ...ANYWHERE, city: part } : parseOne(part, servedStates);
    const state = place.city ? stateCodeIn(part) : place.state;
    const before = places.at(-1);
    if (state && before?.city && !before.state) Object.assign(before, { state, zip: place.zip });
    else places.push(place);
  }
  return places.map((place) => (place.zip ? { ...ANYWHERE, zip: place.zip } : place));
}

/** Among other places, a state alone is taken for the town of its name, as "New York" is. */
const nameOf = ({ city, state, zip }: Place): string =>
  zip ?? (city ? [city, state].filter(Boolean).join(', ') : describePlace({ state }));

/**
 * Reads a search box: "02139", "portland maine", "Vermont", "Cambridge, Somerville or 02144",
 * "48 Linden Row" or an MLS number.
 */
export function parsePlace(typed: string, servedStates: readonly string[]): Place {
  const text = typed.trim().replace(/\s+/g, ' ');
  if (MLS_NUMBER.test(text)) return { ...ANYWHERE, address: text };
  if (STREET_ADDRESS.test(text)) {
    const address = text
      .replace(/(\d{5})-\d{4}$/, '$1')
      .replace(/, ?([a-z ]+?)( \d{5})?$/i, (all, last: string, zip: string = '') =>
        parseState(last) ? `, ${parseState(last)}${zip}` : all,
      );
    return { ...ANYWHERE, address };
  }
  const places = parseList(text, servedStates);
  if (places.length <= 1) return places[0] ?? ANYWHERE;
  return { ...ANYWHERE, city: [...new Set(places.map(nameOf))].join('; ') };
}

/** Parts a search box into the places that are settled and the one that is being typed. */
export function splitLastPlace(typed: string, servedStates: readonly string[]): [string, string] {
  const places = parseList(typed, servedStates);
  const last = places.pop();
  // "Ma" may be the start of Manchester as well as a state.
  const start = last?.city ?? last?.zip ?? typed.split(SEPARATOR).at(-1) ?? '';
  return [places.map(nameOf).join('; '), start.trim()];
}
