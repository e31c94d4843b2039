import { anyOf } from '../../db/any-of';
import type { Context } from '../../services';
import { declineProposalsFor } from '../proposals/answer-proposals';
import { declineRequestsFor } from '../showings/decline-for-listings';
import { cancelEvents } from './cancel-events';

/** Call it in the transaction that takes these listings off the market, after their own update. */
export async function cancelComingFor(
  context: Context,
  listingIds: readonly string[],
): Promise<void> {
  if (listingIds.length === 0) return;
  const coming = await context.db
    .selectFrom('events')
    .select('id')
    .where('listingId', '=', anyOf(listingIds))
    .where('end', '>', context.now)
    .where('cancelledAt', 'is', null)
    .execute();
  await cancelEvents(context, coming);
  await declineRequestsFor(context, listingIds);
  await declineProposalsFor(context, listingIds);
}
