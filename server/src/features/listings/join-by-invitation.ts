import { refuseField } from '@open-house/contract/core/errors';
import {
  UNKNOWN_INVITATION,
  type NewInvitation,
} from '@open-house/contract/invitations/invitation';
import type { InvitedPart } from '@open-house/contract/parties/parts';
import type { SignedIn } from '../../access/roles';
import { announce } from '../../live/announce';
import { atomically, type Context } from '../../services';
import { invite, redeemInvitation, type Invitation } from '../invitations/invitations';
import { notify } from '../notifications/notify';
import { joinListing } from '../parties/listing-parties';
import { whoMay } from '../parties/parties';
import type { ListingGrant } from './access';
import { lockListing, type GuardedListing } from './load-listing';

const ARRIVALS = {
  seller: {
    type: 'seller_linked',
    noun: 'seller',
    gain: 'see the visits, feedback and reports for',
  },
  co_agent: { type: 'listing_people_changed', noun: 'co-agent', gain: 'help to sell' },
} as const;

export function inviteToListing(
  request: Context & ListingGrant,
  part: InvitedPart,
): Promise<NewInvitation> {
  const { listing } = request;
  return atomically(request, async (context) => {
    await announce(context, 'listings', whoMay(listing, 'manage'), listing.id);
    return invite(context, { kind: part, subjectId: listing.id });
  });
}

/** An agent who has left knows the codes that they made, and must not come back by one. */
export function isInviterPresent(
  listing: GuardedListing,
  { inviterId }: Pick<Invitation, 'inviterId'>,
): boolean {
  return !inviterId || whoMay(listing, 'manage').includes(inviterId);
}

export function joinByInvitation(
  request: Context & SignedIn & { input: { code: string } },
  part: InvitedPart,
): Promise<{ listing: GuardedListing }> {
  return redeemInvitation(request, [part], async (context, invitation) => {
    const { caller } = context;
    const listing = await lockListing(context, invitation.subjectId);
    if (!isInviterPresent(listing, invitation)) refuseField('code', UNKNOWN_INVITATION);
    await joinListing(context, listing, caller.id, part, invitation.inviterId);
    const { type, noun, gain } = ARRIVALS[part];
    await notify(context, whoMay(listing, 'follow'), {
      type,
      title: `${caller.displayName} joined as a ${noun}`,
      body: `They now ${gain} ${listing.address}.`,
      route: `/listings/${listing.id}/people`,
      data: { listingId: listing.id },
      aboutUserId: caller.id,
    });
    return { listing };
  });
}
