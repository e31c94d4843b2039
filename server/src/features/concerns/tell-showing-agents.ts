import { SECOND_LOOK } from '@open-house/contract/concerns/concern';
import { links } from '@open-house/contract/core/links';
import type { FeedbackTag } from '@open-house/contract/feedback/tags';
import { sql } from 'kysely';
import { enqueue } from '../../jobs/job';
import type { Context } from '../../services';
import { notify } from '../notifications/notify';
import { agentMessage } from '../showings/agent-link';
import { noticeOf } from './tell-raisers';

/** Those who raised a tag after showing the home: all for a new answer, or one for a new showing's feedback. */
export async function tellShowingAgents(
  context: Context,
  { listingId, tag, eventId }: { listingId: string; tag?: FeedbackTag; eventId?: string },
): Promise<void> {
  const raisers = await context.db
    .selectFrom('showingFeedback as given')
    .innerJoin('concernAnswers as answer', 'answer.listingId', 'given.listingId')
    .innerJoin('listings', 'listings.id', 'given.listingId')
    .leftJoin('showingRequests as request', 'request.eventId', 'given.eventId')
    .select(['given.agentId', 'request.id as requestId', 'answer.tag', 'answer.text', 'address'])
    .where((eb) => eb.and({ 'given.listingId': listingId, tag, 'given.eventId': eventId }))
    .where(sql<boolean>`answer.tag = any(given.tags)`)
    .execute();
  const howToBook = `${SECOND_LOOK}: ${context.publicUrl}${links.bookShowing(listingId)}`;
  for (const { agentId, requestId, address, ...answer } of raisers) {
    const notice = noticeOf({ id: listingId, address }, answer);
    const news = { title: notice.title, body: `${notice.body}\n${howToBook}` };
    if (agentId) await notify(context, [agentId], notice);
    else if (requestId) await enqueue(context, agentMessage, { requestId, ...news });
  }
}
