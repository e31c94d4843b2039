import { DAY, later, MINUTE } from '@open-house/contract/core/time';
import { favoritesApi } from '@open-house/contract/favorites/endpoints';
import { historyApi } from '@open-house/contract/history/endpoints';
import { listingDetailsApi } from '@open-house/contract/listing-details/endpoints';
import { ALREADY_PUBLISHED, listingsApi } from '@open-house/contract/listings/endpoints';
import { rsvpsApi } from '@open-house/contract/rsvps/endpoints';
import { showingsApi } from '@open-house/contract/showings/endpoints';
import { expect, test } from 'vitest';
import { OPINIONS } from '../../../test/cast';
import { expectRefusal, useTestServer } from '../../../test/test-server';

const { server, cast } = useTestServer();

test('all that a buyer did is one timeline, newest first, with a confirmed showing once', async () => {
  const { agent, listing, event } = await cast.openHouse();
  const buyer = await cast.buyer();
  const at = { listingId: listing.id, eventId: event.id };
  const slot = later(server.clock.now(), DAY);
  let request;
  for (const deed of [
    () => buyer.call(favoritesApi.add, at),
    () => buyer.call(rsvpsApi.save, at),
    () => cast.checkIn(buyer, event),
    () => cast.feedback(buyer, event),
    () => buyer.call(favoritesApi.react, { ...at, reaction: 'like' }),
    () => buyer.call(favoritesApi.saveNote, { ...at, note: 'Bring Dad.' }),
    async () => (request = await buyer.call(showingsApi.request, { ...at, slots: [slot] })),
    () => agent.call(showingsApi.confirm, { requestId: request.id, slot }),
  ]) {
    await deed();
    server.clock.advance(MINUTE);
  }

  expect((await buyer.call(historyApi.mine)).items).toMatchObject([
    {
      id: request.id,
      kind: 'showing_request',
      showingRequest: { status: 'confirmed', slots: [slot] },
      event: { start: slot },
    },
    { kind: 'note', note: 'Bring Dad.' },
    { kind: 'like' },
    { kind: 'feedback', feedback: OPINIONS, event: { id: event.id } },
    { kind: 'visit', visit: { anonymous: true, hasFeedback: true } },
    { kind: 'rsvp', event: { start: event.start, end: event.end, cancelledAt: null } },
    { kind: 'favorite', listing: { address: listing.address }, event: null },
  ]);
  expect((await (await cast.buyer()).call(historyApi.mine)).items).toEqual([]);
});

test('a request shows the time that the agent suggested', async () => {
  const [agent, buyer] = await Promise.all([cast.agent(), cast.buyer()]);
  const { id: listingId } = await cast.listing(agent);
  const [asked, slot] = [DAY, 2 * DAY].map((wait) => later(server.clock.now(), wait));
  const { id: requestId } = await buyer.call(showingsApi.request, { listingId, slots: [asked] });
  const { suggestion } = await agent.call(showingsApi.suggest, { requestId, slot });
  expect((await buyer.call(historyApi.mine)).items).toMatchObject([
    { showingRequest: { suggestion: { ...suggestion, start: slot } } },
  ]);
});

test('it narrows to one home', async () => {
  const [agent, buyer] = await Promise.all([cast.agent(), cast.buyer()]);
  const homes = await Promise.all([cast.listing(agent), cast.listing(agent)]);
  for (const { id } of homes) await buyer.call(favoritesApi.add, { listingId: id });
  const { items } = await buyer.call(historyApi.mine, { listingId: homes[0].id });
  expect(items).toMatchObject([{ listing: { id: homes[0].id } }]);
});

test.each(['withdrawn', 'closed'])(
  'a %s home cannot become a draft, so its link in a history opens',
  async (status) => {
    const { agent, listing, event } = await cast.openHouse();
    const buyer = await cast.buyer();
    await cast.checkIn(buyer, event);
    const at = { listingId: listing.id };
    await agent.call(listingsApi.update, { ...at, status });
    await expectRefusal(
      agent.call(listingsApi.update, { ...at, status: 'draft', price: '1' }),
      ALREADY_PUBLISHED,
    );
    const home = { status, price: listing.price };
    expect((await buyer.call(historyApi.mine)).items).toMatchObject([{ listing: home }]);
    expect(await buyer.call(listingDetailsApi.get, at)).toMatchObject(home);
  },
);

test('a cancelled RSVP says so', async () => {
  const { event } = await cast.openHouse();
  const buyer = await cast.buyer();
  await buyer.call(rsvpsApi.save, { eventId: event.id });
  await buyer.call(rsvpsApi.cancel, { eventId: event.id });
  expect((await buyer.call(historyApi.mine)).items).toMatchObject([{ kind: 'cancelled_rsvp' }]);
});

test('pages skip and repeat nothing, though many kinds share one instant', async () => {
  const [agent, buyer] = await Promise.all([cast.agent(), cast.buyer()]);
  for (let home = 0; home < 12; home += 1) {
    const { id: listingId } = await cast.listing(agent);
    await buyer.call(favoritesApi.add, { listingId });
    await buyer.call(favoritesApi.react, { listingId, reaction: 'dislike' });
    await buyer.call(favoritesApi.saveNote, { listingId, note: 'Torn.' });
  }
  const first = await buyer.call(historyApi.mine);
  const second = await buyer.call(historyApi.mine, { cursor: first.nextCursor });
  const ids = [...first.items, ...second.items].map(({ id }) => id);
  expect([ids.length, new Set(ids).size, second.nextCursor]).toEqual([36, 36, null]);
});
