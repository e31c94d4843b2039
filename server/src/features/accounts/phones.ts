import {
  ACCOUNT_DETAILS_NEEDED,
  LAST_WAY_IN,
  ONE_TIME_CODE_SPENT,
  PHONE_TAKEN,
} from '@open-house/contract/accounts/credentials';
import type { accountsApi } from '@open-house/contract/accounts/endpoints';
import type { Session } from '@open-house/contract/accounts/user';
import { refuse } from '@open-house/contract/core/errors';
import type { SignedIn } from '../../access/roles';
import { lockOwnAccount } from '../../access/users';
import { lockName } from '../../db/locks';
import type { HandlerContext } from '../../http/feature';
import type { Context } from '../../services';
import { redeemCode } from './one-time-codes';
import { readUser, startSession, updateUser } from './users';

/** The account that has this number. Claims to it take turns, also while no row holds it. */
export async function lockNumber(
  context: Context,
  phone: string,
): Promise<{ id: string; email: string | null } | undefined> {
  await lockName(context, phone);
  return context.db
    .selectFrom('users')
    .select(['id', 'email'])
    .where('phone', '=', phone)
    .executeTakeFirst();
}

export async function signInByPhone(
  request: HandlerContext<typeof accountsApi.signInByPhone>,
): Promise<Session> {
  const { phone, code, role, displayName } = request.input;
  const use = { purpose: 'signIn', to: phone, code } as const;
  const userId = await redeemCode(request, use, async (context) => {
    const holder = await lockNumber(context, phone);
    if (holder) return holder.id;
    if (!role || !displayName) refuse(ACCOUNT_DETAILS_NEEDED);
    const created = await context.db
      .insertInto('users')
      .values({ phone, role, displayName, createdAt: context.now })
      .returning('id')
      .executeTakeFirstOrThrow();
    return created.id;
  });
  return startSession(request, userId, (account) => {
    if (account.phone !== phone) refuse(ONE_TIME_CODE_SPENT);
  });
}

/** Numbers change hands, so the latest proof wins, unless that would lock an account for good. */
export function provePhone(
  request: HandlerContext<typeof accountsApi.provePhone> & SignedIn,
): Promise<void> {
  const { phone, code } = request.input;
  const userId = request.caller.id;
  return redeemCode(
    request,
    { purpose: 'provePhone', to: phone, userId, code },
    async (context) => {
      await lockOwnAccount(context);
      const holder = await lockNumber(context, phone);
      if (holder && holder.id !== userId) {
        if (!holder.email) refuse(PHONE_TAKEN);
        await updateUser(context, holder.id, { phone: null });
      }
      await updateUser(context, userId, { phone });
    },
  );
}

export async function removePhone(context: Context & SignedIn): Promise<void> {
  const { id, email } = await readUser(context, context.caller.id);
  if (!email) refuse(LAST_WAY_IN);
  await updateUser(context, id, { phone: null });
}
