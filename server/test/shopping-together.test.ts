import { clientsApi } from '@open-house/contract/clients/endpoints';
import { NOT_FOUND } from '@open-house/contract/core/errors';
import { DAY, later, MINUTE } from '@open-house/contract/core/time';
import { eventsApi } from '@open-house/contract/events/endpoints';
import { favoritesApi } from '@open-house/contract/favorites/endpoints';
import { votesDiffer } from '@open-house/contract/favorites/favorite';
import { historyApi } from '@open-house/contract/history/endpoints';
import { householdsApi } from '@open-house/contract/households/endpoints';
import { listingsApi } from '@open-house/contract/listings/endpoints';
import { rsvpsApi } from '@open-house/contract/rsvps/endpoints';
import { savedSearchesApi } from '@open-house/contract/saved-searches/endpoints';
import { beforeEach, expect, onTestFinished, test } from 'vitest';
import { moveIn } from '../src/features/households/household.test-data';
import { openLive } from './live-client';
import { takeNotices } from './notices';
import { expectRefusal, useTestServer } from './test-server';

const { server, cast } = useTestServer();

let house, listingId, rep, ann, bo;
beforeEach(async () => {
  [house, rep] = await Promise.all([cast.openHouse(), cast.agent()]);
  listingId = house.listing.id;
  ann = await cast.buyer({ displayName: 'Ann', agentCode: rep.agentCode });
  bo = await cast.buyer({ displayName: 'Bo' });
});

const itemsOf = async (person, endpoint, args) => (await person.call(endpoint, args)).items;
const thoughtsOf = (person) => person.call(favoritesApi.thoughts, { listingId });
const write = (person, note, share) =>
  person.call(favoritesApi.saveNote, { listingId, note, share });
const notesSeenBy = async (person) => (await thoughtsOf(person)).housemates.map(({ note }) => note);

async function weigh(person, reaction, note) {
  await person.call(favoritesApi.add, { listingId });
  await person.call(favoritesApi.react, { listingId, reaction });
  await write(person, note);
}

/** The topics of the hints that reach a person while `act` runs. */
async function hintsTo(person, act) {
  const live = await openLive(server, person);
  onTestFinished(live.close);
  await act();
  // Hints come in order, so this one marks the end.
  await person.call(savedSearchesApi.save, { state: 'AK' });
  await expect.poll(() => live.messages.at(-1)?.topic).toBe('saved-searches');
  return live.messages.slice(0, -1).map(({ topic }) => topic);
}

test("the shortlist holds each home once, with everyone's vote and only one's own visit", async () => {
  await moveIn(bo, ann);
  await weigh(ann, 'like', 'Good light');
  await cast.checkIn(ann, house.event);
  await cast.feedback(ann, house.event);
  const anns = { displayName: 'Ann', isFavorite: true, reaction: 'like', note: 'Good light' };
  expect(await itemsOf(bo, favoritesApi.list)).toMatchObject([
    { reaction: null, note: null, feedback: null, housemates: [anns] },
  ]);
  expect(await itemsOf(bo, historyApi.mine)).toEqual([]);

  await weigh(bo, 'dislike', 'Too loud');
  expect((await itemsOf(ann, favoritesApi.list)).map(votesDiffer)).toEqual([true]);
  await bo.call(householdsApi.leave);
  for (const [person, note] of [
    [ann, 'Good light'],
    [bo, 'Too loud'],
  ])
    expect(await itemsOf(person, favoritesApi.list)).toMatchObject([{ note, housemates: [] }]);
});

test('a note stays from whoever joins later, even if edited, until its author shares it', async () => {
  await write(ann, 'Before Bo');
  await moveIn(bo, ann);
  await write(ann, 'Before Bo, edited');
  expect(await notesSeenBy(bo)).toEqual([]);
  expect(await thoughtsOf(ann)).toMatchObject({ isNoteWithheld: true });

  await write(ann, 'For Bo', true);
  expect(await thoughtsOf(ann)).toMatchObject({ isNoteWithheld: false });
  const cy = await cast.buyer();
  await moveIn(cy, bo);
  expect([await notesSeenBy(bo), await notesSeenBy(cy)]).toEqual([['For Bo'], []]);
});

test('a member who is selling the home sees and hears nothing of what the others make of it', async () => {
  const { seller } = house;
  await moveIn(bo, ann);
  await moveIn(seller, ann);
  await ann.call(favoritesApi.add, { listingId });
  expect(await itemsOf(seller, favoritesApi.list)).toEqual([]);

  const vote = async () => {
    await ann.call(favoritesApi.react, { listingId, reaction: 'dislike' });
    await write(ann, 'Overpriced');
  };
  expect(await hintsTo(seller, vote)).toEqual([]);
  expect(await hintsTo(bo, vote)).toContain('favorites');
  expect(await thoughtsOf(seller)).toMatchObject({ housemates: [] });

  server.clock.advance(MINUTE);
  await seller.call(favoritesApi.add, { listingId });
  expect(await itemsOf(seller, favoritesApi.list)).toMatchObject([
    { createdAt: server.clock.now(), housemates: [] },
  ]);
});

test('their agent sees one client, and two once they part', async () => {
  await weigh(bo, 'dislike', 'Too loud');
  await moveIn(bo, ann);
  await weigh(ann, 'like', 'Good light');
  await cast.checkIn(bo, house.event);
  const together = { displayName: 'Ann and Bo', visits: 1, favorites: 1, likes: 1, dislikes: 1 };
  expect(await itemsOf(rep, clientsApi.list)).toMatchObject([together]);
  expect(await rep.call(clientsApi.get, { buyerId: bo.id })).toMatchObject(together);
  expect(await itemsOf(rep, clientsApi.timeline, { buyerId: ann.id, kind: 'note' })).toHaveLength(
    2,
  );
  expect(await itemsOf(rep, clientsApi.favorites, { buyerId: ann.id })).toMatchObject([
    { note: 'Good light', housemates: [{ displayName: 'Bo', note: 'Too loud' }] },
  ]);

  await ann.call(householdsApi.leave);
  expect(await itemsOf(rep, clientsApi.list)).toMatchObject([
    { displayName: 'Ann', visits: 0 },
    { displayName: 'Bo', visits: 1 },
  ]);
});

test('searches are shared, and each member hears of a match once however many find it', async () => {
  const { id: searchId } = await ann.call(savedSearchesApi.save, { zip: '02144' });
  await bo.call(savedSearchesApi.save, { zip: '02144' });
  await bo.call(savedSearchesApi.save, { city: 'Somerville' });
  await expectRefusal(bo.call(savedSearchesApi.remove, { searchId }), NOT_FOUND);
  await moveIn(bo, ann);
  expect(await itemsOf(ann, savedSearchesApi.list)).toHaveLength(2);

  async function expectEachToHear(title) {
    expect(await server.runJobs()).toEqual([]);
    for (const person of [ann, bo])
      expect(await takeNotices(server, person, 'saved_search_match')).toMatchObject([{ title }]);
  }
  const { id } = await cast.listing(house.agent, {
    address: '4 Ash Road',
    city: 'Somerville',
    zip: '02144',
  });
  await expectEachToHear('New match: 4 Ash Road, Somerville');
  server.clock.advance(DAY);
  await house.agent.call(listingsApi.update, { listingId: id, price: '480000' });
  await expectEachToHear('New price: 4 Ash Road, Somerville');

  await bo.call(savedSearchesApi.remove, { searchId });
  expect(await itemsOf(ann, savedSearchesApi.list)).toMatchObject([{ city: 'Somerville' }]);
  await bo.call(householdsApi.leave);
  expect(await itemsOf(ann, savedSearchesApi.list)).toEqual([]);
});

test('a shortlisted home is refetched when its price is cut, or its event fills or is cancelled', async () => {
  const { agent, listing } = house;
  const start = later(server.clock.now(), DAY);
  const { id: eventId } = await cast.event(agent, listing, { start, capacity: 1 });
  const stranger = await cast.buyer();
  await moveIn(bo, ann);
  await ann.call(favoritesApi.add, { listingId });

  const cutPrice = () => agent.call(listingsApi.update, { listingId, price: '450000' });
  expect(await hintsTo(bo, cutPrice)).toContain('listings');
  for (const answer of [rsvpsApi.save, rsvpsApi.cancel])
    expect(await hintsTo(ann, () => stranger.call(answer, { eventId }))).toEqual(['events']);
  expect(await hintsTo(ann, () => agent.call(eventsApi.cancel, { eventId }))).toEqual(['events']);
});

test('an old RSVP that is cancelled is filed under now, for the buyer and their agent', async () => {
  const start = later(server.clock.now(), 5 * DAY);
  const { id: eventId } = await cast.event(house.agent, house.listing, { start });
  await ann.call(rsvpsApi.save, { eventId });
  server.clock.advance(3 * DAY);
  await ann.call(rsvpsApi.cancel, { eventId });
  const entry = { kind: 'cancelled_rsvp', at: server.clock.now() };
  expect(await itemsOf(ann, historyApi.mine)).toMatchObject([entry]);
  expect(await itemsOf(rep, clientsApi.feed)).toMatchObject([entry]);
});
