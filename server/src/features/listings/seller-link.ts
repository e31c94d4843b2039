import type { SignedIn } from '../../access/roles';
import { atomically, type Context } from '../../services';
import { cancelInvitations, type Invitation } from '../invitations/invitations';
import { notify } from '../notifications/notify';
import { joinListing, leaveListing } from '../parties/listing-parties';
import { whoMay } from '../parties/parties';
import { lockListing, type GuardedListing } from './load-listing';

export async function joinAsSeller(
  context: Context & SignedIn,
  { subjectId: listingId }: Invitation,
): Promise<{ listing: GuardedListing }> {
  const { caller } = context;
  const listing = await lockListing(context, listingId);
  await joinListing(context, listing, caller.id, 'seller');
  await notify(context, whoMay(listing, 'manage'), {
    type: 'seller_linked',
    title: `${caller.displayName} joined as a seller`,
    body: `They now see the visits, feedback and reports for ${listing.address}.`,
    route: `/listings/${listingId}/manage`,
    data: { listingId },
    aboutUserId: caller.id,
  });
  return { listing };
}

export function unlinkSellers(request: Context, listingId: string): Promise<void> {
  return atomically(request, async (context) => {
    await cancelInvitations(context, { kind: 'seller', subjectId: listingId });
    const listing = await lockListing(context, listingId);
    await leaveListing(context, listing, whoMay(listing, 'sell'));
  });
}
