import { accountsApi } from '@open-house/contract/accounts/endpoints';
import { createClient } from '@open-house/contract/core/client';
import { notificationsApi } from '@open-house/contract/notifications/endpoints';
import { NOTIFICATION_KINDS } from '@open-house/contract/notifications/kinds';
import { sql } from 'kysely';
import { beforeEach, expect, test, vi } from 'vitest';
import { PASSWORD } from '../../../../dev/people';
import { openLive } from '../../../test/live-client';
import { useTestServer } from '../../../test/test-server';
import { atomically } from '../../services';
import { pushesTo, registerDevice } from './pushes.test-data';
import { notify, notifyEach } from './notify';
import { NOTIFICATION_LIFETIME, pruneNotifications } from './prune';

const { server, cast } = useTestServer();

const OFFER = { type: 'offer_alert', title: 'An offer', body: 'By noon.', route: '/x', data: {} };

let buyer;
beforeEach(async () => {
  buyer = await cast.buyer();
  await registerDevice(buyer);
  server.pushSender.outcomeOf = () => 'accepted';
});

const inTransaction = (work) => atomically({ ...server, now: server.clock.now() }, work);
const tell = (notice = {}) =>
  inTransaction((context) => notify(context, [buyer.id, null, buyer.id], { ...OFFER, ...notice }));
const outcomesAt = (token, type = OFFER.type) =>
  pushesTo(server, token, type).map(({ outcome }) => outcome);
const unread = async () => (await buyer.call(notificationsApi.unread)).count;

async function statusOf({ id }) {
  const { rows } = await sql`select push_status from notifications where id = ${id}`.execute(
    server.db,
  );
  return rows[0].pushStatus;
}

async function addTablet() {
  const { email } = buyer;
  const { token } = await cast.stranger.call(accountsApi.signIn, { email, password: PASSWORD });
  const tablet = `tablet-${buyer.id}`;
  await registerDevice({ call: createClient({ serverUrl: server.url, token }) }, tablet);
  return tablet;
}

test('a notice reaches the list, the open app and the device, once each', async () => {
  const live = await openLive(server, buyer);
  await tell();
  await server.runJobs();
  const { items: notices } = await buyer.call(notificationsApi.list);
  expect(notices).toMatchObject([OFFER]);
  expect(pushesTo(server, buyer.id, OFFER.type)).toMatchObject([{ notification: notices[0] }]);
  await expect
    .poll(() => live.messages.filter(({ type }) => type === 'notification'))
    .toEqual([{ type: 'notification', notification: notices[0] }]);
  live.close();
});

test('a write that rolls back leaves no notice and no push', async () => {
  const failing = inTransaction(async (context) => {
    await notify(context, [buyer.id], OFFER);
    throw new Error('Refused');
  });
  await expect(failing).rejects.toThrow('Refused');
  await server.runJobs();
  expect([await unread(), outcomesAt(buyer.id)]).toEqual([0, []]);
});

test('a failed push is retried 3 times, ever later, and only to the device that failed', async () => {
  const tablet = await addTablet();
  server.pushSender.outcomeOf = (push) => (push.deviceToken === tablet ? 'failed' : 'accepted');
  await tell();
  const waits = [];
  for (let round = 0; round < 6; round += 1) {
    await server.runJobs();
    const { rows } = await sql`
      select extract(epoch from run_at - now())::float as seconds from graphile_worker.jobs
    `.execute(server.db);
    waits.push(...rows.map(({ seconds }) => seconds));
  }
  expect(outcomesAt(tablet)).toEqual(Array(4).fill('failed'));
  expect(outcomesAt(buyer.id)).toEqual(['accepted']);
  expect(waits).toHaveLength(3);
  expect(waits).toEqual(waits.toSorted((a, b) => a - b));
  expect(await unread()).toBe(1);
});

test('a sender that throws shows as failed at once, and as accepted after a retry', async () => {
  vi.spyOn(server.pushSender, 'send').mockRejectedValueOnce(new Error('Service down'));
  const [notification] = await tell();
  expect(notification.pushStatus).toBe('pending');
  expect(await server.runJobs()).toEqual([expect.stringContaining('Service down')]);
  expect(await statusOf(notification)).toBe('failed');
  await server.runJobs();
  expect(await statusOf(notification)).toBe('accepted');
});

test('an unregistered token is dropped, with no retry', async () => {
  server.pushSender.outcomeOf = () => 'unregistered';
  await tell();
  expect(await server.runJobs()).toEqual([]);
  expect(await tell()).toMatchObject([{ pushStatus: 'no_device' }]);
  await server.runJobs();
  expect(outcomesAt(buyer.id)).toEqual(['unregistered']);
});

test("signing out stops that device's pushes, even one that waits, and no other's", async () => {
  const tablet = await addTablet();
  await tell();
  await buyer.call(accountsApi.signOut);
  await server.runJobs();
  expect([outcomesAt(buyer.id), outcomesAt(tablet)]).toEqual([[], ['accepted']]);
});

test('a device belongs to whoever registered it last, and a session to its last token', async () => {
  await tell();
  await registerDevice(await cast.buyer(), buyer.id);
  await registerDevice(buyer, 'old-token');
  await registerDevice(buyer, 'new-token');
  await server.runJobs();
  expect([buyer.id, 'old-token', 'new-token'].map((token) => outcomesAt(token).length)).toEqual([
    0, 0, 1,
  ]);
});

test('a preference silences the push of its kind, and the list still gets it', async () => {
  await buyer.call(notificationsApi.setPreference, { kind: 'offers', push: false });
  expect(await buyer.call(notificationsApi.preferences)).toEqual({ silenced: ['offers'] });
  await tell();
  await tell({ type: 'event_cancelled' });
  await server.runJobs();
  expect([outcomesAt(buyer.id), outcomesAt(buyer.id, 'event_cancelled')]).toEqual([
    [],
    ['accepted'],
  ]);
  expect(await unread()).toBe(2);

  await buyer.call(notificationsApi.setPreference, { kind: 'offers', push: true });
  await tell();
  await server.runJobs();
  expect(outcomesAt(buyer.id)).toEqual(['accepted']);
});

test('a panic alert goes first, with every kind silenced', async () => {
  await tell();
  for (const kind of Object.keys(NOTIFICATION_KINDS))
    await buyer.call(notificationsApi.setPreference, { kind, push: false });
  await tell({ type: 'panic' });
  await server.runJobs();
  const sent = server.pushSender.attempts.slice(-2).map(({ notification }) => notification.type);
  expect(sent).toEqual(['panic', 'offer_alert']);
});

test('the sender gets at most 100 pushes at a time', async () => {
  await addTablet();
  const send = vi.spyOn(server.pushSender, 'send').mockClear();
  const notices = Array.from({ length: 130 }, (_, home) => ({
    ...OFFER,
    userId: buyer.id,
    data: { listingId: `${home}` },
  }));
  await inTransaction((context) => notifyEach(context, notices));
  await server.runJobs();
  const sizes = send.mock.calls.map(([pushes]) => pushes.length);
  expect(sizes.toSorted((a, b) => b - a)).toEqual([100, 100, 60]);
  expect(await unread()).toBe(100);
});

test('a long notice is cut for the device, and whole in the list', async () => {
  const body = '🏡'.repeat(3000);
  await tell({ title: body, body });
  await server.runJobs();
  const [{ notification }] = pushesTo(server, buyer.id, OFFER.type);
  expect(Buffer.byteLength(JSON.stringify(notification))).toBeLessThan(4096);
  expect((await buyer.call(notificationsApi.list)).items).toMatchObject([{ body }]);
});

test('the unread count follows reading one, then all', async () => {
  const [[first]] = await Promise.all([tell(), tell(), tell()]);
  await buyer.call(notificationsApi.markRead, { notificationId: first.id });
  expect(await unread()).toBe(2);
  await buyer.call(notificationsApi.markAllRead);
  expect(await unread()).toBe(0);
});

test('a notice is kept for 180 days', async () => {
  await tell();
  async function keptAfter(milliseconds) {
    server.clock.advance(milliseconds);
    await server.runJob(pruneNotifications);
    return server.db
      .selectFrom('notifications')
      .select('id')
      .where('userId', '=', buyer.id)
      .execute();
  }
  expect(await keptAfter(NOTIFICATION_LIFETIME)).toHaveLength(1);
  expect(await keptAfter(1)).toEqual([]);
});
