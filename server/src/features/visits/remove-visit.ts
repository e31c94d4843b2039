import { emit } from '../../domain-events';
import { announce } from '../../live/announce';
import type { Context } from '../../services';
import { watchersOf, type GuardedEvent } from '../events/access';
import { visitRemoved } from './domain-events';

/** Its id is remembered, since the phone or the form that made it may yet send it again. */
export async function removeVisit(
  context: Context,
  event: GuardedEvent,
  visitId: string,
): Promise<void> {
  await emit(context, visitRemoved, { visitId });
  await context.db.deleteFrom('visits').where('id', '=', visitId).execute();
  await context.db
    .insertInto('removedVisits')
    .values({ id: visitId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await announce(context, 'visits', watchersOf(event), event.listingId);
}
