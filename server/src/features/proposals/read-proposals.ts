import type { Page } from '@open-house/contract/core/reply';
import type { Proposal } from '@open-house/contract/proposals/proposal';
import type { SignedIn } from '../../access/roles';
import { readPage } from '../../db/paging';
import type { Context } from '../../services';
import type { ListingGrant } from '../listings/access';
import { listingBriefOf } from '../listings/brief';
import { listingsWhere } from '../parties/parties';

function selectProposals({ db }: Context) {
  return db
    .selectFrom('openHouseProposals as proposal')
    .innerJoin('users as seller', 'seller.id', 'proposal.sellerId')
    .selectAll('proposal')
    .select([
      'seller.displayName as sellerName',
      listingBriefOf('proposal.listingId').as('listing'),
    ]);
}

export function readProposal(context: Context, proposalId: string): Promise<Proposal> {
  return selectProposals(context).where('proposal.id', '=', proposalId).executeTakeFirstOrThrow();
}

export function pageOfOwnProposals(
  context: Context & ListingGrant,
  cursor?: string | null,
): Promise<Page<Proposal>> {
  return readPage(selectProposals(context).where('listingId', '=', context.listing.id), {
    by: 'proposal.createdAt',
    id: 'proposal.id',
    direction: 'desc',
    cursor,
    size: 5,
  });
}

export function pageOfWaitingProposals(
  context: Context & SignedIn,
  cursor?: string | null,
): Promise<Page<Proposal>> {
  return readPage(
    selectProposals(context)
      .where('listingId', '=', listingsWhere(context.caller.id, 'prepare'))
      .where('status', '=', 'proposed'),
    { by: 'proposal.start', id: 'proposal.id', direction: 'asc', cursor },
  );
}
