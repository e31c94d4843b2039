import { anyOf } from '../../db/any-of';
import type { Context } from '../../services';
import type { ListingRow } from './tables';

/** A home from the feed whose agent is not here. */
export const isUnclaimed = ({ agentId, feedCredit }: ListingRow): boolean =>
  !agentId && feedCredit !== null;

/** Its real agent, where that is nobody here. */
export const outsideAgentOf = (listing: ListingRow): ListingRow['listedBy'] =>
  listing.listedBy ?? (isUnclaimed(listing) ? listing.feedCredit : null);

/** For the feed. Neither is a change that buyers are told of. */
export async function setFeedColumns(
  { db }: Context,
  listingIds: string[],
  columns: Partial<Pick<ListingRow, 'photos' | 'feedCredit'>>,
): Promise<void> {
  if (listingIds.length > 0)
    await db.updateTable('listings').set(columns).where('id', '=', anyOf(listingIds)).execute();
}
