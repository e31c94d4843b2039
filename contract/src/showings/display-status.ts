import type { Instant } from '../core/time';
import { REQUEST_STATUSES, type ShowingRequest } from './showing-request';
import { showingSpan } from './showing-rules';

/** A request's status as people see it, which tells apart three kinds of open request. */
export const DISPLAY_STATUSES = {
  ...REQUEST_STATUSES,
  suggested: 'New time suggested',
  lapsed: 'Times passed',
};
export type DisplayStatus = keyof typeof DISPLAY_STATUSES;

export type RequestState = Pick<ShowingRequest, 'status' | 'slots' | 'suggestion'>;

export function displayStatusAt(
  { status, slots, suggestion }: RequestState,
  now: Instant,
): DisplayStatus {
  if (status !== 'requested') return status;
  if (suggestion) return suggestion.end > now ? 'suggested' : 'lapsed';
  return slots.some((slot) => showingSpan(slot).end > now) ? 'requested' : 'lapsed';
}
