import { announce } from '../../live/announce';
import type { Context } from '../../services';
import { refileFromOtherVisits } from '../contacts/file-visitors';
import { sellingSide, type GuardedEvent } from '../events/access';

/** Its id is remembered, since the phone or the form that made it may yet send it again. */
export async function removeVisit(
  context: Context,
  event: GuardedEvent,
  visitId: string,
): Promise<void> {
  await refileFromOtherVisits(context, visitId);
  await context.db.deleteFrom('visits').where('id', '=', visitId).execute();
  await context.db
    .insertInto('removedVisits')
    .values({ id: visitId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await announce(context, 'visits', sellingSide(event));
}

/** Call it after the insert, which has by then waited for any removal that was under way. */
export async function dropIfRemoved({ db }: Context, visitId: string): Promise<boolean> {
  const dropped = await db
    .deleteFrom('visits')
    .where('id', '=', db.selectFrom('removedVisits').select('id').where('id', '=', visitId))
    .returning('id')
    .executeTakeFirst();
  return dropped !== undefined;
}
