import { NOT_ALLOWED, refuse } from '@open-house/contract/core/errors';
import { consumer, signedIn, verifiedAgent, type SignedIn } from '../../access/roles';
import { param, type AccessRequest } from '../../access/rule';
import { buyersAgent } from '../clients/access';
import { listingViewer, type ListingGrant } from '../listings/access';
import { loadRequest, type GuardedRequest } from './read-requests';

export interface ShopperGrant extends ListingGrant {
  buyerId: string;
}

export interface RequestGrant extends SignedIn {
  showingRequest: GuardedRequest;
}

/** A buyer who can see the home. */
export async function shopper(request: AccessRequest): Promise<ShopperGrant> {
  const { caller } = consumer(request);
  return { ...(await listingViewer(request)), caller, buyerId: caller.id };
}

/** That buyer's agent, acting for them. */
export async function shoppersAgent(request: AccessRequest): Promise<ShopperGrant> {
  const { caller } = await buyersAgent(request);
  return { ...(await listingViewer(request)), caller, buyerId: param(request, 'buyerId') };
}

/** Lets in the request's buyer, if listed, and its listed agents while they are verified. */
function oneOf(
  ...parties: ('buyerId' | 'buyerAgentId' | 'listingAgentId')[]
): (request: AccessRequest) => Promise<RequestGrant> {
  return async (request) => {
    const { caller } = signedIn(request);
    const showingRequest = await loadRequest(request, param(request, 'requestId'));
    const party = parties.find((name) => showingRequest[name] === caller.id) ?? refuse(NOT_ALLOWED);
    if (party !== 'buyerId') verifiedAgent(request);
    return { caller, showingRequest };
  };
}

export const requester = oneOf('buyerId', 'buyerAgentId');
export const requestAgent = oneOf('listingAgentId');
export const requestParty = oneOf('buyerId', 'buyerAgentId', 'listingAgentId');
