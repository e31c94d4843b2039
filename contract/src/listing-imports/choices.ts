import { array, object, type InferType, type Schema } from 'yup';
import { encoding } from '../core/encodings';
import { choice, CHOOSE_ONE, text, wholeNumber, yesNo } from '../core/fields';
import { state } from '../core/states';
import { valuesOf } from '../core/words';
import { LISTING_STATUSES, PROPERTY_TYPES } from '../listings/listing';

/** What a column can hold. */
export const IMPORT_FIELDS = {
  mlsNumber: 'MLS number',
  address: 'Address',
  city: 'City',
  state: 'State',
  zip: 'ZIP',
  price: 'Price',
  type: 'Property type',
  status: 'Status',
  beds: 'Beds',
  baths: 'Baths',
  description: 'Description',
  squareFeet: 'Square feet',
  yearBuilt: 'Year built',
  neighborhood: 'Neighborhood',
  monthlyFees: 'Fees',
  yearlyTaxes: 'Yearly taxes',
  lotSquareFeet: 'Lot size',
  parkingSpaces: 'Parking spaces',
  listedOn: 'Date listed',
  daysListed: 'Days on market',
  streetNumber: 'Street number',
  streetDirection: 'Direction before the street',
  streetName: 'Street name',
  streetSuffix: 'Street suffix',
  streetDirectionAfter: 'Direction after the street',
  unit: 'Unit',
  subType: 'Property subtype',
  saleType: 'Sale or rental',
  fullBaths: 'Full baths',
  threeQuarterBaths: 'Three-quarter baths',
  halfBaths: 'Half baths',
  totalBaths: 'Total baths',
  lat: 'Latitude',
  lng: 'Longitude',
  hasHoa: 'HOA',
  feeFrequency: 'How often fees are due',
  lotAcres: 'Lot size in acres',
  isWaterfront: 'Waterfront',
  openHouseDay: 'Open house date',
  openHouseStart: 'Open house start',
  openHouseEnd: 'Open house end',
  openHouseType: 'Open house type',
  openHouseStatus: 'Open house status',
  showsListing: 'Show listing online',
  showsAddress: 'Show address online',
};
export type ImportField = keyof typeof IMPORT_FIELDS;

const SKIP = { skip: 'Skip these rows' };

/** What a code in a file's status or type column can mean. */
export const MEANINGS = {
  status: { ...LISTING_STATUSES, ...SKIP },
  type: { ...PROPERTY_TYPES, ...SKIP },
};
export type CodedField = keyof typeof MEANINGS;
export type Meaning<Field extends CodedField> = keyof (typeof MEANINGS)[Field];

export const MAX_CODES = 200;
export const MAX_CODE_CHARACTERS = 60;

const columnChoice = object({
  field: choice(valuesOf(IMPORT_FIELDS)).required(CHOOSE_ONE),
  /** From 0. Null leaves the field out. */
  column: wholeNumber(0, 2000),
});

const codeChoice = object({
  field: choice(valuesOf(MEANINGS)).required(CHOOSE_ONE),
  /** Null stands for a blank cell, and fills it in for new listings only. */
  code: text(MAX_CODE_CHARACTERS),
  meaning: text(20)
    .required(CHOOSE_ONE)
    .when('field', ([field], schema: Schema) =>
      schema.oneOf(Object.keys(MEANINGS[field === 'type' ? 'type' : 'status']), CHOOSE_ONE),
    ),
});

/** An ordinary file needs none of these. */
export const importChoices = object({
  encoding,
  columns: array(columnChoice).json().max(valuesOf(IMPORT_FIELDS).length),
  codes: array(codeChoice).json().max(MAX_CODES),
  /** For new listings whose row has none. */
  city: text(80),
  state,
  /** Lets the file replace what was edited in the app. */
  overwrite: yesNo,
});
export type ImportChoices = InferType<typeof importChoices>;
