import { listingsApi } from '@open-house/contract/listings/endpoints';
import { moderationApi } from '@open-house/contract/moderation/endpoints';

export async function scene({ admin, seller, listing }) {
  await seller.call(listingsApi.reportAbuse, { listingId: listing.id, reason: 'misleading' });
  const { items } = await admin.call(moderationApi.cases);
  return { params: { caseId: items[0].id } };
}
