import { object, type InferType } from 'yup';
import { reply } from '../core/reply';
import { event } from '../events/event';
import { listing } from './listing';

export const listingDetail = listing.shape({
  /** The coming events that this viewer may see, soonest first. */
  events: reply.list(event),
  agent: object({
    name: reply.text,
    brokerage: reply.text,
    phone: reply.text,
    photoId: reply.textOrNull,
  }).nullable(),
  /** Null for everyone but the listing's agent and its seller. */
  sellerName: reply.textOrNull,
  /** When the seller's unused invitation runs out. Null for everyone but the listing's agent. */
  invitedUntil: reply.textOrNull,
});
export type ListingDetail = InferType<typeof listingDetail>;
