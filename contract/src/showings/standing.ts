import type { Instant } from '../core/time';
import { REQUEST_STATUSES, type ShowingRequest } from './showing-request';
import { showingSpan } from './showing-rules';

/** A request's status as people see it, which tells apart three kinds of open request. */
export const STANDINGS = {
  ...REQUEST_STATUSES,
  suggested: 'New time suggested',
  lapsed: 'Times passed',
};
export type Standing = keyof typeof STANDINGS;

export type RequestState = Pick<ShowingRequest, 'status' | 'slots' | 'suggestion'>;

export function standingAt({ status, slots, suggestion }: RequestState, now: Instant): Standing {
  if (status !== 'requested') return status;
  if (suggestion) return suggestion.end > now ? 'suggested' : 'lapsed';
  return slots.some((slot) => showingSpan(slot).end > now) ? 'requested' : 'lapsed';
}
