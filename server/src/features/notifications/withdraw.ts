import { sql, type RawBuilder } from 'kysely';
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

/** Replaces some words in the notices that pass a test of a row named `notifications`. */
export async function rewordNotices(
  context: Context,
  { from, to }: { from: string; to: string },
  where: RawBuilder<boolean>,
): Promise<void> {
  const reworded = await context.db
    .updateTable('notifications')
    .set({ title: sql`replace(title, ${from}, ${to})`, body: sql`replace(body, ${from}, ${to})` })
    .where(sql<boolean>`strpos(title || body, ${from}) > 0`)
    .where(where)
    .returning('userId')
    .execute();
  await announce(
    context,
    'notifications',
    reworded.map(({ userId }) => userId),
  );
}
