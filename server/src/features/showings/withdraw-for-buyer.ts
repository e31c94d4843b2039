import { placeAndTime } from '@open-house/contract/events/span';
import { sql } from 'kysely';
import { announce } from '../../live/announce';
import type { Context } from '../../services';
import { cancelEvents } from '../events/cancel-events';
import { notifyEach } from '../notifications/notify';
import { whoAnswers, whoMay } from '../parties/parties';
import { findRequests } from './read-requests';

/** Just before an account is deleted, so that no agent waits at a door for it. Nobody is named. */
export async function withdrawRequestsOf(context: Context, buyerId: string): Promise<void> {
  const requests = await findRequests(context, sql`request.buyer_id = ${buyerId}`);
  const showings = requests.flatMap((request) => {
    const { status, eventId: id, showing } = request;
    const isComing = status === 'confirmed' && id && showing && showing.start > context.now;
    return isComing ? [{ id, request, ...showing }] : [];
  });
  await cancelEvents(context, showings);
  await notifyEach(
    context,
    showings.flatMap(({ id, request, ...span }) =>
      whoAnswers(request).map((userId) => ({
        userId,
        type: 'showing_withdrawn' as const,
        title: 'A showing was withdrawn',
        body: placeAndTime(request.listing, span),
        route: `/events/${id}`,
        data: { listingId: request.listingId, eventId: id },
      })),
    ),
  );
  await announce(
    context,
    'requests',
    requests.flatMap((request) => whoMay(request, 'prepare')),
  );
}
