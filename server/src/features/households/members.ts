// The one way to ask whom a buyer shops with. Someone who shops alone is a household of one.
import { sql, type RawBuilder } from 'kysely';
import type { Named } from '../../access/users';
import type { SqlId } from '../../db/sql-id';
import type { Context } from '../../services';
import { maySeeActivity } from '../parties/selling-side';

const membershipsBeside = (userId: SqlId): RawBuilder<unknown> => sql`
  from household_members own join household_members fellow using (household_id)
  where own.user_id = ${userId} and own.left_at is null and fellow.left_at is null
`;

/** The members' ids as an array, the buyer's among them, in the order in which they joined. */
export function householdOf(buyerId: SqlId): RawBuilder<string[]> {
  return sql`coalesce(
    (select array_agg(fellow.user_id order by fellow.id) ${membershipsBeside(buyerId)}),
    array[${buyerId}]::uuid[]
  )`;
}

/** `householdOf`, less the others who are on this home's selling side. For hints and notices. */
export function householdAbout(buyerId: SqlId, listingId: SqlId): RawBuilder<string[]> {
  return sql`array(
    select member_id from unnest(${householdOf(buyerId)}) member_id
    where member_id = ${buyerId} or ${maySeeActivity(sql.ref('memberId'), listingId)}
  )`;
}

/** Stored with something that the buyer shares, it keeps out those who join later. */
export function newestMembershipOf(buyerId: SqlId): RawBuilder<number | null> {
  return sql`(select max(fellow.id) ${membershipsBeside(buyerId)})`;
}

/** Whether two people have been in one household ever since that membership was its newest. */
export function areTogetherSince(
  oneId: SqlId,
  otherId: SqlId,
  membership: SqlId,
): RawBuilder<boolean> {
  return sql`exists (
    select ${membershipsBeside(oneId)}
      and fellow.user_id = ${otherId} and greatest(own.id, fellow.id) <= ${membership}
  )`;
}

export async function readHousehold({ db }: Context, buyerId: string): Promise<Named[]> {
  const { rows } = await sql<Named>`
    select id, display_name
    from unnest(${householdOf(buyerId)}) with ordinality as member(id, position) join users using (id)
    order by position
  `.execute(db);
  return rows;
}

/** Everyone in the household but the buyer. */
export async function readHousemates(context: Context, buyerId: string): Promise<Named[]> {
  return (await readHousehold(context, buyerId)).filter(({ id }) => id !== buyerId);
}
