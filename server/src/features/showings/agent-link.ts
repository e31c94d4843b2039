// How an agent with no account reaches their showing, and hears of it.
import { links } from '@open-house/contract/core/links';
import { DAY } from '@open-house/contract/core/time';
import { enqueueEach, type Job } from '../../jobs/job';
import type { Context } from '../../services';
import { issueDerivedLink } from '../private-links/issue-link';
import type { LinkPurpose } from '../private-links/purpose';
import { sendNews, type LinkNews } from '../private-links/send-news';
import type { GuardedRequest } from './read-requests';

export const SHOWING_LINK: LinkPurpose = { name: 'showing', path: links.showing, lasts: 120 * DAY };

export const issueShowingLink = (context: Context, requestId: string): Promise<string> =>
  issueDerivedLink(context, SHOWING_LINK, { subjectId: requestId });

export const agentMessage: Job<LinkNews & { requestId: string }> = {
  name: 'showing-agent-message',
  maxAttempts: 8,
  async run(context, { requestId, ...news }) {
    const request = await context.db
      .selectFrom('showingRequests')
      .select('sendTo')
      .where('id', '=', requestId)
      .executeTakeFirst();
    if (request?.sendTo)
      await sendNews(context, request.sendTo, news, await issueShowingLink(context, requestId));
  },
};

/** Emails or texts, with their link, those of these requests' agents who take part by link. */
export function tellAgentsByLink(
  context: Context,
  requests: GuardedRequest[],
  newsOf: (request: GuardedRequest) => LinkNews,
): Promise<void> {
  const reachable = requests.filter(({ sendTo }) => sendTo);
  return enqueueEach(
    context,
    agentMessage,
    reachable.map((request) => ({ requestId: request.id, ...newsOf(request) })),
  );
}
