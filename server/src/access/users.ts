import type { User } from '@open-house/contract/accounts/user';
import { NOT_FOUND, refuse } from '@open-house/contract/core/errors';
import type { Selectable } from 'kysely';
import type { Tables } from '../db/database';
import { lockRow } from '../db/locks';
import type { Context } from '../services';

export type Named = Pick<User, 'id' | 'displayName'>;

/** Changes to one account take turns, until the transaction ends. */
export async function lockUser(
  context: Context,
  userId: string,
): Promise<Selectable<Tables['users']>> {
  return (await lockRow(context, 'users', userId)) ?? refuse(NOT_FOUND);
}
