import { later } from '@open-house/contract/core/time';
import { sql } from 'kysely';
import { anyOf, idsOf } from '../../db/any-of';
import { persistentJob } from '../../jobs/persist';
import { announce } from '../../live/announce';
import { SENDER_DEADLINE_MS } from '../../senders/deadline';
import type { Context } from '../../services';
import { isTicket, type Ticket } from './push-answers';
import { readReceipts } from './push-receipts';
import { readUnsent, sendPushes } from './send-pushes';

/** Stops their tries. One that is with the sender now goes ahead of its reader's next urgent push. */
export async function withdrawPushes(
  { db }: Context,
  notificationIds: (string | null)[],
): Promise<void> {
  await db
    .updateTable('notifications')
    .set({ isWithdrawn: true })
    .where('id', '=', anyOf(notificationIds.filter((id) => id !== null)))
    .execute();
}

async function sendInOrder(context: Context, notificationIds: string[]): Promise<Ticket[]> {
  const { db, now } = context;
  const { rows: taken } = await sql<{ id: string }>`
    update notifications set sending_until = ${later(now, SENDER_DEADLINE_MS)}
    where id = ${anyOf(notificationIds)} and not is_withdrawn and not exists (
      select from notifications outdated
      where user_id = notifications.user_id and is_withdrawn and sending_until > ${now}
    )
    returning id
  `.execute(db);
  const answered = await sendPushes(context, idsOf(taken));
  await db
    .updateTable('notifications')
    .set({ sendingUntil: null })
    .where('id', '=', anyOf(idsOf(taken)))
    .execute();
  return answered.filter(isTicket);
}

export const urgentPushDelivery = persistentJob<{
  notificationIds: string[];
  watcherId?: string;
  tickets?: Ticket[];
}>('urgent-push-delivery', async (context, { notificationIds, watcherId, tickets = [] }) => {
  const waiting = (
    await Promise.all([sendInOrder(context, notificationIds), readReceipts(context, tickets)])
  ).flat();
  await announce(context, 'notifications', [watcherId]);
  const unsent = await readUnsent(context.db, { notificationIds });
  return waiting.length + unsent.length > 0
    ? { notificationIds, watcherId, tickets: waiting }
    : null;
});
