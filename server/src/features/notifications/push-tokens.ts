import { randomUUID } from 'node:crypto';
import { refuse, SIGNED_OUT } from '@open-house/contract/core/errors';
import type { WebPushKeys } from '@open-house/contract/notifications/web-push';
import { sql, type RawBuilder } from 'kysely';
import type { SignedIn } from '../../access/roles';
import { lockRow } from '../../db/locks';
import { atomically, type Context } from '../../services';

/** A session has one token, and a token one owner: whoever signed in on that device last. */
export function registerPushToken(
  request: Context & SignedIn,
  token: string,
  webKeys: WebPushKeys | null = null,
): Promise<void> {
  return atomically(request, async (context) => {
    const { db, caller } = context;
    const { id: userId, sessionId } = caller;
    if (!(await lockRow(context, 'sessions', sessionId))) refuse(SIGNED_OUT);
    await db.deleteFrom('pushTokens').where('sessionId', '=', sessionId).execute();
    await db
      .insertInto('pushTokens')
      .values({ token, sessionId, userId, webKeys })
      .onConflict((conflict) =>
        conflict
          .column('token')
          .doUpdateSet({ sessionId, userId, webKeys, registrationId: randomUUID() }),
      )
      .execute();
  });
}

/** True of a row named `users` whom a push can reach. A browser needs no sender. */
export function hasDevice(hasPushSender: boolean): RawBuilder<boolean> {
  // `exists` would let the planner read all of push_tokens for one notice.
  return sql`(
    select true from push_tokens where user_id = users.id and (${hasPushSender} or web_keys is not null) limit 1
  ) is true`;
}
