import { favoritesApi } from '@open-house/contract/favorites/endpoints';

export const beforeVisit = ({ shopper, listing }) =>
  shopper.call(favoritesApi.add, { listingId: listing.id });

export async function afterVisit({ shopper, listing: { id: listingId }, pick }) {
  await shopper.call(favoritesApi.react, { listingId, reaction: pick('like', 'dislike') });
  await shopper.call(favoritesApi.saveNote, { listingId, note: 'We would pay more.' });
}
