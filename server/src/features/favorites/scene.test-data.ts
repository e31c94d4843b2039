import { favoritesApi } from '@open-house/contract/favorites/endpoints';
import { CONSUMERS, MARKED_NAME } from '../../../test/world';

export async function scene({ buyer, listing: { id: listingId } }) {
  await buyer.call(favoritesApi.add, { listingId });
  await buyer.call(favoritesApi.react, { listingId, reaction: 'like' });
  await buyer.call(favoritesApi.saveNote, { listingId, note: `${MARKED_NAME} would pay more.` });
  return { allowed: { shopper: CONSUMERS } };
}
