// Each of these puts a cell in the form that the listing's own input rules take. A cell that it
// does not recognize passes through, and those rules refuse it.
import { parseState } from '@open-house/contract/core/states';
import { withoutFraction } from '@open-house/contract/listings/fractions';

export const isBlank = (cell: string): boolean =>
  /^([-–—?]*|#?n\/?a|null|nan|unknown|tbd)$/i.test(cell);

/** "1,076", "1 076", "2,5" and "1.250.000,00" become plain. "1.076" stays as it is. */
export function plainNumber(cell: string): string {
  const digits = cell.replace(/(?<=\d)[ '’](?=\d{3}\b)/g, '');
  if (/^\d{1,3}(,\d{3})+(\.\d+)?$/.test(digits)) return digits.replaceAll(',', '');
  const hasDecimalComma = /^(\d+(\.\d{3})*,\d+|\d{1,3}(\.\d{3}){2,})$/.test(digits);
  return hasDecimalComma ? digits.replaceAll('.', '').replace(',', '.') : digits;
}

export const toPrice = (cell: string): string =>
  plainNumber(cell.replace(/ ?(USD|US\$|\$) ?/i, '')).replace(/(\.\d\d)0{2,}$/, '$1');

export function toArea(cell: string): string | number {
  // Matrix marks a figure that comes from the tax roll with "¤".
  const figure = cell.replace(/^[¤~±] ?| ?(sq\.? ?ft\.?|sf)$/gi, '');
  // "2.000" is two thousand to some programs and two to others.
  return /^\d+\.\d{3}$/.test(figure) ? NaN : plainNumber(figure);
}

const SQUARE_FEET_PER_ACRE = 43_560;
const ACRES = / ?ac(res?)?\.?$/i;

export const fromAcres = (cell: string): number =>
  Math.round(Number(plainNumber(cell.replace(ACRES, ''))) * SQUARE_FEET_PER_ACRE);

/** A bare figure too small for square feet may be acres or a placeholder, and is left unknown. */
export function toLotArea(cell: string): number | null {
  if (ACRES.test(cell)) return fromAcres(cell);
  const area = Math.round(Number(toArea(cell)));
  return area < 100 ? null : area;
}

export const toCoordinate = (cell: string): string => cell.replace('−', '-').replace(',', '.');

export const toBeds = (cell: string): string =>
  /^studio$/i.test(cell) ? '0' : plainNumber(cell.replace(/ ?(bed(room)?s?|bds?|br)$/i, ''));

export function toBaths(cell: string): string {
  // "2F 1H", "2 full, 1 half", and "2.1", as listing services write two and a half.
  const [, full, half] =
    /^(\d+) ?f(?:ull)?\W*(?:(\d+) ?h(?:alf)?)?$/i.exec(cell) ?? /^(\d+)\.([12])$/.exec(cell) ?? [];
  if (full) return String(Number(full) + Number(half ?? 0) / 2);
  return plainNumber(withoutFraction(cell.replace(/ ?(bath(room)?s?|ba)$/i, '')));
}

/** A spreadsheet takes an identifier for a number: 72439340 becomes "72,439,340" or "72439340.0". */
export const toIdentifier = (cell: string): string =>
  plainNumber(cell.replace(/^['#] ?/, '')).replace(/^(\d+)\.00?$/, '$1');

/** And it drops the leading zero of a New England ZIP. */
export const toZip = (cell: string): string =>
  toIdentifier(cell).replace(/^[1-9]\d{3}([- ]?\d{4})?$/, '0$&');

/** A yes or a no, or an amount such as a monthly fee. */
export function toFlag(cell: string): boolean | string {
  if (/^(y|yes|t|true|x)$/i.test(cell)) return true;
  if (/^(n|no|f|false|none)$/i.test(cell)) return false;
  return /^\$?\d/.test(cell) ? /[1-9]/.test(cell) : cell;
}

interface AddressParts {
  street: string;
  city?: string;
  state?: string;
  zip?: string;
}

// With no comma before the state it takes a ZIP, or "Oak Ct" would be in Connecticut.
const TOWN_ENDINGS = [
  /, ?([^,]{1,80}), ?([a-z. ]{2,20}?),? ?(\d{5}(?:-\d{4})?)?(?:,? USA?)?$/i,
  /, ?([^,\d#]{1,80}) ([a-z]{2}),? (\d{5}(?:-\d{4})?)(?:,? USA?)?$/i,
];

/** "12 Elm St, Cambridge, MA 02139" in its parts. Anything else is all street. */
export function splitAddress(cell: string, knownCity = ''): AddressParts {
  // "12 Elm St Cambridge MA 02139" can be split only by one who knows the town.
  const at = knownCity ? cell.toLowerCase().lastIndexOf(` ${knownCity.toLowerCase()}`) : -1;
  const [before, after] = [cell.slice(0, at), cell.slice(at)];
  if (before.endsWith(',') && after.length === knownCity.length + 1 && at > 0)
    return { street: before.slice(0, -1) };
  const marked = at > 0 && /\d{5}/.test(after) ? `${before.replace(/,$/, '')},${after}` : cell;
  for (const whole of new Set([cell, marked]))
    for (const ending of TOWN_ENDINGS) {
      const [tail = '', city, state = '', zip] = ending.exec(whole) ?? [];
      if (parseState(state)) return { street: whole.slice(0, -tail.length), city, state, zip };
    }
  return { street: cell };
}

/** "Brooklyn, NY 11215", as some files have it under City or State. */
export const splitPlace = (cell: string): Omit<AddressParts, 'street'> => splitAddress(`, ${cell}`);
