import { WRONG_PASSWORD } from '@open-house/contract/accounts/credentials';
import type { Session, User } from '@open-house/contract/accounts/user';
import { NOT_FOUND, refuse } from '@open-house/contract/core/errors';
import type { FastifyReply } from 'fastify';
import type { Updateable } from 'kysely';
import { issueToken } from '../../access/sessions';
import { lockUser } from '../../access/users';
import type { Tables } from '../../db/database';
import { emit } from '../../domain-events';
import { setSessionCookie } from '../../http/credentials';
import { announce } from '../../live/announce';
import { atomically, type Context } from '../../services';
import { clientIdsOf, findAgentProfile } from '../agents/profiles';
import { findBuyerProfile } from '../buyers/profiles';
import { sessionStarted } from './domain-events';

export const ACCOUNT_COLUMNS = [
  'id',
  'role',
  'displayName',
  'email',
  'phone',
  'isAdmin',
  'createdAt',
] as const;

export async function readUser(context: Context, userId: string): Promise<User> {
  const account = await context.db
    .selectFrom('users')
    .select(ACCOUNT_COLUMNS)
    .where('id', '=', userId)
    .executeTakeFirst();
  if (!account) refuse(NOT_FOUND);
  // A change of role leaves the old role's profile behind, in case it is changed back.
  const isAgent = account.role === 'agent';
  return {
    ...account,
    agentProfile: isAgent ? ((await findAgentProfile(context, userId)) ?? null) : null,
    buyerProfile: isAgent ? null : await findBuyerProfile(context, userId),
  };
}

/** Also refreshes the screens that show this account: its own, its agent's and its clients'. */
export function updateUser(
  request: Context,
  userId: string,
  changes: Updateable<Tables['users']>,
): Promise<void> {
  return atomically(request, async (context) => {
    await context.db.updateTable('users').set(changes).where('id', '=', userId).execute();
    await announce(context, 'accounts', [userId, ...(await clientIdsOf(context, userId))]);
    await announce(context, 'clients', [(await findBuyerProfile(context, userId))?.agentId]);
  });
}

/**
 * It sets a cookie, which no rollback takes back, so call it outside a transaction. `provedHash` is
 * of the password that was checked, which a reset may have replaced since.
 */
export async function startSession(
  request: Context & { response: FastifyReply },
  userId: string,
  provedHash?: string | null,
): Promise<Session> {
  const session = await atomically(request, async (context) => {
    const { passwordHash } = await lockUser(context, userId);
    if (provedHash && provedHash !== passwordHash) refuse(WRONG_PASSWORD);
    const user = await readUser(context, userId);
    await emit(context, sessionStarted, { user, response: context.response });
    return { token: await issueToken(context, user), user };
  });
  setSessionCookie(request, session.token);
  return session;
}
