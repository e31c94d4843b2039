import { api } from '@open-house/contract/api';
import { DAY, HOUR, later, MINUTE } from '@open-house/contract/core/time';
import { expect, test } from 'vitest';
import { useTestServer } from '../../../test/test-server';
import { NOTICES_BY_SENDER } from './notice-limit';
import { notifyEach } from './notify';
import { registerDevice } from './pushes.test-data';
import { releaseHeldNotices } from './release-held';

const { server, cast } = useTestServer();
const { tries: LIMIT, per: WINDOW } = NOTICES_BY_SENDER;

async function withDevice(making) {
  const person = await making;
  await registerDevice(person);
  return person;
}

async function pushedTo({ id }) {
  await server.runJob(releaseHeldNotices);
  await server.runJobs();
  return server.pushSender.attempts.flatMap(({ deviceToken, notification }) =>
    deviceToken === id ? notification : [],
  );
}

/** What is pushed once the limit's time has run out. */
async function releasedTo(person) {
  const { length } = await pushedTo(person);
  server.clock.advance(WINDOW);
  return (await pushedTo(person)).slice(length);
}

const activityOf = async (person) => (await person.call(api.notifications.list)).items;

function send(caller, reader, count, wordsOf = () => ({})) {
  const notices = Array.from({ length: count }, (_, index) => ({
    ...{ userId: reader.id, type: 'closing_changed', title: 'Moved', body: `${index}` },
    ...{ route: '/closings', data: {}, ...wordsOf(index) },
  }));
  return notifyEach({ ...server, now: server.clock.now(), caller }, notices);
}

const AN_AGENT = { id: 'an agent', role: 'agent' };

test('linking and unlinking floods neither a phone nor a list, and the last word arrives', async () => {
  const [agent, buyer] = [await withDevice(cast.agent()), await cast.buyer()];
  const { length: earlier } = await activityOf(agent);
  for (let turn = 0; turn < 30; turn += 1) {
    server.clock.advance(1);
    await buyer.call(api.buyers.saveProfile, { agentCode: turn % 2 ? null : agent.agentCode });
  }
  expect(await pushedTo(agent)).toHaveLength(LIMIT);
  const activity = await activityOf(agent);
  expect(activity.length).toBeLessThanOrEqual(earlier + LIMIT + 2);

  await cast.buyer({ agentCode: agent.agentCode });
  expect(await pushedTo(agent), 'another buyer is not held up').toHaveLength(LIMIT + 1);
  expect(await releasedTo(agent)).toMatchObject([{ id: activity[0].id, route: '/agent/clients' }]);
  expect(await releasedTo(agent)).toEqual([]);
});

test('of an event moved again and again and then cancelled, the cancellation arrives', async () => {
  const [agent, buyer] = [await cast.agent(), await withDevice(cast.buyer())];
  const first = later(server.clock.now(), 7 * DAY);
  const { id: eventId } = await cast.event(agent, await cast.listing(agent), { start: first });
  await buyer.call(api.rsvps.save, { eventId });
  for (let move = 1; move <= 15; move += 1) {
    const start = later(first, move * MINUTE);
    await agent.call(api.events.update, {
      eventId,
      type: 'open_house',
      start,
      end: later(start, HOUR),
    });
  }
  await agent.call(api.events.cancel, { eventId });
  expect(await pushedTo(buyer)).toHaveLength(LIMIT);
  expect(await releasedTo(buyer)).toMatchObject([{ type: 'event_cancelled' }]);
});

test('notices about different things all stay in the list, and the newest of them follow', async () => {
  const buyer = await withDevice(cast.buyer());
  await send(AN_AGENT, buyer, 25, (index) => ({ route: `/closings/${index}` }));
  expect(await activityOf(buyer)).toHaveLength(25);
  const released = (await releasedTo(buyer)).map(({ body }) => Number(body));
  expect(released.sort()).toEqual([15, 16, 17, 18, 19, 20, 21, 22, 23, 24]);
});

test.each([
  ['has been read', (buyer) => buyer.call(api.notifications.markAllRead), 0],
  [
    'is of a silenced kind',
    (buyer) => buyer.call(api.notifications.setPreference, { kind: 'closing', push: false }),
    0,
  ],
  ['has been outdated', (buyer) => send(AN_AGENT, buyer, 1), 1],
])('a held notice that %s is not pushed', async (_, meanwhile, fresh) => {
  const buyer = await withDevice(cast.buyer());
  await send(AN_AGENT, buyer, LIMIT + 1);
  server.clock.advance(WINDOW);
  await meanwhile(buyer);
  expect(await pushedTo(buyer)).toHaveLength(LIMIT + fresh);
});

test('what a buyer does by name never uses up the limit of what they do unnamed', async () => {
  const [agent, buyer] = [await withDevice(cast.agent()), await cast.buyer()];
  const caller = { id: buyer.id, role: 'buyer' };
  await send(caller, agent, LIMIT, () => ({ aboutUserId: buyer.id }));
  await send(caller, agent, 1);
  expect(await pushedTo(agent)).toHaveLength(LIMIT + 1);
});

test('safety is never limited, and alone reaches a suspended account', async () => {
  const buyer = await withDevice(cast.buyer());
  await (await cast.admin()).call(api.admin.setSuspended, { userId: buyer.id, isSuspended: true });
  await send(AN_AGENT, buyer, 3 * LIMIT);
  await send(AN_AGENT, buyer, 3 * LIMIT, () => ({ type: 'panic' }));
  expect((await pushedTo(buyer)).map(({ type }) => type)).toEqual(Array(3 * LIMIT).fill('panic'));
});
