import { refusal, type Refusal } from '../core/errors';
import { HOUR, later, type Instant } from '../core/time';
import { eventStatusAt, type Event, type EventTimes } from './event';
import type { Span } from './span';

/** Those who RSVP'd are reminded this long before the start. */
export const REMINDER_LEAD = 2 * HOUR;

export const NOT_A_POSSIBLE_HOST = refusal(
  422,
  'not_a_possible_host',
  'Choose a verified agent of this listing or its team.',
);
export const ALREADY_OVER = refusal(422, 'already_over', 'That time has already passed.');
export const SECOND_DAY_TOO_SOON = refusal(
  422,
  'second_day_too_soon',
  'Start the second day after the first has ended.',
);
export const EVENT_ENDED = refusal(409, 'event_ended', 'This event has ended.');
export const EVENT_CANCELLED = refusal(409, 'event_cancelled', 'This event was cancelled.');
export const NOT_STARTED = refusal(
  409,
  'not_started',
  "This event hasn't started yet. Move it or cancel it instead.",
);
export const TOO_EARLY = refusal(
  409,
  'too_early',
  'An event can start at most an hour early. Move it instead.',
);
export const ALREADY_STARTED = refusal(
  409,
  'already_started',
  "This event has started, so its start can't move later.",
);
export const SHOWING_OVERLAPS = refusal(
  409,
  'showing_overlaps',
  'This home has another private showing at that time.',
);
export const OFF_THE_MARKET = refusal(409, 'off_the_market', 'This home is not on the market.');
export const BELOW_RSVPS = refusal(
  422,
  'below_rsvps',
  "More people than that have already RSVP'd.",
);

export function mayOpenEarly({ status, start }: Event, now: Instant): boolean {
  return status === 'scheduled' && start <= later(now, HOUR);
}

/** Why nothing about this event can change any more. */
export function closedRefusal(event: EventTimes, now: Instant): Refusal | null {
  if (event.cancelledAt) return EVENT_CANCELLED;
  return eventStatusAt(event, now) === 'ended' ? EVENT_ENDED : null;
}

/**
 * Why an open event cannot take these times. A check-in queued offline is judged later, so every
 * moment at which the event was live must stay live.
 */
export function moveRefusal(
  event: Span,
  to: Span,
  now: Instant,
): { field: keyof Span; reason: Refusal } | null {
  if (event.start <= now && to.start > event.start)
    return { field: 'start', reason: ALREADY_STARTED };
  if (to.end !== event.end && to.end <= now) return { field: 'end', reason: ALREADY_OVER };
  return null;
}
