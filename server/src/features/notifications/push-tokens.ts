import { randomUUID } from 'node:crypto';
import { refuse, SIGNED_OUT } from '@open-house/contract/core/errors';
import type { SignedIn } from '../../access/roles';
import { lockRow } from '../../db/locks';
import { atomically, type Context } from '../../services';

/** A session has one token, and a token one owner: whoever signed in on that device last. */
export function registerPushToken(request: Context & SignedIn, token: string): Promise<void> {
  return atomically(request, async (context) => {
    const { db, caller } = context;
    const { id: userId, sessionId } = caller;
    if (!(await lockRow(context, 'sessions', sessionId))) refuse(SIGNED_OUT);
    await db.deleteFrom('pushTokens').where('sessionId', '=', sessionId).execute();
    await db
      .insertInto('pushTokens')
      .values({ token, sessionId, userId })
      .onConflict((conflict) =>
        conflict.column('token').doUpdateSet({ sessionId, userId, registrationId: randomUUID() }),
      )
      .execute();
  });
}
