import { later, type Instant } from '@open-house/contract/core/time';
import { sql, type Insertable, type RawBuilder } from 'kysely';
import { anyOf, idsOf } from '../../db/any-of';
import type { Tables } from '../../db/database';
import { AHEAD_OF_ALL, enqueue } from '../../jobs/job';
import { persistentJob } from '../../jobs/persist';
import { announce } from '../../live/announce';
import { SENDER_DEADLINE_MS } from '../../senders/deadline';
import { canSend, sendMessage } from '../../senders/send-message';
import type { Context } from '../../services';

type NewText = Insertable<Tables['alertTexts']>;

const isOwed = (textIds: string[]): RawBuilder<boolean> =>
  sql`id = ${anyOf(textIds)} and not is_withdrawn and (outcome is null or outcome = 'try_again')`;

/** A text waits for any that it outdates and that is with the sender now, so as to arrive last. */
async function sendInOrder(context: Context, textIds: string[]): Promise<void> {
  const { db, now } = context;
  const { rows: taken } = await sql<{ id: string; phone: string; body: string }>`
    update alert_texts set sending_until = ${later(now, SENDER_DEADLINE_MS)}
    where ${isOwed(textIds)} and phone not in (
      select phone from alert_texts where is_withdrawn and sending_until > ${now}
    )
    returning id, phone, body
  `.execute(db);
  await Promise.all(
    taken.map(async ({ id, phone, body }) => {
      const outcome = await sendMessage(context, { channel: 'sms', to: phone, text: body });
      await db
        .updateTable('alertTexts')
        .set({ outcome, sendingUntil: null })
        .where('id', '=', id)
        .execute();
    }),
  );
}

export const textDelivery = persistentJob<{ agentId: string; textIds: string[] }>(
  'alert-text-delivery',
  async (context, { agentId, textIds }) => {
    await sendInOrder(context, textIds);
    await announce(context, 'safety', [agentId]);
    const owed = await context.db
      .selectFrom('alertTexts')
      .select('id')
      .where(isOwed(textIds))
      .execute();
    return owed.length > 0 ? { agentId, textIds: idsOf(owed) } : null;
  },
);

export async function queueTexts(
  context: Context,
  texts: NewText[],
  { agentId, until }: { agentId: string; until?: Instant },
): Promise<void> {
  if (texts.length === 0 || !canSend(context, 'sms')) return;
  const stored = await context.db.insertInto('alertTexts').values(texts).returning('id').execute();
  await enqueue(context, textDelivery, { agentId, textIds: idsOf(stored), until }, AHEAD_OF_ALL);
}
