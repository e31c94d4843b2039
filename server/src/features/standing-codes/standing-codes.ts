import { later, type Instant } from '@open-house/contract/core/time';
import { EVENT_GRACE, eventStatusAt } from '@open-house/contract/events/event';
import { EARLIEST_ARRIVAL } from '@open-house/contract/visits/check-in-rules';
import type { Context } from '../../services';
import { selectGuardedEvents, type GuardedEvent } from '../events/access';
import type { StandingCode } from './tables';

/** Only while its agent is verified and in good standing. */
export function findStandingCode(
  { db }: Context,
  token: string,
): Promise<StandingCode | undefined> {
  return db
    .selectFrom('standingCodes')
    .innerJoin('agentProfiles', 'agentProfiles.userId', 'standingCodes.agentId')
    .innerJoin('users', 'users.id', 'standingCodes.agentId')
    .selectAll('standingCodes')
    .where((eb) => eb.and({ token, status: 'verified', isSuspended: false }))
    .executeTakeFirst();
}

/** The public open houses that a code opens at a moment. One in its last half hour gives way to the next. */
export async function doorsOpenedBy(
  context: Context,
  { agentId }: StandingCode,
  moment: Instant,
): Promise<GuardedEvent[]> {
  const switchedOn = context.db
    .selectFrom('standingDoors')
    .select('eventId')
    .where('agentId', '=', agentId);
  const near = await selectGuardedEvents(context)
    .where('events.id', 'in', switchedOn)
    .where((eb) => eb.and({ hostId: agentId, 'events.type': 'open_house', isPublic: true }))
    .where('start', '<=', moment)
    .where('end', '>', later(moment, -EVENT_GRACE))
    .orderBy('start')
    .execute();
  const live = near.filter((event) => eventStatusAt(event, moment) === 'live');
  const withinHours = live.filter(({ end }) => end > moment);
  return withinHours.length > 0 ? withinHours : live;
}

/** For a scan in the app, which may have waited in its outbox. It never guesses between two doors. */
export async function findScannedDoor(
  context: Context,
  { token, scannedAt }: { token: string; scannedAt: Instant },
): Promise<GuardedEvent | undefined> {
  const { now } = context;
  const code = await findStandingCode(context, token);
  if (!code) return undefined;
  for (const moment of [scannedAt, later(scannedAt, EARLIEST_ARRIVAL)]) {
    const [door, another] = await doorsOpenedBy(context, code, moment < now ? moment : now);
    if (door) return another ? undefined : door;
  }
  return undefined;
}
