import type { Input } from '@open-house/contract/core/endpoint';
import { refuse } from '@open-house/contract/core/errors';
import { formatTime, later, MINUTE } from '@open-house/contract/core/time';
import { formatAddress } from '@open-house/contract/listings/listing';
import { ALERT_LIFETIME, alertWords, type SharedAlert } from '@open-house/contract/safety/alert';
import { ALERT_TAKEN, type safetyApi } from '@open-house/contract/safety/endpoints';
import { bestPosition } from '@open-house/contract/safety/whereabouts';
import { originalTime } from '@open-house/contract/visits/original-time';
import { rateLimit, type RateLimit } from '../../access/rate-limit';
import type { Tables } from '../../db/database';
import { announce } from '../../live/announce';
import { atomically, type Context } from '../../services';
import { findEvent } from '../events/access';
import { notify, type Notice } from '../notifications/notify';
import { pausePushes } from '../notifications/push-pauses';
import { whoMay } from '../parties/parties';
import { readContacts, type ReachableContact } from './emergency-contacts';
import { keepPoint } from './points';
import { findSharedAlert } from './shared-alert';

// Counted apart, so that no number of tests can use up a real alert.
const LIMITS: Record<'panic' | 'test', RateLimit> = {
  panic: { name: 'panic-alert', tries: 30, per: 5 * MINUTE },
  test: { name: 'test-alert', tries: 3, per: 10 * MINUTE },
};

type NewAlert = Omit<Tables['alerts'], 'arrivalOrder' | 'expiresAt'>;

function noticeOf(alert: SharedAlert, eventId: string | null): Notice {
  const { headline, advice } = alertWords(alert);
  const { home, firedAt } = alert;
  return {
    type: 'panic',
    title: headline,
    body: home
      ? `At ${formatAddress(home)}, ${formatTime(firedAt, home.timeZone)}. ${advice}`
      : advice,
    route: `/alerts/${alert.id}`,
    data: {
      listingId: home?.id,
      eventId: eventId ?? undefined,
      location: bestPosition(alert) ?? undefined,
    },
  };
}

/** Stores the alert and tells the contacts, unless it is already over. Gives those contacts. */
export async function raiseAlert(context: Context, fired: NewAlert): Promise<ReachableContact[]> {
  const { id: alertId, agentId, eventId } = fired;
  const expiresAt = later(fired.firedAt, ALERT_LIFETIME);
  const inserted = await context.db
    .insertInto('alerts')
    .values({ ...fired, expiresAt })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  const alert = inserted && (await findSharedAlert(context, 'id', alertId));
  // They may be hiding.
  if (alert?.kind === 'panic' && !alert.clearedAt)
    await pausePushes(context, { causeId: alertId, userId: agentId, until: expiresAt });
  const contacts = await readContacts(context, agentId);
  if (!alert || alert.clearedAt || contacts.length === 0) return [];

  const audience = contacts.map(({ userId }) => userId);
  const sent = await notify(context, audience, noticeOf(alert, eventId), { watcherId: agentId });
  const recipients = contacts.map(({ slot, name, phone, userId }) => {
    const notificationId = sent.find((notification) => notification.userId === userId)?.id;
    return { alertId, slot, name, phone, userId, notificationId };
  });
  await context.db.insertInto('alertRecipients').values(recipients).execute();
  await announce(context, 'safety', audience);
  return contacts;
}

/** An event that is no longer theirs costs the alert its address, and nothing more. */
async function ownEventId(
  context: Context,
  agentId: string,
  eventId: string,
): Promise<string | null> {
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
