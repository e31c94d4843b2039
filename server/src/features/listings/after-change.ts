import { hasLeftMarket } from '@open-house/contract/events/event-rules';
import { anyOf } from '../../db/any-of';
import { announce } from '../../live/announce';
import type { Context } from '../../services';
import { announceClosingsOf } from '../closings/guarded-closing';
import { cancelComingFor } from '../events/cancel-for-listings';
import { matchListings } from '../saved-searches/match';
import { geocodeLater } from './geocode';

/** All that follows from creating or changing listings. Call it in the write's transaction. */
export async function afterListingsChange(context: Context, listingIds: string[]): Promise<void> {
  const changed = await context.db
    .selectFrom('listings')
    .select(['id', 'status', 'agentId', 'sellerId', 'lat', 'zip'])
    .where('id', '=', anyOf(listingIds))
    .execute();
  const ended: string[] = [];
  const unlocated: string[] = [];
  for (const { id, status, lat, zip } of changed) {
    if (hasLeftMarket(status)) ended.push(id);
    else if (lat === null || zip === null) unlocated.push(id);
  }

  await matchListings(context, listingIds);
  await cancelComingFor(context, ended);
  await geocodeLater(context, unlocated);
  const owners = changed.flatMap(({ agentId, sellerId }) => [agentId, sellerId]);
  await announce(context, 'listings', owners);
  await announceClosingsOf(context, listingIds);
}
