import type { Role, User } from '@open-house/contract/accounts/user';
import type { AgentStatus } from '@open-house/contract/agents/agent-profile';
import type { Credentials } from '@open-house/contract/core/client';
import { DAY, later } from '@open-house/contract/core/time';
import type { Seat } from '@open-house/contract/teams/team';
import { lookUp } from '../db/look-up';
import type { Context } from '../services';
import { sessionIdIn, signToken } from './tokens';

export const SESSION_LIFETIME = 180 * DAY;

export interface Caller {
  id: string;
  sessionId: string;
  role: Role;
  displayName: string;
  isAdmin: boolean;
  isSuspended: boolean;
  agentStatus: AgentStatus | null;
  teamId: string | null;
  seat: Seat | null;
}

export async function issueToken({ db, now, secret }: Context, user: User): Promise<string> {
  const expiresAt = later(now, SESSION_LIFETIME);
  const session = await db
    .insertInto('sessions')
    .values({ userId: user.id, expiresAt })
    .returning('id')
    .executeTakeFirstOrThrow();
  return signToken(secret, {
    jti: session.id,
    sub: user.id,
    exp: Math.floor(Date.parse(expiresAt) / 1000),
    role: user.role,
    agentStatus: user.agentProfile?.status ?? null,
  });
}

const findSession = lookUp((wanted, db) =>
  db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .leftJoin('agentProfiles', 'agentProfiles.userId', 'users.id')
    .leftJoin('teamMembers', (member) =>
      member.onRef('teamMembers.userId', '=', 'users.id').on('leftAt', 'is', null),
    )
    .select([
      'sessions.id',
      'sessions.userId',
      'expiresAt',
      'role',
      'displayName',
      'isAdmin',
      'isSuspended',
      'status as agentStatus',
      'teamId',
      'seat',
    ])
    .where('sessions.id', '=', wanted),
);

/** Role and status are reread each time, so sign-out, rejection and deletion apply at once. */
export async function findCaller(
  context: Context,
  { token, accountId }: Credentials,
): Promise<Caller | null> {
  const sessionId = token && sessionIdIn(context.secret, token);
  const session = sessionId && (await findSession(context, sessionId));
  if (!session || session.expiresAt <= context.now) return null;
  const {
    userId: id,
    role,
    displayName,
    isAdmin,
    isSuspended,
    agentStatus,
    teamId,
    seat,
  } = session;
  return (accountId ?? id) === id
    ? {
        id,
        sessionId: session.id,
        role,
        displayName,
        isAdmin,
        isSuspended,
        agentStatus,
        teamId,
        seat,
      }
    : null;
}
