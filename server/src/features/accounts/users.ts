import type { Session, User } from '@open-house/contract/accounts/user';
import type { FastifyReply } from 'fastify';
import { issueToken } from '../../access/sessions';
import { setSessionCookie } from '../../http/credentials';
import type { Context } from '../../services';
import { findBuyerProfile } from '../buyers/profiles';

export async function readUser(context: Context, userId: string): Promise<User> {
  const { db } = context;
  const account = await db
    .selectFrom('users')
    .select(['id', 'role', 'displayName', 'email', 'phone', 'isAdmin', 'createdAt'])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  const agentProfile = await db
    .selectFrom('agentProfiles')
    .selectAll()
    .where('userId', '=', userId)
    .executeTakeFirst();
  return {
    ...account,
    agentProfile: agentProfile ?? null,
    buyerProfile: await findBuyerProfile(context, userId),
  };
}

export async function startSession(
  context: Context & { response: FastifyReply },
  userId: string,
): Promise<Session> {
  const user = await readUser(context, userId);
  const token = await issueToken(context, user);
  setSessionCookie(context, token);
  return { token, user };
}
