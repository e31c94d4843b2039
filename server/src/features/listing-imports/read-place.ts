import { unitOf } from '../listings/street-address';
import { splitAddress, splitPlace, toZip } from './cells';
import { hasLetters } from './column-values';
import type { Facts } from './facts';
import type { RowReader } from './row-reader';
import { RULES } from './rules';

const STREET_PARTS = [
  'streetNumber',
  'streetDirection',
  'streetName',
  'streetSuffix',
  'streetDirectionAfter',
] as const;

function withUnit(street: string, unit: string): string {
  const number = unit.replace(/^(#|(unit|apt)\b\.?) ?/i, '');
  const words = (text: string): string =>
    ` ${text.toLowerCase().replace('#', ' ').replace('-', '')}`;
  const isThere = unitOf(street) || words(street).endsWith(words(number));
  return street && number && !isThere ? `${street} #${number}` : street;
}

/** A bare number is a service's own code for a street or a town. */
const inWords = (cell: string): string | number => (hasLetters(cell) ? cell : NaN);

/** A column of numbers with a blank in it comes out of many data tools as "410.0". */
const asWhole = (cell: string): string => cell.replace(/^(\d+)\.0$/, '$1');

export function readPlace(row: RowReader): Facts {
  const [city, state] = [row.text('city'), row.text('state')];
  const [inCity, inState] = [splitPlace(city), splitPlace(state)];
  const parts = STREET_PARTS.map((part) => asWhole(row.text(part))).filter(Boolean);
  const whole = splitAddress(
    row.text('address') || (row.text('streetName') && parts.join(' ')),
    city,
  );
  const spelledOut = [inState, inCity, whole].find((place) => place.state);
  return {
    address: row.value(
      'address',
      RULES.address,
      inWords,
      withUnit(whole.street, asWhole(row.text('unit'))),
    ),
    city: row.value('city', RULES.city, inWords, inCity.city ?? (city || spelledOut?.city)),
    state: row.value('state', RULES.state, String, inState.state ?? (state || spelledOut?.state)),
    zip: row.value('zip', RULES.zip, toZip, row.text('zip') || spelledOut?.zip),
  };
}
