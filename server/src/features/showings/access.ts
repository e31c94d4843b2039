import { signedIn, type SignedIn } from '../../access/roles';
import { param, type AccessRequest } from '../../access/rule';
import { buyersAgent } from '../buyers/access';
import { listingViewer, type ShopperGrant } from '../listings/access';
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

/** Lets in the request's buyer and their agent, those who answer for the listing, or both. */
function sides(
  ...allowed: ('buying' | 'listing')[]
): (request: AccessRequest) => Promise<RequestGrant> {
  return async (request) => {
    const { caller } = signedIn(request);
    const showingRequest = await loadRequest(request, param(request, 'requestId'));
    const isBuying = [showingRequest.buyerId, showingRequest.buyerAgentId].includes(caller.id);
    if (!(isBuying && allowed.includes('buying')))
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
