import type { Instant } from '../core/time';
import { OUTCOMES, REQUEST_STATUSES, type ShowingRequest } from './showing-request';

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

const HEADLINES: Record<DisplayStatus, string> = {
  requested: 'Waiting for the listing agent',
  suggested: 'Does this time work instead?',
  confirmed: 'The showing is booked',
  declined: "This showing won't go ahead",
  cancelled: 'This showing was cancelled',
  expired: 'No showing was booked in time',
  withdrawn: 'This request was withdrawn',
};

export function headlineAt(
  request: RequestState & Pick<ShowingRequest, 'showing' | 'outcome' | 'sellersUntil'>,
  now: Instant,
): string {
  const { showing, outcome, sellersUntil } = request;
  const status = displayStatusAt(request, now);
  if (status === 'requested' && sellersUntil) return 'Waiting for the seller';
  const isOver = status === 'confirmed' && (outcome ?? (showing && showing.end <= now));
  return isOver ? OUTCOMES[outcome === 'no_show' ? outcome : 'over'] : HEADLINES[status];
}
