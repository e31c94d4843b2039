import { KIND_OF } from '@open-house/contract/notifications/kinds';
import type { Notification } from '@open-house/contract/notifications/notification';
import { sql } from 'kysely';
import { anyOf, idsOf } from '../../db/any-of';
import { prepare } from '../../db/prepare';
import { batchesOf } from '../../jobs/batches';
import { enqueueEach, type Job } from '../../jobs/job';
import { announce } from '../../live/announce';
import type { Context } from '../../services';
import { abridge } from './abridge';
import type { PushOutcome, PushSender } from './push-sender';
import type { NotificationRow } from './tables';

const PUSHES_PER_SEND = 100;
const RETRIES = 3;
const AHEAD_OF_ALL = { priority: -100 };

export interface PushOptions {
  /** Gets a `notifications` hint after each attempt, so their screen can follow `pushStatus`. */
  watcherId?: string;
}

type UnsentPush = Notification & { token: string; sessionId: string };

const readUnsent = prepare(({ notificationIds }: { notificationIds: string[] }, db) =>
  db
    .selectFrom('notifications')
    .innerJoin('pushTokens', 'pushTokens.userId', 'notifications.userId')
    .select(['id', 'type', 'title', 'body', 'route', 'data', 'createdAt', 'readAt'])
    .select(['token', 'sessionId'])
    .where('id', '=', anyOf(notificationIds))
    .where('sessionId', '<>', sql<string>`all(pushed_to)`),
);

/** Records what was accepted, then throws if anything failed. */
async function send({ db }: Context, sender: PushSender, pushes: UnsentPush[]): Promise<void> {
  const outcomes = await sender.send(
    pushes.map((push) => ({ deviceToken: push.token, notification: abridge(push) })),
  );
  const that = (outcome: PushOutcome): UnsentPush[] =>
    pushes.filter((_, index) => outcomes[index] === outcome);
  const accepted = that('accepted');
  await sql`
    with dropped as (
      delete from push_tokens where token = any(${that('unregistered').map(({ token }) => token)})
    ), reached as (
      select id, array_agg(session_id) as session_ids
      from unnest(
        ${idsOf(accepted)}::uuid[], ${accepted.map(({ sessionId }) => sessionId)}::uuid[]
      ) as push(id, session_id)
      group by id
    )
    update notifications set push_status = 'accepted', pushed_to = pushed_to || session_ids
    from reached where notifications.id = reached.id
  `.execute(db);
  const failures = that('failed').length;
  if (failures > 0) throw new Error(`${failures} of ${pushes.length} pushes failed.`);
}

/** graphile-worker spaces the retries out, by about 3, 7 and 20 seconds. */
export const pushDelivery: Job<PushOptions & { notificationIds: string[] }> = {
  name: 'push-delivery',
  maxAttempts: 1 + RETRIES,
  async run(context, { notificationIds, watcherId }) {
    const { db, pushSender, isLastAttempt } = context;
    const batches = batchesOf(await readUnsent(db, { notificationIds }), PUSHES_PER_SEND);
    const sendings = pushSender ? batches.map((pushes) => send(context, pushSender, pushes)) : [];
    await Promise.allSettled(sendings);
    await db
      .updateTable('notifications')
      .set({ pushStatus: 'failed' })
      .where('id', '=', anyOf(notificationIds))
      .where('pushStatus', '=', 'pending')
      .execute();
    await announce(context, 'notifications', [watcherId]);
    // A job that fails its last attempt would stay in the queue's table for good.
    if (!isLastAttempt) await Promise.all(sendings);
  },
};

export const urgentPushDelivery: typeof pushDelivery = {
  ...pushDelivery,
  name: 'urgent-push-delivery',
  lane: 'urgent',
};

export function enqueuePushes(
  context: Context,
  stored: Pick<NotificationRow, 'id' | 'type' | 'pushStatus'>[],
  { watcherId }: PushOptions,
): Promise<void> {
  const pending = stored.filter(({ pushStatus }) => pushStatus === 'pending');
  const payloads = batchesOf(pending, PUSHES_PER_SEND).map((batch) => ({
    notificationIds: idsOf(batch),
    watcherId,
  }));
  return pending.some(({ type }) => KIND_OF[type] === null)
    ? enqueueEach(context, urgentPushDelivery, payloads, AHEAD_OF_ALL)
    : enqueueEach(context, pushDelivery, payloads);
}
