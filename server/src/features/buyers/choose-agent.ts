import type { OutsideAgent } from '@open-house/contract/buyers/endpoints';
import type { Named } from '../../access/users';
import type { Context } from '../../services';
import { endAgentLink, linkAgent, nameOutsideAgent } from './agent-link';

/** A part that is left out stays, and null clears it. */
export interface AgentChoice {
  agentId?: string | null;
  outsideAgent?: OutsideAgent | null;
}

export async function chooseAgent(
  context: Context,
  buyer: Named,
  { agentId, outsideAgent }: AgentChoice,
): Promise<void> {
  if (agentId) await linkAgent(context, buyer, agentId);
  if (agentId === null) await endAgentLink(context, buyer.id, buyer);
  if (outsideAgent !== undefined) await nameOutsideAgent(context, buyer, outsideAgent);
}
