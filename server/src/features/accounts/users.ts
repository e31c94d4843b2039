import type { Session, User } from '@open-house/contract/accounts/user';
import { NOT_FOUND, refuse } from '@open-house/contract/core/errors';
import type { FastifyReply } from 'fastify';
import { sql, type Selectable, type Updateable } from 'kysely';
import { issueToken } from '../../access/sessions';
import { lockUser } from '../../access/users';
import type { Tables } from '../../db/database';
import { setSessionCookie } from '../../http/credentials';
import { announce } from '../../live/announce';
import { atomically, type Context } from '../../services';
import { clientIdsOf, findAgentProfile } from '../agents/profiles';
import { findBuyerProfile } from '../buyers/profiles';
import { hasHostedOrShown } from './safety-tools';

export const ACCOUNT_COLUMNS = [
  'id',
  'role',
  'displayName',
  'email',
  'phone',
  'isAdmin',
  'isSuspended',
  'createdAt',
] as const;

export type Account = Selectable<Tables['users']>;

export function findByEmail({ db }: Context, email: string): Promise<Account | undefined> {
  return db.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();
}

async function findOwnTeam({ db }: Context, userId: string): Promise<User['team']> {
  const team = await db
    .selectFrom('teamMembers')
    .innerJoin('teams', 'teams.id', 'teamMembers.teamId')
    .select(['teams.id', 'name', 'seat'])
    .where((eb) => eb.and({ userId, leftAt: null }))
    .executeTakeFirst();
  return team ?? null;
}

export async function readUser(context: Context, userId: string): Promise<User> {
  const account = await context.db
    .selectFrom('users')
    .select(ACCOUNT_COLUMNS)
    .select([
      sql<
        string | null
      >`coalesce(pending_email, case when email_proved_at is null then email end)`.as(
        'emailToProve',
      ),
      sql<boolean>`exists (select from paused_links where user_id = users.id)`.as('hasPausedLinks'),
    ])
    .where('id', '=', userId)
    .executeTakeFirst();
  if (!account) refuse(NOT_FOUND);
  // A change of role leaves the old role's profile behind, in case it is changed back.
  const isAgent = account.role === 'agent';
  const agentProfile = isAgent ? ((await findAgentProfile(context, userId)) ?? null) : null;
  return {
    ...account,
    agentProfile,
    hasSafetyTools:
      isAgent && (agentProfile?.status === 'verified' || (await hasHostedOrShown(context, userId))),
    team: isAgent ? await findOwnTeam(context, userId) : null,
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
 * It sets a cookie, which no rollback takes back, so call it outside a transaction. `recheck`
 * refuses if a reset has since replaced the password or the number that was proved.
 */
export async function startSession(
  request: Context & { response: FastifyReply },
  userId: string,
  recheck?: (account: Account) => void,
): Promise<Session> {
  const session = await atomically(request, async (context) => {
    const account = await lockUser(context, userId);
    recheck?.(account);
    const user = await readUser(context, userId);
    return { token: await issueToken(context, user), user };
  });
  setSessionCookie(request, session.token);
  return session;
}
