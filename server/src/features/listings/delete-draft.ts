import { refuse } from '@open-house/contract/core/errors';
import { NOT_DELETABLE } from '@open-house/contract/listings/endpoints';
import { violatesForeignKey } from '../../db/database';
import { announce } from '../../live/announce';
import { atomically, type Context } from '../../services';
import { cancelInvitations } from '../invitations/invitations';
import { whoMay } from '../parties/parties';
import { lockListing } from './load-listing';

/** Events, visits, reports and the broker's records hold their listing by a foreign key. */
export function deleteDraft(request: Context, listingId: string): Promise<void> {
  return atomically(request, async (context) => {
    const listing = await lockListing(context, listingId);
    if (listing.status !== 'draft') refuse(NOT_DELETABLE);
    try {
      await context.db.deleteFrom('listings').where('id', '=', listingId).execute();
    } catch (error) {
      if (violatesForeignKey(error)) refuse(NOT_DELETABLE);
      throw error;
    }
    await cancelInvitations(context, { subjectId: listingId });
    await announce(context, 'listings', whoMay(listing, 'view'), listingId);
  });
}
