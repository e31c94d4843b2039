import {
  CODE_NOT_SENT,
  CODES_UNAVAILABLE,
  ONE_TIME_CODE_LENGTH,
  ONE_TIME_CODE_MINUTES,
  ONE_TIME_CODE_SPENT,
  TEXTS_STOPPED,
  WRONG_ONE_TIME_CODE,
} from '@open-house/contract/accounts/credentials';
import { refuse, refuseField } from '@open-house/contract/core/errors';
import { DAY, HOUR, later, MINUTE } from '@open-house/contract/core/time';
import type { FastifyReply } from 'fastify';
import { sql } from 'kysely';
import { hashCode, randomCode } from '../../access/codes';
import { rateLimit, type RateLimit } from '../../access/rate-limit';
import { atomically, type Context } from '../../services';

const TRIES_PER_CODE = 5;

const SENDS_BY_ADDRESS: RateLimit = { name: 'code-address', tries: 3_000, per: HOUR };
const SENDS_BY_RECIPIENT: RateLimit[] = [
  { name: 'code-burst', tries: 5, per: 15 * MINUTE },
  // Each new code brings new tries, so this is what bounds guessing.
  { name: 'code-day', tries: 20, per: DAY },
];

const PURPOSES = {
  signIn: { channel: 'sms', action: 'sign in' },
  provePhone: { channel: 'sms', action: 'add this number to your account' },
  proveEmail: { channel: 'email', action: 'confirm this address for your account' },
  resumeTexts: { channel: 'sms', action: 'let an agent text you again' },
  resumeEmail: { channel: 'email', action: 'let an agent email you again' },
  resetPassword: { channel: 'email', action: 'reset your password' },
  showingByText: { channel: 'sms', action: 'ask for a showing' },
  showingByEmail: { channel: 'email', action: 'ask for a showing' },
  claimListings: { channel: 'email', action: 'claim your listings' },
} as const;

/** A code is good only for the purpose, the recipient and the account that it was sent for. */
interface CodeUse {
  purpose: keyof typeof PURPOSES;
  to: string;
  userId?: string;
}

const keyOf = (context: Context, { purpose, to, userId = '' }: CodeUse): string =>
  hashCode(context, `${purpose}:${userId}:${to}`);

/** Replaces any earlier code for the same use. */
export async function sendCode(
  context: Context & { ip: string; response: FastifyReply },
  use: CodeUse,
): Promise<{ notice: string }> {
  const { codeSender: sender } = context;
  const { channel, action } = PURPOSES[use.purpose];
  if (!sender?.channels.includes(channel)) refuse(CODES_UNAVAILABLE);
  await rateLimit(context, SENDS_BY_ADDRESS, context.ip);
  for (const limit of SENDS_BY_RECIPIENT) await rateLimit(context, limit, use.to);

  const key = keyOf(context, use);
  const code = randomCode(ONE_TIME_CODE_LENGTH, '0123456789');
  const fresh = {
    codeHash: hashCode(context, key + code),
    triesLeft: TRIES_PER_CODE,
    expiresAt: later(context.now, ONE_TIME_CODE_MINUTES * MINUTE),
  };
  await context.db
    .insertInto('oneTimeCodes')
    .values({ key, ...fresh })
    .onConflict((conflict) => conflict.column('key').doUpdateSet(fresh))
    .execute();

  const text = `${code} is your Open House code to ${action}. It lasts ${ONE_TIME_CODE_MINUTES} minutes. Never share it.`;
  try {
    return await sender.send({ channel, to: use.to, code, subject: 'Your Open House code', text });
  } catch (error) {
    // A provider's message can quote the recipient, so only its code is logged.
    const reason = (error as { code?: unknown }).code;
    if (reason === 'opted_out') refuse(TEXTS_STOPPED);
    context.response.log.error({ channel, reason }, 'a one-time code was not sent');
    refuse(CODE_NOT_SENT);
  }
}

/** Uses the code up, together with the work that it allows. If the work refuses, the code stays. */
export async function redeemCode<C extends Context, T>(
  request: C,
  use: CodeUse & { code: string },
  work: (context: C) => Promise<T>,
): Promise<T> {
  const key = keyOf(request, use);
  const isRight = sql<boolean>`code_hash = ${hashCode(request, key + use.code)}`;
  // Outside the transaction, so that the refusal does not hand the try back.
  const tried = await request.db
    .updateTable('oneTimeCodes')
    .set({ triesLeft: sql`case when ${isRight} then tries_left else tries_left - 1 end` })
    .where('key', '=', key)
    .where('triesLeft', '>', 0)
    .where('expiresAt', '>', request.now)
    .returning(isRight.as('isRight'))
    .executeTakeFirst();
  if (!tried?.isRight) refuseField('code', tried ? WRONG_ONE_TIME_CODE : ONE_TIME_CODE_SPENT);

  return atomically(request, async (context) => {
    const claimed = await context.db
      .deleteFrom('oneTimeCodes')
      .where('key', '=', key)
      .where(isRight)
      .returning('key')
      .executeTakeFirst();
    return claimed ? work(context) : refuseField('code', ONE_TIME_CODE_SPENT);
  });
}
