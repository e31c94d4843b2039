import { typed } from '@open-house/contract/core/fields';
import { later, millisecondsBetween, MINUTE, type Instant } from '@open-house/contract/core/time';
import { object } from 'yup';

export const PIN_LENGTH = 4;
const FREE_TRIES = 5;
const LONGEST_WAIT_MINUTES = 15;

const FOUR_DIGITS = `Enter ${PIN_LENGTH} digits.`;

export const pinInput = object({
  pin: typed()
    .matches(new RegExp(`^\\d{${PIN_LENGTH}}$`), FOUR_DIGITS)
    .required(FOUR_DIGITS),
});

export interface PinLock {
  /** As typed, since a hash of four digits would hide nothing. It is erased on unlocking. */
  pin: string;
  wrongTries: number;
  lastTryAt?: Instant;
}

/** A minute after the fifth wrong try, doubling with each one more. */
export function minutesToWait({ wrongTries, lastTryAt }: PinLock, now: Instant): number {
  if (!lastTryAt || wrongTries < FREE_TRIES) return 0;
  const wait = Math.min(2 ** (wrongTries - FREE_TRIES), LONGEST_WAIT_MINUTES);
  const left = millisecondsBetween(now, later(lastTryAt, wait * MINUTE));
  return Math.max(0, Math.ceil(left / MINUTE));
}

/** Gives the lock as the try leaves it, or null when it opens. During a wait no PIN does. */
export function tryPin(lock: PinLock, pin: string, now: Instant): PinLock | null {
  if (minutesToWait(lock, now) > 0) return lock;
  return pin === lock.pin ? null : { ...lock, wrongTries: lock.wrongTries + 1, lastTryAt: now };
}
