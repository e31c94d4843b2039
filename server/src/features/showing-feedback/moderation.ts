import { NOT_FOUND, refuse } from '@open-house/contract/core/errors';
import type { Annotation } from '@open-house/contract/feedback/comment-notes';
import { announce } from '../../live/announce';
import { atomically, type Context } from '../../services';
import { hidersAfter } from '../feedback/annotate-comment';
import { describeHiding } from '../feedback/moderation';
import { loadListing, type GuardedListing } from '../listings/load-listing';
import { onHiding } from '../moderation/domain-events';
import { fileReport, type AbuseRequest } from '../moderation/file-report';
import { notify } from '../notifications/notify';
import { whoMay } from '../parties/parties';
import type { FeedbackGrant } from './access';

const KIND = 'showing comment';

async function announceComments(context: Context, listing: GuardedListing): Promise<void> {
  for (const topic of ['visits', 'reports'] as const)
    await announce(context, topic, whoMay(listing, 'follow'), listing.id);
}

export function annotateComment(
  request: Context & FeedbackGrant,
  { context: agentContext, isHidden }: Annotation,
): Promise<void> {
  return atomically(request, async (context) => {
    await context.db
      .updateTable('showingFeedback')
      .set({ agentContext, commentHiddenBy: hidersAfter('agent', isHidden) })
      .where('id', '=', context.feedback.id)
      .execute();
    await announceComments(context, context.listing);
  });
}

export function reportComment(request: AbuseRequest & FeedbackGrant): Promise<void> {
  const { id, comment, agentId } = request.feedback;
  if (!comment) refuse(NOT_FOUND);
  return fileReport(request, { kind: KIND, subjectId: id, text: comment, authorId: agentId });
}

export const hideReportedComment = onHiding(KIND, async (context, feedbackId, isHidden) => {
  const feedback = await context.db
    .updateTable('showingFeedback')
    .set({ commentHiddenBy: hidersAfter('admin', isHidden) })
    .where('id', '=', feedbackId)
    .returning(['listingId', 'agentId'])
    .executeTakeFirst();
  if (!feedback) return;
  const { listingId, agentId } = feedback;
  const listing = await loadListing(context, listingId);
  await announceComments(context, listing);
  await notify(context, [agentId], {
    ...describeHiding(listing.address, isHidden),
    route: `/listings/${listingId}`,
    data: { listingId },
  });
});
