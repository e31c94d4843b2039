import { refusal, type Refusal } from '../core/errors';
import type { Instant } from '../core/time';
import { countOf } from '../core/words';
import type { Event } from '../events/event';
import { EVENT_CANCELLED, EVENT_ENDED } from '../events/event-rules';

export const EVENT_FULL = refusal(
  409,
  'event_full',
  'RSVPs are full. You can still check in at the door.',
);
export const BY_REQUEST_ONLY = refusal(
  409,
  'by_request_only',
  'A private showing is booked and withdrawn through its request.',
);

type Places = Pick<Event, 'capacity' | 'rsvpCount'>;

/** Why one more person cannot RSVP. */
export function rsvpRefusal(
  event: Places & Pick<Event, 'type' | 'end' | 'cancelledAt'>,
  now: Instant,
): Refusal | null {
  if (event.cancelledAt) return EVENT_CANCELLED;
  if (event.end <= now) return EVENT_ENDED;
  if (event.type === 'private') return BY_REQUEST_ONLY;
  return event.capacity !== null && event.rsvpCount >= event.capacity ? EVENT_FULL : null;
}

/** "3 RSVPs", "3 of 20 RSVPs" */
export function describeRsvps({ capacity, rsvpCount }: Places): string {
  return capacity ? `${rsvpCount} of ${countOf(capacity, 'RSVP')}` : countOf(rsvpCount, 'RSVP');
}
