import type { ShowingFeedback } from '@open-house/contract/showing-feedback/showing-feedback';
import { sql, type RawBuilder } from 'kysely';
import type { Context } from '../../services';
import type { GuardedRequest } from '../showings/read-requests';
import { SIGNER } from '../showings/signature';
import type { VisitScope } from '../visits/attendees';
import { NOTES_ON_FEEDBACK } from '../visits/comments';

/** True of a row named `feedback`. It counts on the day that it came in, so that no report misses it. */
export function isGivenIn(scope: VisitScope): RawBuilder<boolean> {
  if ('eventId' in scope) return sql`feedback.event_id = ${scope.eventId}`;
  const { listingId, from = '-infinity', until = 'infinity' } = scope;
  return sql`(feedback.listing_id = ${listingId}
    and feedback.created_at >= ${from} and feedback.created_at < ${until})`;
}

function readAsWritten({ db }: Context, scope: VisitScope): Promise<ShowingFeedback[]> {
  return db
    .selectFrom('showingFeedback as feedback')
    .selectAll()
    .select([SIGNER.as('agent'), NOTES_ON_FEEDBACK.as('commentNotes')])
    .where(isGivenIn(scope))
    .orderBy('createdAt', 'desc')
    .execute();
}

/** For the selling side. */
export async function readShowingFeedback(
  context: Context,
  scope: VisitScope,
): Promise<ShowingFeedback[]> {
  const given = await readAsWritten(context, scope);
  return given.map((each) => (each.commentNotes?.hiddenBy ? { ...each, comment: '' } : each));
}

/** For its author, who is not shown what the listing's agent tells the sellers. */
export async function feedbackOn(
  context: Context,
  { eventId }: GuardedRequest,
): Promise<ShowingFeedback | null> {
  const [feedback] = eventId ? await readAsWritten(context, { eventId }) : [];
  return feedback ? { ...feedback, commentNotes: null } : null;
}
