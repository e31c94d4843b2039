import type { User } from '@open-house/contract/accounts/user';
import { NOT_FOUND, refuse, SIGNED_OUT } from '@open-house/contract/core/errors';
import type { Selectable } from 'kysely';
import type { Tables } from '../db/database';
import { lockRow } from '../db/locks';
import type { Context } from '../services';
import type { SignedIn } from './roles';

export type Named = Pick<User, 'id' | 'displayName'>;

/** Changes to one account take turns, until the transaction ends. */
export async function lockUser(
  context: Context,
  userId: string,
): Promise<Selectable<Tables['users']>> {
  return (await lockRow(context, 'users', userId)) ?? refuse(NOT_FOUND);
}

/**
 * `lockUser` for a write that lets someone into the caller's account, or see it. A password reset
 * may have ended the caller's session since the request began.
 */
export async function lockOwnAccount(
  context: Context & SignedIn,
): Promise<Selectable<Tables['users']>> {
  const { db, caller } = context;
  const account = await lockUser(context, caller.id);
  const session = await db
    .selectFrom('sessions')
    .select('id')
    .where('id', '=', caller.sessionId)
    .executeTakeFirst();
  return session ? account : refuse(SIGNED_OUT);
}
