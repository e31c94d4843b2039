import { refusal, type Refusal } from '../core/errors';
import type { Position } from '../core/fields';
import { DAY, later, MINUTE, type Instant } from '../core/time';
import { eventStatusAt, type EventStatus, type EventTimes } from '../events/event';

export const CHECK_IN_RADIUS_METERS = 200;
const EARTH_RADIUS_METERS = 6_371_000;
const LONGEST_WAIT_IN_OUTBOX = 90 * DAY;
export const EARLIEST_ARRIVAL = 30 * MINUTE;

export const TEXT_CONSENT_WORDING =
  'I agree to get texts from the hosting and listing agents and their teams about this home and similar ones. Consent is not a condition of any purchase. Reply STOP to opt out.';
export const EMAIL_CONSENT_WORDING =
  'I agree to get emails from the hosting and listing agents and their teams about this home and similar ones. Consent is not a condition of any purchase. I can unsubscribe in any email.';

export const ALREADY_CHECKED_IN = refusal(409, 'already_checked_in', 'Already checked in');
export const VISIT_ID_TAKEN = refusal(
  409,
  'visit_id_taken',
  'That check-in could not be saved. Check in again.',
);
export const WRONG_CODE = refusal(
  422,
  'wrong_code',
  "That code doesn't match an open house. Check it with the host.",
);
export const PROOF_NEEDED = refusal(
  422,
  'proof_needed',
  'Scan the QR code or share your location to check in.',
);
export const TOO_FAR = refusal(
  422,
  'too_far',
  `Get within ${CHECK_IN_RADIUS_METERS} m, or scan the QR code at the door.`,
);
export const HOME_NOT_LOCATED = refusal(
  422,
  'home_not_located',
  "This home isn't on the map yet. Scan the QR code or type its code.",
);
export const NOT_LIVE = refusal(409, 'not_live', 'Check-in is not open.');
export const NOT_STARTED = { ...NOT_LIVE, message: "This event hasn't started yet." };
/** The same check-in is accepted once the event has started, so the outbox keeps trying. */
export const TOO_EARLY = { ...NOT_STARTED, code: 'too_early' };
export const OWN_HOME = refusal(
  409,
  'own_home',
  "This is your own home, so you needn't check in. Its figures count only visitors.",
);
export const TOO_OLD = refusal(
  409,
  'too_old',
  'This check-in waited more than 90 days, so it can no longer be recorded.',
);

const WHY_NOT_LIVE = {
  scheduled: NOT_STARTED.message,
  ended: 'This event has ended.',
  cancelled: 'This event was cancelled.',
};

/** The haversine formula. */
export function metersBetween(a: Position, b: Position): number {
  const radians = (degrees: number): number => (degrees * Math.PI) / 180;
  const haversine = (degrees: number): number => Math.sin(radians(degrees) / 2) ** 2;
  const angle =
    haversine(b.lat - a.lat) +
    Math.cos(radians(a.lat)) * Math.cos(radians(b.lat)) * haversine(b.lng - a.lng);
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.min(1, Math.sqrt(angle)));
}

export function distanceRefusal(
  visitor: Position,
  { lat, lng }: { lat: number | null; lng: number | null },
): Refusal | null {
  if (lat === null || lng === null) return HOME_NOT_LOCATED;
  const meters = metersBetween(visitor, { lat, lng });
  if (meters <= CHECK_IN_RADIUS_METERS) return null;
  const distance = meters < 950 ? `${Math.ceil(meters)} m` : `${(meters / 1000).toFixed(1)} km`;
  return { ...TOO_FAR, message: `You're ${distance} away from this home. ${TOO_FAR.message}` };
}

/** From when the host can sign guests in, and a queued check-in can count. */
export const doorOpensAt = ({ start }: EventTimes): Instant => later(start, -EARLIEST_ARRIVAL);

/** A check-in that was made a little early counts from the start. */
export function countsFrom(event: EventTimes, madeAt: Instant): Instant {
  return madeAt >= doorOpensAt(event) && madeAt < event.start ? event.start : madeAt;
}

export function timingRefusal(
  event: EventTimes,
  checkedInAt: Instant,
  arrivedAt: Instant,
): Refusal | null {
  if (arrivedAt > later(checkedInAt, LONGEST_WAIT_IN_OUTBOX)) return TOO_OLD;
  const closed = statusRefusal(eventStatusAt(event, checkedInAt));
  return closed ?? (arrivedAt < checkedInAt ? TOO_EARLY : null);
}

export function statusRefusal(status: EventStatus): Refusal | null {
  return status === 'live' ? null : { ...NOT_LIVE, message: WHY_NOT_LIVE[status] };
}
