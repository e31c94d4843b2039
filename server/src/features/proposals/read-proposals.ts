import type { Page } from '@open-house/contract/core/reply';
import type { Proposal } from '@open-house/contract/proposals/proposal';
import { sql } from 'kysely';
import type { SignedIn } from '../../access/roles';
import { nestedInstant } from '../../db/nested';
import { readPage } from '../../db/paging';
import type { Context } from '../../services';
import type { ListingGrant } from '../listings/access';
import { listingBriefOf } from '../listings/brief';
import { listingsWhere } from '../parties/parties';

function selectProposals({ db }: Context) {
  return db
    .selectFrom('openHouseProposals as proposal')
    .innerJoin('users as seller', 'seller.id', 'proposal.sellerId')
    .leftJoin('events', 'events.id', 'proposal.eventId')
    .select(['proposal.id', 'proposal.listingId', 'note', 'declineReason', 'eventId'])
    .select(({ fn }) => [
      fn.coalesce('events.start', 'proposal.start').as('start'),
      fn.coalesce('events.end', 'proposal.end').as('end'),
      sql<Proposal['status']>`
        case when events.cancelled_at is null then proposal.status else 'cancelled' end
      `.as('status'),
      sql<Proposal['proposedTimes']>`json_build_object(
        'start', ${nestedInstant('proposal.start')}, 'end', ${nestedInstant('proposal.end')}
      )`.as('proposedTimes'),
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
  return readPage(selectProposals(context).where('proposal.listingId', '=', context.listing.id), {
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
      .where('proposal.listingId', '=', listingsWhere(context.caller.id, 'prepare'))
      .where('proposal.status', '=', 'proposed'),
    { by: 'proposal.start', id: 'proposal.id', direction: 'asc', cursor },
  );
}
