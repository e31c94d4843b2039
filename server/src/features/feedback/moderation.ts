import { NOT_FOUND, refuse } from '@open-house/contract/core/errors';
import { sql } from 'kysely';
import { idsOf } from '../../db/any-of';
import { on } from '../../domain-events';
import { announce } from '../../live/announce';
import { loadEvent, watchersOf, type EventGrant } from '../events/access';
import { onHiding } from '../moderation/domain-events';
import { dropCases, fileReport, type AbuseRequest } from '../moderation/file-report';
import { notify, type Notice } from '../notifications/notify';
import { isInScope, isShownTo, type Viewer } from '../visits/attendees';
import { visitRemoved } from '../visits/domain-events';
import { buyingSide } from '../visits/owners';
import { hidersAfter } from './annotate-comment';

const KIND = 'comment';

/** A seller's report keeps a comment as it was, though its author has since changed it. */
const EVERY_WORDING = sql<string[]>`array(
  select comment
  union select sent.feedback ->> 'comment' from report_visits sent
    where sent.visit_id = visits.id and sent.feedback is not null
  except select ''
)`;

export async function reportComment(
  request: AbuseRequest & EventGrant,
  visitId: string,
  viewer: Viewer,
): Promise<void> {
  const scope = { eventId: request.event.id };
  const comment = await request.db
    .selectFrom('visits')
    .innerJoin('feedback', 'feedback.visitId', 'visits.id')
    .select(['feedback.id', 'buyerId', EVERY_WORDING.as('wordings')])
    .where('visits.id', '=', visitId)
    .where(isInScope(scope))
    .where(isShownTo(viewer, scope))
    .executeTakeFirst();
  if (!comment?.wordings.length) refuse(NOT_FOUND);
  await fileReport(request, {
    kind: KIND,
    subjectId: comment.id,
    text: comment.wordings.join('\n\n'),
    authorId: comment.buyerId,
  });
}

/** What a comment's author is told. */
export const describeHiding = (
  address: string,
  isHidden: boolean,
): Pick<Notice, 'type' | 'title' | 'body'> => ({
  type: 'moderation_decided',
  title: `An admin ${isHidden ? 'hid' : 'restored'} your comment on ${address}`,
  body: isHidden ? 'It was reported. Your ratings still count.' : 'It can be read again.',
});

export const hideReportedComment = onHiding(KIND, async (context, feedbackId, isHidden) => {
  const comment = await context.db
    .updateTable('feedback')
    .from('visits')
    .set({ commentHiddenBy: hidersAfter('admin', isHidden) })
    .where('feedback.id', '=', feedbackId)
    .whereRef('visits.id', '=', 'feedback.visitId')
    .returning(['visitId', 'eventId'])
    .executeTakeFirst();
  if (!comment) return;
  const event = await loadEvent(context, comment.eventId);
  const { id: eventId, listingId, address } = event;
  for (const topic of ['visits', 'reports'] as const)
    await announce(context, topic, watchersOf(event), listingId);
  await notify(context, [(await buyingSide(context, comment.visitId)).buyerId], {
    ...describeHiding(address, isHidden),
    route: `/feedback?eventId=${eventId}`,
    data: { listingId, eventId },
  });
});

export const forgetRemovedComment = on(visitRemoved, async (context, { visitId }) => {
  const given = context.db.selectFrom('feedback').select('id').where('visitId', '=', visitId);
  await dropCases(context, KIND, idsOf(await given.execute()));
});
