import { decimal, yesNo } from '@open-house/contract/core/fields';
import { listingInput } from '@open-house/contract/listings/listing-input';
import type { Schema } from 'yup';
import { foldName } from '../../files/fold-name';
import {
  plainNumber,
  splitAddress,
  toArea,
  toBaths,
  toBeds,
  toCoordinate,
  toFlag,
  toIdentifier,
  toPrice,
  toZip,
} from './cells';
import type { Facts, Home } from './facts';
import type { RowReader } from './row-reader';

// The same rules that judge a listing typed into the app.
const RULES = listingInput.fields as unknown as { [Name in keyof Home]: Schema<Home[Name]> } & {
  mlsNumber: Schema<string>;
};

// Narrower, to catch swapped columns and a longitude that lost its minus sign.
const US_LATITUDE = decimal(18, 72);
const US_LONGITUDE = decimal(-180, -66);

const STREET_PARTS = [
  'streetNumber',
  'streetDirection',
  'streetName',
  'streetSuffix',
  'streetDirectionAfter',
] as const;

/** Listing services write 0 for an area, a year or a coordinate that they do not know. */
const unlessZero = (tidy: (cell: string) => unknown) => (cell: string) =>
  /^0([.,]0+)?$/.test(cell) ? null : tidy(cell);

function withUnit(street: string, unit: string): string {
  const number = unit.replace(/^(#|(unit|apt)\b\.?) ?/i, '');
  const isThere =
    foldName(street.split(/[ #]/).at(-1) ?? '') === foldName(number) ||
    street.endsWith(` ${number}`);
  return street && number && !isThere ? `${street} #${number}` : street;
}

function readPlace(row: RowReader): Facts {
  const whole = splitAddress(row.text('address'));
  const parts = STREET_PARTS.map((part) => row.text(part)).filter(Boolean);
  const street = whole.street || (row.text('streetName') && parts.join(' '));
  return {
    address: row.value('address', RULES.address, String, withUnit(street, row.text('unit'))),
    city: row.value('city', RULES.city, String, row.text('city') || whole.city),
    state: row.value('state', RULES.state, String, row.text('state') || whole.state),
    zip: row.value('zip', RULES.zip, toZip, row.text('zip') || whole.zip),
  };
}

function readPosition(row: RowReader): Facts {
  const lat = row.value('lat', US_LATITUDE, unlessZero(toCoordinate));
  const lng = row.value('lng', US_LONGITUDE, unlessZero(toCoordinate));
  return lat !== undefined && lng !== undefined ? { lat, lng } : {};
}

function readBaths(row: RowReader): number | undefined {
  const [baths, total, full, half] = (
    ['baths', 'totalBaths', 'fullBaths', 'halfBaths'] as const
  ).map((field) => row.value(field, RULES.baths, toBaths));
  const stated = baths ?? total;
  if (half === undefined) return stated ?? full;
  if (full !== undefined) return full + half / 2;
  if (stated === undefined || !Number.isInteger(stated)) return stated;
  // A whole-number total counts each half bath as one.
  return baths === undefined && stated >= half ? stated - half / 2 : stated + half / 2;
}

export function readMlsNumber(row: RowReader): string | undefined {
  // "7.24E+07" has lost its last digits, and would pass for another home's number.
  const whole = (cell: string): unknown => (/\dE\+\d+$/i.test(cell) ? NaN : toIdentifier(cell));
  return row.value('mlsNumber', RULES.mlsNumber, whole);
}

/** False also when the answer cannot be read, since a seller may have said no. */
export function readMayShowOnline(row: RowReader): boolean {
  return (['showsListing', 'showsAddress'] as const).every(
    (field) => row.value(field, yesNo, toFlag) ?? !row.text(field),
  );
}

/** All but the type and the status, whose codes the agent may have to explain. */
export function readFacts(row: RowReader): Facts {
  return {
    ...readPlace(row),
    ...readPosition(row),
    price: row.value('price', RULES.price, toPrice),
    beds: row.value('beds', RULES.beds, toBeds),
    baths: readBaths(row),
    description: row.value('description', RULES.description),
    squareFeet: row.value('squareFeet', RULES.squareFeet, unlessZero(toArea)),
    yearBuilt: row.value('yearBuilt', RULES.yearBuilt, unlessZero(plainNumber)),
    hasHoa: row.value('hasHoa', RULES.hasHoa, toFlag),
    isWaterfront: row.value('isWaterfront', RULES.isWaterfront, toFlag),
  };
}
