import Big from 'big.js';
import { object, type InferType } from 'yup';
import { reply } from '../core/reply';
import { dotted, formatNumber, valuesOf } from '../core/words';
import type { Right } from '../parties/parts';

export const PROPERTY_TYPES = {
  single: 'Single family',
  condo: 'Condo',
  multi: 'Multi-family',
  land: 'Land',
};
export type PropertyType = keyof typeof PROPERTY_TYPES;

export const LISTING_STATUSES = {
  draft: 'Draft',
  active: 'Active',
  under_offer: 'Under offer',
  closed: 'Closed',
  withdrawn: 'Withdrawn',
};
export type ListingStatus = keyof typeof LISTING_STATUSES;

/** Enough to name a home inside another reply. */
export const listingBrief = object({
  id: reply.text,
  address: reply.text,
  city: reply.text,
  state: reply.text,
  zip: reply.textOrNull,
  lat: reply.numberOrNull,
  lng: reply.numberOrNull,
  timeZone: reply.text,
  price: reply.text,
  status: reply.oneOf(valuesOf(LISTING_STATUSES)),
  coverPhotoId: reply.textOrNull,
});
export type ListingBrief = InferType<typeof listingBrief>;

const headlineFacts = {
  beds: reply.numberOrNull,
  baths: reply.numberOrNull,
  squareFeet: reply.numberOrNull,
  type: reply.oneOf(valuesOf(PROPERTY_TYPES)),
};

/** The real agent of a home that someone here only hosts at, or that the feed brought. */
export const listedBy = object({ name: reply.text, brokerage: reply.text, phone: reply.text });
export type ListedBy = InferType<typeof listedBy>;

export const creditTo = ({ name, brokerage }: ListedBy): string =>
  `Listed by ${name}, ${brokerage}`;

/** A home in a list. */
export const listingCard = listingBrief.shape({
  ...headlineFacts,
  nextOpenHouse: object({ start: reply.text, end: reply.text }).nullable(),
  feedCredit: listedBy.nullable(),
});
export type ListingCard = InferType<typeof listingCard>;

/** A home in the list of someone who takes part in it. */
export const ownListingCard = listingCard.shape({
  listedBy: listedBy.nullable(),
  listedAt: reply.text,
  /** As its summary counts them. Null for a teammate, who may not see its visitors. */
  visits: reply.numberOrNull,
});
export type OwnListingCard = InferType<typeof ownListingCard>;

export const listing = listingBrief.shape({
  ...headlineFacts,
  agentId: reply.textOrNull,
  /** Its first seller. Null for someone who takes no part in it. */
  sellerId: reply.textOrNull,
  listedBy: listedBy.nullable(),
  /** Anyone can open its page: it is or has been published, and no admin has hidden it. */
  isPublic: reply.flag,
  description: reply.text,
  photos: reply.list(reply.text),
  mlsNumber: reply.textOrNull,
  yearBuilt: reply.numberOrNull,
  hasHoa: reply.flagOrNull,
  hasSeptic: reply.flagOrNull,
  hasWell: reply.flagOrNull,
  isWaterfront: reply.flagOrNull,
  neighborhood: reply.textOrNull,
  monthlyFees: reply.textOrNull,
  /** Of a Florida home, null for someone who takes no part in it. */
  yearlyTaxes: reply.textOrNull,
  lotSquareFeet: reply.numberOrNull,
  parkingSpaces: reply.numberOrNull,
  /** What it asked before its last change of price. */
  formerPrice: reply.textOrNull,
  listedOn: reply.textOrNull,
  listedAt: reply.text,
  updatedAt: reply.text,
});
export type Listing = InferType<typeof listing>;

/** Buyers can still visit it, ask for a showing and RSVP. */
export function isOnMarket(status: ListingStatus): boolean {
  return status === 'active' || status === 'under_offer';
}

/** Its sale is over. A draft is not on the market, but has not left it either. */
export function hasLeftMarket(status: ListingStatus): boolean {
  return status === 'closed' || status === 'withdrawn';
}

export const rightToEdit = ({ status }: { status: ListingStatus }): Right =>
  status === 'draft' ? 'prepare' : 'manage';

/** "3 bd · 2 ba · 1,850 sq ft", or the property type where the rooms are unknown. */
export function formatFacts({
  beds,
  baths,
  squareFeet,
  type,
}: Pick<ListingCard, keyof typeof headlineFacts>): string {
  // Listing services count a multi-family's rooms by unit, and give 0 for the whole.
  const isKnown = (count: number | null): boolean =>
    count !== null && (count > 0 || type !== 'multi');
  const rooms = dotted(
    isKnown(beds) && (beds ? `${beds} bd` : 'Studio'),
    isKnown(baths) && `${baths} ba`,
  );
  return dotted(
    type === 'land' || !rooms ? PROPERTY_TYPES[type] : rooms,
    squareFeet !== null && `${formatNumber(squareFeet)}\u00a0sq\u00a0ft`,
  );
}

/** In whole dollars. */
export function pricePerSquareFoot({
  price,
  squareFeet,
}: Pick<Listing, 'price' | 'squareFeet'>): string | null {
  return squareFeet === null ? null : new Big(price).div(squareFeet).toFixed(0);
}

type Town = Pick<ListingBrief, 'city' | 'state' | 'zip'>;

/** "Cambridge, MA 02139" */
export function formatPlace({ city, state, zip }: Town): string {
  return `${city}, ${state} ${zip ?? ''}`.trim();
}

/** "12 Elm St, Cambridge, MA 02139" */
export function formatAddress(home: Town & { address: string }): string {
  return `${home.address}, ${formatPlace(home)}`;
}
