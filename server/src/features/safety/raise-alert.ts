import type { Input } from '@open-house/contract/core/endpoint';
import { refuse } from '@open-house/contract/core/errors';
import { later, MINUTE } from '@open-house/contract/core/time';
import { ALERT_LIFETIME } from '@open-house/contract/safety/alert';
import { ALERT_TAKEN, type safetyApi } from '@open-house/contract/safety/endpoints';
import { originalTime } from '@open-house/contract/visits/original-time';
import { rateLimit, type RateLimit } from '../../access/rate-limit';
import type { Tables } from '../../db/database';
import { atomically, type Context } from '../../services';
import { findEvent } from '../events/access';
import { pausePushes } from '../notifications/push-pauses';
import { whoMay } from '../parties/parties';
import { attendancesOf } from './engagements';
import { alertColumnsFor } from './places';
import { keepPoint } from './points';
import { readContacts } from './read-contacts';
import { findSharedAlert } from './shared-alert';
import { alertContacts } from './tell-contacts';
import { lockWatch } from './watch';

// Counted apart, so that no number of tests can use up a real alert.
const LIMITS: Record<'panic' | 'test', RateLimit> = {
  panic: { name: 'panic-alert', tries: 30, per: 5 * MINUTE },
  test: { name: 'test-alert', tries: 3, per: 10 * MINUTE },
};

type NewAlert = Omit<Tables['alerts'], 'arrivalOrder' | 'expiresAt' | 'stopId'>;

/** Stores the alert and tells the contacts, unless it is already over. Call it under `lockWatch`. */
export async function raiseAlert(context: Context, fired: NewAlert): Promise<void> {
  const { id: alertId, agentId } = fired;
  const expiresAt = later(fired.firedAt, ALERT_LIFETIME);
  const inserted = await context.db
    .insertInto('alerts')
    .values({ ...fired, ...alertColumnsFor(fired.eventId), expiresAt })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  const alert = inserted && (await findSharedAlert(context, alertId));
  if (!alert || alert.clearedAt) return;
  // They may be hiding.
  if (alert.kind === 'panic')
    await pausePushes(context, { causeId: alertId, userId: agentId, until: expiresAt });
  await alertContacts(context, alert, await readContacts(context, agentId));
}

/** An event that is not theirs costs the alert its address, and nothing more. */
async function ownEventId(
  context: Context,
  agentId: string,
  eventId: string,
): Promise<string | null> {
  const attended = await context.db
    .selectFrom(attendancesOf(agentId, context.now).as('attendance'))
    .select('eventId')
    .where('eventId', '=', eventId)
    .executeTakeFirst();
  if (attended) return eventId;
  const event = await findEvent(context, eventId);
  return event && [event.hostId, ...whoMay(event, 'view')].includes(agentId) ? eventId : null;
}

export async function raiseFromPhone(
  request: Context,
  agentId: string,
  input: Input<typeof safetyApi.raiseAlert>,
): Promise<void> {
  const { db, now } = request;
  const { id, token, isTest, isOver, sentAt } = input;
  const earlier = await db
    .selectFrom('alerts')
    .select(['id', 'agentId'])
    .where((eb) => eb.or({ id, token }))
    .executeTakeFirst();
  if (earlier?.id === id && earlier.agentId === agentId) return;
  if (earlier) refuse(ALERT_TAKEN);

  const kind = isTest ? 'test' : 'panic';
  await rateLimit(request, LIMITS[kind], agentId);
  const { point, eventId } = isTest || isOver ? { point: null, eventId: null } : input;
  await atomically(request, async (context) => {
    await lockWatch(context, agentId);
    if (point) {
      const takenAt = originalTime({ madeAt: point.takenAt, sentAt }, now);
      await keepPoint(context, agentId, { ...point, takenAt });
    }
    await raiseAlert(context, {
      id,
      token,
      kind,
      agentId,
      eventId: eventId ? await ownEventId(context, agentId, eventId) : null,
      firedAt: originalTime({ madeAt: input.firedAt, sentAt }, now),
      clearedAt: isOver ? now : null,
    });
  });
}
