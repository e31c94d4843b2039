import type { Role, User } from '@open-house/contract/accounts/user';
import type { AgentStatus } from '@open-house/contract/agents/agent-profile';
import type { Credentials } from '@open-house/contract/core/client';
import { DAY, later } from '@open-house/contract/core/time';
import { errors, jwtVerify, SignJWT } from 'jose';
import type { Context } from '../services';

export const SESSION_LIFETIME = 180 * DAY;

export interface Caller {
  id: string;
  sessionId: string;
  role: Role;
  displayName: string;
  isAdmin: boolean;
  agentStatus: AgentStatus | null;
}

const signingKeys = new Map<string, Promise<CryptoKey>>();

// Importing a key costs more than using it.
function signingKey(secret: string): Promise<CryptoKey> {
  const key =
    signingKeys.get(secret) ??
    crypto.subtle.importKey('raw', Buffer.from(secret), { name: 'HMAC', hash: 'SHA-256' }, false, [
      'sign',
      'verify',
    ]);
  signingKeys.set(secret, key);
  return key;
}

export async function issueToken({ db, now, secret }: Context, user: User): Promise<string> {
  const expiresAt = later(now, SESSION_LIFETIME);
  const session = await db
    .insertInto('sessions')
    .values({ userId: user.id, expiresAt })
    .returning('id')
    .executeTakeFirstOrThrow();
  return new SignJWT({ role: user.role, agentStatus: user.agentProfile?.status ?? null })
    .setProtectedHeader({ alg: 'HS256' })
    .setSubject(user.id)
    .setJti(session.id)
    .setExpirationTime(new Date(expiresAt))
    .sign(await signingKey(secret));
}

async function readSessionId({ now, secret }: Context, token: string): Promise<string | undefined> {
  try {
    const options = { algorithms: ['HS256'], currentDate: new Date(now) };
    return (await jwtVerify(token, await signingKey(secret), options)).payload.jti;
  } catch (error) {
    if (error instanceof errors.JOSEError) return undefined;
    throw error;
  }
}

/** Role and status are reread each time, so sign-out, rejection and deletion apply at once. */
export async function findCaller(
  context: Context,
  { token, accountId }: Credentials,
): Promise<Caller | null> {
  const sessionId = token && (await readSessionId(context, token));
  if (!sessionId) return null;
  const caller = await context.db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .leftJoin('agentProfiles', 'agentProfiles.userId', 'users.id')
    .select([
      'users.id',
      'sessions.id as sessionId',
      'role',
      'displayName',
      'isAdmin',
      'agentProfiles.status as agentStatus',
    ])
    .where('sessions.id', '=', sessionId)
    .executeTakeFirst();
  return caller && (accountId ?? caller.id) === caller.id ? caller : null;
}
