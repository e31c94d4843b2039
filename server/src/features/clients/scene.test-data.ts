import { favoritesApi } from '@open-house/contract/favorites/endpoints';

export async function scene({ buyer, listing }) {
  await buyer.call(favoritesApi.add, { listingId: listing.id });
  return { allowed: { buyersAgent: ['buyersAgent'] }, params: { buyerId: buyer.id } };
}
