import { NOT_FOUND, refuse } from '@open-house/contract/core/errors';
import type { Annotation, CommentHider } from '@open-house/contract/feedback/comment-notes';
import { sql, type RawBuilder } from 'kysely';
import { announce } from '../../live/announce';
import { atomically, type Context } from '../../services';
import { watchersOf, type EventGrant } from '../events/access';
import { isShownTo } from '../visits/attendees';

export function hidersAfter(
  hider: CommentHider,
  isHidden?: boolean | null,
): RawBuilder<CommentHider[]> {
  if (isHidden == null) return sql`comment_hidden_by`;
  return sql`array_remove(comment_hidden_by, ${hider}) || ${isHidden ? [hider] : []}::text[]`;
}

export function annotateComment(
  request: Context & EventGrant,
  visitId: string,
  { context: agentContext, isHidden }: Annotation,
): Promise<void> {
  const { event, caller } = request;
  return atomically(request, async (context) => {
    const changed = await context.db
      .updateTable('feedback')
      .from('visits')
      .set({ agentContext, commentHiddenBy: hidersAfter('agent', isHidden) })
      .where((eb) => eb.and({ visitId, 'visits.id': visitId, eventId: event.id }))
      .where(isShownTo({ userId: caller.id }, { eventId: event.id }))
      .returning('visitId')
      .executeTakeFirst();
    if (!changed) refuse(NOT_FOUND);
    for (const topic of ['visits', 'reports'] as const)
      await announce(context, topic, watchersOf(event), event.listingId);
  });
}
