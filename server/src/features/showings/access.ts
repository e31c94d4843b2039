import { NOT_ALLOWED, refuse } from '@open-house/contract/core/errors';
import { isVerifiedAgent, signedIn, verifiedAgent, type SignedIn } from '../../access/roles';
import { param, type AccessRequest } from '../../access/rule';
import { buyersAgent } from '../buyers/access';
import { listingViewer, type ListingGrant, type ShopperGrant } from '../listings/access';
import { requireRight } from '../parties/parties';
import { loadRequest, type GuardedRequest } from './read-requests';

export interface RequestGrant extends SignedIn {
  showingRequest: GuardedRequest;
}

/** That buyer's agent, acting for them. */
export async function shoppersAgent(request: AccessRequest): Promise<ShopperGrant> {
  const { caller } = await buyersAgent(request);
  return { ...(await listingViewer(request)), caller, buyerId: param(request, 'buyerId') };
}

export async function visitingAgent(request: AccessRequest): Promise<ListingGrant> {
  const { caller } = verifiedAgent(request);
  return { ...(await listingViewer(request)), caller };
}

/** A buyer's request is their present agent's too. Any other is that of the agent who made it. */
function hasAsked({ caller, showingRequest }: RequestGrant): boolean {
  const { buyerId, buyerAgentId, agentId } = showingRequest;
  if (buyerId) return [buyerId, buyerAgentId].includes(caller.id);
  return agentId === caller.id && isVerifiedAgent(caller);
}

/** Lets in those who asked, those who answer for the listing, or both. */
function sides(
  ...allowed: ('buying' | 'listing')[]
): (request: AccessRequest) => Promise<RequestGrant> {
  return async (request) => {
    const { caller } = signedIn(request);
    const showingRequest = await loadRequest(request, param(request, 'requestId'));
    if (!(hasAsked({ caller, showingRequest }) && allowed.includes('buying')))
      requireRight(
        request,
        allowed.includes('listing') ? showingRequest : { parties: [] },
        'prepare',
      );
    return { caller, showingRequest };
  };
}

export const requester = sides('buying');
export const requestAgent = sides('listing');
export const requestParty = sides('buying', 'listing');

export async function requestersAgent(request: AccessRequest): Promise<RequestGrant> {
  const grant = await requester(request);
  return grant.showingRequest.buyerAgentId === grant.caller.id ? grant : refuse(NOT_ALLOWED);
}

export async function attendingAgent(request: AccessRequest): Promise<RequestGrant> {
  const grant = await requester(request);
  return grant.showingRequest.agentId === grant.caller.id ? grant : refuse(NOT_ALLOWED);
}

/** One of the listing's own agents, and not their team. */
export async function requestManager(request: AccessRequest): Promise<RequestGrant> {
  const grant = await requestAgent(request);
  requireRight(request, grant.showingRequest, 'manage');
  return grant;
}
