import { DAY, HOUR, later, MINUTE } from '@open-house/contract/core/time';
import { feedbackApi } from '@open-house/contract/feedback/endpoints';
import { FEEDBACK_LOCKED, NOT_CHECKED_IN } from '@open-house/contract/feedback/feedback';
import { reportsApi } from '@open-house/contract/reports/endpoints';
import { visitsApi } from '@open-house/contract/visits/endpoints';
import { beforeEach, expect, test } from 'vitest';
import { OPINIONS } from '../../../test/cast';
import { expectRefusal, useTestServer } from '../../../test/test-server';
import { feedbackReminder } from './reminder';

const { server, cast } = useTestServer();

let seller, listing, event, buyer;
beforeEach(async () => {
  ({ seller, listing, event } = await cast.openHouse());
  buyer = await cast.buyer();
  await cast.checkIn(buyer, event);
});

test('feedback reaches the seller, beside its visit and in the figures', async () => {
  const saved = await cast.feedback(buyer, event, { overall: 5 });
  const { items } = await seller.call(visitsApi.visitors, { listingId: listing.id });
  expect(items[0].feedback).toEqual(saved);
  expect(await seller.call(reportsApi.summary, { listingId: listing.id })).toMatchObject({
    visits: 1,
    averageOverall: 5,
  });
});

test('it needs a visit, found by the event or by the typed code', async () => {
  await expectRefusal(cast.feedback(await cast.buyer(), event), NOT_CHECKED_IN);
  await expect(
    buyer.call(feedbackApi.saveByCode, { checkInCode: event.checkInCode, ...OPINIONS }),
  ).resolves.toMatchObject(OPINIONS);
});

test('a comment holds 500 code points', async () => {
  await cast.feedback(buyer, event, { comment: '🏡'.repeat(500) });
  await expect(cast.feedback(buyer, event, { comment: 'a'.repeat(501) })).rejects.toMatchObject({
    fields: { comment: 'Use at most 500 characters.' },
  });
});

test('it is editable for 7 days from the first submission', async () => {
  const first = await cast.feedback(buyer, event);
  server.clock.advance(7 * DAY);
  expect(await cast.feedback(buyer, event, { overall: 1 })).toEqual({ ...first, overall: 1 });
  server.clock.advance(1);
  await expectRefusal(cast.feedback(buyer, event, { overall: 2 }), FEEDBACK_LOCKED);
});

test('queued feedback keeps its time, and an older edit never overwrites a newer one', async () => {
  const createdAt = later(server.clock.now(), HOUR);
  server.clock.advance(30 * DAY);
  expect(await cast.feedback(buyer, event, { overall: 5, createdAt })).toMatchObject({ createdAt });
  expect(
    await cast.feedback(buyer, event, { overall: 1, createdAt: later(createdAt, -MINUTE) }),
  ).toMatchObject({ overall: 5 });
});

test('a visit with no feedback gets one reminder, after two hours', async () => {
  const prompt = await cast.buyer();
  await cast.checkIn(prompt, event);
  await cast.feedback(prompt, event);
  async function remindedAfter(milliseconds) {
    server.clock.advance(milliseconds);
    await server.runJob(feedbackReminder);
    return server.db
      .selectFrom('notifications')
      .select('userId')
      .where('type', '=', 'feedback_reminder')
      .where('userId', 'in', [buyer.id, prompt.id])
      .execute();
  }
  expect(await remindedAfter(2 * HOUR - 1)).toEqual([]);
  expect(await remindedAfter(1)).toEqual([{ userId: buyer.id }]);
  expect(await remindedAfter(DAY)).toHaveLength(1);
});
