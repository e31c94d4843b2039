import { refuseField } from '@open-house/contract/core/errors';
import { STORAGE_FULL, STORING_TOO_FAST } from '@open-house/contract/core/file-errors';
import { MEGABYTE } from '@open-house/contract/core/file-size';
import { HOUR, later } from '@open-house/contract/core/time';
import { sql } from 'kysely';
import { lockName } from '../../db/locks';
import type { Context } from '../../services';

export const BYTES_AN_HOUR = 300 * MEGABYTE;
export const BYTES_IN_ALL = 5 * 1024 * MEGABYTE;

/** Refuses unless the account has room. Add the file's row in the same transaction. */
export async function requireRoom(context: Context, ownerId: string, bytes: number): Promise<void> {
  await lockName(context, `files:${ownerId}`);
  const isRecent = sql`created_at > ${later(context.now, -HOUR)}`;
  const { inAll, recently } = await context.db
    .selectFrom('files')
    .select([
      sql<number>`coalesce(sum(size), 0)`.as('inAll'),
      sql<number>`coalesce(sum(size) filter (where ${isRecent}), 0)`.as('recently'),
    ])
    .where('ownerId', '=', ownerId)
    .executeTakeFirstOrThrow();
  if (inAll + bytes > BYTES_IN_ALL) refuseField('file', STORAGE_FULL);
  if (recently + bytes > BYTES_AN_HOUR) refuseField('file', STORING_TOO_FAST);
}
