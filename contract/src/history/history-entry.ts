import { object, type InferType } from 'yup';
import { reply } from '../core/reply';
import { event } from '../events/event';
import { ownFeedback } from '../favorites/favorite';
import { listingBrief } from '../listings/listing';
import { showingRequest } from '../showings/showing-request';

export const ENTRY_KINDS = [
  'visit',
  'feedback',
  'rsvp',
  'cancelled_rsvp',
  'showing_request',
  'favorite',
  'like',
  'dislike',
  'note',
] as const;

export type EntryKind = (typeof ENTRY_KINDS)[number];

/** One thing that a buyer did. Their agent sees it beside their name, so it holds no anonCode. */
export const historyEntry = object({
  id: reply.text,
  kind: reply.oneOf(ENTRY_KINDS),
  at: reply.text,
  buyerId: reply.text,
  buyerName: reply.text,
  listing: listingBrief,
  /** Its page has been taken down, and its photo is left out. */
  isHomeHidden: reply.flag,
  event: event.pick(['id', 'type', 'start', 'end', 'cancelledAt']).nullable(),
  // Of the rest, an entry has the one that its kind names.
  visit: object({ anonymous: reply.flag, hasFeedback: reply.flag }).nullable(),
  feedback: ownFeedback.nullable(),
  showingRequest: showingRequest
    .pick(['status', 'endedAs', 'expiresAt', 'slots', 'suggestion'])
    .nullable(),
  note: reply.textOrNull,
});
export type HistoryEntry = InferType<typeof historyEntry>;

export const HISTORY_TOPICS = ['visits', 'events', 'requests', 'favorites', 'listings'] as const;
