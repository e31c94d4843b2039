import { refusal } from '../core/errors';
import { later, HOUR, type Instant } from '../core/time';
import type { ShowingRequest } from './showing-request';

export const MAX_SLOTS = 3;
export const LATE_CHOICES = [10, 20, 30, 45];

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
  'This showing has started, so it can no longer be changed or withdrawn.',
);
export const NOT_BOOKED = refusal(409, 'not_booked', 'This showing is not booked.');
export const NOT_BEGUN = refusal(409, 'not_begun', "This showing hasn't started yet.");
export const SHOWING_OVER = refusal(409, 'showing_over', 'This showing is over.');

type Booking = Pick<ShowingRequest, 'status' | 'showing' | 'outcome' | 'expiresAt'>;

/** It keeps its time until another is approved. */
export const isMoving = ({ status, expiresAt }: Booking): boolean =>
  status === 'confirmed' && expiresAt !== null;

export function hasBegun({ status, showing }: Booking, now: Instant): boolean {
  return status === 'confirmed' && showing !== null && showing.start <= now;
}

/** Someone has said how it ended. Any other outcome is the server's guess. */
export const isReported = ({ outcome }: Booking): boolean =>
  outcome === 'left' || outcome === 'no_show';

/** What to offer whoever asked, in the app and by link alike. */
export function choicesAt(
  request: Booking,
  now: Instant,
): Record<'mayChange' | 'maySayLate' | 'mayReport', boolean> {
  const { status, showing, outcome } = request;
  const isNear = showing !== null && showing.start <= later(now, 12 * HOUR) && now < showing.end;
  return {
    mayChange: status === 'requested' || (status === 'confirmed' && !hasBegun(request, now)),
    maySayLate: status === 'confirmed' && isNear && !outcome,
    mayReport: hasBegun(request, now) && !isReported(request),
  };
}
