import { EMAIL_TAKEN, NO_EMAIL_TO_PROVE } from '@open-house/contract/accounts/credentials';
import type { accountsApi } from '@open-house/contract/accounts/endpoints';
import { refuse, refuseField } from '@open-house/contract/core/errors';
import type { Instant } from '@open-house/contract/core/time';
import type { SignedIn } from '../../access/roles';
import { lockOwnAccount } from '../../access/users';
import { violates } from '../../db/database';
import type { HandlerContext } from '../../http/feature';
import type { Context } from '../../services';
import { redeemCode, sendCode } from './one-time-codes';
import { findByEmail, readUser, updateUser } from './users';

async function setEmail(
  context: Context & SignedIn,
  email: string,
  emailProvedAt: Instant | null,
): Promise<void> {
  try {
    await updateUser(context, context.caller.id, { email, emailProvedAt, pendingEmail: null });
  } catch (error) {
    if (violates(error, 'users_email_key')) refuse(EMAIL_TAKEN);
    throw error;
  }
}

/** A new address waits for its code, unless this server can send none. The present one ends the wait. */
export async function changeEmail(context: Context & SignedIn, email: string): Promise<void> {
  const { caller, codeSender } = context;
  const holder = await findByEmail(context, email);
  if (holder && holder.id !== caller.id) refuseField('email', EMAIL_TAKEN);
  if (holder || codeSender?.channels.includes('email'))
    await updateUser(context, caller.id, { pendingEmail: holder ? null : email });
  else await setEmail(context, email, null);
}

async function proofFor(
  context: Context & SignedIn,
): Promise<{ purpose: 'proveEmail'; to: string; userId: string }> {
  const { id: userId, emailToProve } = await readUser(context, context.caller.id);
  return { purpose: 'proveEmail', to: emailToProve ?? refuse(NO_EMAIL_TO_PROVE), userId };
}

export async function sendEmailProof(
  context: HandlerContext<typeof accountsApi.sendEmailProof> & SignedIn,
): Promise<{ notice: string }> {
  return sendCode(context, await proofFor(context));
}

export async function proveEmail(
  request: HandlerContext<typeof accountsApi.proveEmail> & SignedIn,
): Promise<void> {
  const proof = await proofFor(request);
  await redeemCode(request, { ...proof, code: request.input.code }, async (context) => {
    await lockOwnAccount(context);
    await setEmail(context, proof.to, context.now);
  });
}
