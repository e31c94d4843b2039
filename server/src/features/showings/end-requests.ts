import { OFF_THE_MARKET } from '@open-house/contract/events/event-rules';
import { placeAndTime, type Span } from '@open-house/contract/events/span';
import { sql } from 'kysely';
import { anyOf, idsOf } from '../../db/any-of';
import { drain } from '../../jobs/drain';
import type { Job } from '../../jobs/job';
import { announce } from '../../live/announce';
import type { Context } from '../../services';
import { ANSWERED } from './change-request';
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
    .set({ status: 'declined', declineReason, ...ANSWERED })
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
    .set({ status: 'declined', endedAs: 'cancelled' })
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

/** A request whose suggested time has gone to something else waits for the agent again. */
export async function takeBackSuggestions(
  context: Context,
  listingId: string,
  span: Span,
): Promise<void> {
  const returned = await context.db
    .updateTable('showingRequests')
    .set({ suggestedStart: null, suggestedEnd: null })
    .where('listingId', '=', listingId)
    .where('suggestedStart', '<', span.end)
    .where('suggestedEnd', '>', span.start)
    .returning('id')
    .execute();
  const requests = await findRequests(context, sql`request.id = any(${idsOf(returned)})`);
  await tellParties(
    context,
    requests.map((request) => ({
      request,
      news: {
        type: 'showing_requested',
        title: 'The suggested time is no longer free',
        body: placeAndTime(request.listing, span),
      },
    })),
  );
}

async function expireRequests(context: Context): Promise<number> {
  const expired = await context.db
    .updateTable('showingRequests')
    .set({ status: 'declined', endedAs: 'expired', ...ANSWERED })
    .where('expiresAt', '<=', context.now)
    .returning('id')
    .execute();
  const requests = await findRequests(context, sql`request.id = any(${idsOf(expired)})`);
  await tellParties(
    context,
    requests.map((request) => ({
      request,
      news: {
        type: 'showing_answered',
        title: 'Showing request expired',
        body: request.listing.address,
      },
    })),
  );
  return expired.length;
}

export const showingTimer: Job<unknown> = {
  name: 'showing-timer',
  schedule: '* * * * *',
  run: (context) => drain(context, expireRequests),
};
