import { savedSearchesApi } from '@open-house/contract/saved-searches/endpoints';

export async function scene({ buyer, listing }) {
  const { id } = await buyer.call(savedSearchesApi.save, { zip: listing.zip });
  return { allowed: { searchOwner: ['buyer', 'housemate'] }, params: { searchId: id } };
}
