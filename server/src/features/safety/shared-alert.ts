import { later, MINUTE } from '@open-house/contract/core/time';
import { isEmergency, type SharedAlert } from '@open-house/contract/safety/alert';
import { isPointRelevant } from '@open-house/contract/safety/whereabouts';
import type { Context } from '../../services';
import { listingBriefOf } from '../listings/brief';
import { isOpenAlert } from './watch';

/** A test takes the screen of a contact who is watching for it, but does not lie in wait. */
const TEST_SHOWS_FOR = 2 * MINUTE;

export async function findIncomingAlert(
  { db, now }: Context,
  userId: string,
): Promise<{ alertId: string | null }> {
  const newest = await db
    .selectFrom('alertRecipients')
    .innerJoin('alerts', 'alerts.id', 'alertRecipients.alertId')
    .select('alertId')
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
  return newest ?? { alertId: null };
}

/** The only code that reads an agent's point, and it does so only while the alert is open. */
export async function findSharedAlert(
  { db, now }: Context,
  by: 'id' | 'token',
  value: string,
): Promise<SharedAlert | undefined> {
  const alert = await db
    .selectFrom('alerts')
    .innerJoin('users', 'users.id', 'alerts.agentId')
    .leftJoin('agentProfiles', 'agentProfiles.userId', 'alerts.agentId')
    .leftJoin('events', 'events.id', 'alerts.eventId')
    .select(['alerts.id', 'alerts.agentId', 'kind', 'firedAt', 'clearedAt', 'events.start'])
    .select(({ fn }) => [
      'displayName as agentName',
      fn.coalesce('users.phone', 'agentProfiles.phone').as('agentPhone'),
      listingBriefOf('events.listingId').as('home'),
    ])
    .where(`alerts.${by}`, '=', value)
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
