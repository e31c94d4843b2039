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

/** "2.000" is two thousand to some programs and two to others. */
export const toArea = (cell: string): string | number =>
  /^\d+\.\d{3}\b(?![.,])/.test(cell) ? NaN : plainNumber(cell.replace(/ ?(sq\.? ?ft\.?|sf)$/i, ''));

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

/** "12 Elm St, Cambridge, MA 02139" in its parts. Anything else is all street. */
export function splitAddress(cell: string): {
  street: string;
  city?: string;
  state?: string;
  zip?: string;
} {
  const [tail = '', city, state = '', zip] =
    /, ?([^,]{1,80}), ?([a-z. ]{2,20}?),? ?(\d{5}(?:-\d{4})?)?(?:,? USA?)?$/i.exec(cell) ?? [];
  return parseState(state)
    ? { street: cell.slice(0, -tail.length), city, state, zip }
    : { street: cell };
}
