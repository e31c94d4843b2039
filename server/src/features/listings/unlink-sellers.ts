import { atomically, type Context } from '../../services';
import { cancelInvitations } from '../invitations/invitations';
import { leaveListing } from '../parties/listing-parties';
import { whoMay } from '../parties/parties';
import { lockListing } from './load-listing';

export function unlinkSellers(request: Context, listingId: string): Promise<void> {
  return atomically(request, async (context) => {
    await cancelInvitations(context, { kind: 'seller', subjectId: listingId });
    const listing = await lockListing(context, listingId);
    await leaveListing(context, listing, whoMay(listing, 'sell'));
  });
}
