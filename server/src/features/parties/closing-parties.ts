// A closing's buying side. Its selling side is that of its listing.
import type { AccountRole, ClosingRights } from '@open-house/contract/closings/roles';
import { sql, type RawBuilder } from 'kysely';
import { anyOf, idsOf } from '../../db/any-of';
import type { Tables } from '../../db/database';
import { nestedRow } from '../../db/nested';
import type { SqlId } from '../../db/sql-id';
import { distinctUsers } from '../../live/announce';
import type { Context } from '../../services';
import { verifiedAgentOf } from '../buyers/buyers-agents';
import { listingsWhere, partOf, type WithParties } from './parties';

export interface ClosingBuyer {
  id: string;
  /** Of this time in this closing. Someone who leaves and returns gets a new one. */
  partyId: number;
  name: string;
  /** Their present agent, while verified. */
  agentId: string | null;
}

export interface ClosingParties extends WithParties {
  isListedHere: boolean;
  buyers: ClosingBuyer[];
  /** The one who made the offer or runs the closing, while verified. */
  buyersAgent: { id: string; name: string } | null;
}

/** To select beside a row that points to a closing, in the order in which they joined. */
export function buyersOf(closingIdColumn: string): RawBuilder<ClosingBuyer[]> {
  return sql`to_json(array(
    select json_build_object(
      'id', buyer.id, 'partyId', party.id, 'name', buyer.display_name, 'agentId', ${verifiedAgentOf('buyer.id')}
    )
    from closing_parties party join users buyer on buyer.id = party.user_id
    where party.closing_id = ${sql.ref(closingIdColumn)} and party.part = 'buyer' and party.left_at is null
    order by party.id
  ))`;
}

export function buyersAgentOf(closingIdColumn: string): RawBuilder<ClosingParties['buyersAgent']> {
  return nestedRow(sql`
    select agent.id, agent.display_name as name
    from closing_parties party join users agent on agent.id = party.user_id
    join agent_profiles profile on profile.user_id = agent.id and profile.status = 'verified'
    where party.closing_id = ${sql.ref(closingIdColumn)} and party.part = 'buyer_agent' and party.left_at is null
  `);
}

export function buyingSideOf({ buyers, buyersAgent }: ClosingParties): string[] {
  return distinctUsers([...buyers.flatMap(({ id, agentId }) => [id, agentId]), buyersAgent?.id]);
}

function roleIn(closing: ClosingParties, person: { id: string }): AccountRole | undefined {
  if (partOf(closing, person, 'sell')) return 'seller';
  if (idsOf(closing.buyers).includes(person.id)) return 'buyer';
  if (partOf(closing, person, 'manage')) return 'agent';
  if (partOf(closing, person, 'prepare')) return 'team';
  return buyingSideOf(closing).includes(person.id) ? 'buyer_agent' : undefined;
}

/** An agent who works for both sides stands on the selling side. Undefined for an outsider. */
export function rightsIn(
  closing: ClosingParties,
  person: { id: string },
): ClosingRights | undefined {
  const yourRole = roleIn(closing, person);
  const mayRun = closing.isListedHere
    ? yourRole === 'agent'
    : closing.buyersAgent?.id === person.id;
  return yourRole && { yourRole, mayRun, mayKeep: mayRun || yourRole === 'team' };
}

/** To compare a closing's id with: those that someone runs, sells or buys in, or has a client in. */
export function closingsOf(userId: string): RawBuilder<string> {
  return sql`any(array(
    select id from closings where listing_id = ${listingsWhere(userId, 'coordinate')}
    union all
    select closing_id from closing_parties where left_at is null
      and user_id = any(array(select user_id from buyer_profiles where agent_id = ${userId}) || ${userId}::uuid)
  ))`;
}

export async function addToClosing(
  { db, now }: Context,
  party: Pick<Tables['closingParties'], 'closingId' | 'userId' | 'part'> & { codeHash?: string },
): Promise<void> {
  await db
    .insertInto('closingParties')
    .values({ ...party, joinedAt: now })
    .execute();
}

export async function removeFromClosing(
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
export function isFormerBuyer(userIdColumn: string, listingId: SqlId): RawBuilder<boolean> {
  return sql`(
    select bool_and(party.left_at is not null or closing.status = 'fell_through') is true
    from closing_parties party join closings closing on closing.id = party.closing_id
    where party.user_id = ${sql.ref(userIdColumn)} and closing.listing_id = ${listingId}
  )`;
}
