import type { AgentContact } from '@open-house/contract/agents/agent-profile';
import { sql, type RawBuilder } from 'kysely';

/** A buyer's agent, from a row that has an agent's id or the `outside_agent_` columns. */
export function agentContactOf(agentIdColumn: string): RawBuilder<AgentContact | null> {
  return sql`coalesce(
    (select json_build_object(
       'user_id', case when profile.status = 'verified' then agent.id end,
       'name', agent.display_name, 'brokerage', profile.brokerage,
       'phone', profile.phone, 'email', agent.email)
     from agent_profiles profile join users agent on agent.id = profile.user_id
     where profile.user_id = ${sql.ref(agentIdColumn)}),
    case when num_nonnulls(outside_agent_name, outside_agent_phone) > 0 then json_build_object(
      'name', coalesce(outside_agent_name, 'Name not given'), 'brokerage', null,
      'phone', outside_agent_phone, 'email', null) end
  )`;
}
