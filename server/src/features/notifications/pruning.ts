import { DAY, later } from '@open-house/contract/core/time';
import { enqueue, type Job } from '../../jobs/job';

export const NOTIFICATION_LIFETIME = 180 * DAY;
const ROWS_PER_RUN = 5_000;

export const notificationPruning: Job<object> = {
  name: 'notification-pruning',
  schedule: '17 * * * *',
  async run(context) {
    const { db, now } = context;
    const oldest = db
      .selectFrom('notifications')
      .select('id')
      .where('createdAt', '<', later(now, -NOTIFICATION_LIFETIME))
      .orderBy('createdAt')
      .limit(ROWS_PER_RUN);
    const { numDeletedRows } = await db
      .deleteFrom('notifications')
      .where('id', 'in', oldest)
      .executeTakeFirstOrThrow();
    if (numDeletedRows >= ROWS_PER_RUN) await enqueue(context, notificationPruning, {});
  },
};
