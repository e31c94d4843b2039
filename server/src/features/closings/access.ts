import { NOT_ALLOWED, refuse } from '@open-house/contract/core/errors';
import { consumerOrVerifiedAgent, verifiedAgent, type SignedIn } from '../../access/roles';
import { param, type AccessRequest } from '../../access/rule';
import { loadClosing, type GuardedClosing } from './guarded-closing';

export interface ClosingGrant extends SignedIn {
  closing: GuardedClosing;
}

/** The listing's agent, who alone changes a sale. */
export async function closingAgent(request: AccessRequest): Promise<ClosingGrant> {
  const { caller } = verifiedAgent(request);
  const closing = await loadClosing(request, param(request, 'closingId'));
  return closing.agentId === caller.id ? { caller, closing } : refuse(NOT_ALLOWED);
}

/** The seller, the buyer, or the present agent of either. */
export async function closingParty(request: AccessRequest): Promise<ClosingGrant> {
  const { caller } = consumerOrVerifiedAgent(request);
  const closing = await loadClosing(request, param(request, 'closingId'));
  const parties =
    caller.role === 'agent'
      ? [closing.agentId, closing.buyerAgentId]
      : [closing.sellerId, closing.buyerId];
  return parties.includes(caller.id) ? { caller, closing } : refuse(NOT_ALLOWED);
}
