import { later, MINUTE } from '@open-house/contract/core/time';
import { isEmergency, type SharedAlert } from '@open-house/contract/safety/alert';
import { isPointRelevant } from '@open-house/contract/safety/whereabouts';
import { sql } from 'kysely';
import type { SqlId } from '../../db/sql-id';
import type { Context } from '../../services';
import { ALERT_ATTENDANCE, placeOf } from './places';
import { isOpenAlert } from './watch';

/** A test takes the screen of a contact who is watching for it, but does not lie in wait. */
const TEST_SHOWS_FOR = 2 * MINUTE;

export type StoredAlert = SharedAlert & { agentId: string; eventId: string | null };

export async function findIncomingAlert(
  { db, now }: Context,
  userId: string,
): Promise<{ alertId: string | null; isTest: boolean }> {
  const newest = await db
    .selectFrom('alertRecipients')
    .innerJoin('alerts', 'alerts.id', 'alertRecipients.alertId')
    .select(['alertId', 'kind'])
    .where('userId', '=', userId)
    .where((eb) =>
      eb.or([
        isOpenAlert(now),
        eb('kind', '=', 'test').and('firedAt', '>', later(now, -TEST_SHOWS_FOR)),
      ]),
    )
    .orderBy(isOpenAlert(now), 'desc')
    .orderBy('arrivalOrder', 'desc')
    .limit(1)
    .executeTakeFirst();
  return { alertId: newest?.alertId ?? null, isTest: newest?.kind === 'test' };
}

/** The only code that reads an agent's point, and it does so only while the alert is open. */
export async function findSharedAlert(
  { db, now }: Context,
  alertId: SqlId<string>,
): Promise<StoredAlert | undefined> {
  const alert = await db
    .selectFrom('alerts')
    .innerJoin('users', 'users.id', 'alerts.agentId')
    .leftJoin('agentProfiles', 'agentProfiles.userId', 'alerts.agentId')
    .leftJoin('events', 'events.id', 'alerts.eventId')
    .leftJoin('tourStops', 'tourStops.id', 'alerts.stopId')
    .select(['alerts.id', 'alerts.agentId', 'eventId', 'kind', 'firedAt', 'clearedAt'])
    .select(({ fn }) => [
      'displayName as agentName',
      fn.coalesce('users.phone', 'agentProfiles.phone').as('agentPhone'),
      fn.coalesce('events.start', 'tourStops.start').as('start'),
      placeOf(ALERT_ATTENDANCE).as('home'),
    ])
    .where('alerts.id', '=', alertId)
    .where('expiresAt', '>', now)
    .executeTakeFirst();
  if (!alert) return undefined;
  if (!isEmergency(alert)) return { ...alert, home: null, point: null };

  const point = await db
    .selectFrom('agentPoints')
    .select(['lat', 'lng', 'takenAt'])
    .where('agentId', '=', alert.agentId)
    .executeTakeFirst();
  const isRelevant = point && isPointRelevant(point, alert.firedAt, alert.start);
  return { ...alert, point: isRelevant ? point : null };
}

/** The token is the one in the agent's own text, or the one that the server texted to a contact. */
export function findAlertByToken(
  context: Context,
  token: string,
): Promise<StoredAlert | undefined> {
  const alertId = sql<string>`coalesce(
    (select alert_id from alert_recipients where token = ${token}),
    (select id from alerts where token = ${token})
  )`;
  return findSharedAlert(context, alertId);
}

/** The agent's newest. */
export function findOpenAlert(context: Context, agentId: string): Promise<StoredAlert | undefined> {
  const alertId = sql<string>`(
    select id from alerts where agent_id = ${agentId} and ${isOpenAlert(context.now)}
    order by arrival_order desc limit 1
  )`;
  return findSharedAlert(context, alertId);
}
