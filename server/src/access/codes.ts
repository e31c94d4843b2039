import { createHmac, randomBytes, randomInt, timingSafeEqual } from 'node:crypto';
import type { Services } from '../services';

// No vowels, so no words; no 0, 1 or L, which people misread.
const ALPHABET = '23456789BCDFGHJKMNPQRSTVWXYZ';
const MOST_DRAWS = 50;

/** A code for people to read and type. */
export function randomCode(length: number, alphabet = ALPHABET): string {
  return Array.from({ length }, () => alphabet[randomInt(alphabet.length)]).join('');
}

/** Draws codes until `claim` finds one free: an insert that does nothing on a conflict. */
export async function claimUniqueCode<T>(
  length: number,
  claim: (code: string) => Promise<T | undefined>,
): Promise<T> {
  for (let draw = 0; draw < MOST_DRAWS; draw += 1) {
    const claimed = await claim(randomCode(length));
    if (claimed) return claimed;
  }
  throw new Error(`Codes of ${length} characters have run out.`);
}

/** A secret for a link, which cannot be guessed. */
export function randomToken(): string {
  return randomBytes(16).toString('base64url');
}

/** Keyed, so that a copy of the database does not give away even a six-digit code. */
export function hashCode({ secret }: Pick<Services, 'secret'>, code: string): string {
  return createHmac('sha256', secret).update(`code:${code}`).digest('base64url');
}

export function isSameToken(given: string, expected: string): boolean {
  const [a, b] = [Buffer.from(given), Buffer.from(expected)];
  return a.length === b.length && timingSafeEqual(a, b);
}
