import { NOT_ALLOWED, NOT_FOUND, refuse } from '@open-house/contract/core/errors';
import { signedIn, verifiedAgent, type SignedIn } from '../../access/roles';
import { param, type AccessRequest } from '../../access/rule';
import { listingViewer, type ListingGrant } from '../listings/access';
import type { ProposalRow } from './tables';

export interface ProposalGrant extends SignedIn {
  proposal: ProposalRow;
}

async function grantProposal(
  request: AccessRequest,
  { caller }: SignedIn,
  part: 'listingAgentId' | 'sellerId',
): Promise<ProposalGrant> {
  const [proposal = refuse(NOT_FOUND)] = await request.db
    .selectFrom('openHouseProposals')
    .selectAll()
    .where('id', '=', param(request, 'proposalId'))
    .execute();
  return proposal[part] === caller.id ? { caller, proposal } : refuse(NOT_ALLOWED);
}

export function proposalAgent(request: AccessRequest): Promise<ProposalGrant> {
  return grantProposal(request, verifiedAgent(request), 'listingAgentId');
}

export function proposer(request: AccessRequest): Promise<ProposalGrant> {
  return grantProposal(request, signedIn(request), 'sellerId');
}

/** Blocked times hint at a household's comings and goings, so they need an account. */
export async function signedInViewer(request: AccessRequest): Promise<ListingGrant> {
  const { caller } = signedIn(request);
  return { ...(await listingViewer(request)), caller };
}
