import { hash } from 'node:crypto';
import type { Role, User } from '@open-house/contract/accounts/user';
import type { AgentStatus } from '@open-house/contract/agents/agent-profile';
import type { Credentials } from '@open-house/contract/core/client';
import { DAY, later } from '@open-house/contract/core/time';
import { errors, jwtVerify, SignJWT } from 'jose';
import { LRUCache } from 'lru-cache';
import { lookUp } from '../db/look-up';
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

// A signature that held once always holds. Whether its session still does is read each time.
const sessionIdByToken = new LRUCache<string, string>({ max: 20_000 });

async function readSessionId({ now, secret }: Context, token: string): Promise<string | undefined> {
  const key = hash('sha256', secret + token, 'base64');
  if (sessionIdByToken.has(key)) return sessionIdByToken.get(key);
  try {
    const options = { algorithms: ['HS256'], currentDate: new Date(now) };
    const { jti } = (await jwtVerify(token, await signingKey(secret), options)).payload;
    sessionIdByToken.set(key, jti);
    return jti;
  } catch (error) {
    if (error instanceof errors.JOSEError) return undefined;
    throw error;
  }
}

const findSession = lookUp((wanted, db) =>
  db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .leftJoin('agentProfiles', 'agentProfiles.userId', 'users.id')
    .select([
      'sessions.id',
      'sessions.userId',
      'expiresAt',
      'role',
      'displayName',
      'isAdmin',
      'status as agentStatus',
    ])
    .where('sessions.id', '=', wanted),
);

/** Role and status are reread each time, so sign-out, rejection and deletion apply at once. */
export async function findCaller(
  context: Context,
  { token, accountId }: Credentials,
): Promise<Caller | null> {
  const sessionId = token && (await readSessionId(context, token));
  const session = sessionId && (await findSession(context, sessionId));
  if (!session || session.expiresAt <= context.now) return null;
  const { userId: id, role, displayName, isAdmin, agentStatus } = session;
  return (accountId ?? id) === id
    ? { id, sessionId: session.id, role, displayName, isAdmin, agentStatus }
    : null;
}
