import { object, type InferType } from 'yup';
import { reply } from '../core/reply';
import { valuesOf } from '../core/words';
import { event } from '../events/event';
import { listing } from '../listings/listing';
import { PARTS } from '../parties/parts';

export const listingDetail = listing.shape({
  /** The coming events that this viewer may see, soonest first. */
  events: reply.list(event),
  /** Whose listing it is: its lead agent, or `listedBy`. */
  agent: object({
    name: reply.text,
    brokerage: reply.text,
    phone: reply.text,
    photoId: reply.textOrNull,
  }).nullable(),
  /** It is on the market, and someone here can answer a showing request. */
  takesRequests: reply.flag,
  /** Null for someone who takes no part in it. */
  yourPart: reply.oneOf(valuesOf(PARTS)).nullable(),
  /** Its lead agent shares it with their team. False for someone who takes no part. */
  isTeams: reply.flag,
  /** The first seller's. Null for someone who takes no part. */
  sellerName: reply.textOrNull,
  /** When the seller's unused invitation runs out. Null for everyone but the listing's agent. */
  invitedUntil: reply.textOrNull,
});
export type ListingDetail = InferType<typeof listingDetail>;
