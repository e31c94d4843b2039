import { NOT_FOUND } from '@open-house/contract/core/errors';
import { MINUTE } from '@open-house/contract/core/time';
import { favoritesApi } from '@open-house/contract/favorites/endpoints';
import { MAX_FAVORITES, TOO_MANY_FAVORITES } from '@open-house/contract/favorites/favorite';
import { sql } from 'kysely';
import { beforeEach, expect, test } from 'vitest';
import { expectRefusal, useTestServer } from '../../../test/test-server';

const { server, cast } = useTestServer();

let agent, listing, event, buyer;
beforeEach(async () => {
  [{ agent, listing, event }, buyer] = await Promise.all([cast.openHouse(), cast.buyer()]);
});

const act = (endpoint, input) => buyer.call(endpoint, { listingId: listing.id, ...input });
const favorites = async () => (await buyer.call(favoritesApi.list)).items;

test('a favorite is kept once, however often it is added, until it is removed', async () => {
  await Promise.all([act(favoritesApi.add), act(favoritesApi.add)]);
  expect(await buyer.call(favoritesApi.listingIds)).toEqual({ listingIds: [listing.id] });
  await act(favoritesApi.remove);
  expect(await favorites()).toEqual([]);
});

test('a dislike replaces a like, and neither touches the note', async () => {
  await act(favoritesApi.saveNote, { note: ' Ask about the roof. ' });
  await act(favoritesApi.react, { reaction: 'like' });
  await act(favoritesApi.react, { reaction: 'dislike' });
  expect(await act(favoritesApi.thoughts)).toMatchObject({
    reaction: 'dislike',
    note: 'Ask about the roof.',
  });
  await act(favoritesApi.react, { reaction: null });
  await act(favoritesApi.saveNote, { note: ' ' });
  expect(await act(favoritesApi.thoughts)).toMatchObject({ reaction: null, note: null });
});

test("a favorite carries the buyer's latest rating, and nothing of another buyer's", async () => {
  await act(favoritesApi.add);
  await act(favoritesApi.react, { reaction: 'like' });
  await act(favoritesApi.saveNote, { note: 'Ours?' });
  for (const overall of [2, 5, null]) {
    server.clock.advance(MINUTE);
    event = await cast.event(agent, listing);
    await cast.checkIn(buyer, event);
    if (overall) await cast.feedback(buyer, event, { overall });
  }
  expect(await favorites()).toMatchObject([
    { listing: { id: listing.id }, reaction: 'like', note: 'Ours?', feedback: { overall: 5 } },
  ]);

  buyer = await cast.buyer();
  await act(favoritesApi.add);
  expect(await favorites()).toMatchObject([{ reaction: null, note: null, feedback: null }]);
  expect(await act(favoritesApi.thoughts)).toMatchObject({ reaction: null, note: null });
});

test('a draft cannot be made a favorite', async () => {
  listing = await cast.listing(agent, { status: 'draft' });
  await expectRefusal(act(favoritesApi.add), NOT_FOUND);
});

test('one favorite too many is refused', async () => {
  await sql`
    with homes as (
      insert into listings (address, city, state, zip, time_zone, price, type, status, created_at, updated_at)
      select address, city, state, zip, time_zone, price, type, status, created_at, updated_at
      from listings, generate_series(2, ${MAX_FAVORITES}) where id = ${listing.id}
      returning id, created_at
    )
    insert into favorites (buyer_id, listing_id, created_at) select ${buyer.id}, id, created_at from homes
  `.execute(server.db);
  await act(favoritesApi.add);
  listing = await cast.listing(agent);
  await expectRefusal(act(favoritesApi.add), TOO_MANY_FAVORITES);
});
