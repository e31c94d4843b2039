// A scan of a standing code names no event. The app stamps it with the time and treats it as a typed
// check-in code, so that it can wait in the outbox and still find the door that was open then.
import type { Instant } from '../core/time';

export function stampStandingCode(scanned: string, now: Instant): string | null {
  const token = /\/open\/([\w-]{22})$/.exec(scanned)?.[1];
  return token ? `${token}~${Date.parse(now)}` : null;
}

export function readStampedCode(code: string): { token: string; scannedAt: Instant } | null {
  const [, token, time] = /^([\w-]{22})~(\d{13})$/.exec(code) ?? [];
  return token ? { token, scannedAt: new Date(Number(time)).toISOString() } : null;
}
