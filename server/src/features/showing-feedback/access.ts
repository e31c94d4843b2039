import { NOT_FOUND, refuse } from '@open-house/contract/core/errors';
import type { Right } from '@open-house/contract/parties/parts';
import type { Selectable } from 'kysely';
import { signedIn, type SignedIn } from '../../access/roles';
import { param, type AccessRequest } from '../../access/rule';
import type { Tables } from '../../db/database';
import { loadListing, type GuardedListing } from '../listings/load-listing';
import { requireRight } from '../parties/parties';

export interface FeedbackGrant extends SignedIn {
  feedback: Selectable<Tables['showingFeedback']>;
  listing: GuardedListing;
}

const withRight =
  (right: Right) =>
  async (request: AccessRequest): Promise<FeedbackGrant> => {
    const { caller } = signedIn(request);
    const feedback = await request.db
      .selectFrom('showingFeedback')
      .selectAll()
      .where('id', '=', param(request, 'showingFeedbackId'))
      .executeTakeFirst();
    if (!feedback) refuse(NOT_FOUND);
    const listing = await loadListing(request, feedback.listingId);
    requireRight(request, listing, right);
    return { caller, feedback, listing };
  };

export const feedbackReader = withRight('follow');
export const feedbackManager = withRight('manage');
