import type { Notification } from '@open-house/contract/notifications/notification';
import { sql, type Selectable } from 'kysely';
import { anyOf } from '../../db/any-of';
import type { Tables } from '../../db/database';
import { prepare } from '../../db/prepare';
import { describeError } from '../../http/logging';
import { batchesOf } from '../../jobs/batches';
import type { Context } from '../../services';
import { abridge } from './abridge';
import { recordAnswers, type AnsweredPush } from './push-answers';
import type { PushAnswer, PushSender } from './push-sender';
import { sendWebPush } from './web-push';

export const PUSHES_PER_SEND = 100;

type UnsentPush = Notification & Omit<Selectable<Tables['pushTokens']>, 'userId'>;

export const readUnsent = prepare(({ notificationIds }: { notificationIds: string[] }, db) =>
  db
    .selectFrom('notifications')
    .innerJoin('pushTokens', 'pushTokens.userId', 'notifications.userId')
    .select(['id', 'type', 'title', 'body', 'route', 'data', 'createdAt', 'readAt'])
    .select(['token', 'webKeys', 'sessionId', 'registrationId'])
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

function withAnswer(
  { id, sessionId, registrationId }: UnsentPush,
  answer?: PushAnswer,
): AnsweredPush {
  return { notificationId: id, sessionId, registrationId, outcome: 'failed', ...answer };
}

async function sendToPhones(
  { pushSender }: Context,
  unsent: UnsentPush[],
): Promise<AnsweredPush[]> {
  const pushes = unsent.filter(({ webKeys }) => !webKeys);
  if (!pushSender || pushes.length === 0) return [];
  const answers = await ask(pushSender, pushes);
  return pushes.map((push, index) => withAnswer(push, answers[index]));
}

async function sendToBrowser(context: Context, push: UnsentPush): Promise<AnsweredPush[]> {
  if (!push.webKeys) return [];
  const subscription = { endpoint: push.token, keys: push.webKeys };
  return [withAnswer(push, await sendWebPush(context, subscription, abridge(push)))];
}

/** One attempt, at each device that has yet to accept these notifications. */
export async function sendPushes(
  context: Context,
  notificationIds: string[],
): Promise<AnsweredPush[]> {
  const { db } = context;
  const unsent = await readUnsent(db, { notificationIds });
  const sendings = [
    ...batchesOf(unsent, PUSHES_PER_SEND).map((pushes) => sendToPhones(context, pushes)),
    ...unsent.map((push) => sendToBrowser(context, push)),
  ];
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
