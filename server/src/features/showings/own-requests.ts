import { sql, type RawBuilder } from 'kysely';

/** True of a row named `request` that this agent attends, or that a client of theirs made. */
export function isRequestOf(agentId: string): RawBuilder<boolean> {
  return sql`(
    request.agent_id = ${agentId} and request.buyer_id is null
    or request.buyer_id = any(array(select user_id from buyer_profiles where agent_id = ${agentId}))
  )`;
}
