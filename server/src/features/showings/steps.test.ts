import { accountsApi } from '@open-house/contract/accounts/endpoints';
import { HOUR, later, MINUTE } from '@open-house/contract/core/time';
import { eventsApi } from '@open-house/contract/events/endpoints';
import { ALREADY_OVER, SHOWING_OVERLAPS } from '@open-house/contract/events/event-rules';
import { spanFrom } from '@open-house/contract/events/span';
import { proposalsApi } from '@open-house/contract/proposals/endpoints';
import { rsvpsApi } from '@open-house/contract/rsvps/endpoints';
import { BY_REQUEST_ONLY } from '@open-house/contract/rsvps/rsvp-rules';
import { TIME_BLOCKED } from '@open-house/contract/showing-rules/free-times';
import { showingsApi } from '@open-house/contract/showings/endpoints';
import {
  NOT_A_SLOT,
  NOT_SUGGESTED,
  REQUEST_CLOSED,
  SHOWING_STARTED,
} from '@open-house/contract/showings/request-rules';
import { textingApi } from '@open-house/contract/texting/endpoints';
import { beforeEach, expect, test } from 'vitest';
import { noticesOf } from '../../../test/notices';
import { expectRefusal, refusalsAmong, useTestServer } from '../../../test/test-server';
import { emptySchedule, noticeTitlesOf } from '../events/schedule.test-data';
import { showingTimer } from './timer';

const { server, cast } = useTestServer();

let agent, seller, listingId, hoursAhead, buyersAgent, buyer, slots, slot, requestId;
beforeEach(async () => {
  ({ agent, seller, listingId, hoursAhead } = await emptySchedule(server, cast));
  buyersAgent = await cast.agent({ displayName: 'Robin Rep' });
  buyer = await cast.buyer({ displayName: 'Priya Shah', agentCode: buyersAgent.agentCode });
  slots = [hoursAhead(24).start, hoursAhead(48).start];
  [, slot] = slots;
  ({ id: requestId } = await buyer.call(showingsApi.request, { listingId, slots }));
});

const confirm = (changes) => agent.call(showingsApi.confirm, { requestId, slot, ...changes });
const withdraw = () => buyer.call(showingsApi.withdraw, { requestId });
const comingEvents = async () => (await seller.call(eventsApi.ofListing, { listingId })).items;

test("a confirmed slot becomes a private event of 30 minutes, and the buyer's RSVP", async () => {
  await expectRefusal(confirm({ slot: later(slot, MINUTE) }), NOT_A_SLOT);
  const { status, eventId } = await confirm();
  expect(status).toBe('confirmed');
  expect((await buyer.call(rsvpsApi.mine)).items).toMatchObject([
    { id: eventId, type: 'private', ...spanFrom(slot, 30 * MINUTE), requestId },
  ]);
  for (const person of [buyer, buyersAgent]) {
    expect(await noticesOf(server, person, 'showing_answered')).toMatchObject([
      { data: { listingId, eventId } },
    ]);
    expect(await person.call(eventsApi.get, { eventId })).not.toHaveProperty('qrToken');
  }
  await expectRefusal(buyer.call(rsvpsApi.cancel, { eventId }), BY_REQUEST_ONLY);
});

test('the seller hears of a showing and of its withdrawal, and never who asked', async () => {
  await confirm({ minutes: 45 });
  const events = await comingEvents();
  expect(events).toMatchObject([{ ...spanFrom(slot, 45 * MINUTE), requestId: null }]);
  await withdraw();
  const notices = await server.db
    .selectFrom('notifications')
    .selectAll()
    .where('userId', '=', seller.id)
    .execute();
  expect(notices.map(({ type }) => type).sort()).toEqual(['event_cancelled', 'event_scheduled']);
  expect(JSON.stringify([events, notices])).not.toMatch(
    new RegExp(`Priya|Robin|${buyer.id}|${requestId}`),
  );
});

test('of two confirmations of one request, one makes an event', async () => {
  expect(await refusalsAmong(slots.map((slot) => confirm({ slot })))).toEqual([
    REQUEST_CLOSED.code,
  ]);
  expect(await comingEvents()).toHaveLength(1);
});

test('of two overlapping showings confirmed at once, one is booked and the other still waits', async () => {
  const rivalSlot = later(slot, 30 * MINUTE - 1);
  const rival = await (
    await cast.buyer()
  ).call(showingsApi.request, { listingId, slots: [rivalSlot] });
  expect(
    await refusalsAmong([confirm(), confirm({ requestId: rival.id, slot: rivalSlot })]),
  ).toEqual([SHOWING_OVERLAPS.code]);
  expect(await comingEvents()).toHaveLength(1);
  expect((await agent.call(showingsApi.inbox)).items).toHaveLength(1);
});

test('a withdrawal that races a confirmation leaves no showing behind', async () => {
  await refusalsAmong([confirm(), withdraw()]);
  expect(await buyer.call(showingsApi.get, { requestId })).toMatchObject({ status: 'withdrawn' });
  expect(await comingEvents()).toEqual([]);
});

test('a slot can be confirmed until it would be over, unless it has since been blocked', async () => {
  await seller.call(proposalsApi.block, { listingId, ...spanFrom(later(slot, 30 * MINUTE), HOUR) });
  await expectRefusal(confirm({ minutes: 31 }), TIME_BLOCKED);
  server.clock.set(later(slot, 30 * MINUTE));
  await expectRefusal(confirm(), ALREADY_OVER);
  server.clock.advance(-1);
  await confirm();
});

test('declining gives the buyer and their agent the reason, and is final', async () => {
  await agent.call(showingsApi.decline, { requestId, reason: 'The floors are being done.' });
  for (const person of [buyer, buyersAgent]) {
    expect(await noticesOf(server, person, 'showing_answered')).toMatchObject([
      { body: '12 Elm Street: The floors are being done.' },
    ]);
  }
  await expectRefusal(confirm(), REQUEST_CLOSED);
  await expectRefusal(withdraw(), REQUEST_CLOSED);
});

test('a suggested time is booked when the buyer accepts it, and only the latest can be', async () => {
  const suggest = ({ start }) =>
    agent.call(showingsApi.suggest, { requestId, slot: start, minutes: 60 });
  const accept = ({ start }) => buyer.call(showingsApi.accept, { requestId, slot: start });
  await expectRefusal(accept({ start: slot }), NOT_SUGGESTED);
  await expectRefusal(suggest(hoursAhead(0)), ALREADY_OVER);
  await suggest(hoursAhead(5));
  await suggest(hoursAhead(6));
  expect(await comingEvents()).toEqual([]);
  expect((await agent.call(showingsApi.inbox, { box: 'answered' })).items).toMatchObject([
    { status: 'requested', suggestion: hoursAhead(6) },
  ]);

  await expectRefusal(accept(hoursAhead(5)), NOT_SUGGESTED);
  expect(await accept(hoursAhead(6))).toMatchObject({
    status: 'confirmed',
    showing: hoursAhead(6),
    suggestion: null,
  });
  expect(await noticesOf(server, agent, 'showing_answered')).toMatchObject([
    { title: 'Showing confirmed' },
  ]);
});

test('a showing can be withdrawn until it starts', async () => {
  await confirm();
  server.clock.set(slot);
  await expectRefusal(withdraw(), SHOWING_STARTED);
  server.clock.advance(-1);
  expect(await withdraw()).toMatchObject({ status: 'withdrawn', declineReason: null });
  expect(await comingEvents()).toEqual([]);
  for (const person of [agent, buyersAgent])
    expect(await noticesOf(server, person, 'showing_withdrawn')).toHaveLength(1);
});

test("the request follows when the agent moves or cancels its event, and the buyer's agent hears", async () => {
  const { eventId } = await confirm();
  await agent.call(eventsApi.update, { eventId, ...spanFrom(slot, HOUR) });
  expect(await buyer.call(showingsApi.get, { requestId })).toMatchObject({
    showing: spanFrom(slot, HOUR),
  });
  await agent.call(eventsApi.cancel, { eventId });
  expect(await buyer.call(showingsApi.get, { requestId })).toMatchObject({
    status: 'declined',
    endedAs: 'cancelled',
  });
  expect(await noticesOf(server, buyer, 'event_moved')).toMatchObject([
    { body: expect.stringMatching(/^12 Elm Street, .+\. It was .+M\.$/) },
  ]);
  expect(await noticeTitlesOf(buyersAgent)).toEqual(
    expect.arrayContaining(['Private showing has a new time', 'Private showing cancelled']),
  );
});

test("a deleted buyer's showing is cancelled, and the agent is told with no name", async () => {
  await confirm();
  await buyer.call(accountsApi.deleteAccount);
  expect(await comingEvents()).toEqual([]);
  const titles = await noticeTitlesOf(agent);
  expect(titles).toContain('A showing was withdrawn');
  expect(titles.join()).not.toContain('Priya');
});

test.each([
  ['booked', (span) => agent.call(eventsApi.create, { listingId, type: 'private', ...span })],
  ['blocked', (span) => seller.call(proposalsApi.block, { listingId, ...span })],
])('a request returns to the agent when its suggested time is %s', async (_, take) => {
  await agent.call(showingsApi.suggest, { requestId, slot: hoursAhead(5).start });
  await take(hoursAhead(6));
  expect((await agent.call(showingsApi.inbox)).items).toEqual([]);
  await take(hoursAhead(5));
  expect((await agent.call(showingsApi.inbox)).items).toMatchObject([{ suggestion: null }]);
  expect(await noticeTitlesOf(buyer)).toContain('The suggested time is no longer free');
});

test('a showing cannot move into a blocked time, but one that a block covers can be shortened', async () => {
  const { eventId } = await confirm();
  for (const hours of [5, 48])
    await seller.call(proposalsApi.block, { listingId, ...hoursAhead(hours) });
  await expectRefusal(agent.call(eventsApi.update, { eventId, ...hoursAhead(5) }), TIME_BLOCKED);
  await agent.call(eventsApi.update, { eventId, ...spanFrom(slot, 15 * MINUTE) });
});

test('a request expires with its last time, leaves the inbox, and its buyer is told once', async () => {
  server.clock.set(later(slot, 30 * MINUTE));
  expect((await agent.call(showingsApi.inbox)).items).toEqual([]);
  await server.runJob(showingTimer);
  await server.runJob(showingTimer);
  expect(await buyer.call(showingsApi.get, { requestId })).toMatchObject({
    status: 'declined',
    endedAs: 'expired',
  });
  expect(await noticeTitlesOf(buyer)).toEqual(['Showing request expired']);
});

test("a private showing's texted invitation has a link of its own, which follows it", async () => {
  const { id: eventId } = await agent.call(eventsApi.create, {
    listingId,
    type: 'private',
    ...hoursAhead(5),
  });
  const { facts } = await agent.call(textingApi.subject, { subjectId: eventId });
  expect(await agent.call(eventsApi.invitationLink, { eventId })).toEqual({ url: facts.link });
  const open = async () => (await server.app.inject(facts.link)).body;
  expect(await open()).toContain('Private showing at 12 Elm Street');
  await agent.call(eventsApi.cancel, { eventId });
  expect(await open()).toContain('Cancelled');
});
