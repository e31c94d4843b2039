// Everyone in a team keeps a copy of each opt-out, so that it holds whoever leaves.
import { hash } from 'node:crypto';
import type { Instant } from '@open-house/contract/core/time';
import { sql, type RawBuilder } from 'kysely';
import { idsOf } from '../../db/any-of';
import { announce } from '../../live/announce';
import { atomically, type Context } from '../../services';
import { lockTeamOf } from '../teams/members';

/** Not keyed by the server's secret: changing that must not forget who opted out. */
export const hashAddress = (address: string): string => hash('sha256', address, 'base64url');

const SALTED_HASH = sql`translate(encode(sha256(convert_to(used.salt || address, 'utf8')), 'base64'), '+/=', '-_')`;

function storeForTeam(
  request: Context,
  agentId: string,
  hashes: string[],
  ifKnown: RawBuilder<unknown>,
): Promise<void> {
  return atomically(request, async (context) => {
    const team = await lockTeamOf(context, agentId);
    const everyone = team ? idsOf(team.members) : [agentId];
    await sql`
      insert into opt_outs (agent_id, address_hash, opted_out_at)
      select agent_id, hash, ${context.now}
      from unnest(${everyone}::uuid[]) agent_id, unnest(${hashes}::text[]) hash
      on conflict (agent_id, address_hash) do ${ifKnown}
    `.execute(context.db);
    await announce(context, 'contacts', everyone);
  });
}

export function storeOptOut(context: Context, agentId: string, addressHash: string): Promise<void> {
  return storeForTeam(
    context,
    agentId,
    [addressHash],
    sql`update set opted_out_at = ${context.now}`,
  );
}

/** From a file, which may be stale: an opt-out that is known already keeps its time. */
export async function adoptOptOuts(
  context: Context,
  agentId: string,
  addresses: string[],
): Promise<void> {
  if (addresses.length > 0)
    await storeForTeam(context, agentId, addresses.map(hashAddress), sql`nothing`);
}

/** The newcomer gets the team's, and the team gets theirs. */
export async function shareOptOuts(
  { db }: Context,
  { teamId, userId }: { teamId: string; userId: string },
): Promise<void> {
  await sql`
    insert into opt_outs as known (agent_id, salt, address_hash, opted_out_at)
    select taker.user_id, salt, address_hash, max(opted_out_at)
    from team_members giver
    join team_members taker on taker.team_id = giver.team_id and taker.left_at is null
    join opt_outs on agent_id = giver.user_id
    where giver.team_id = ${teamId} and giver.left_at is null
      and ${userId} in (giver.user_id, taker.user_id)
    group by taker.user_id, salt, address_hash
    on conflict (agent_id, address_hash)
      do update set opted_out_at = greatest(known.opted_out_at, excluded.opted_out_at)
  `.execute(db);
}

export async function readOptOuts(
  { db }: Context,
  agentId: string,
  addresses: string[],
): Promise<{ address: string; optedOutAt: Instant }[]> {
  const { rows } = await sql<{ address: string; optedOutAt: Instant }>`
    select address, max(opted_out_at) as opted_out_at
    from (select distinct salt from opt_outs where agent_id = ${agentId}) used
    cross join unnest(${addresses}::text[]) address
    join opt_outs on agent_id = ${agentId} and address_hash = ${SALTED_HASH}
    group by address
  `.execute(db);
  return rows;
}
