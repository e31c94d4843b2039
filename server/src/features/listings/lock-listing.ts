import { NOT_FOUND, refuse } from '@open-house/contract/core/errors';
import { lockRow } from '../../db/locks';
import type { Context } from '../../services';
import type { ListingRow } from './tables';

/** The listing as it is now. It holds still until the transaction ends. */
export async function lockListing(context: Context, listingId: string): Promise<ListingRow> {
  return (await lockRow(context, 'listings', listingId)) ?? refuse(NOT_FOUND);
}
