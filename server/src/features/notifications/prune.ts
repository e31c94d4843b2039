import { DAY, later } from '@open-house/contract/core/time';
import { sql, type RawBuilder } from 'kysely';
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

/** Takes the position out of every notification but those whose ids the query gives. */
export async function forgetLocations(
  { db }: Context,
  keptIds: RawBuilder<unknown>,
): Promise<void> {
  await sql`
    update notifications set data = data - 'location'
    where data ? 'location' and not exists (select from (${keptIds}) kept (id) where kept.id = notifications.id)
  `.execute(db);
}
