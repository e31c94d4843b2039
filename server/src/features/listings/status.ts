import type { ListingStatus } from '@open-house/contract/listings/listing';
import { idsOf } from '../../db/any-of';
import { emit } from '../../domain-events';
import type { Context } from '../../services';
import { afterListingsChange } from './after-change';
import { listingsEnded } from './domain-events';
import { updateListing } from './save-listing';
import type { ListingRow } from './tables';

/** With all that follows from it, such as cancelling the events of a withdrawn home. */
export function setListingStatus(
  context: Context,
  listing: { id: string },
  status: ListingStatus,
): Promise<ListingRow> {
  return updateListing(context, listing.id, { status });
}

/** Call it in the transaction that deletes the agent, while their listings are still theirs. */
export async function withdrawListingsOf(context: Context, agentId: string): Promise<void> {
  const { db, now } = context;
  const withdrawn = await db
    .updateTable('listings')
    .set({ status: 'withdrawn', updatedAt: now })
    .where('agentId', '=', agentId)
    .where('status', 'in', ['active', 'under_offer'])
    .returning('id')
    .execute();
  await afterListingsChange(context, idsOf(withdrawn));
  const drafts = await db
    .selectFrom('listings')
    .select('id')
    .where('agentId', '=', agentId)
    .where('status', '=', 'draft')
    .execute();
  await emit(context, listingsEnded, { listingIds: idsOf(drafts) });
}
