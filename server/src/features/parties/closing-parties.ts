// A closing's buying side. Its selling side is that of its listing.
import { sql, type Expression, type RawBuilder } from 'kysely';
import { anyOf } from '../../db/any-of';
import { distinctUsers } from '../../live/announce';
import type { Context } from '../../services';
import { verifiedAgentOf } from '../buyers/buyers-agents';
import { listingsWhere } from './parties';

export interface ClosingBuyer {
  id: string;
  /** Of this time in this sale. Someone who leaves and returns gets a new one. */
  partyId: number;
  name: string;
  /** Their present agent, while verified. */
  agentId: string | null;
}

/** To select beside a row that points to a closing, in the order in which they joined. */
export function buyersOf(closingIdColumn: string): RawBuilder<ClosingBuyer[]> {
  return sql`to_json(array(
    select json_build_object(
      'id', buyer.id, 'partyId', party.id, 'name', buyer.display_name, 'agentId', ${verifiedAgentOf('buyer.id')}
    )
    from closing_parties party join users buyer on buyer.id = party.user_id
    where party.closing_id = ${sql.ref(closingIdColumn)} and party.left_at is null order by party.id
  ))`;
}

export function buyingSideOf({ buyers }: { buyers: ClosingBuyer[] }): string[] {
  return distinctUsers(buyers.flatMap(({ id, agentId }) => [id, agentId]));
}

/** To compare a closing's id with: those that someone runs, sells or buys in, or has a client in. */
export function closingsOf(userId: string): RawBuilder<string> {
  return sql`any(array(
    select id from closings where listing_id = ${listingsWhere(userId, 'prepare')}
    union all
    select id from closings where listing_id = ${listingsWhere(userId, 'sell')}
    union all
    select closing_id from closing_parties where left_at is null
      and user_id = any(array(select user_id from buyer_profiles where agent_id = ${userId}) || ${userId}::uuid)
  ))`;
}

export async function addBuyer(
  { db, now }: Context,
  buyer: { closingId: string; userId: string; codeHash: string },
): Promise<void> {
  await db
    .insertInto('closingParties')
    .values({ ...buyer, part: 'buyer', joinedAt: now })
    .execute();
}

export async function removeBuyers(
  { db, now }: Context,
  closingId: string,
  userIds: string[],
): Promise<void> {
  await db
    .updateTable('closingParties')
    .set({ leftAt: now })
    .where('closingId', '=', closingId)
    .where('userId', '=', anyOf(userIds))
    .where('leftAt', 'is', null)
    .execute();
}

/** True of someone who was buying this home, until they were removed or it fell through. */
export function isFormerBuyer(
  userIdColumn: string,
  listingId: string | Expression<unknown>,
): RawBuilder<boolean> {
  return sql`(
    select bool_and(party.left_at is not null or closing.status = 'fell_through') is true
    from closing_parties party join closings closing on closing.id = party.closing_id
    where party.user_id = ${sql.ref(userIdColumn)} and closing.listing_id = ${listingId}
  )`;
}
