import { accountsApi } from '@open-house/contract/accounts/endpoints';
import { buyersApi } from '@open-house/contract/buyers/endpoints';
import { calendarApi } from '@open-house/contract/calendar/endpoints';
import { NOT_ALLOWED, NOT_FOUND } from '@open-house/contract/core/errors';
import { HOUR, later } from '@open-house/contract/core/time';
import { eventsApi } from '@open-house/contract/events/endpoints';
import { favoritesApi } from '@open-house/contract/favorites/endpoints';
import { listingsApi } from '@open-house/contract/listings/endpoints';
import { moderationApi } from '@open-house/contract/moderation/endpoints';
import { proposalsApi } from '@open-house/contract/proposals/endpoints';
import { showingsApi } from '@open-house/contract/showings/endpoints';
import { toursApi } from '@open-house/contract/tours/endpoints';
import { PLAN_CHANGED, TOUR_BEGUN, TOUR_CANCELLED } from '@open-house/contract/tours/refusals';
import { beforeEach, expect, test, vi } from 'vitest';
import { takeNotices } from '../../../test/notices';
import { expectRefusal, TEST_START, useTestServer } from '../../../test/test-server';
import { moveIn } from '../households/household.test-data';
import { draftedTour } from './tour.test-data';

const { server, cast } = useTestServer();

let lister, agent, buyer, homes, tourId, at, change, read, plan, addressOf, stopAt, answer;
beforeEach(async () => {
  server.clock.set(TEST_START);
  ({ lister, agent, buyer, homes, tourId, at, change, read, plan, addressOf, stopAt, answer } =
    await draftedTour(server, cast));
});

const titlesFor = async (person, type = 'tour_changed') =>
  (await takeNotices(server, person, type)).map(({ title }) => title).sort();
const waiting = async () =>
  (await lister.call(showingsApi.inbox, {})).items.map(({ slots }) => slots[0]).sort();

async function confirmAll() {
  await change(toursApi.send);
  for (const step of [1, 2, 3]) await answer(step, 'confirm');
  await titlesFor(buyer);
}

test('the homes are put in order, and all their showings are asked for at once', async () => {
  expect(await plan()).toEqual([
    '1 Long Road 10 unasked',
    '2 Long Road 50 unasked',
    '3 Long Road 90 unasked',
  ]);
  await expectRefusal(read(buyer), NOT_FOUND);

  await Promise.all([change(toursApi.send), change(toursApi.send)]);
  expect(await waiting()).toEqual([at(10), at(50), at(90)]);
  expect((await read(buyer)).stops).toMatchObject(
    Array(3).fill({ status: 'requested', driveMinutes: 9 }),
  );
  expect(await titlesFor(buyer)).toEqual(['Your agent planned a tour']);
});

test("the order goes around a home's free times, and says when one has none", async () => {
  await lister.call(proposalsApi.block, { listingId: homes[0].id, start: at(0), end: at(100) });
  await lister.call(proposalsApi.block, { listingId: homes[2].id, start: at(0), end: at(600) });
  await change(toursApi.send);
  expect(await plan()).toEqual([
    '2 Long Road 15 requested',
    '1 Long Road 100 requested',
    '3 Long Road out left_out',
  ]);
  expect((await stopAt(3)).remark).toBe('It has no free time left that day.');
});

test('a refusal plans the tour again around the confirmed stop', async () => {
  await change(toursApi.send);
  await answer(3, 'confirm');
  expect(await titlesFor(agent)).toEqual([]);
  await answer(1, 'decline', { reason: 'Painters are in.' });
  expect(await plan()).toEqual([
    '2 Long Road 15 requested',
    '3 Long Road 90 confirmed',
    '1 Long Road out declined',
  ]);
  expect((await stopAt(1)).remark).toBe('Painters are in.');
  expect(await waiting()).toEqual([at(15)]);
  expect(await titlesFor(agent)).toEqual(['Your tour was planned again']);
});

test('a showing that is moved, moved to another day or cancelled takes the tour with it', async () => {
  await change(toursApi.send);
  const { eventId } = await answer(1, 'confirm');
  async function after(endpoint, minute) {
    await lister.call(endpoint, {
      eventId,
      ...(minute && { start: at(minute), end: at(minute + 30) }),
    });
    expect(await server.runJobs()).toEqual([]);
    return plan();
  }
  expect(await after(eventsApi.update, 60)).toEqual([
    '2 Long Road 15 requested',
    '1 Long Road 60 confirmed',
    '3 Long Road 105 requested',
  ]);
  expect(await after(eventsApi.update, 1440)).toContain('1 Long Road out confirmed');
  expect(await after(eventsApi.cancel)).toContain('1 Long Road out cancelled');
});

test('a withdrawn home leaves a draft and a sent tour alike', async () => {
  async function withdraw({ id: listingId }) {
    await lister.call(listingsApi.update, { listingId, status: 'withdrawn' });
    await server.runJobs();
  }
  await withdraw(homes[0]);
  expect(await plan()).toContain('1 Long Road out left_out');
  await change(toursApi.send);
  await withdraw(homes[1]);
  expect((await plan())[0]).toBe('3 Long Road 20 requested');
  expect(await waiting()).toEqual([at(20)]);
});

test('any address can be a stop, keeps an agreed time, and needs no geocoder', async () => {
  await change(toursApi.addAddress, addressOf(4));
  await change(toursApi.addAddress, addressOf(4));
  expect((await plan()).slice(3)).toEqual(['4 Long Road 130 by_hand']);
  await change(toursApi.agreeTime, { stopId: (await stopAt(4)).id, start: at(25) });
  expect((await plan()).slice(0, 2)).toEqual(['4 Long Road 25 agreed', '3 Long Road 65 unasked']);

  vi.spyOn(server.geocoder, 'locate').mockRejectedValueOnce(new Error('Down'));
  await change(toursApi.addAddress, addressOf(5));
  expect(await stopAt(5)).toMatchObject({ home: { lat: null }, driveMinutes: 20 });
});

test('removing a stop withdraws its showing and closes the gap', async () => {
  await change(toursApi.send);
  await change(toursApi.removeStop, { stopId: (await stopAt(2)).id });
  expect(await waiting()).toEqual([at(10), at(55)]);
});

test("the client's own showing that day joins a draft, and outlasts it", async () => {
  const listingId = homes[0].id;
  await change(toursApi.removeStop, { stopId: (await stopAt(1)).id });
  const { id: requestId } = await buyer.call(showingsApi.request, { listingId, slots: [at(120)] });
  await lister.call(showingsApi.confirm, { requestId, slot: at(120) });
  await change(toursApi.addListing, { listingId });
  expect(await stopAt(1)).toMatchObject({ requestId, time: { start: at(120) } });
  await change(toursApi.cancel);
  expect((await buyer.call(showingsApi.get, { requestId })).status).toBe('confirmed');
});

test('running late shifts the rest, and tells only the homes that it reaches', async () => {
  await lister.call(proposalsApi.block, { listingId: homes[2].id, start: at(0), end: at(180) });
  await change(toursApi.send);
  for (const step of [1, 3]) await answer(step, 'confirm');
  await titlesFor(buyer);
  server.clock.set(at(5));

  const late = { lateMinutes: 20, lateFor: at(10) };
  await change(toursApi.sayLate, late);
  await expectRefusal(change(toursApi.sayLate, late), PLAN_CHANGED);
  await server.runJobs();
  expect(await plan()).toEqual([
    '1 Long Road 30 confirmed',
    '2 Long Road 70 requested',
    '3 Long Road 180 confirmed',
  ]);
  expect(await titlesFor(lister, 'showing_progress')).toEqual(['Robin Rep is 20 minutes late']);
  expect(await titlesFor(buyer)).toEqual(['Your tour is running 20 minutes late']);
});

test('a moved tour asks to move every showing, and leaves out one that stays', async () => {
  await confirmAll();
  await change(toursApi.move, { start: at(1440) });
  expect(await waiting()).toEqual([at(1450), at(1490), at(1530)]);
  await answer(1, 'confirm');
  await answer(3, 'decline');
  expect(await plan()).toEqual([
    '1 Long Road 1450 confirmed',
    '2 Long Road 1490 moving',
    '3 Long Road out confirmed',
  ]);
  server.clock.set(at(1455));
  await expectRefusal(change(toursApi.move, { start: at(2880) }), TOUR_BEGUN);
});

test('a cancelled tour withdraws its showings, and can be planned again', async () => {
  await confirmAll();
  const { requestId } = await stopAt(1);
  await change(toursApi.cancel);
  expect((await lister.call(showingsApi.get, { requestId })).status).toBe('withdrawn');
  expect(await titlesFor(buyer)).toEqual(['Your tour was cancelled']);
  expect((await buyer.call(calendarApi.entries, {})).entries).toEqual([]);
  await expectRefusal(change(toursApi.send), TOUR_CANCELLED);

  await change(toursApi.move, { start: at(0) });
  await change(toursApi.send);
  expect(await waiting()).toEqual([at(10), at(50), at(90)]);
});

test.each([
  ['unlinks', () => buyer.call(buyersApi.saveProfile, { agentCode: null })],
  ['deletes their account', () => buyer.call(accountsApi.deleteAccount)],
])('when the client %s, nobody waits at a door and the agent keeps no name', async (_, leave) => {
  await confirmAll();
  await leave();
  expect(await server.runJobs()).toEqual([]);
  expect(await waiting()).toEqual([]);
  for (const person of [lister, agent])
    expect((await person.call(calendarApi.entries, {})).entries).toEqual([]);
  expect(JSON.stringify(await agent.call(toursApi.list, {}))).not.toContain('Bea');
});

test('an agent plans only for their own client', async () => {
  await expectRefusal(
    lister.call(toursApi.create, { buyerId: buyer.id, start: at(0) }),
    NOT_ALLOWED,
  );
});

test('the calendar shows the tour in place of its showings, and a clash with it', async () => {
  await confirmAll();
  const own = await cast.listing(agent);
  const span = { start: at(40), end: at(50) };
  await cast.event(agent, own, span);
  expect((await agent.call(calendarApi.entries, {})).entries).toMatchObject([
    {
      title: 'Tour with Bea Buyer',
      time: { end: at(120) },
      clash: 'You are also booked at 12 Elm Street.',
    },
    { title: 'Open house', clash: 'You are also booked on a tour.' },
  ]);
  const { clashes } = await agent.call(calendarApi.clashes, { listingId: own.id, ...span });
  expect(clashes.map(({ kind }) => kind)).toEqual(['tour', 'hosting']);
});

test("votes are the shortlist's own, and an outside address takes them too", async () => {
  const housemate = await cast.buyer({ displayName: 'Hollis Mate' });
  await moveIn(housemate, buyer);
  await change(toursApi.addAddress, addressOf(4));
  await change(toursApi.send);
  const outside = { tourId, stopId: (await stopAt(4)).id };
  await buyer.call(favoritesApi.react, { listingId: homes[0].id, reaction: 'like' });
  await buyer.call(toursApi.saveNote, { ...outside, note: 'Damp cellar.' });
  await housemate.call(toursApi.react, { ...outside, reaction: 'dislike' });
  await agent.call(toursApi.saveNote, { ...outside, note: 'Overpriced.' });

  expect((await read(buyer)).stops).toMatchObject([
    { reaction: 'like', housemates: [] },
    {},
    {},
    { note: 'Damp cellar.', housemates: [{ displayName: 'Hollis Mate', reaction: 'dislike' }] },
  ]);
  expect((await read()).stops).toMatchObject([
    { reaction: null, housemates: [{ reaction: 'like' }] },
    {},
    {},
    { note: 'Overpriced.', housemates: [{ note: 'Damp cellar.' }, { reaction: 'dislike' }] },
  ]);

  const newcomer = await cast.buyer();
  await moveIn(newcomer, buyer);
  expect(JSON.stringify(await read(newcomer))).not.toMatch(/Damp|Overpriced/);
  expect((await read(buyer)).stops[3].isNoteWithheld).toBe(true);
});

test('a vote or a note that waited for a signal does not undo a newer one', async () => {
  await change(toursApi.addAddress, addressOf(4));
  await change(toursApi.send);
  const where = { tourId, stopId: (await stopAt(4)).id, listingId: homes[0].id };
  const waited = { madeAt: later(TEST_START, -HOUR), sentAt: TEST_START };
  for (const { react, saveNote } of [favoritesApi, toursApi]) {
    await buyer.call(react, { ...where, reaction: 'like' });
    await buyer.call(saveNote, { ...where, note: 'Newer.' });
    for (const reaction of ['dislike', null])
      await buyer.call(react, { ...where, ...waited, reaction });
    for (const note of ['Older.', null]) await buyer.call(saveNote, { ...where, ...waited, note });
  }
  const kept = { reaction: 'like', note: 'Newer.' };
  expect((await read(buyer)).stops).toMatchObject([kept, {}, {}, kept]);
});

test("an agent who shows their own listing sees none of the client's thoughts on it", async () => {
  const { id: listingId } = await cast.listing(agent);
  await change(toursApi.addListing, { listingId });
  await buyer.call(favoritesApi.saveNote, { listingId, note: 'We would pay more.' });
  expect((await read()).stops.flatMap(({ housemates }) => housemates)).toEqual([]);
});

test('a housemate who sells one of the homes sees nothing of the tour', async () => {
  const seller = await cast.seller(lister, homes[1]);
  await moveIn(seller, buyer);
  await confirmAll();
  await expectRefusal(read(seller), NOT_FOUND);
  expect((await seller.call(toursApi.list, {})).items).toEqual([]);
  expect(await titlesFor(seller)).toEqual([]);
  expect((await seller.call(calendarApi.entries, {})).entries).toMatchObject([
    { kind: 'showing', detail: 'With Robin Rep' },
  ]);
});

test('a home that an admin hid keeps its stop, with only the address, until it is restored', async () => {
  const admin = await cast.admin();
  await change(toursApi.send);
  const [before, ...others] = (await read(buyer)).stops;
  await buyer.call(listingsApi.reportAbuse, { listingId: before.listing.id, reason: 'abuse' });
  const [{ id: caseId }] = (await admin.call(moderationApi.cases)).items;

  await admin.call(moderationApi.decide, { caseId, status: 'hidden' });
  expect((await read(buyer)).stops).toEqual([{ ...before, listing: null }, ...others]);
  await admin.call(moderationApi.decide, { caseId, status: 'dismissed' });
  expect((await read(buyer)).stops).toEqual([before, ...others]);
});
