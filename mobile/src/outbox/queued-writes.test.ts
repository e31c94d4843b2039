import { randomUUID } from 'node:crypto';
import { ApiError } from '@open-house/contract/core/errors';
import { FOR_ANOTHER_VISIT } from '@open-house/contract/feedback/feedback';
import { ALREADY_CHECKED_IN, TOO_EARLY, TOO_FAR } from '@open-house/contract/visits/check-in-rules';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { memoryStorage } from '../../test/memory-storage';
import { Outbox } from './outbox';
import { QUEUED_WRITE_RULES } from './queued-writes';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

/** Opens writes that are stored as the first release stored them. `refusals` go by label. */
async function openWith(writes, refusals) {
  const storage = memoryStorage();
  for (const [index, write] of writes.entries()) {
    const key = `outbox:bea:00000000${index + 1}:${randomUUID()}`;
    await storage.setItem(
      key,
      JSON.stringify({ ...write, key, queuedAt: '2037-03-01T18:00:00.000Z' }),
    );
  }
  const sent = [];
  async function send({ label }) {
    if (refusals[label]) throw new ApiError(refusals[label]);
    sent.push(label);
  }
  const outbox = new Outbox({ storage, newId: randomUUID }, 'bea', send, QUEUED_WRITE_RULES);
  await outbox.flush();
  return { outbox, sent };
}

const CHECK_IN = {
  label: 'check-in',
  kind: 'checkInByCode',
  args: { id: 'v1', checkInCode: 'BCDFGH' },
};
const feedback = (args) => ({
  label: 'feedback',
  kind: args.eventId ? 'feedback' : 'feedbackByCode',
  args,
});

test.each([
  ['its visit', { eventId: 'e1', visitId: 'v1' }],
  ['only its door', { checkInCode: 'BCDFGH' }],
])(
  'feedback that names %s stays behind a refused check-in, even a dismissed one',
  async (_, args) => {
    const { outbox, sent } = await openWith(
      [CHECK_IN, feedback(args), { ...feedback({ eventId: 'e2' }), label: 'elsewhere' }],
      { 'check-in': ALREADY_CHECKED_IN },
    );
    await outbox.dismiss(outbox.entries.get()[0]);
    await outbox.flush();
    expect(sent).toEqual(['elsewhere']);
    expect(outbox.entries.get()).toMatchObject([{ label: 'feedback', refusal: FOR_ANOTHER_VISIT }]);
  },
);

test('feedback on a later visit does not wait for an earlier try at the same door', async () => {
  const later = feedback({ checkInCode: 'BCDFGH', visitId: 'v2' });
  expect((await openWith([CHECK_IN, later], { 'check-in': TOO_FAR })).sent).toEqual(['feedback']);
});

test('a check-in that is too early goes by itself at the start, and holds up only its feedback', async () => {
  const refusals = { 'check-in': TOO_EARLY };
  const { sent } = await openWith(
    [CHECK_IN, feedback({ checkInCode: 'BCDFGH' }), { label: 'guest', kind: 'guest', args: {} }],
    refusals,
  );
  expect(sent).toEqual(['guest']);
  delete refusals['check-in'];
  await vi.advanceTimersByTimeAsync(30_000);
  expect(sent).toEqual(['guest', 'check-in', 'feedback']);
});
