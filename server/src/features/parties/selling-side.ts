// Who could ever have seen a home's visitors. Nobody leaves a selling side.
import type { Instant } from '@open-house/contract/core/time';
import { sql, type RawBuilder } from 'kysely';
import type { SqlId } from '../../db/sql-id';
import type { Context } from '../../services';

/** All of them, as an array. */
export function sellingSideOf(listingId: SqlId): RawBuilder<string[]> {
  return sql`array(select side.user_id from selling_sides side where side.listing_id = ${listingId})`;
}

export function isOnSellingSide(userId: SqlId, listingId: SqlId): RawBuilder<boolean> {
  return sql`(array[${userId}]::uuid[] && ${sellingSideOf(listingId)})`;
}

/** On the selling side of any home at all. */
export function hasEverSold(userId: SqlId): RawBuilder<boolean> {
  return sql`exists (select from selling_sides side where side.user_id = ${userId})`;
}

/**
 * Whether someone who follows a buyer, such as their agent, may see what that buyer does about this
 * home. On its selling side, a like or a note would put a name to the anonymous visit beside it. It
 * covers lists, counts, hints and notices, but not what the buyer addresses to that side by name.
 */
export function maySeeActivity(viewerId: SqlId, listingId: SqlId): RawBuilder<boolean> {
  return sql`(not ${isOnSellingSide(viewerId, listingId)})`;
}

/** The buyer's present agent, if they may see what that buyer does about this home. */
export async function agentToTell(
  { db }: Context,
  buyerId: string,
  listingId: string,
): Promise<string | null | undefined> {
  const link = await db
    .selectFrom('buyerProfiles')
    .select('agentId')
    .where('userId', '=', buyerId)
    .where(maySeeActivity(sql.ref('buyerProfiles.agentId'), listingId))
    .executeTakeFirst();
  return link?.agentId;
}

/** When someone first joined it or, for a seller, when their inviter did. Null for an outsider. */
export function onSellingSideSince(userId: SqlId, listingId: SqlId): RawBuilder<Instant | null> {
  return sql`(
    select min(side.since) from selling_sides side
    where side.listing_id = ${listingId} and side.user_id = ${userId}
  )`;
}

export async function readSellingSide({ db }: Context, listingId: string): Promise<string[]> {
  const { ids } = await db
    .selectNoFrom(sellingSideOf(listingId).as('ids'))
    .executeTakeFirstOrThrow();
  return ids;
}
