import { announce, announceEach, distinctUsers, type Audience } from '../../live/announce';
import type { Context } from '../../services';
import { notifyEach, type Notice } from '../notifications/notify';
import { whoAnswers, whoMay } from '../parties/parties';
import type { GuardedRequest } from './read-requests';

export type News = Pick<Notice, 'type' | 'title' | 'body'>;

const followersOf = (request: GuardedRequest): Audience => [
  request.buyerId,
  request.buyerAgentId,
  ...whoAnswers(request),
];

/** Tells the buyer and both sides' agents, except whoever acted. The seller is never among them. */
export async function tellParties(
  context: Context,
  updates: { request: GuardedRequest; news: News }[],
): Promise<void> {
  await notifyEach(
    context,
    updates.flatMap(({ request, news }) =>
      distinctUsers(followersOf(request))
        .filter((userId) => userId !== context.caller?.id)
        .map((userId) => ({
          ...news,
          userId,
          route: `/showing-requests/${request.id}`,
          data: { listingId: request.listingId, eventId: request.eventId ?? undefined },
          aboutUserId: request.buyerId,
        })),
    ),
  );
  const requests = updates.map(({ request }) => request);
  await announceEach(
    context,
    'requests',
    requests.map((request) => ({
      listingId: request.listingId,
      audience: [...followersOf(request), ...whoMay(request, 'prepare')],
    })),
  );
  await announce(
    context,
    'clients',
    requests.map(({ buyerAgentId }) => buyerAgentId),
  );
}
