import { NOT_FOUND, refuse } from '@open-house/contract/core/errors';
import type { Selectable } from 'kysely';
import { signedIn, type SignedIn } from '../../access/roles';
import { param, type AccessRequest } from '../../access/rule';
import type { Tables } from '../../db/database';
import { announce } from '../../live/announce';
import { loadListing } from '../listings/load-listing';
import { onHiding } from '../moderation/domain-events';
import { fileReport, type AbuseRequest } from '../moderation/file-report';
import { requireRight, whoMay } from '../parties/parties';

const KIND = 'showing comment';

interface FeedbackGrant extends SignedIn {
  feedback: Selectable<Tables['showingFeedback']>;
}

export async function feedbackReader(request: AccessRequest): Promise<FeedbackGrant> {
  const { caller } = signedIn(request);
  const feedback = await request.db
    .selectFrom('showingFeedback')
    .selectAll()
    .where('id', '=', param(request, 'showingFeedbackId'))
    .executeTakeFirst();
  if (!feedback) refuse(NOT_FOUND);
  requireRight(request, await loadListing(request, feedback.listingId), 'follow');
  return { caller, feedback };
}

export function reportComment(request: AbuseRequest & FeedbackGrant): Promise<void> {
  const { id, comment, agentId } = request.feedback;
  if (!comment) refuse(NOT_FOUND);
  return fileReport(request, { kind: KIND, subjectId: id, text: comment, authorId: agentId });
}

export const hideReportedComment = onHiding(KIND, async (context, feedbackId, isCommentHidden) => {
  const feedback = await context.db
    .updateTable('showingFeedback')
    .set({ isCommentHidden })
    .where('id', '=', feedbackId)
    .returning('listingId')
    .executeTakeFirst();
  if (!feedback) return;
  const listing = await loadListing(context, feedback.listingId);
  for (const topic of ['visits', 'reports'] as const)
    await announce(context, topic, whoMay(listing, 'follow'), listing.id);
});
