import { announce, distinctUsers, type Audience } from '../../live/announce';
import type { Context } from '../../services';
import { notifyEach, type Notice } from '../notifications/notify';
import type { GuardedRequest } from './read-requests';

export type News = Pick<Notice, 'type' | 'title' | 'body'>;

const partiesOf = (request: GuardedRequest): Audience => [
  request.buyerId,
  request.buyerAgentId,
  request.listingAgentId,
];

/** Tells the buyer and both agents, except whoever acted. The seller is never among them. */
export async function tellParties(
  context: Context,
  updates: { request: GuardedRequest; actorId: string | null; news: News }[],
): Promise<void> {
  await notifyEach(
    context,
    updates.flatMap(({ request, actorId, news }) =>
      distinctUsers(partiesOf(request))
        .filter((userId) => userId !== actorId)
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
  await announce(context, 'requests', requests.flatMap(partiesOf));
  await announce(
    context,
    'clients',
    requests.map(({ buyerAgentId }) => buyerAgentId),
  );
}
