import { NOT_FOUND, refuse } from '@open-house/contract/core/errors';
import type { Right } from '@open-house/contract/parties/parts';
import { signedIn, type SignedIn } from '../../access/roles';
import { param, type AccessRequest } from '../../access/rule';
import { loadListing } from '../listings/load-listing';
import { requireRight } from '../parties/parties';
import type { ProposalRow } from './tables';

export interface ProposalGrant extends SignedIn {
  proposal: ProposalRow;
}

function proposalRight(right: Right): (request: AccessRequest) => Promise<ProposalGrant> {
  return async (request) => {
    const { caller } = signedIn(request);
    const [proposal = refuse(NOT_FOUND)] = await request.db
      .selectFrom('openHouseProposals')
      .selectAll()
      .where('id', '=', param(request, 'proposalId'))
      .execute();
    requireRight(request, await loadListing(request, proposal.listingId), right);
    return { caller, proposal };
  };
}

export const proposalAgent = proposalRight('prepare');
export const proposer = proposalRight('sell');
