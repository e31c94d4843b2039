import { randomUUID } from 'node:crypto';
import { INVALID } from '@open-house/contract/core/errors';
import { DAY, MINUTE } from '@open-house/contract/core/time';
import { monitoringApi } from '@open-house/contract/monitoring/endpoints';
import { beforeEach, expect, test } from 'vitest';
import { expectRefusal, useTestServer } from '../../../test/test-server';
import { pruneLogs } from './handlers';

const { server, cast } = useTestServer();
const LISTING = '/listings/[listingId]';

let admin;
beforeEach(async () => {
  for (const table of ['appErrors', 'screenViews']) await server.db.deleteFrom(table).execute();
  admin = await cast.admin();
});

const record = (entries, sender = cast.stranger) =>
  sender.call(monitoringApi.record, { platform: 'ios', entries });
const fault = (message, frames = []) => ({ route: LISTING, error: { message, frames } });
const stored = async () => [
  ...(await server.db.selectFrom('appErrors').selectAll().execute()),
  ...(await server.db.selectFrom('screenViews').selectAll().execute()),
];

test('views from parallel batches add up by screen, the most viewed first', async () => {
  const batch = [{ route: '/buyer' }, { route: LISTING }, { route: '/' }, { route: LISTING }];
  await Promise.all(
    Array.from({ length: 10 }, (_, index) => record(index % 2 ? batch : batch.toReversed())),
  );
  expect((await admin.call(monitoringApi.screenViews)).screens).toEqual([
    { route: LISTING, views: 20 },
    { route: '/', views: 10 },
    { route: '/buyer', views: 10 },
  ]);
});

test('the same error is one row with a count, and the latest comes first', async () => {
  await record([fault('Error: one'), fault('Error: two'), fault('Error: one')]);
  server.clock.advance(MINUTE);
  await record([fault('Error: one', ['main.jsbundle:1:20'])]);
  expect((await admin.call(monitoringApi.errors)).items).toMatchObject([
    { message: 'Error: one', count: 3, frames: ['main.jsbundle:1:20'], route: LISTING },
    { message: 'Error: two', count: 1, platform: 'ios' },
  ]);
});

test('nothing personal is stored, even when a signed-in client sends it', async () => {
  const buyer = await cast.buyer();
  await record([fault(`No "Bea Buyer" at ${buyer.email} ${buyer.id}`, [buyer.email])], buyer);
  expect(await stored()).toMatchObject([{ message: 'No … at … …', frames: [] }]);
  expect(JSON.stringify(await stored())).not.toContain(buyer.id);
});

test.each([`/listings/${randomUUID()}`, '/card/BCDFGH', '/check-in?code=x', 'buyer'])(
  'an address in place of a route pattern is refused: %#',
  (route) => expectRefusal(record([{ route }]), INVALID),
);

test('a batch holds fifty entries', async () => {
  await record(Array(50).fill({ route: '/' }));
  await expectRefusal(record(Array(51).fill({ route: '/' })), INVALID);
});

test('logs are pruned after 30 days', async () => {
  await record([{ route: '/' }, fault('Error: old')]);
  server.clock.advance(29 * DAY);
  await server.runJob(pruneLogs);
  expect(await stored()).toHaveLength(2);
  server.clock.advance(DAY);
  await server.runJob(pruneLogs);
  expect(await stored()).toEqual([]);
});
