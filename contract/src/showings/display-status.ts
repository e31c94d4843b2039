import type { Instant } from '../core/time';
import { REQUEST_STATUSES, type ShowingRequest } from './showing-request';

/** A request's status as people see it, which is finer than the API's four. */
export const DISPLAY_STATUSES = {
  ...REQUEST_STATUSES,
  suggested: 'New time suggested',
  expired: 'Expired',
  cancelled: 'Cancelled',
};
export type DisplayStatus = keyof typeof DISPLAY_STATUSES;

export type RequestState = Pick<ShowingRequest, 'status' | 'endedAs' | 'expiresAt' | 'suggestion'>;

export function displayStatusAt(
  { status, endedAs, expiresAt, suggestion }: RequestState,
  now: Instant,
): DisplayStatus {
  if (status !== 'requested') return endedAs ?? status;
  if (expiresAt && expiresAt <= now) return 'expired';
  return suggestion && suggestion.end > now ? 'suggested' : 'requested';
}
