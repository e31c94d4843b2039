import { object, type InferType } from 'yup';
import { reply } from '../core/reply';
import { valuesOf } from '../core/words';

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

export const listing = listingBrief.shape({
  agentId: reply.textOrNull,
  beds: reply.numberOrNull,
  baths: reply.numberOrNull,
  type: reply.oneOf(valuesOf(PROPERTY_TYPES)),
  description: reply.text,
  photos: reply.list(reply.text),
  updatedAt: reply.text,
});
export type Listing = InferType<typeof listing>;

type Place = Pick<ListingBrief, 'city' | 'state' | 'zip'>;

/** "Cambridge, MA 02139" */
export function formatPlace({ city, state, zip }: Place): string {
  return `${city}, ${state} ${zip ?? ''}`.trim();
}

/** "12 Elm St, Cambridge, MA 02139" */
export function formatAddress(home: Place & { address: string }): string {
  return `${home.address}, ${formatPlace(home)}`;
}
