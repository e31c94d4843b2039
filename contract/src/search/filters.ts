import Big from 'big.js';
import { object, type InferType } from 'yup';
import { choice, decimal, money, text, wholeNumber, yesNo, zip } from '../core/fields';
import { formatMoney, parseMoney } from '../core/money';
import { state, STATE_NAMES } from '../core/states';
import { countOf, dotted, formatNumber, valuesOf } from '../core/words';
import { PROPERTY_TYPES } from '../listings/listing';
import { MAX_ROOMS } from '../listings/listing-input';
import { area, bounds } from '../map/geometry';

export const MAX_SEARCH_CHARACTERS = 300;
const MAX_PLACES = 20;
const BELOW_MINIMUM = 'The maximum is below the minimum.';

function isOrderedRange(min: unknown, max: unknown): boolean {
  const [low, high] = [min, max].map((bound) => typeof bound === 'string' && parseMoney(bound));
  return !low || !high || new Big(low).lte(high);
}

/** What a search asks of a home. A saved search keeps exactly these. */
export const searchFilters = object({
  /** A town, borough or neighborhood, or several places: "Back Bay; Portland, ME; 02139". */
  city: text(MAX_SEARCH_CHARACTERS).test(
    'places',
    `Name at most ${MAX_PLACES} places.`,
    (places) => !places || places.split(';').length <= MAX_PLACES,
  ),
  state,
  zip,
  /** A street address or an MLS number. */
  address: text(MAX_SEARCH_CHARACTERS),
  bounds,
  /** Drawn on the map. */
  area,
  minPrice: money,
  maxPrice: money.test('order', BELOW_MINIMUM, (maxPrice, { parent }) =>
    isOrderedRange((parent as { minPrice: unknown }).minPrice, maxPrice),
  ),
  minBeds: wholeNumber(0, MAX_ROOMS),
  minBaths: decimal(0, MAX_ROOMS),
  type: choice(valuesOf(PROPERTY_TYPES)),
  minSquareFeet: wholeNumber(0, 1_000_000),
  maxSquareFeet: wholeNumber(1, 1_000_000).test(
    'order',
    BELOW_MINIMUM,
    (most, { parent }) =>
      !most || !(Number((parent as { minSquareFeet: unknown }).minSquareFeet) > most),
  ),
  maxMonthlyFees: money,
  minParking: wholeNumber(0, 1000),
  maxDaysListed: wholeNumber(1, 3650),
  hasPriceCut: yesNo,
  openThisWeekend: yesNo,
});
export type SearchFilters = InferType<typeof searchFilters>;

/** Only a name typed with no capitals gets them, since "Manchester-by-the-Sea" is right as it is. */
function capitalized(city: string): string {
  return city === city.toLowerCase()
    ? city.replace(/(^| )[a-z]/g, (first) => first.toUpperCase())
    : city;
}

/** "Portland, ME", "02139" or "Maine". Empty when no place is named. */
export function describePlace({ address, city, state, zip }: SearchFilters): string {
  const town = city
    ? [city.split(/; */).map(capitalized).join('; '), state].filter(Boolean).join(', ')
    : state && STATE_NAMES[state];
  return [address, town, zip].filter(Boolean).join(' ');
}

/** "$400K" or "$1.25M", where that is exact. */
function formatRoundMoney(amount: string): string {
  const dollars = new Big(amount);
  const [unit, step, letter] = dollars.gte(1e6) ? [1e6, 1e4, 'M'] : [1e3, 1e3, 'K'];
  const isRound = dollars.gte(unit) && dollars.mod(step).eq(0);
  return isRound ? `$${dollars.div(unit).toString()}${letter}` : formatMoney(amount);
}

export function describePrice({ minPrice, maxPrice }: SearchFilters): string {
  if (minPrice && maxPrice) return `${formatRoundMoney(minPrice)}–${formatRoundMoney(maxPrice)}`;
  if (minPrice) return `From ${formatMoney(minPrice)}`;
  return maxPrice ? `Up to ${formatMoney(maxPrice)}` : '';
}

function describeRooms({ minBeds, minBaths }: SearchFilters): string {
  return dotted(minBeds ? `${minBeds}+ bd` : null, minBaths ? `${minBaths}+ ba` : null);
}

function describeSize({ minSquareFeet, maxSquareFeet }: SearchFilters): string {
  const [least, most] = [minSquareFeet, maxSquareFeet].map((size) => size && formatNumber(size));
  if (least) return most ? `${least}–${most} sq ft` : `${least}+ sq ft`;
  return most ? `Up to ${most} sq ft` : '';
}

function describeFees({ maxMonthlyFees }: SearchFilters): string {
  if (!maxMonthlyFees) return '';
  return maxMonthlyFees === '0' ? 'No fees' : `Fees up to ${formatMoney(maxMonthlyFees)}`;
}

export const OPEN_THIS_WEEKEND = 'Open this weekend';

type InForce = [words: string, ...names: (keyof SearchFilters)[]];

/** All that narrows a search but the search box, each with the filters that it stands for. */
export function filtersInForce(filters: SearchFilters): InForce[] {
  const { type, minParking, maxDaysListed } = filters;
  const all: InForce[] = [
    [filters.area ? 'Drawn area' : '', 'area'],
    [filters.bounds ? 'Map area' : '', 'bounds'],
    [describePrice(filters), 'minPrice', 'maxPrice'],
    [describeRooms(filters), 'minBeds', 'minBaths'],
    [type ? PROPERTY_TYPES[type] : '', 'type'],
    [describeSize(filters), 'minSquareFeet', 'maxSquareFeet'],
    [describeFees(filters), 'maxMonthlyFees'],
    [minParking ? `${minParking}+ parking` : '', 'minParking'],
    [maxDaysListed ? `Listed within ${countOf(maxDaysListed, 'day')}` : '', 'maxDaysListed'],
    [filters.hasPriceCut ? 'Price cut' : '', 'hasPriceCut'],
    [filters.openThisWeekend ? OPEN_THIS_WEEKEND : '', 'openThisWeekend'],
  ];
  return all.filter(([words]) => words);
}

/** "Boston, MA · Up to $600,000 · 3+ bd · Condo" */
export function describeFilters(filters: SearchFilters): string {
  const others = filtersInForce(filters).map(([words]) => words);
  return dotted(describePlace(filters), ...others) || 'All homes';
}

/** A filter's name in the app's address. Tabs take a parameter named `state` for their own, and crash. */
export const searchParamOf = (filter: string): string =>
  filter === 'state' ? 'stateCode' : filter;

/** The app's route that runs this search. */
export function searchRoute(filters: SearchFilters): `/buyer?${string}` {
  const given = valuesOf<keyof SearchFilters>(searchFilters.fields).flatMap((name) =>
    filters[name] == null ? [] : [`${searchParamOf(name)}=${encodeURIComponent(filters[name])}`],
  );
  return given.length > 0 ? `/buyer?${given.join('&')}` : '/buyer?sort=newest';
}
