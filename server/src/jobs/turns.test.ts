import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { LONGEST_TURN_MS, takeTurn } from './turns';

beforeEach(() => vi.useFakeTimers({ now: 0 }));
afterEach(() => vi.useRealTimers());

/** Gives the time at which its turn began. */
const sliceOf = (ms) =>
  takeTurn(() => new Promise((resolve) => setTimeout(resolve, ms, Date.now())));

test('slices run one at a time, in order, and a failure is its own caller’s', async () => {
  const failing = () => takeTurn(() => Promise.reject(new Error('No room')));
  const outcomes = Promise.allSettled([sliceOf(30), failing(), sliceOf(20), sliceOf(10)]);
  await vi.runAllTimersAsync();
  expect(await outcomes).toMatchObject([
    { value: 0 },
    { reason: { message: 'No room' } },
    { value: 30 },
    { value: 50 },
  ]);
});

test('a slice that hangs holds up the others only once', async () => {
  void takeTurn(() => new Promise(() => {}));
  const starts = Promise.all([sliceOf(30), sliceOf(30)]);
  await vi.runAllTimersAsync();
  expect(await starts).toEqual([LONGEST_TURN_MS, LONGEST_TURN_MS + 30]);
});
