import { object, type InferType } from 'yup';
import { reply } from '../core/reply';
import { later, MINUTE, type Instant } from '../core/time';
import { valuesOf } from '../core/words';
import { listedBy, listingBrief } from '../listings/listing';

export const CHECK_IN_CODE_LENGTH = 6;

/** An event stays live this long after its end, for visitors who linger. */
export const EVENT_GRACE = 30 * MINUTE;

export const EVENT_TYPES = { open_house: 'Open house', private: 'Private showing' };
export type EventType = keyof typeof EVENT_TYPES;

export const EVENT_STATUSES = {
  scheduled: 'Scheduled',
  live: 'Live',
  ended: 'Ended',
  cancelled: 'Cancelled',
};
export type EventStatus = keyof typeof EVENT_STATUSES;

export interface EventTimes {
  start: Instant;
  end: Instant;
  cancelledAt: Instant | null;
}

/** Status is never stored, so it can be asked of any moment, such as a queued check-in's. */
export function eventStatusAt(
  { start, end, cancelledAt }: EventTimes,
  moment: Instant,
): EventStatus {
  if (cancelledAt && cancelledAt <= moment) return 'cancelled';
  if (moment < start) return 'scheduled';
  return moment < later(end, EVENT_GRACE) ? 'live' : 'ended';
}

export const event = object({
  id: reply.text,
  listingId: reply.text,
  type: reply.oneOf(valuesOf(EVENT_TYPES)),
  start: reply.text,
  end: reply.text,
  cancelledAt: reply.textOrNull,
  capacity: reply.numberOrNull,
  status: reply.oneOf(valuesOf(EVENT_STATUSES)),
  rsvpCount: reply.number,
  /** The reader has RSVP'd. Nobody learns this of anyone else. */
  hasRsvp: reply.flag,
  /** The reader is the listing's agent, an agent whom it was handed to, the seller, its team, or none. */
  viewerPart: reply.oneOf(['agent', 'host', 'seller', 'team', 'guest']),
  /** The reader may move it, cancel it and pick its host. */
  mayChange: reply.flag,
  /** The reader keeps the leads from their own hosting here, as an outside stand-in does not. */
  keepsLeads: reply.flag,
  /** The request behind a showing, for the buyer who made it and those who answer it. */
  requestId: reply.textOrNull,
  hostId: reply.textOrNull,
  hostName: reply.textOrNull,
  listing: listingBrief,
  listedBy: listedBy.nullable(),
  // The three ways in at the door. Only the host's reply has them.
  qrToken: reply.text.optional(),
  checkInUrl: reply.text.optional(),
  checkInCode: reply.text.optional(),
});
export type Event = InferType<typeof event>;

export const isOpen = ({ status }: Pick<Event, 'status'>): boolean =>
  status === 'scheduled' || status === 'live';

/** A reply brought up to date by a phone's clock. A slow clock never turns its status back. */
export function withStatusAt(shown: Event, now: Instant): Event {
  const status = eventStatusAt(shown, now);
  return isOpen(shown) && status !== 'scheduled' ? { ...shown, status } : shown;
}
