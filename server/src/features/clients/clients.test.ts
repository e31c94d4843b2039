import { buyersApi } from '@open-house/contract/buyers/endpoints';
import { clientsApi } from '@open-house/contract/clients/endpoints';
import { NOT_ALLOWED } from '@open-house/contract/core/errors';
import { DAY, later, MINUTE } from '@open-house/contract/core/time';
import { favoritesApi } from '@open-house/contract/favorites/endpoints';
import { hostingApi } from '@open-house/contract/hosting/endpoints';
import { notificationsApi } from '@open-house/contract/notifications/endpoints';
import { rsvpsApi } from '@open-house/contract/rsvps/endpoints';
import { showingsApi } from '@open-house/contract/showings/endpoints';
import { teamsApi } from '@open-house/contract/teams/endpoints';
import { beforeEach, expect, test } from 'vitest';
import { openLive } from '../../../test/live-client';
import { noticesOf } from '../../../test/notices';
import { expectRefusal, useTestServer } from '../../../test/test-server';

const { server, cast } = useTestServer();

let agent, listing, event, buyer;
beforeEach(async () => {
  ({ agent, listing, event } = await cast.openHouse());
  buyer = await cast.buyer({ displayName: 'Priya Shah', downPayment: '61234' });
  await buyer.call(favoritesApi.add, { listingId: listing.id });
});

const link = ({ agentCode }) => buyer.call(buyersApi.saveProfile, { agentCode });

async function attend({ anonymous }) {
  for (const deed of [
    () => buyer.call(rsvpsApi.save, { eventId: event.id }),
    () => cast.checkIn(buyer, event, { anonymous }),
    () => cast.feedback(buyer, event),
  ]) {
    server.clock.advance(MINUTE);
    await deed();
  }
}

/** Every read of the contract, so that a new one cannot escape these tests. */
async function allSeenBy(reader) {
  const seen = { notices: await noticesOf(server, reader, 'client_checked_in') };
  for (const [name, endpoint] of Object.entries(clientsApi)) {
    if (endpoint.method === 'GET') seen[name] = await reader.call(endpoint, { buyerId: buyer.id });
  }
  return seen;
}

const kindsIn = ({ items }) => items.map(({ kind }) => kind);

test("an agent sees a client's anonymous visit elsewhere, with neither code nor answers", async () => {
  const own = await cast.agent();
  await link(own);
  await attend({ anonymous: true });
  const seen = await allSeenBy(own);
  expect(kindsIn(seen.timeline)).toEqual(['feedback', 'visit', 'rsvp', 'favorite']);
  expect(seen).toMatchObject({
    feed: seen.timeline,
    list: { items: [{ displayName: 'Priya Shah', visits: 1, favorites: 1 }] },
    favorites: { items: [{ feedback: { overall: 4 } }] },
    notices: [{ route: `/clients/${buyer.id}` }],
  });
  expect(JSON.stringify(seen)).not.toMatch(new RegExp(`\\b(${buyer.anonCode}|61234)\\b`));
});

test("an RSVP, an anonymous visit and its feedback at the agent's own listing change nothing", async () => {
  await link(agent);
  const before = await allSeenBy(agent);
  await buyer.call(rsvpsApi.save, { eventId: event.id });
  expect(await allSeenBy(agent)).toEqual(before);
  await attend({ anonymous: true });
  expect(await allSeenBy(agent)).toEqual(before);
});

test('nor do a favorite, a reaction and a note there, which send that agent no hint of their own', async () => {
  const listingId = listing.id;
  await buyer.call(favoritesApi.remove, { listingId });
  await link(agent);
  const before = await allSeenBy(agent);
  const { messages } = await openLive(server, agent);
  await buyer.call(favoritesApi.react, { listingId, reaction: 'dislike' });
  await buyer.call(favoritesApi.saveNote, { listingId, note: 'Too dark.' });
  await cast.checkIn(buyer, event);
  const topics = () => messages.map(({ topic }) => topic);
  await expect.poll(topics).toContain('visits');
  expect(topics()).not.toContain('favorites');
  await buyer.call(favoritesApi.add, { listingId });
  expect(await allSeenBy(agent)).toEqual(before);
});

test('they stay hidden when the buyer links afterwards', async () => {
  await attend({ anonymous: true });
  await link(agent);
  expect(await allSeenBy(agent)).toMatchObject({
    feed: { items: [] },
    get: { visits: 0, favorites: 0 },
    favorites: { items: [] },
  });
});

test('they stay hidden from a stand-in host, also once the event is taken back', async () => {
  const standIn = await cast.agent();
  await link(standIn);
  await agent.call(hostingApi.handOver, { eventId: event.id, agentCode: standIn.agentCode });
  const before = await allSeenBy(standIn);
  await attend({ anonymous: true });
  await agent.call(hostingApi.takeBack, { eventId: event.id });
  expect(await allSeenBy(standIn)).toEqual(before);
});

test("a named visit to the agent's own listing shows", async () => {
  await link(agent);
  await attend({ anonymous: false });
  expect(kindsIn(await agent.call(clientsApi.feed))).toEqual(['feedback', 'visit']);
});

test('the feed merges all clients, and a timeline narrows to one client and kind', async () => {
  agent = await cast.agent();
  await link(agent);
  const other = await cast.buyer({ displayName: 'ana Lima', agentCode: agent.agentCode });
  server.clock.advance(MINUTE);
  await other.call(favoritesApi.react, { listingId: listing.id, reaction: 'dislike' });
  server.clock.advance(MINUTE);
  await other.call(favoritesApi.saveNote, { listingId: listing.id, note: 'Too dark.' });

  expect((await agent.call(clientsApi.list)).items).toMatchObject([
    { displayName: 'ana Lima', likes: 0, dislikes: 1 },
    { displayName: 'Priya Shah' },
  ]);
  expect((await agent.call(clientsApi.feed)).items).toMatchObject([
    { buyerName: 'ana Lima', note: 'Too dark.' },
    { buyerName: 'ana Lima', kind: 'dislike' },
    { buyerName: 'Priya Shah', kind: 'favorite' },
  ]);
  const notes = await agent.call(clientsApi.timeline, { buyerId: other.id, kind: 'note' });
  expect(kindsIn(notes)).toEqual(['note']);
});

test("removing a client ends the agent's view, and the buyer is told", async () => {
  await link(agent);
  await agent.call(clientsApi.remove, { buyerId: buyer.id });
  await expectRefusal(agent.call(clientsApi.timeline, { buyerId: buyer.id }), NOT_ALLOWED);
  expect((await agent.call(clientsApi.feed)).items).toEqual([]);
  expect(await noticesOf(server, buyer, 'agent_link_changed')).toHaveLength(1);
});

test("the agent's notices of a client's visits and requests go with the link, but for those addressed to them", async () => {
  const own = await cast.openHouse({ address: '9 Oak Lane' });
  const slots = [later(server.clock.now(), DAY)];
  await link(own.agent);
  for (const home of [{ listing, event }, own]) {
    await cast.checkIn(buyer, home.event, { anonymous: false });
    await buyer.call(showingsApi.request, { listingId: home.listing.id, slots });
  }
  await buyer.call(buyersApi.saveProfile, { agentCode: null });
  const { items } = await own.agent.call(notificationsApi.list);
  expect(
    items.filter(({ title, data }) => title.includes('Priya') && data.listingId),
  ).toMatchObject([
    { route: expect.stringContaining('/showing-requests/'), data: { listingId: own.listing.id } },
  ]);
});

test.each(
  Object.entries({
    'is asked to host': ({ agentCode }) =>
      agent.call(hostingApi.handOver, { eventId: event.id, agentCode }),
    async 'takes the listing agent into their team'(lead) {
      const { id } = await lead.call(teamsApi.start, { name: 'Harbor Team' });
      await cast.joinTeam(lead, id, agent);
    },
  }),
)("an agent who %s loses the notice of a client's earlier visit there", async (_, join) => {
  const own = await cast.agent();
  await link(own);
  await attend({ anonymous: true });
  await join(own);
  expect(await allSeenBy(own)).toMatchObject({ notices: [], feed: { items: [] } });
});
