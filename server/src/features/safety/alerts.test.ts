import { NOT_FOUND, TOO_MANY_TRIES } from '@open-house/contract/core/errors';
import { links } from '@open-house/contract/core/links';
import { DAY, HOUR, later, MINUTE } from '@open-house/contract/core/time';
import { notificationsApi } from '@open-house/contract/notifications/endpoints';
import { NOTIFICATION_KINDS } from '@open-house/contract/notifications/kinds';
import { ALERT_TAKEN, safetyApi } from '@open-house/contract/safety/endpoints';
import { beforeEach, expect, test } from 'vitest';
import { HOME } from '../../../test/cast';
import { expectRefusal, useTestServer } from '../../../test/test-server';
import { notifyEach } from '../notifications/notify';
import { pushesTo, registerDevice } from '../notifications/pushes.test-data';
import {
  GARDEN,
  guardedOpenHouse,
  noticesOf,
  panicsPushedTo,
  raise,
  relative,
} from './safety.test-data';

const { server, cast } = useTestServer();

let agent, listing, event, dana;
beforeEach(async () => {
  server.pushSender.outcomeOf = () => 'accepted';
  ({ agent, listing, event, dana } = await guardedOpenHouse(cast));
});

const inGarden = (ago = 0) => ({ ...GARDEN, takenAt: later(server.clock.now(), -ago) });
const openLink = ({ token }) => server.app.inject(links.panicAlert(token));

async function pushStates() {
  await server.runJobs();
  const { alert } = await agent.call(safetyApi.plan);
  return alert.recipients.map(({ name, push }) => `${name}: ${push}`);
}

test('a panic pushes the location, whatever the contact has silenced', async () => {
  for (const kind of Object.keys(NOTIFICATION_KINDS))
    await dana.call(notificationsApi.setPreference, { kind, push: false });
  const { id } = await raise(agent, event, { point: inGarden() });
  expect(await pushStates()).toEqual(['Dana: sent', 'Lee: none']);
  expect(panicsPushedTo(server, dana)).toMatchObject([
    {
      type: 'panic',
      title: 'Alex Agent needs help',
      body: expect.stringContaining('12 Elm Street, Cambridge, MA 02139'),
      route: `/alerts/${id}`,
      data: { listingId: listing.id, eventId: event.id, location: GARDEN },
    },
  ]);
  expect(await dana.call(safetyApi.incoming)).toEqual({ alertId: id, isTest: false });
});

test("with no point, or one from hours ago, the push holds the property's position", async () => {
  await raise(agent, event, { point: null });
  await raise(agent, event, { point: inGarden(3 * HOUR) });
  const property = { data: { location: { lat: HOME.lat, lng: HOME.lng } } };
  expect(await noticesOf(dana, 'panic')).toMatchObject([property, property]);
});

test("while a panic alert is open, the agent's notices are stored but only a panic is pushed", async () => {
  await registerDevice(agent);
  async function pushesAfter(type) {
    const notice = { type, title: '', body: '', route: '/', data: {} };
    await notifyEach(
      { ...server, now: server.clock.now() },
      [agent, dana].map(({ id }) => ({ userId: id, ...notice })),
    );
    await server.runJobs();
    return [agent, dana].map(({ id }) => pushesTo(server, id, type).length);
  }
  await raise(agent, event, { isTest: true });
  expect(await pushesAfter('offer_alert')).toEqual([1, 1]);

  const { id: alertId } = await raise(agent, event);
  expect(await pushesAfter('offer_alert')).toEqual([1, 2]);
  expect(await noticesOf(agent, 'offer_alert')).toHaveLength(2);
  expect((await pushesAfter('panic'))[0]).toBe(1);

  await agent.call(safetyApi.saySafe, { alertId });
  expect(await pushesAfter('offer_alert')).toEqual([2, 3]);
});

test('a panic behind 10,000 queued pushes goes first', async () => {
  await server.runJobs();
  const crowd = await relative(cast);
  const notice = {
    userId: crowd.id,
    type: 'offer_alert',
    title: '',
    body: '',
    route: '/',
    data: {},
  };
  // Each is about another home, so that the limit on one sender holds none back.
  const backlog = Array.from({ length: 10_000 }, (_, home) => ({
    ...notice,
    data: { listingId: String(home) },
  }));
  await notifyEach({ ...server, now: server.clock.now() }, backlog);
  await raise(agent, event);

  server.pushSender.attempts.length = 0;
  await server.runJobs();
  expect(server.pushSender.attempts).toHaveLength(10_001);
  expect(server.pushSender.attempts[0]).toMatchObject({
    deviceToken: dana.id,
    notification: { type: 'panic' },
  });
});

test('the agent sees a failed push after its first attempt, and a retry that mends it', async () => {
  server.pushSender.outcomeOf = () => 'failed';
  await raise(agent, event);
  expect(await pushStates()).toEqual(['Dana: failed', 'Lee: none']);
  expect(await noticesOf(dana, 'panic')).toHaveLength(1);
  server.pushSender.outcomeOf = () => 'accepted';
  server.clock.advance(3_000);
  expect(await pushStates()).toEqual(['Dana: sent', 'Lee: none']);
});

test('a panic still goes out when verification has lapsed', async () => {
  await cast.setAgentStatus(agent, 'pending');
  await raise(agent, event);
  expect(await pushStates()).toEqual(['Dana: sent', 'Lee: none']);
});

test("someone else's event costs the alert its address, and no more", async () => {
  const { id } = await raise(agent, (await cast.openHouse()).event, { point: inGarden() });
  expect(await dana.call(safetyApi.alert, { alertId: id })).toMatchObject({
    home: null,
    point: GARDEN,
  });
});

test('an alert that waited for a signal arrives once, with its own time on a corrected clock', async () => {
  const firedAt = server.clock.now();
  server.clock.advance(20 * MINUTE);
  const slowClock = { firedAt: later(firedAt, -HOUR), sentAt: later(server.clock.now(), -HOUR) };
  const request = { id: crypto.randomUUID(), token: crypto.randomUUID(), ...slowClock };
  await Promise.all([raise(agent, event, request), raise(agent, event, request)]);
  const { plan } = await raise(agent, event, request);
  expect(plan.alert).toMatchObject({ id: request.id, firedAt });
  expect(await noticesOf(dana, 'panic')).toHaveLength(1);
  await expectRefusal(raise(await cast.agent(), null, request), ALERT_TAKEN);
  await expectRefusal(raise(agent, event, { token: request.token }), ALERT_TAKEN);
});

test('an alert that was called off or expired while it waited alarms nobody', async () => {
  const calledOff = await raise(agent, event, { isOver: true });
  const { plan } = await raise(agent, event, { firedAt: later(server.clock.now(), -DAY) });
  expect(plan.alert).toBeNull();
  expect(await noticesOf(dana, 'panic')).toEqual([]);
  expect((await openLink(calledOff)).body).toContain('Alex Agent is safe');
});

test('the link needs no account, follows the position, and expires after a day', async () => {
  const alert = await raise(agent, event);
  expect((await openLink(alert)).body).toContain('so the map shows the property');

  await agent.call(safetyApi.reportPoint, inGarden());
  server.clock.advance(4 * MINUTE);
  const { body, headers } = await openLink(alert);
  expect(body).toContain('42.36581, -71.10432');
  expect(body).toContain('Their phone was here 4 minutes ago');
  expect(body.match(/tel:[+\d]+/g)).toEqual(['tel:+16175550142', 'tel:911']);
  expect(headers).toMatchObject({ refresh: '30', 'referrer-policy': 'no-referrer' });

  server.clock.advance(DAY - 4 * MINUTE - 1);
  expect((await openLink(alert)).statusCode).toBe(200);
  server.clock.advance(1);
  const expired = await openLink(alert);
  expect(expired.statusCode).toBe(404);
  expect(expired.body).toContain('tel:911');
  expect(expired.body).toBe((await openLink({ token: 'a-guess' })).body);
  await expectRefusal(dana.call(safetyApi.alert, { alertId: alert.id }), NOT_FOUND);
});

test('a short token is refused, and markup in a name stays text', async () => {
  await expect(raise(agent, event, { token: '1234' })).rejects.toMatchObject({ status: 400 });
  const alert = await raise(await cast.agent({ displayName: '<script>x()</script>' }), null);
  const { body } = await openLink(alert);
  expect(body).toContain('&lt;script>');
  expect(body).not.toContain('<script');
});

test('an all-clear ends every alert so far, tells each contact once and hides the place', async () => {
  const first = await raise(agent, event, { point: inGarden() });
  const second = await raise(agent, event);
  for (let repeat = 0; repeat < 2; repeat += 1)
    expect((await agent.call(safetyApi.saySafe, { alertId: second.id })).alert).toBeNull();

  expect(await noticesOf(dana, 'panic_cleared')).toMatchObject([{ title: 'Alex Agent is safe' }]);
  expect(await dana.call(safetyApi.incoming)).toMatchObject({ alertId: null });
  const allShown = JSON.stringify([
    (await openLink(first)).body,
    await dana.call(safetyApi.alert, { alertId: first.id }),
    await noticesOf(dana, 'panic'),
  ]);
  expect(allShown).toContain('Alex Agent is safe');
  expect(allShown).not.toContain(String(GARDEN.lat));
});

test('an all-clear that waited for a signal leaves a later panic on', async () => {
  await raise(agent, event);
  const saidAt = server.clock.now();
  server.clock.advance(MINUTE);
  const { id } = await raise(agent, event);
  expect((await agent.call(safetyApi.saySafe, { saidAt })).alert).toMatchObject({ id });
  expect(await noticesOf(dana, 'panic_cleared')).toEqual([]);
});

test("a test takes the contact's screen for two minutes, and never from a real alert", async () => {
  const incoming = async () => (await dana.call(safetyApi.incoming)).alertId;
  const { id } = await raise(agent, event, { isTest: true });
  server.clock.advance(2 * MINUTE - 1);
  expect(await incoming()).toBe(id);
  server.clock.advance(1);
  expect(await incoming()).toBeNull();

  const real = await raise(agent, event);
  await raise(agent, event, { isTest: true });
  expect(await incoming()).toBe(real.id);
});

test('a test says so everywhere, shares no place, and cannot use up real alerts', async () => {
  const test = await raise(agent, event, { isTest: true, point: inGarden() });
  expect(test.plan).toMatchObject({ alert: null, test: { id: test.id } });
  const [notice] = await noticesOf(dana, 'panic');
  expect([notice.title, notice.data]).toEqual(['TEST from Alex Agent', {}]);
  const { body } = await openLink(test);
  expect(body).toContain('This is only a test');
  expect(body).not.toMatch(/tel:911|Elm Street/);

  await raise(agent, event, { isTest: true });
  await raise(agent, event, { isTest: true });
  await expectRefusal(raise(agent, event, { isTest: true }), TOO_MANY_TRIES);
  expect((await raise(agent, event)).plan.alert).toMatchObject({ kind: 'panic' });
});
