import { links } from '@open-house/contract/core/links';
import { favoritesApi } from '@open-house/contract/favorites/endpoints';
import { historyApi } from '@open-house/contract/history/endpoints';
import { listingsApi } from '@open-house/contract/listings/endpoints';
import { moderationApi } from '@open-house/contract/moderation/endpoints';
import { expect, test } from 'vitest';
import { useTestServer } from '../../../test/test-server';

const { server, cast } = useTestServer();

test("a hidden home leaves favorites, history and its agent's eCard until it is restored, but a visit stays", async () => {
  const [admin, buyer] = [await cast.admin(), await cast.buyer()];
  const { agent, listing, event } = await cast.openHouse();
  const [listingId, photoId] = [listing.id, crypto.randomUUID()];
  await server.db
    .updateTable('listings')
    .set({ photos: [photoId] })
    .execute();
  await buyer.call(favoritesApi.add, { listingId });
  await buyer.call(favoritesApi.saveNote, { listingId, note: 'Nice porch.' });
  await cast.checkIn(buyer, event);
  await buyer.call(listingsApi.reportAbuse, { listingId, reason: 'discrimination' });
  const [{ id: caseId }] = (await admin.call(moderationApi.cases, {})).items;

  async function shownOnce(status) {
    await admin.call(moderationApi.decide, { caseId, status });
    const history = (await buyer.call(historyApi.mine, {})).items;
    return {
      favorites: (await buyer.call(favoritesApi.list, {})).items.length,
      history: history.map((it) => [it.kind, it.isHomeHidden, it.listing.coverPhotoId]).sort(),
      isOnCard: (await server.app.inject(links.ecard(agent.agentCode))).body.includes(listingId),
    };
  }
  expect(await shownOnce('hidden')).toEqual({
    favorites: 0,
    history: [['visit', true, null]],
    isOnCard: false,
  });
  expect(await shownOnce('dismissed')).toEqual({
    favorites: 1,
    history: ['favorite', 'note', 'visit'].map((kind) => [kind, false, photoId]),
    isOnCard: true,
  });
});
