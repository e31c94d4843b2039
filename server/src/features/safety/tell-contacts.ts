// What an agent's contacts are pushed and texted. The newest word always arrives last.
import { links } from '@open-house/contract/core/links';
import { DAY, formatTime, later } from '@open-house/contract/core/time';
import { formatAddress } from '@open-house/contract/listings/listing';
import {
  ALERT_LIFETIME,
  alertWords,
  EMERGENCY_NUMBER,
  TEST_TEXTS_A_DAY,
  type AlertKind,
} from '@open-house/contract/safety/alert';
import { bestPosition } from '@open-house/contract/safety/whereabouts';
import { randomToken } from '../../access/codes';
import { isWithinLimit, type RateLimit } from '../../access/rate-limit';
import type { Named } from '../../access/users';
import { anyOf } from '../../db/any-of';
import { announce } from '../../live/announce';
import type { Context } from '../../services';
import { notify, type Notice } from '../notifications/notify';
import { withdrawPushes } from '../notifications/urgent-push';
import type { ReachableContact } from './read-contacts';
import { findOpenAlert, type StoredAlert } from './shared-alert';
import { queueTexts } from './texts';

// A text goes to a number that never asked for it. Past these, the push and the composer remain.
const TEXTED_ALERTS: Record<AlertKind, RateLimit> = {
  test: { name: 'test-text', tries: TEST_TEXTS_A_DAY, per: DAY },
  panic: { name: 'panic-text', tries: 30, per: DAY },
  timer: { name: 'timer-text', tries: 30, per: DAY },
};

function noticeOf(alert: StoredAlert): Notice {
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
      listingId: home?.id ?? undefined,
      eventId: alert.eventId ?? undefined,
      location: bestPosition(alert) ?? undefined,
    },
  };
}

/** Of the agent's cleared alerts, gives up whatever of one sort has yet to get through. */
async function withdraw(
  context: Context,
  agentId: string,
  what: 'alerts' | 'all-clears',
): Promise<void> {
  const { db } = context;
  const cleared = db
    .selectFrom('alerts')
    .select('id')
    .where('agentId', '=', agentId)
    .where('clearedAt', 'is not', null);
  const pushes = await db
    .selectFrom('alertRecipients')
    .select(what === 'alerts' ? 'notificationId as id' : 'allClearId as id')
    .where('alertId', 'in', cleared)
    .execute();
  await withdrawPushes(
    context,
    pushes.map(({ id }) => id),
  );
  await db
    .updateTable('alertTexts')
    .set({ isWithdrawn: true })
    .where('alertId', 'in', cleared)
    .where('isAllClear', '=', what === 'all-clears')
    .execute();
}

export async function alertContacts(
  context: Context,
  alert: StoredAlert,
  contacts: ReachableContact[],
): Promise<void> {
  if (contacts.length === 0) return;
  const { id: alertId, agentId, kind } = alert;
  const isTest = kind === 'test';
  if (!isTest) await withdraw(context, agentId, 'all-clears');

  const notice = noticeOf(alert);
  const until = isTest ? undefined : later(alert.firedAt, ALERT_LIFETIME);
  const audience = contacts.map(({ userId }) => userId);
  const sent = await notify(context, audience, notice, { watcherId: agentId, until });
  const recipients = contacts.map(({ slot, name, phone, userId }) => {
    const notificationId = sent.find((notification) => notification.userId === userId)?.id;
    return { alertId, slot, name, phone, userId, notificationId, token: randomToken() };
  });
  await context.db.insertInto('alertRecipients').values(recipients).execute();
  await announce(context, 'safety', audience);

  if (!(await isWithinLimit(context, TEXTED_ALERTS[kind], agentId))) return;
  const optOut = isTest ? ' Reply STOP to opt out.' : '';
  const texts = recipients.map(({ phone, token }) => ({
    alertId,
    phone,
    isAllClear: false,
    body: `Open House: ${notice.title}. ${notice.body}${optOut}\n${context.publicUrl}${links.panicAlert(token)}`,
  }));
  await queueTexts(context, texts, { agentId, until });
}

/** Tells each contact once, as the end of the newest of these alerts that they got. */
export async function sendAllClear(
  context: Context,
  { id: agentId, displayName: agentName }: Named,
  alertIds: string[],
): Promise<void> {
  if (alertIds.length === 0) return;
  const { db, now } = context;
  await withdraw(context, agentId, 'alerts');
  // An all-clear that waited for a signal must not contradict a panic that came after it.
  if (await findOpenAlert(context, agentId)) return;

  const recipients = await db
    .selectFrom('alertRecipients')
    .innerJoin('alerts', 'alerts.id', 'alertId')
    .distinctOn('phone')
    .select(['alertId', 'phone', 'userId'])
    .where('alertId', '=', anyOf(alertIds))
    .orderBy('phone')
    .orderBy('firedAt', 'desc')
    .execute();
  const { headline: title, advice: body } = alertWords({
    kind: 'panic',
    agentName,
    clearedAt: now,
  });
  const until = later(now, ALERT_LIFETIME);
  for (const { alertId, phone, userId } of recipients) {
    const notice = { type: 'panic_cleared', title, body, route: `/alerts/${alertId}` } as const;
    const [sent] = await notify(context, [userId], { ...notice, data: {} }, { until });
    if (!sent) continue;
    await db
      .updateTable('alertRecipients')
      .set({ allClearId: sent.id })
      .where((eb) => eb.and({ alertId, phone }))
      .execute();
    await announce(context, 'safety', [userId]);
  }

  const texted = await db
    .selectFrom('alertTexts')
    .select('phone')
    .where('alertId', '=', anyOf(alertIds))
    .execute();
  const texts = recipients
    .filter(({ phone }) => texted.some((text) => text.phone === phone))
    .map(({ alertId, phone }) => ({
      alertId,
      phone,
      isAllClear: true,
      body: `Open House: ${title}. ${body} If you called ${EMERGENCY_NUMBER}, please tell them.`,
    }));
  await queueTexts(context, texts, { agentId, until });
}
