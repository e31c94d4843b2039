import { listingsApi } from '@open-house/contract/listings/endpoints';
import { cycle } from './cycle';
import type { Demo } from './demo';

/** Gives the demo admin one reported listing to decide on. */
export async function addModeration({ people, homes }: Demo): Promise<void> {
  await cycle(people.otherBuyers, 3).call(listingsApi.reportAbuse, {
    listingId: cycle(homes.all, homes.all.length - 1).listing.id,
    reason: 'misleading',
    note: 'The sign outside says that it has been sold.',
  });
}
