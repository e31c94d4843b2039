import { hasLeftMarket } from '@open-house/contract/listings/listing';
import { anyOf } from '../../db/any-of';
import { emit } from '../../domain-events';
import { announceEach } from '../../live/announce';
import type { Context } from '../../services';
import { partiesOf, whoMay } from '../parties/parties';
import { listingsChanged, listingsEnded, listingsSaved } from './domain-events';
import { geocodeLater } from './geocode';
import { settleTwins } from './twins';

/**
 * All that follows from creating or changing listings. Call it in the write's transaction.
 * `isNews: false` is for homes that are only new to us, and tells no buyer of them.
 */
export async function afterListingsChange(
  context: Context,
  listingIds: string[],
  { isNews = true } = {},
): Promise<void> {
  if (listingIds.length === 0) return;
  const changed = await context.db
    .selectFrom('listings')
    .select(['id', 'status', 'lat', 'address', 'zip', partiesOf('listings.id').as('parties')])
    .where('id', '=', anyOf(listingIds))
    .execute();
  const twinIds = await settleTwins(context, changed);
  const ended: string[] = [];
  const unlocated: string[] = [];
  for (const { id, status, lat, zip } of changed) {
    if (hasLeftMarket(status)) ended.push(id);
    else if (lat === null || zip === null) unlocated.push(id);
  }

  const saved = { listingIds: [...new Set([...listingIds, ...twinIds])] };
  await emit(context, listingsSaved, saved);
  if (isNews) await emit(context, listingsChanged, saved);
  if (ended.length > 0) await emit(context, listingsEnded, { listingIds: ended });
  await geocodeLater(context, unlocated, isNews);
  await announceEach(
    context,
    'listings',
    changed.map((listing) => ({ listingId: listing.id, audience: whoMay(listing, 'view') })),
  );
}
