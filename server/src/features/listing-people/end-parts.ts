import type { Right } from '@open-house/contract/parties/parts';
import { sql } from 'kysely';
import type { Context } from '../../services';
import { lockListing } from '../listings/load-listing';
import { listingsWhere, partOf } from '../parties/parties';
import { passToCoAgent } from './hand-over';
import { removePerson } from './remove-person';

// It spares a look at each of the thousands that an agent may have imported.
const IS_SHARED = sql<boolean>`(
  select count(*) > 0 from present_parties where listing_id = listings.id and part in ('co_agent', 'seller')
)`;

/** For someone who can no longer have this right on any listing. */
export async function endParts(context: Context, userId: string, right: Right): Promise<void> {
  const shared = await context.db
    .selectFrom('listings')
    .select('id')
    .where('id', '=', listingsWhere(userId, right))
    .where(IS_SHARED)
    .orderBy('id')
    .execute();
  for (const { id } of shared) {
    const listing = await lockListing(context, id);
    if (partOf(listing, { id: userId }, 'lead')) await passToCoAgent(context, listing);
    else await removePerson(context, listing, userId);
  }
}
