import { refusal, type Refusal } from '../core/errors';
import { MINUTE, type Instant } from '../core/time';
import { ALREADY_OVER } from '../events/event-rules';
import { overlaps, spanFrom, type Span } from '../events/span';

export const MAX_SLOTS = 3;
export const SHOWING_MINUTES = 30;

export const TIME_BLOCKED = refusal(409, 'time_blocked', "The home can't be shown at that time.");
export const NOT_A_SLOT = refusal(
  422,
  'not_a_slot',
  'Choose one of the times that were requested.',
);
export const REQUEST_CLOSED = refusal(
  409,
  'request_closed',
  'This request has already been answered or withdrawn.',
);
export const NOT_SUGGESTED = refusal(
  409,
  'not_suggested',
  'That time is no longer on offer. Look at the request again.',
);
export const SHOWING_STARTED = refusal(
  409,
  'showing_started',
  'This showing has started, so it can no longer be withdrawn.',
);

export function showingSpan(slot: Instant, minutes?: number | null): Span {
  return spanFrom(slot, (minutes ?? SHOWING_MINUTES) * MINUTE);
}

/** Why a buyer cannot pick this time. Other buyers' showings are private, so they are no reason. */
export function slotRefusal(slot: Instant, blocked: readonly Span[], now: Instant): Refusal | null {
  if (slot <= now) return ALREADY_OVER;
  const showing = showingSpan(slot);
  return blocked.some((span) => overlaps(span, showing)) ? TIME_BLOCKED : null;
}

/** When the last of these showings would end. */
export function lastEndOf(slots: readonly Instant[], minutes?: number | null): Instant {
  return showingSpan(
    slots.reduce((a, b) => (a > b ? a : b)),
    minutes,
  ).end;
}
