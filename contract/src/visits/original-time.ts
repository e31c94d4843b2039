import { REQUEST_TIMEOUT_MS } from '../core/client';
import { later, millisecondsBetween, type Instant } from '../core/time';

interface PhoneTimes {
  /** When it happened, by the phone's clock. */
  madeAt?: Instant | null;
  /** When this attempt left, by the same clock. */
  sentAt?: Instant | null;
}

/** When a queued write really happened, by the server's clock. Never later than its arrival. */
export function originalTime({ madeAt, sentAt }: PhoneTimes, arrivedAt: Instant): Instant {
  if (!madeAt) return arrivedAt;
  const gap = sentAt ? millisecondsBetween(sentAt, arrivedAt) : 0;
  // A small gap is time on the network, not a wrong clock.
  const clockError = Math.abs(gap) > REQUEST_TIMEOUT_MS ? gap : 0;
  const waited = millisecondsBetween(madeAt, arrivedAt) - clockError;
  return later(arrivedAt, -Math.max(0, waited));
}

export const SENDING_DELAY_MS = 2_000;

/**
 * The app notes a time a moment before it sends, and the door page does not, which would tell them
 * apart. So an anonymous entry is dated by its arrival, unless it has waited. Both times are the
 * phone's, so neither a slow network nor a clock that is off looks like waiting.
 */
export function hasWaited({ madeAt, sentAt }: PhoneTimes, arrivedAt: Instant): boolean {
  return madeAt ? millisecondsBetween(madeAt, sentAt ?? arrivedAt) >= SENDING_DELAY_MS : false;
}
