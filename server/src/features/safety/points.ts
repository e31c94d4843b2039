import { refuse } from '@open-house/contract/core/errors';
import { LATE_POINT, NOT_WATCHED } from '@open-house/contract/safety/endpoints';
import type { Point } from '@open-house/contract/safety/whereabouts';
import { sql } from 'kysely';
import { announce } from '../../live/announce';
import { atomically, type Context } from '../../services';
import { forgetLocations } from '../notifications/prune';
import { isHosting, isOpenAlert, isWatched } from './watch';

/** False when a newer point is already kept. */
export async function keepPoint({ db }: Context, agentId: string, point: Point): Promise<boolean> {
  const kept = await db
    .insertInto('agentPoints')
    .values({ ...point, agentId })
    .onConflict((conflict) =>
      conflict
        .column('agentId')
        .doUpdateSet(point)
        .where('agentPoints.takenAt', '<=', point.takenAt),
    )
    .returning('agentId')
    .executeTakeFirst();
  return kept !== undefined;
}

export function reportPoint(
  request: Context,
  agentId: string,
  point: Point,
): Promise<{ isHosting: boolean }> {
  return atomically(request, async (context) => {
    const { db, now } = context;
    const watch = await db
      .selectNoFrom([
        isHosting(agentId, now).as('isHosting'),
        isWatched(agentId, now).as('isWatched'),
      ])
      .executeTakeFirstOrThrow();
    if (!watch.isWatched) refuse(NOT_WATCHED);
    if (!(await keepPoint(context, agentId, point))) refuse(LATE_POINT);
    const alerted = await db
      .selectFrom('alerts')
      .innerJoin('alertRecipients', 'alertRecipients.alertId', 'alerts.id')
      .select('userId')
      .where('agentId', '=', agentId)
      .where(isOpenAlert(now))
      .execute();
    const audience = alerted.map(({ userId }) => userId);
    await announce(context, 'safety', audience);
    return watch;
  });
}

/** Deletes the points of those no longer watched over, and the copies that their pushes held. */
export async function forgetPoints(context: Context, onlyAgentId?: string): Promise<void> {
  const { db, now } = context;
  const unwatched = db
    .deleteFrom('agentPoints')
    .where((eb) => eb.not(isWatched(eb.ref('agentPoints.agentId'), now)));
  await (onlyAgentId ? unwatched.where('agentId', '=', onlyAgentId) : unwatched).execute();
  await forgetLocations(
    context,
    sql`select notification_id from alert_recipients join alerts on alerts.id = alert_id where ${isOpenAlert(now)}`,
  );
}
