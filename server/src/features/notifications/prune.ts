import { DAY, later } from '@open-house/contract/core/time';
import { drain } from '../../jobs/drain';
import type { Job } from '../../jobs/job';
import type { Context } from '../../services';

export const NOTIFICATION_LIFETIME = 180 * DAY;
const BATCH = 5_000;

async function deleteBatch({ db, now }: Context): Promise<number> {
  const oldest = db
    .selectFrom('notifications')
    .select('id')
    .where('createdAt', '<', later(now, -NOTIFICATION_LIFETIME))
    .orderBy('createdAt')
    .limit(BATCH);
  const { numDeletedRows } = await db
    .deleteFrom('notifications')
    .where('id', 'in', oldest)
    .executeTakeFirstOrThrow();
  return Number(numDeletedRows);
}

export const pruneNotifications: Job<unknown> = {
  name: 'prune-notifications',
  schedule: '17 * * * *',
  run: (context) => drain(context, deleteBatch),
};
