import type { Instant } from '@open-house/contract/core/time';
import { KIND_OF } from '@open-house/contract/notifications/kinds';
import { idsOf } from '../../db/any-of';
import { batchesOf } from '../../jobs/batches';
import { AHEAD_OF_ALL, enqueueEach, type Job } from '../../jobs/job';
import { announce } from '../../live/announce';
import type { Context } from '../../services';
import { isTicket } from './push-answers';
import { readReceiptsLater } from './push-receipts';
import { PUSHES_PER_SEND, sendPushes } from './send-pushes';
import type { NotificationRow } from './tables';
import { urgentPushDelivery } from './urgent-push';

const RETRIES = 3;

export interface PushOptions {
  /** Gets a `notifications` hint after each attempt, so their screen can follow `pushStatus`. */
  watcherId?: string;
  /** How long a push about someone's safety is tried. */
  until?: Instant;
}

/** graphile-worker spaces the retries out, by about 3, 7 and 20 seconds. */
export const pushDelivery: Job<PushOptions & { notificationIds: string[] }> = {
  name: 'push-delivery',
  maxAttempts: 1 + RETRIES,
  async run(context, { notificationIds, watcherId }) {
    const answered = await sendPushes(context, notificationIds);
    await readReceiptsLater(context, answered.filter(isTicket));
    await announce(context, 'notifications', [watcherId]);
    const failure = answered.find(({ outcome }) => outcome === 'failed');
    // A job that fails its last attempt would stay in the queue's table for good.
    if (failure && !context.isLastAttempt) throw new Error(failure.reason ?? 'A push failed.');
  },
};

export function enqueuePushes(
  context: Context,
  stored: Pick<NotificationRow, 'id' | 'type' | 'pushStatus'>[],
  options: PushOptions,
): Promise<void> {
  const pending = stored.filter(({ pushStatus }) => pushStatus === 'pending');
  const payloads = batchesOf(pending, PUSHES_PER_SEND).map((batch) => ({
    notificationIds: idsOf(batch),
    ...options,
  }));
  return pending.some(({ type }) => KIND_OF[type] === null)
    ? enqueueEach(context, urgentPushDelivery, payloads, AHEAD_OF_ALL)
    : enqueueEach(context, pushDelivery, payloads);
}
