import { HOUR, later, MINUTE } from '@open-house/contract/core/time';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { minutesToWait, tryPin } from './pin-lock';

const START = '2037-03-01T18:00:00.000Z';
const afterGuessesAt = (offsets) =>
  offsets.reduce((lock, offset) => tryPin(lock, '0000', later(START, offset)), {
    pin: '4711',
    wrongTries: 0,
  });

test('four wrong tries cost nothing; the fifth shuts out even the right PIN for a minute', () => {
  expect(tryPin(afterGuessesAt([0, 0, 0, 0]), '4711', START)).toBeNull();
  const lock = afterGuessesAt([0, 0, 0, 0, 0]);
  expect(minutesToWait(lock, START)).toBe(1);
  expect(tryPin(lock, '4711', later(START, MINUTE - 1))).toBe(lock);
  expect(tryPin(lock, '4711', later(START, MINUTE))).toBeNull();
});

test('an hour of guessing tests at most 12 PINs, and keeps the host out for at most 15 minutes', () => {
  const offsets = fc.array(fc.nat(HOUR), { minLength: 20, maxLength: 500, size: 'max' });
  fc.assert(
    fc.property(offsets, (guessedAt) => {
      const lock = afterGuessesAt(guessedAt.sort((a, b) => a - b));
      expect(lock.wrongTries).toBeLessThanOrEqual(12);
      expect(tryPin(lock, '4711', later(START, HOUR + 15 * MINUTE))).toBeNull();
    }),
  );
});
