import { array, object, type InferType } from 'yup';
import {
  choice,
  CHOOSE_ONE,
  day,
  decimal,
  id,
  money,
  REQUIRED,
  salePrice,
  text,
  wholeNumber,
  yesNo,
  zip,
} from '../core/fields';
import { phone } from '../core/phone';
import { state } from '../core/states';
import { valuesOf } from '../core/words';
import { withoutFraction } from './fractions';
import { LISTING_STATUSES, PROPERTY_TYPES } from './listing';

export const MAX_PHOTOS = 20;
export const MAX_ROOMS = 200;

const rooms = decimal(0, MAX_ROOMS);

export const listingInput = object({
  address: text(200).required(REQUIRED),
  city: text(80).required(REQUIRED),
  state: state.required(CHOOSE_ONE),
  /** Needed once the home is on the market. */
  zip,
  price: salePrice.required(REQUIRED),
  beds: wholeNumber(0, MAX_ROOMS),
  baths: rooms.transform((value: unknown, typed: unknown) =>
    typeof typed === 'string' ? rooms.cast(withoutFraction(typed), { assert: false }) : value,
  ),
  type: choice(valuesOf(PROPERTY_TYPES)).required(CHOOSE_ONE),
  description: text(5000),
  status: choice(valuesOf(LISTING_STATUSES)).required(CHOOSE_ONE),
  /** The first is the cover. */
  photos: array(id.required(REQUIRED)).max(MAX_PHOTOS, `Use at most ${MAX_PHOTOS} photos.`),
  lat: decimal(-90, 90),
  lng: decimal(-180, 180),
  mlsNumber: text(40),
  squareFeet: wholeNumber(1, 1_000_000),
  yearBuilt: wholeNumber(1600, 2100),
  neighborhood: text(80),
  /** Condo or association fees. */
  monthlyFees: money,
  yearlyTaxes: money,
  lotSquareFeet: wholeNumber(1, 2_000_000_000),
  parkingSpaces: wholeNumber(0, 1000),
  /** When it came onto the market, if that was before it was entered here. */
  listedOn: day,
  hasHoa: yesNo,
  hasSeptic: yesNo,
  hasWell: yesNo,
  isWaterfront: yesNo,
  /** For a home that you only host at. It is credited to this agent, and kept out of search. */
  listedBy: object({
    name: text(80).required(REQUIRED),
    brokerage: text(120).required(REQUIRED),
    phone: phone.required(REQUIRED),
  })
    .nullable()
    .optional()
    .default(undefined),
});
export type ListingInput = InferType<typeof listingInput>;
