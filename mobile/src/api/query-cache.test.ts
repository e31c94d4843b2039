import { ApiError, NOT_ALLOWED, UNREACHABLE } from '@open-house/contract/core/errors';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { memoryStorage } from '../../test/memory-storage';
import { createQueryClient, keepOnDisk } from './query-cache';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

test.each([
  ['outlasts a lost signal', UNREACHABLE, 'Gus Guest'],
  ['goes with a loss of access', NOT_ALLOWED, undefined],
])('a kept reply %s, also after a restart', async (_, refusal, shown) => {
  const storage = memoryStorage();
  const [running, restarted] = [createQueryClient(), createQueryClient()];
  await keepOnDisk(running, storage, 'queries');
  const read = { queryKey: ['attendees'], meta: { keepOffline: true } };
  for (const queryFn of [async () => 'Gus Guest', () => Promise.reject(new ApiError(refusal))]) {
    await running.prefetchQuery({ ...read, queryFn });
    await vi.advanceTimersByTimeAsync(1_000);
  }

  await keepOnDisk(restarted, storage, 'queries');
  expect(running.getQueryData(read.queryKey)).toBe(shown);
  expect(restarted.getQueryData(read.queryKey)).toBe(shown);
});
