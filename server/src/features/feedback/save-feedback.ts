import { refuse } from '@open-house/contract/core/errors';
import type { Instant } from '@open-house/contract/core/time';
import {
  completed,
  FEEDBACK_LOCKED,
  isEditableAt,
  NOT_CHECKED_IN,
  type Feedback,
  type Opinions,
} from '@open-house/contract/feedback/feedback';
import { emit } from '../../domain-events';
import { announce } from '../../live/announce';
import { atomically, type Context } from '../../services';
import { watchersOf, type GuardedEvent } from '../events/access';
import { lockVisit } from '../visits/lock-visit';
import { buyingSide } from '../visits/owners';
import { feedbackSaved } from './domain-events';

interface Submission {
  event: GuardedEvent;
  visitId: string;
  opinions: Opinions;
  writtenAt: Instant;
  /** The time that a first submission shows, if another. */
  datedAt?: Instant;
}

export function saveFeedback(
  request: Context,
  { event, visitId, opinions, writtenAt, datedAt = writtenAt }: Submission,
): Promise<Feedback> {
  return atomically(request, async (context) => {
    const { db } = context;
    // The visit's lock makes two submissions take turns, also when neither finds a row.
    if (!(await lockVisit(context, visitId))) refuse(NOT_CHECKED_IN);
    const earlier = await db
      .selectFrom('feedback')
      .selectAll()
      .where('visitId', '=', visitId)
      .executeTakeFirst();
    if (earlier && writtenAt < earlier.editedAt) return earlier;
    if (earlier && !isEditableAt(earlier, writtenAt)) refuse(FEEDBACK_LOCKED);

    const content = { ...completed(opinions), editedAt: writtenAt };
    const saved = await db
      .insertInto('feedback')
      .values({ ...content, visitId, listingId: event.listingId, createdAt: datedAt })
      .onConflict((conflict) => conflict.column('visitId').doUpdateSet(content))
      .returningAll()
      .executeTakeFirstOrThrow();
    await emit(context, feedbackSaved, saved);
    const { buyerId, agentId } = await buyingSide(context, visitId);
    await announce(context, 'visits', [...watchersOf(event), buyerId, agentId], event.listingId);
    return saved;
  });
}

export async function moveFeedback(
  { db }: Context,
  fromVisitId: string,
  toVisitId: string,
): Promise<void> {
  await db
    .updateTable('feedback')
    .set({ visitId: toVisitId })
    .where('visitId', '=', fromVisitId)
    .execute();
}
