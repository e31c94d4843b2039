import { buyersApi } from '@open-house/contract/buyers/endpoints';
import { eventsApi } from '@open-house/contract/events/endpoints';
import { SHOWING_OVERLAPS } from '@open-house/contract/events/event-rules';
import { listingsApi } from '@open-house/contract/listings/endpoints';
import { safetyApi } from '@open-house/contract/safety/endpoints';
import { mayTrack } from '@open-house/contract/safety/plan';
import { showingApprovalsApi } from '@open-house/contract/showing-approvals/endpoints';
import { showingsApi } from '@open-house/contract/showings/endpoints';
import { expect, test } from 'vitest';
import { noticesOf } from '../../../test/notices';
import { expectRefusal, useTestServer } from '../../../test/test-server';
import { noticeTitlesOf } from '../events/schedule.test-data';
import { safetySweep } from '../safety/sweep';
import { showableHome } from './showable.test-data';

const { server, cast } = useTestServer();

test('with no approval, only a verified agent who asks is confirmed at once, and only once', async () => {
  const { robin, priya, listingId, at, ask } = await showableHome(server, cast, {
    approval: 'none',
  });
  const booked = await ask(5);
  expect(await ask(5)).toMatchObject({ id: booked.id, status: 'confirmed', isAttending: true });
  const own = await priya.call(showingsApi.request, { listingId, slots: [at(3)] });
  expect((await robin.call(showingsApi.mine)).items).toMatchObject([
    { id: own.id, status: 'requested', buyerName: 'Priya Shah' },
    { id: booked.id, buyerName: 'Omar Haddad' },
  ]);
  expect(
    await robin.call(showingsApi.move, { requestId: booked.id, slots: [at(5.25)] }),
  ).toMatchObject({
    eventId: booked.eventId,
    showing: { start: at(5.25) },
    expiresAt: null,
  });
});

test("a buyer's move needs approval, and the showing keeps its time until it has that", async () => {
  const { agent, robin, priya, listingId, at, read, tick } = await showableHome(server, cast, {
    approval: 'none',
  });
  const booked = await robin.call(showingsApi.requestForClient, {
    listingId,
    buyerId: priya.id,
    slots: [at(3)],
  });
  const requestId = booked.id;
  const moveTo = (hours) => priya.call(showingsApi.move, { requestId, slots: [at(hours)] });
  const bookedAt = (hours) => ({ status: 'confirmed', showing: { start: at(hours) } });

  expect(await moveTo(5)).toMatchObject(bookedAt(3));
  expect((await agent.call(showingsApi.inbox)).items).toMatchObject([{ slots: [at(5)] }]);
  expect(await agent.call(showingsApi.decline, { requestId })).toMatchObject(bookedAt(3));
  await moveTo(4);
  expect(await agent.call(showingsApi.confirm, { requestId, slot: at(4) })).toMatchObject(
    bookedAt(4),
  );
  await moveTo(24);
  await tick(4);
  expect(await read(booked)).toMatchObject({ ...bookedAt(4), expiresAt: null });
});

test('the timer and the panic button cover the agent who attends, with no background location', async () => {
  const { agent, robin, at, ask } = await showableHome(server, cast, { approval: 'none' });
  const { id: requestId, eventId } = await ask(2);
  for (const person of [agent, robin]) await person.call(safetyApi.setTimer, { isOn: true });
  await robin.call(showingsApi.sayLate, { requestId, lateMinutes: 30 });
  const { events } = await robin.call(safetyApi.plan);
  expect(events).toMatchObject([{ id: eventId, end: at(3), timerDueAt: at(3.5) }]);
  expect(mayTrack(events, at(2.25))).toBe(false);
  expect((await agent.call(safetyApi.plan)).events).toEqual([]);

  server.clock.set(at(3.25));
  await server.runJob(safetySweep);
  expect(await noticesOf(server, robin, 'safety_reminder')).toHaveLength(1);
  expect(await noticesOf(server, agent, 'safety_reminder')).toEqual([]);
});

test('the listing agent attends for a buyer with no agent, or when they say so', async () => {
  const { agent, buyer, listingId, at, ask } = await showableHome(server, cast, {
    approval: 'none',
  });
  const { id } = await buyer.call(showingsApi.request, { listingId, slots: [at(1)] });
  await agent.call(showingsApi.confirm, { requestId: id, slot: at(1) });
  await agent.call(showingsApi.setHostAttends, { requestId: (await ask(2)).id, hostAttends: true });
  await ask(3);
  expect((await agent.call(safetyApi.plan)).events).toMatchObject([
    { start: at(1) },
    { start: at(2) },
  ]);
});

test('a showing that loses its agent goes back for approval, or with no buyer is withdrawn', async () => {
  const { agent, robin, priya, listingId, at, ask, read } = await showableHome(server, cast, {
    approval: 'none',
  });
  const forPriya = await robin.call(showingsApi.requestForClient, {
    listingId,
    buyerId: priya.id,
    slots: [at(3)],
  });
  const forOmar = await ask(5);
  await priya.call(buyersApi.saveProfile, { agentCode: null });
  expect(await read(forPriya)).toMatchObject({ status: 'requested', slots: [at(3)], agent: null });
  expect(await read(forOmar)).toMatchObject({ status: 'confirmed' });

  await cast.setAgentStatus(robin, 'rejected');
  expect(await read(forOmar)).toMatchObject({ status: 'withdrawn' });
  expect((await agent.call(eventsApi.ofListing, { listingId })).items).toEqual([]);
  expect(
    await agent.call(showingsApi.confirm, { requestId: forPriya.id, slot: at(3) }),
  ).toMatchObject({ hostAttends: true });
});

test('withdrawing the home cancels a showing and its waiting move, and tells its agent', async () => {
  const { agent, robin, listingId, at, ask, read, setRules } = await showableHome(server, cast, {
    approval: 'none',
    entryCode: '4821',
  });
  const booked = await ask(3);
  await setRules({ approval: 'agent' });
  await robin.call(showingsApi.move, { requestId: booked.id, slots: [at(4)] });
  await agent.call(listingsApi.update, { listingId, status: 'withdrawn' });
  expect(await read(booked)).toMatchObject({
    status: 'declined',
    endedAs: 'cancelled',
    expiresAt: null,
  });
  expect(await noticeTitlesOf(robin)).toContain('Private showing cancelled');
  expect(await setRules({})).toMatchObject({ hasEntryCode: false });
});

test('the listing agent enters an inspection, and a buyer who phoned, whom the seller does not see', async () => {
  const { agent, seller, listingId, at } = await showableHome(server, cast, { noticeHours: 24 });
  const enter = (entry) => agent.call(showingsApi.enter, { listingId, ...entry });
  await enter({ kind: 'inspection', name: 'Ivy Inspector', slot: at(1), minutes: 120 });
  const byBuyer = { kind: 'showing', name: 'Omar Haddad', isBuyer: true };
  await expectRefusal(enter({ ...byBuyer, slot: at(2) }), SHOWING_OVERLAPS);
  expect(await enter({ ...byBuyer, slot: at(3) })).toMatchObject({
    buyerName: 'Omar Haddad',
    hostAttends: true,
  });
  expect((await seller.call(showingApprovalsApi.list, { listingId })).items).toMatchObject([
    { kind: 'inspection', agent: { name: 'Ivy Inspector' } },
    { kind: 'showing', agent: null },
  ]);
});

test("a buyer's agent who will not attend says so, and their timer no longer covers it", async () => {
  const { agent, robin, priya, listingId, at } = await showableHome(server, cast);
  const { id: requestId } = await priya.call(showingsApi.request, { listingId, slots: [at(3)] });
  const confirm = () => agent.call(showingsApi.confirm, { requestId, slot: at(3) });
  const say = (agentAttends) =>
    robin.call(showingsApi.setAgentAttends, { requestId, agentAttends });
  expect(await confirm()).toMatchObject({ hostAttends: false, agent: { name: 'Robin Rep' } });
  expect(await say(false)).toMatchObject({ status: 'requested' });
  expect(await confirm()).toMatchObject({ hostAttends: true, agent: null });
  expect((await robin.call(safetyApi.plan)).events).toEqual([]);
  expect(await say(true)).toMatchObject({ status: 'confirmed', isAttending: true });
  expect(await noticeTitlesOf(agent)).toContain('Robin Rep will attend a showing');
});
