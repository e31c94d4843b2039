import { DAY, later } from '@open-house/contract/core/time';
import { placeAndTimesOf } from '@open-house/contract/showings/showing-request';
import { sql } from 'kysely';
import type { Job } from '../../jobs/job';
import { atomically, type Context } from '../../services';
import { notifyEach, type AddressedNotice } from '../notifications/notify';
import type { LinkNews } from '../private-links/send-news';
import { tellAgentsByLink } from '../showings/agent-link';
import { findRequests, type GuardedRequest } from '../showings/read-requests';
import { wantsFeedback } from './give-feedback';

/** Asks those of these requests' agents who still can, and have not. */
async function ask(context: Context, asks: { requestId: string }[], title: string): Promise<void> {
  if (asks.length === 0) return;
  const unanswered = await findRequests(
    context,
    sql`request.id = any(${asks.map(({ requestId }) => requestId)})
      and not exists (select from showing_feedback where event_id = events.id)`,
  );
  const requests = unanswered.filter((request) => wantsFeedback(context, request));
  const newsOf = (request: GuardedRequest): LinkNews => ({
    title,
    body: `${placeAndTimesOf(request)}. It takes ten seconds.`,
  });
  const notices = requests.flatMap((request): AddressedNotice[] => {
    const { id, listingId, agentId, buyerId, buyerAgentId } = request;
    if (!agentId || (buyerId && buyerAgentId !== agentId)) return [];
    return [
      {
        ...newsOf(request),
        userId: agentId,
        type: 'feedback_reminder',
        route: `/showing-requests/${id}`,
        data: { listingId },
      },
    ];
  });
  await notifyEach(context, notices);
  await tellAgentsByLink(context, requests, newsOf);
}

export async function askOnce(context: Context, requests: GuardedRequest[]): Promise<void> {
  const ended = requests.filter((request) => request.outcome && wantsFeedback(context, request));
  if (ended.length === 0) return;
  const asks = await context.db
    .insertInto('showingFeedbackAsks')
    .values(ended.map(({ id }) => ({ requestId: id, remindAt: later(context.now, DAY) })))
    .onConflict((conflict) => conflict.doNothing())
    .returning('requestId')
    .execute();
  await ask(context, asks, 'How was the showing?');
}

export const feedbackReminder: Job<unknown> = {
  name: 'showing-feedback-reminder',
  schedule: '*/5 * * * *',
  run: (job) =>
    atomically(job, async (context) => {
      const due = await context.db
        .updateTable('showingFeedbackAsks')
        .set({ remindAt: null })
        .where('remindAt', '<=', context.now)
        .returning('requestId')
        .execute();
      await ask(context, due, 'A last reminder: how was the showing?');
    }),
};
