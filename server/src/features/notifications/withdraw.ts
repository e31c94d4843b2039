import type { RawBuilder } from 'kysely';
import { anyOf } from '../../db/any-of';
import { announce } from '../../live/announce';
import type { Context } from '../../services';

/**
 * Takes notices back from people who may no longer know what they say, by a test of a row named
 * `notifications`. All get the hint, which would otherwise show who had any.
 */
export async function withdrawNotices(
  context: Context,
  userIds: string[],
  where: RawBuilder<boolean>,
): Promise<void> {
  await context.db
    .deleteFrom('notifications')
    .where('userId', '=', anyOf(userIds))
    .where(where)
    .execute();
  await announce(context, 'notifications', userIds);
}
