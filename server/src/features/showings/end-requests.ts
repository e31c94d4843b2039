import { OFF_THE_MARKET } from '@open-house/contract/events/event-rules';
import { sql } from 'kysely';
import { anyOf } from '../../db/any-of';
import { announce } from '../../live/announce';
import type { Context } from '../../services';
import { tellParties } from './notices';
import { findRequests } from './read-requests';
import { decline } from './steps';

export async function declineRequestsFor(
  context: Context,
  listingIds: readonly string[],
  { message: declineReason } = OFF_THE_MARKET,
): Promise<void> {
  const isOpen = sql<boolean>`request.listing_id = any(${listingIds}) and request.status = 'requested'`;
  const requests = await findRequests(context, isOpen);
  await context.db
    .updateTable('showingRequests as request')
    .set({ status: 'declined', declineReason, suggestedStart: null, suggestedEnd: null })
    .where(isOpen)
    .execute();
  await tellParties(
    context,
    requests.map((request) => ({
      request,

      news: decline(context, request, { reason: declineReason }).news,
    })),
  );
}

export async function cancelRequestsFor(context: Context, eventIds: string[]): Promise<void> {
  const requests = await context.db
    .updateTable('showingRequests')
    .set({ status: 'declined', declineReason: 'The showing was cancelled.' })
    .where('eventId', '=', anyOf(eventIds))
    .where('status', '=', 'confirmed')
    .returning('buyerId')
    .execute();
  await announce(
    context,
    'requests',
    requests.map(({ buyerId }) => buyerId),
  );
}
