import { later, MINUTE } from '@open-house/contract/core/time';
import type { Span } from '@open-house/contract/events/span';
import { showingSpan } from '@open-house/contract/showing-rules/slots';
import type { GuardedRequest } from '../showings/read-requests';

/** When its visit is to be, if it goes as it now stands. Null for a request that has ended. */
export function heldTimeOf(request: GuardedRequest): Span | null {
  const { status, suggestion, expiresAt, slots, minutes, showing, lateMinutes } = request;
  if (status === 'declined' || status === 'withdrawn') return null;
  if (suggestion) return suggestion;
  if (expiresAt && slots[0]) return showingSpan(slots[0], minutes);
  const delay = (lateMinutes ?? 0) * MINUTE;
  return showing && { start: later(showing.start, delay), end: later(showing.end, delay) };
}
