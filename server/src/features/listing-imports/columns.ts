import { valuesOf } from '@open-house/contract/core/words';
import type { ImportChoices, ImportField } from '@open-house/contract/listing-imports/choices';
import { foldName } from '../../files/fold-name';

/** Each field's usual names, the surest first. Letter case, spaces and punctuation do not count. */
// prettier-ignore
const USUAL_NAMES: Record<ImportField, string[]> = {
  mlsNumber: ['MLS number', 'MLS no', 'MLS num', 'MLS ID', 'Listing ID', 'List no', 'List number', 'Listing number', 'ML number', 'MLS'],
  address: ['Street address', 'Address', 'Unparsed address', 'Property address', 'Full address', 'Full street address', 'Address line 1', 'Address 1'],
  streetNumber: ['Street number', 'Street no', 'House number', 'House no', 'St number'],
  streetDirection: ['Street dir prefix', 'Street direction', 'Street dir'],
  streetName: ['Street name', 'Street'],
  streetSuffix: ['Street suffix', 'Street type'],
  streetDirectionAfter: ['Street dir suffix'],
  unit: ['Unit number', 'Unit no', 'Unit', 'Apt number', 'Apt'],
  city: ['City', 'Town', 'City/town', 'Town/city', 'City name', 'Municipality', 'Postal city'],
  state: ['State', 'State or province', 'State/province', 'ST'],
  zip: ['ZIP', 'ZIP code', 'Postal code', 'ZIP or postal code', 'ZIP/postal code', 'Postcode'],
  price: ['List price', 'Price', 'Listing price', 'Asking price', 'Current price', 'LP'],
  type: ['Property type', 'Prop type', 'Home type', 'Type'],
  subType: ['Property sub type', 'Prop sub type', 'Sub type'],
  saleType: ['Sale type', 'Sale or rent', 'Sale/rent', 'Sale/lease', 'Transaction type'],
  status: ['Standard status', 'Status', 'MLS status', 'Listing status', 'Stat'],
  beds: ['Bedrooms total', 'Beds', 'Bedrooms', 'Total bedrooms', 'Beds total', 'Total beds', 'No bedrooms', '# bedrooms', '# beds', 'Bed', 'Bds', 'BR'],
  baths: ['Baths', 'Bathrooms', '# bathrooms', '# baths', 'No baths', 'Bath', 'BA'],
  totalBaths: ['Bathrooms total decimal', 'Bathrooms total', 'Total bathrooms', 'Baths total', 'Total baths', 'Bathrooms total integer'],
  fullBaths: ['Bathrooms full', 'Full baths', 'Full bathrooms', 'Baths full', 'No full baths', 'Total full baths', 'FB'],
  halfBaths: ['Bathrooms half', 'Half baths', 'Half bathrooms', 'Baths half', 'No half baths', 'Total half baths', '1/2 baths', 'HB'],
  description: ['Public remarks', 'Remarks public', 'Description', 'Marketing remarks', 'Property description', 'Remarks'],
  squareFeet: ['Living area', 'Square feet', 'Sq ft', 'SqFtTotFn', 'Sq ft total', 'Total sq ft', 'Square footage', 'Heated area'],
  yearBuilt: ['Year built', 'Yr built', 'Yr blt', 'Built'],
  lat: ['Latitude', 'Lat'],
  lng: ['Longitude', 'Lng', 'Lon', 'Long'],
  hasHoa: ['Association YN', 'HOA', 'HOA YN', 'HOA/month', 'HOA fee', 'Association fee'],
  isWaterfront: ['Waterfront YN', 'Waterfront'],
  openHouseDay: ['Open house date', 'Next open house date'],
  openHouseStart: ['Open house start time', 'Next open house start time', 'Open house start'],
  openHouseEnd: ['Open house end time', 'Next open house end time', 'Open house end'],
  openHouseType: ['Open house type'],
  openHouseStatus: ['Open house status'],
  showsListing: ['Internet entire listing display YN'],
  showsAddress: ['Internet address display YN'],
};

const PRIVATE_NAME =
  /private|confidential|showinginstr|accesscode|lockbox|owner(name|phone)|(agent|firm|realtor)(only)?remarks/;

/** Where each field is in a row. */
export type Columns = Partial<Record<ImportField, number>>;

// "Street #" is not "Street", and "$/square feet" is not "Square feet".
const keyOf = (name: string): string =>
  foldName(name.replace('#', 'number').replace(/\$\s*\//, 'price per'));

const KNOWN_NAMES = new Set(Object.values(USUAL_NAMES).flat().map(keyOf));

export const isKnownColumn = (name: string): boolean => KNOWN_NAMES.has(keyOf(name));

/** Lockbox codes, the owner's details and remarks for agents, which must never reach a listing. */
export const isPrivateColumn = (name: string): boolean => PRIVATE_NAME.test(foldName(name));

export function matchColumns(
  header: string[],
  corrections: ImportChoices['columns'] = [],
): Columns {
  const keys = header.map(keyOf);
  const columns: Columns = {};
  for (const field of valuesOf(USUAL_NAMES)) {
    const correction = corrections.find((one) => one.field === field);
    const candidates = correction
      ? [correction.column ?? -1]
      : USUAL_NAMES[field].map((name) => keys.indexOf(keyOf(name)));
    const column = candidates.find((one) => one in keys && !isPrivateColumn(keys[one] ?? ''));
    if (column !== undefined) columns[field] = column;
  }
  return columns;
}
