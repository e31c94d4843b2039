import { valuesOf } from '@open-house/contract/core/words';
import type { ImportChoices, ImportField } from '@open-house/contract/listing-imports/choices';
import { foldName } from '../../files/fold-name';
import { holdsContacts, judgeColumn, type Sample } from './column-values';

/** Each field's usual names, the surest first. Letter case, spaces and punctuation do not count. */
// prettier-ignore
const USUAL_NAMES: Record<ImportField, string[]> = {
  mlsNumber: ['MLS number', 'MLS no', 'MLS num', 'MLS ID', 'Listing ID', 'List no', 'List number', 'Listing number', 'ML number', 'MLS # link', 'MLS'],
  address: ['Street address', 'Address', 'Unparsed address', 'Property address', 'Full address', 'Full street address', 'Address line 1', 'Address 1'],
  streetNumber: ['Street number', 'Street no', 'House number', 'House no', 'St number', 'St no', 'Street num'],
  streetDirection: ['Street dir prefix', 'Street direction', 'Street dir', 'St dir', 'Compass', 'Compass point', 'Pre direction'],
  streetName: ['Street name', 'St name', 'Street'],
  streetSuffix: ['Street suffix', 'Street type', 'St suffix', 'St type'],
  streetDirectionAfter: ['Street dir suffix', 'St dir sfx', 'Post direction'],
  unit: ['Unit number', 'Unit no', 'Unit', 'Apt number', 'Apt'],
  city: ['City', 'Town', 'City/town', 'Town/city', 'City name', 'Municipality', 'Postal city', 'City/town code', 'Town name', 'Locality'],
  state: ['State', 'State or province', 'State/province', 'ST'],
  zip: ['ZIP', 'ZIP code', 'Postal code', 'ZIP or postal code', 'ZIP/postal code', 'Postcode'],
  price: ['List price', 'Price', 'Listing price', 'Asking price', 'Current price', 'LP'],
  type: ['Property type', 'Prop type', 'Type of property', 'Home type', 'Type'],
  subType: ['Property sub type', 'Prop sub type', 'Sub type', 'Dwelling type'],
  saleType: ['Sale type', 'Sale or rent', 'Sale/rent', 'Sale/lease', 'Transaction type'],
  status: ['Standard status', 'Status', 'MLS status', 'Listing status', 'Stat', 'St'],
  beds: ['Bedrooms total', 'Beds', 'Bedrooms', 'Total bedrooms', 'Beds total', 'Total beds', 'No bedrooms', '# bedrooms', '# beds', 'Bed', 'No beds', 'Number of beds', 'Number of bedrooms', 'Total BRs', 'BRs', 'Bds', 'BR'],
  baths: ['Baths', 'Bathrooms', '# bathrooms', '# baths', 'No baths', 'Bath', 'BA'],
  totalBaths: ['Bathrooms total decimal', 'Bathrooms total', 'Total bathrooms', 'Baths total', 'Total baths', 'Bathrooms total integer'],
  fullBaths: ['Bathrooms full', 'Full baths', 'Full bathrooms', 'Baths full', 'No full baths', 'Total full baths', '# full baths', '#FBaths', 'FBaths', 'FB'],
  threeQuarterBaths: ['Bathrooms three quarter', 'Three quarter baths', 'Baths three quarter', '3/4 baths', 'Baths 3/4'],
  halfBaths: ['Bathrooms half', 'Half baths', 'Half bathrooms', 'Baths half', 'No half baths', 'Total half baths', '1/2 baths', '# half baths', '#HBaths', 'HBaths', 'HB'],
  description: ['Public remarks', 'Remarks public', 'Description', 'Marketing remarks', 'Property description', 'Remarks'],
  squareFeet: ['Living area', 'Square feet', 'Sq ft', 'SqFtTotFn', 'Sq ft total', 'Total sq ft', 'Square footage', 'Heated area', 'Approx sq ft', 'Sq ft LA', 'Sq ft living', 'Living sq ft', 'Sq ft heated', 'Property sq ft'],
  yearBuilt: ['Year built', 'Yr built', 'Yr blt', 'Built'],
  neighborhood: ['Neighborhood', 'Neighbourhood', 'Subdivision name', 'Subdivision', 'Location'],
  monthlyFees: ['HOA/month', 'Monthly fees', 'Monthly fee', 'Association fee', 'HOA fee', 'Condo fee'],
  feeFrequency: ['Association fee frequency', 'HOA fee frequency', 'HOA frequency', 'Fee frequency'],
  yearlyTaxes: ['Tax annual amount', 'Annual taxes', 'Yearly taxes', 'Property taxes', 'Taxes', 'Tax amount'],
  lotSquareFeet: ['Lot size square feet', 'Lot sq ft', 'Approx lot sq ft', 'Lot size'],
  lotAcres: ['Lot size acres', 'Lot acres', 'Total acres', 'Acres', 'Acre', 'Acreage'],
  parkingSpaces: ['Parking total', 'Total parking', 'Parking spaces', 'Garage spaces', '# garage spaces'],
  listedOn: ['On market date', 'Listing contract date', 'List date', 'MLS list date', 'Listing date', 'Date listed'],
  daysListed: ['Days on market', 'DOM', 'ADOM'],
  lat: ['Latitude', 'Lat', 'Geo lat'],
  lng: ['Longitude', 'Lng', 'Lon', 'Long', 'Geo lon'],
  hasHoa: ['Association YN', 'HOA', 'HOA YN', 'HOA/month', 'HOA fee', 'Association fee'],
  isWaterfront: ['Waterfront YN', 'Waterfront flag', 'Waterfront property YN', 'Waterfront'],
  openHouseDay: ['Open house date', 'Next open house date'],
  openHouseStart: ['Open house start time', 'Next open house start time', 'Open house start'],
  openHouseEnd: ['Open house end time', 'Next open house end time', 'Open house end'],
  openHouseType: ['Open house type'],
  openHouseStatus: ['Open house status'],
  showsListing: ['Internet entire listing display YN'],
  showsAddress: ['Internet address display YN'],
};

const PRIVATE_NAME =
  /private|confidential|showinginstr|(access|gate|alarm)code|lockbox|^owner$|(owne?r|occupant|tenant|seller)\w*(name|ph|mail)|dnd\d|(agent|broker|firm|realtor)(only)?remarks/;

/** Where each field is in a row. */
export type Columns = Partial<Record<ImportField, number>>;

// "Street #" is not "Street", and "$/square feet" is not "Square feet".
const keyOf = (name: string): string =>
  foldName(name.replace('#', 'number').replace(/\$\s*\//, 'price per'));

const KNOWN_NAMES = new Set(Object.values(USUAL_NAMES).flat().map(keyOf));

export const isKnownColumn = (name: string): boolean => KNOWN_NAMES.has(keyOf(name));

/** These mean different things in different services, so their values must bear them out. */
const VAGUE_NAMES = new Set(
  ['St', 'City/town code', 'Town', 'Location', 'Taxes', 'Lot size'].map(keyOf),
);

/** Lockbox codes, the owner's details and remarks for agents, which must never reach a listing. */
export const isPrivateColumn = ({ name, cells }: Sample): boolean =>
  PRIVATE_NAME.test(foldName(name)) || holdsContacts(cells);

/** The surest name whose values fit. Failing that, one whose cells will then be reported. */
function findByName(field: ImportField, open: Sample[]): Sample | undefined {
  const keys = open.map(({ name }) => keyOf(name));
  const named = USUAL_NAMES[field]
    .map(keyOf)
    .flatMap((key) => open.filter((_, index) => keys[index] === key));
  const judged = (verdict: ReturnType<typeof judgeColumn>): Sample | undefined =>
    named.find(({ cells }) => judgeColumn(field, cells) === verdict);
  return (
    judged('fits') ?? judged('blank') ?? named.find(({ name }) => !VAGUE_NAMES.has(keyOf(name)))
  );
}

export function matchColumns(
  samples: Sample[],
  corrections: ImportChoices['columns'] = [],
): Columns {
  const open = samples.filter((sample) => !isPrivateColumn(sample));
  const columns: Columns = {};
  for (const field of valuesOf(USUAL_NAMES)) {
    const correction = corrections.find((one) => one.field === field);
    const found = correction
      ? open.find(({ column }) => column === correction.column)
      : findByName(field, open);
    if (found) columns[field] = found.column;
  }
  // Services have many names for the type, and its values are like no other column's.
  if ((columns.type ?? columns.subType) !== undefined) return columns;
  if (corrections.some(({ field }) => field === 'type')) return columns;
  const types = open.find(
    ({ name, cells }) => !isKnownColumn(name) && judgeColumn('type', cells) === 'fits',
  );
  return types ? { ...columns, type: types.column } : columns;
}
