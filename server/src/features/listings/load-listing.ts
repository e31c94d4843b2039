import { NOT_FOUND, refuse } from '@open-house/contract/core/errors';
import { lockRow } from '../../db/locks';
import { lookUp } from '../../db/look-up';
import type { Context } from '../../services';
import { partiesOf, whoMay, type WithParties } from '../parties/parties';
import type { ListingRow } from './tables';

export interface GuardedListing extends ListingRow, WithParties {
  /** The first of its sellers. */
  sellerId: string | null;
}

const findListing = lookUp((wanted, db) =>
  db
    .selectFrom('listings')
    .selectAll()
    .select(partiesOf('listings.id').as('parties'))
    .where('id', '=', wanted),
);

export async function loadListing(context: Context, listingId: string): Promise<GuardedListing> {
  const listing = (await findListing(context, listingId)) ?? refuse(NOT_FOUND);
  return Object.assign(listing, { sellerId: whoMay(listing, 'sell')[0] ?? null });
}

/** The listing as it is now. It holds still until the transaction ends. */
export async function lockListing(context: Context, listingId: string): Promise<GuardedListing> {
  await lockRow(context, 'listings', listingId);
  return loadListing(context, listingId);
}
