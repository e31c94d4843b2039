import type { ListingDetail } from '@open-house/contract/listing-details/listing-detail';
import { isOnMarket } from '@open-house/contract/listings/listing';
import { may } from '@open-house/contract/parties/parts';
import type { Caller } from '../../access/sessions';
import type { Context } from '../../services';
import { findAgent } from '../agents/find-agent';
import { comingEventsOf } from '../events/read-events';
import { openInvitations } from '../invitations/invitations';
import type { GuardedListing } from '../listings/load-listing';
import { whyNobodyAnswers } from '../listings/takes-requests';
import { partOf } from '../parties/parties';

export async function readListingDetail(
  context: Context,
  listing: GuardedListing,
  viewer: Caller | null,
): Promise<ListingDetail> {
  const { db } = context;
  const yourPart = partOf(listing, viewer);
  const sellerId = yourPart && listing.sellerId;
  const [events, agent, seller, invitations] = await Promise.all([
    comingEventsOf(context, listing.id, viewer),
    listing.listedBy ? { ...listing.listedBy, photoId: null } : findAgent(context, listing.agentId),
    sellerId === null
      ? undefined
      : db.selectFrom('users').select('displayName').where('id', '=', sellerId).executeTakeFirst(),
    may(yourPart, 'manage') ? openInvitations(context, listing.id) : [],
  ]);
  return {
    ...listing,
    events,
    agent,
    takesRequests: isOnMarket(listing.status) && !whyNobodyAnswers(listing),
    yourPart,
    isTeams: yourPart !== null && listing.teamId !== null,
    sellerId,
    sellerName: seller?.displayName ?? null,
    invitedUntil: invitations.find(({ kind }) => kind === 'seller')?.expiresAt ?? null,
  };
}
