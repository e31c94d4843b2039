import { sql, type RawBuilder } from 'kysely';

/** A buyer's present agent, while verified, to select beside a row that points to the buyer. */
export function verifiedAgentOf(buyerIdColumn: string): RawBuilder<string | null> {
  return sql`(
    select agent.user_id from buyer_profiles link
    join agent_profiles agent on agent.user_id = link.agent_id and agent.status = 'verified'
    where link.user_id = ${sql.ref(buyerIdColumn)}
  )`;
}
