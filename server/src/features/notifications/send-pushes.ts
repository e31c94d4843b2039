import type { Notification } from '@open-house/contract/notifications/notification';
import { sql } from 'kysely';
import { anyOf } from '../../db/any-of';
import { prepare } from '../../db/prepare';
import { describeError } from '../../http/logging';
import { batchesOf } from '../../jobs/batches';
import type { Context } from '../../services';
import { abridge } from './abridge';
import { recordAnswers, type AnsweredPush } from './push-answers';
import type { PushAnswer, PushSender } from './push-sender';

export const PUSHES_PER_SEND = 100;

type UnsentPush = Notification & { token: string; sessionId: string; registrationId: string };

export const readUnsent = prepare(({ notificationIds }: { notificationIds: string[] }, db) =>
  db
    .selectFrom('notifications')
    .innerJoin('pushTokens', 'pushTokens.userId', 'notifications.userId')
    .select(['id', 'type', 'title', 'body', 'route', 'data', 'createdAt', 'readAt'])
    .select(['token', 'sessionId', 'registrationId'])
    .where('id', '=', anyOf(notificationIds))
    .where('isWithdrawn', 'is', false)
    .where('sessionId', '<>', sql<string>`all(pushed_to)`),
);

async function ask(sender: PushSender, pushes: UnsentPush[]): Promise<PushAnswer[]> {
  try {
    const answers = await sender.send(
      pushes.map((push) => ({ deviceToken: push.token, notification: abridge(push) })),
    );
    return answers.map((answer) => (typeof answer === 'string' ? { outcome: answer } : answer));
  } catch (error) {
    const reason = describeError(error as Error).message;
    return pushes.map(() => ({ outcome: 'failed', reason }));
  }
}

async function sendBatch(sender: PushSender, pushes: UnsentPush[]): Promise<AnsweredPush[]> {
  const answers = await ask(sender, pushes);
  return pushes.map(({ id, sessionId, registrationId }, index) => ({
    notificationId: id,
    sessionId,
    registrationId,
    outcome: 'failed',
    ...answers[index],
  }));
}

/** One attempt, at each device that has yet to accept these notifications. */
export async function sendPushes(
  context: Context,
  notificationIds: string[],
): Promise<AnsweredPush[]> {
  const { db, pushSender } = context;
  const batches = batchesOf(await readUnsent(db, { notificationIds }), PUSHES_PER_SEND);
  const sendings = pushSender ? batches.map((pushes) => sendBatch(pushSender, pushes)) : [];
  const answered = (await Promise.all(sendings)).flat();
  await recordAnswers(context, answered);
  // These lost their last device while they waited.
  await db
    .updateTable('notifications')
    .set({ pushStatus: 'failed' })
    .where('id', '=', anyOf(notificationIds))
    .where('pushStatus', '=', 'pending')
    .execute();
  return answered;
}
