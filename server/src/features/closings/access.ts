import { NOT_ALLOWED, refuse } from '@open-house/contract/core/errors';
import { consumerOrVerifiedAgent, verifiedAgent, type SignedIn } from '../../access/roles';
import { param, type AccessRequest } from '../../access/rule';
import { loadSale, type Sale } from './sale';

export interface SaleGrant extends SignedIn {
  sale: Sale;
}

/** The listing's agent, who alone changes a sale. */
export async function closingAgent(request: AccessRequest): Promise<SaleGrant> {
  const { caller } = verifiedAgent(request);
  const sale = await loadSale(request, param(request, 'closingId'));
  return sale.agentId === caller.id ? { caller, sale } : refuse(NOT_ALLOWED);
}

/** The seller, the buyer, or the present agent of either. */
export async function closingParty(request: AccessRequest): Promise<SaleGrant> {
  const { caller } = consumerOrVerifiedAgent(request);
  const sale = await loadSale(request, param(request, 'closingId'));
  const parties =
    caller.role === 'agent' ? [sale.agentId, sale.buyerAgentId] : [sale.sellerId, sale.buyerId];
  return parties.includes(caller.id) ? { caller, sale } : refuse(NOT_ALLOWED);
}
