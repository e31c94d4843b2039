import { sql, type RawBuilder } from 'kysely';
import { anyOf } from '../../db/any-of';
import { distinctUsers, type Audience } from '../../live/announce';
import type { Context } from '../../services';

/** A buyer's present agent, while verified, to select beside a row that points to the buyer. */
export function verifiedAgentOf(buyerIdColumn: string): RawBuilder<string | null> {
  return sql`(
    select agent.user_id from buyer_profiles link
    join agent_profiles agent on agent.user_id = link.agent_id and agent.status = 'verified'
    where link.user_id = ${sql.ref(buyerIdColumn)}
  )`;
}

/** These buyers and their present agents: the audience of a hint about what a buyer did. */
export async function withTheirAgents({ db }: Context, buyerIds: Audience): Promise<Audience> {
  const links = await db
    .selectFrom('buyerProfiles')
    .select('agentId')
    .where('userId', '=', anyOf(distinctUsers(buyerIds)))
    .execute();
  return [...buyerIds, ...links.map(({ agentId }) => agentId)];
}
