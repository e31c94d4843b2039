import { refuse, SIGNED_OUT } from '@open-house/contract/core/errors';
import type { SignedIn } from '../../access/roles';
import { atomically, type Context } from '../../services';

/** A session has one token, and a token one owner: whoever signed in on that device last. */
export function registerPushToken(request: Context & SignedIn, token: string): Promise<void> {
  return atomically(request, async ({ db, caller: { id: userId, sessionId } }) => {
    const session = await db
      .selectFrom('sessions')
      .select('id')
      .where('id', '=', sessionId)
      .forNoKeyUpdate()
      .executeTakeFirst();
    if (!session) refuse(SIGNED_OUT);
    await db.deleteFrom('pushTokens').where('sessionId', '=', sessionId).execute();
    await db
      .insertInto('pushTokens')
      .values({ token, sessionId, userId })
      .onConflict((conflict) => conflict.column('token').doUpdateSet({ sessionId, userId }))
      .execute();
  });
}
