import { object, type InferType } from 'yup';
import { reply } from '../core/reply';
import { valuesOf } from '../core/words';
import { event } from '../events/event';
import { feedSource } from '../listing-feed/feed-source';
import { listingAgent } from '../listing-people/listing-people';
import { listing } from '../listings/listing';
import { PARTS } from '../parties/parts';
import { askingPrice } from '../price-history/price-history';

export const listingDetail = listing.shape({
  /** The coming events that this viewer may see, soonest first. */
  events: reply.list(event),
  /** What it has asked while anyone could see it, newest first. */
  priceHistory: reply.list(askingPrice),
  /** For a Florida home: its county's property appraiser, or near a county line each one's. */
  appraisers: reply.list(object({ label: reply.text, url: reply.text })),
  /** Whose listing it is: its lead agent, or `listedBy`. */
  agent: listingAgent.nullable(),
  coAgents: reply.list(listingAgent),
  /** For a home that follows the listing feed. */
  feedSource: feedSource.nullable(),
  /** For its parties: search shows another agent's listing of it, or the feed forbids showing it. */
  keptOutBy: reply.oneOf(['twin', 'feed']).nullable(),
  /** It is on the market, and someone here can answer a showing request. */
  takesRequests: reply.flag,
  /** Null for someone who takes no part in it. */
  yourPart: reply.oneOf(valuesOf(PARTS)).nullable(),
  /** Its lead agent shares it with their team. False for someone who takes no part. */
  isTeams: reply.flag,
});
export type ListingDetail = InferType<typeof listingDetail>;
