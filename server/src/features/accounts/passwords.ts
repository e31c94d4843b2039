import { hash, verify } from '@node-rs/argon2';
import {
  EMAIL_TAKEN,
  UNKNOWN_EMAIL,
  WRONG_CURRENT_PASSWORD,
  WRONG_PASSWORD,
} from '@open-house/contract/accounts/credentials';
import type { accountsApi } from '@open-house/contract/accounts/endpoints';
import type { Session } from '@open-house/contract/accounts/user';
import { INVALID, refuse, refuseField } from '@open-house/contract/core/errors';
import { REQUIRED } from '@open-house/contract/core/fields';
import { HOUR, MINUTE } from '@open-house/contract/core/time';
import pLimit from 'p-limit';
import type { SignedIn } from '../../access/roles';
import { limitGuesses, rateLimit, type RateLimit } from '../../access/rate-limit';
import { lockOwnAccount, lockUser } from '../../access/users';
import type { HandlerContext } from '../../http/feature';
import { atomically, type Context } from '../../services';
import { changeEmail } from './emails';
import { redeemCode } from './one-time-codes';
import { reclaimAccount } from './reclaim';
import { findByEmail, readUser, startSession, updateUser, type Account } from './users';

// One guesser runs out long before the email does, and so cannot lock its owner out.
const GUESSES_BY_EMAIL_AND_ADDRESS: RateLimit = { name: 'password', tries: 10, per: 15 * MINUTE };
const GUESSES_BY_EMAIL: RateLimit = { name: 'password-email', tries: 100, per: 15 * MINUTE };
const GUESSES_BY_ADDRESS: RateLimit = { name: 'password-address', tries: 2_000, per: 15 * MINUTE };
const SIGN_UPS_BY_EMAIL: RateLimit = { name: 'sign-up', tries: 10, per: 15 * MINUTE };
const SIGN_UPS_BY_ADDRESS: RateLimit = { name: 'sign-up-address', tries: 20_000, per: HOUR };

// Each hash takes a whole core. The rest of a burst waits here, and not ahead of check-ins.
const inTurn = pLimit(2);

/** Gives the account that this email and password open. */
async function checkPassword(
  context: Context & { ip: string },
  email: string,
  password: string,
): Promise<Account | undefined> {
  const { ip } = context;
  const account = await findByEmail(context, email);
  const guess = async (): Promise<Account | undefined> =>
    account?.passwordHash && (await verify(account.passwordHash, password)) ? account : undefined;
  // Guesses count against one password, so a reset clears them.
  const target = `${email}:${account?.passwordHash}`;
  return limitGuesses(context, GUESSES_BY_ADDRESS, ip, () =>
    limitGuesses(context, GUESSES_BY_EMAIL_AND_ADDRESS, `${target}:${ip}`, () =>
      limitGuesses(context, GUESSES_BY_EMAIL, target, guess),
    ),
  );
}

/** Whoever knew the old password is signed out. */
async function setPassword(
  context: Context,
  { id, sessionId }: { id: string; sessionId?: string },
  password: string,
): Promise<void> {
  await updateUser(context, id, { passwordHash: await hash(password) });
  const sessions = context.db.deleteFrom('sessions').where('userId', '=', id);
  await (sessionId ? sessions.where('id', '<>', sessionId) : sessions).execute();
}

export async function register(
  context: HandlerContext<typeof accountsApi.register>,
): Promise<Session> {
  const { password, ...account } = context.input;
  await rateLimit(context, SIGN_UPS_BY_ADDRESS, context.ip);
  await rateLimit(context, SIGN_UPS_BY_EMAIL, account.email);
  const created = await context.db
    .insertInto('users')
    .values({ ...account, passwordHash: await hash(password), createdAt: context.now })
    .onConflict((conflict) => conflict.column('email').doNothing())
    .returning('id')
    .executeTakeFirst();
  return startSession(context, created?.id ?? refuseField('email', EMAIL_TAKEN));
}

export async function signIn(context: HandlerContext<typeof accountsApi.signIn>): Promise<Session> {
  const { email, password } = context.input;
  const account = (await inTurn(checkPassword, context, email, password)) ?? refuse(WRONG_PASSWORD);
  return startSession(context, account.id, ({ passwordHash }) => {
    if (passwordHash !== account.passwordHash) refuse(WRONG_PASSWORD);
  });
}

export async function resetPassword(
  request: HandlerContext<typeof accountsApi.resetPassword>,
): Promise<Session> {
  const { email, code, password } = request.input;
  const use = { purpose: 'resetPassword', to: email, code } as const;
  const userId = await redeemCode(request, use, async (context) => {
    // Codes go to any address, so that only the mailbox's owner learns this.
    const { id } = (await findByEmail(context, email)) ?? refuse(UNKNOWN_EMAIL);
    const account = await lockUser(context, id);
    if (account.email !== email) refuse(UNKNOWN_EMAIL);
    await setPassword(context, account, password);
    await updateUser(context, id, { emailProvedAt: context.now, pendingEmail: null });
    if (!account.emailProvedAt) await reclaimAccount(context, account);
    return id;
  });
  return startSession(request, userId);
}

export async function saveCredentials(
  request: HandlerContext<typeof accountsApi.saveCredentials> & SignedIn,
): Promise<void> {
  const { caller } = request;
  const { email, currentPassword = '', newPassword } = request.input;
  // An account that was made by phone has neither an email nor a password.
  const { email: currentEmail } = await readUser(request, caller.id);
  if (!currentEmail && !newPassword) refuse(INVALID, { newPassword: REQUIRED });
  if (currentEmail && !(await checkPassword(request, currentEmail, currentPassword)))
    refuseField('currentPassword', WRONG_CURRENT_PASSWORD);

  await atomically(request, async (context) => {
    await lockOwnAccount(context);
    await changeEmail(context, email);
    if (newPassword) await setPassword(context, caller, newPassword);
  });
}
