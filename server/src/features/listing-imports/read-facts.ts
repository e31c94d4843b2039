import { decimal, wholeNumber, yesNo } from '@open-house/contract/core/fields';
import { parseMoney } from '@open-house/contract/core/money';
import { foldName } from '../../files/fold-name';
import {
  fromAcres,
  plainNumber,
  toArea,
  toBaths,
  toBeds,
  toCoordinate,
  toFlag,
  toIdentifier,
  toLotArea,
  toPrice,
} from './cells';
import { toDay } from './dates';
import type { Facts } from './facts';
import { readPlace } from './read-place';
import type { RowReader } from './row-reader';
import { RULES } from './rules';

// Narrower, to catch swapped columns and a longitude that lost its minus sign.
const US_LATITUDE = decimal(18, 72);
const US_LONGITUDE = decimal(-180, -66);

// prettier-ignore
const PAYMENTS_A_YEAR = new Map(Object.entries({
  weekly: 52, biweekly: 26, semimonthly: 24, monthly: 12, bimonthly: 6, quarterly: 4,
  semiannually: 2, semiannual: 2, annually: 1, annual: 1, yearly: 1, onetime: 0,
}));
const PAYMENTS = decimal(0, 52);
const DAYS_LISTED = wholeNumber(0, 10_000);

/** Listing services write 0 for an area, a year or a coordinate that they do not know. */
const unlessZero = (tidy: (cell: string) => unknown) => (cell: string) =>
  /^0([.,]0+)?$/.test(cell) ? null : tidy(cell);

function readPosition(row: RowReader): Facts {
  const lat = row.value('lat', US_LATITUDE, unlessZero(toCoordinate));
  const lng = row.value('lng', US_LONGITUDE, unlessZero(toCoordinate));
  return lat !== undefined && lng !== undefined ? { lat, lng } : {};
}

function readBaths(row: RowReader): number | undefined {
  const [baths, total, withTub, withShower, half] = (
    ['baths', 'totalBaths', 'fullBaths', 'threeQuarterBaths', 'halfBaths'] as const
  ).map((field) => row.value(field, RULES.baths, toBaths));
  const full = withShower ? (withTub ?? 0) + withShower : withTub;
  const stated = baths ?? total;
  if (half === undefined) return stated ?? full;
  if (full !== undefined) return full + half / 2;
  if (stated === undefined || !Number.isInteger(stated)) return stated;
  // A whole-number total counts each half bath as one.
  return baths === undefined && stated >= half ? stated - half / 2 : stated + half / 2;
}

function readMonthlyFees(row: RowReader): string | undefined {
  const fee = row.value('monthlyFees', RULES.monthlyFees, (cell) =>
    /\d/.test(cell) ? toPrice(cell) : null,
  );
  if (!fee || !row.text('feeFrequency')) return fee;
  const payments = row.value(
    'feeFrequency',
    PAYMENTS,
    (cell) => PAYMENTS_A_YEAR.get(foldName(cell)) ?? NaN,
  );
  if (!payments) return undefined;
  return parseMoney(((Number(fee) * payments) / 12).toFixed(2)) ?? undefined;
}

export function readMlsNumber(row: RowReader): string | undefined {
  // "7.24E+07" has lost its last digits, and would pass for another home's number.
  const whole = (cell: string): unknown => (/\dE\+\d+$/i.test(cell) ? NaN : toIdentifier(cell));
  return row.value('mlsNumber', RULES.mlsNumber, whole);
}

export const readDaysListed = (row: RowReader): number | undefined =>
  row.value('daysListed', DAYS_LISTED, plainNumber);

/** False also when the answer cannot be read, since a seller may have said no. */
export function readMayShowOnline(row: RowReader): boolean {
  return (['showsListing', 'showsAddress'] as const).every(
    (field) => row.value(field, yesNo, toFlag) ?? !row.text(field),
  );
}

/** All but the type and the status, whose codes the agent may have to explain. */
export function readFacts(row: RowReader, isDayFirst: boolean): Facts {
  const [place, position] = [readPlace(row), readPosition(row)];
  return {
    price: row.value('price', RULES.price, toPrice),
    beds: row.value('beds', RULES.beds, toBeds),
    baths: readBaths(row),
    description: row.value('description', RULES.description),
    squareFeet: row.value('squareFeet', RULES.squareFeet, unlessZero(toArea)),
    yearBuilt: row.value('yearBuilt', RULES.yearBuilt, unlessZero(plainNumber)),
    neighborhood: row.value('neighborhood', RULES.neighborhood, (cell) =>
      /^(none|other|no|\d+)$/i.test(cell) ? null : cell,
    ),
    monthlyFees: readMonthlyFees(row),
    yearlyTaxes: row.value('yearlyTaxes', RULES.yearlyTaxes, unlessZero(toPrice)),
    lotSquareFeet:
      row.value('lotSquareFeet', RULES.lotSquareFeet, toLotArea) ??
      row.value('lotAcres', RULES.lotSquareFeet, unlessZero(fromAcres)),
    parkingSpaces: row.value('parkingSpaces', RULES.parkingSpaces, plainNumber),
    listedOn: row.value('listedOn', RULES.listedOn, (cell) => toDay(cell, isDayFirst) ?? cell),
    hasHoa: row.value('hasHoa', RULES.hasHoa, toFlag),
    isWaterfront: row.value('isWaterfront', RULES.isWaterfront, toFlag),
    ...place,
    ...position,
  };
}
