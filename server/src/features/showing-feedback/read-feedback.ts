import type { ShowingFeedback } from '@open-house/contract/showing-feedback/showing-feedback';
import { sql, type RawBuilder } from 'kysely';
import type { Context } from '../../services';
import type { GuardedRequest } from '../showings/read-requests';
import { SIGNER } from '../showings/signature';
import type { VisitScope } from '../visits/attendees';

/** True of a row named `feedback`. It counts on the day that it came in, so that no report misses it. */
export function isGivenIn(scope: VisitScope): RawBuilder<boolean> {
  if ('eventId' in scope) return sql`feedback.event_id = ${scope.eventId}`;
  const { listingId, from = '-infinity', until = 'infinity' } = scope;
  return sql`(feedback.listing_id = ${listingId}
    and feedback.created_at >= ${from} and feedback.created_at < ${until})`;
}

export async function readShowingFeedback(
  { db }: Context,
  scope: VisitScope,
): Promise<ShowingFeedback[]> {
  const given = await db
    .selectFrom('showingFeedback as feedback')
    .selectAll()
    .select(SIGNER.as('agent'))
    .where(isGivenIn(scope))
    .orderBy('createdAt', 'desc')
    .execute();
  return given.map((each) => (each.isCommentHidden ? { ...each, comment: '' } : each));
}

export async function feedbackOn(
  context: Context,
  { eventId }: GuardedRequest,
): Promise<ShowingFeedback | null> {
  const [feedback = null] = eventId ? await readShowingFeedback(context, { eventId }) : [];
  return feedback;
}
