// How a row that outlives its request says which showing agent it is from.
import type { NamedAgent } from '@open-house/contract/showings/showing-request';
import { sql, type RawBuilder } from 'kysely';
import type { GuardedRequest } from './read-requests';

export interface Signature {
  agentId: string | null;
  outsideAgent: NamedAgent | null;
}

export const namedAgentOf = ({ agent }: GuardedRequest): NamedAgent | null =>
  agent && { name: agent.name, brokerage: agent.brokerage };

/** An account's name is not copied, so that it goes with the account. */
export function signatureOf(request: GuardedRequest): Signature {
  return { agentId: request.agentId, outsideAgent: request.agentId ? null : namedAgentOf(request) };
}

/** To select beside a row that has a signature. */
export const SIGNER: RawBuilder<NamedAgent> = sql`coalesce(
  outside_agent,
  (
    select jsonb_build_object('name', display_name, 'brokerage', brokerage)
    from users left join agent_profiles on user_id = users.id where users.id = agent_id
  ),
  '{"name": "A former agent", "brokerage": null}'
)`;
