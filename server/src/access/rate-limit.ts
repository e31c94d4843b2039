import { refuse, TOO_MANY_TRIES } from '@open-house/contract/core/errors';
import { later } from '@open-house/contract/core/time';
import { sql } from 'kysely';
import type { Context } from '../services';
import { hashCode } from './codes';

export interface RateLimit {
  name: string;
  tries: number;
  /** Milliseconds. */
  per: number;
}

const keyOf = (context: Context, limit: RateLimit, subject: string): string =>
  hashCode(context, `${limit.name}:${subject}`);

/** Counts one try by an account, number or address. All processes share the count. */
export async function isWithinLimit(
  context: Context,
  limit: RateLimit,
  subject: string,
): Promise<boolean> {
  const { db, now } = context;
  const expiresAt = later(now, limit.per);
  const { count } = await db
    .insertInto('tries')
    .values({ key: keyOf(context, limit, subject), count: 1, expiresAt })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet({
        count: sql`case when tries.expires_at > ${now} then tries.count + 1 else 1 end`,
        expiresAt: sql`case when tries.expires_at > ${now} then tries.expires_at else ${expiresAt} end`,
      }),
    )
    .returning('count')
    .executeTakeFirstOrThrow();
  return count <= limit.tries;
}

/** Counts one try, and refuses past the limit. Call it outside a transaction, or a refusal undoes it. */
export async function rateLimit(
  context: Context,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  if (!(await isWithinLimit(context, limit, subject))) refuse(TOO_MANY_TRIES);
}

/** Limits wrong guesses only. The try is spent first, so parallel guesses cannot outrun it. */
export async function limitGuesses<T>(
  context: Context,
  limit: RateLimit,
  subject: string,
  guess: () => Promise<T | undefined>,
): Promise<T | undefined> {
  await rateLimit(context, limit, subject);
  const found = await guess();
  if (found !== undefined) {
    await context.db
      .updateTable('tries')
      .set({ count: sql`count - 1` })
      .where('key', '=', keyOf(context, limit, subject))
      .execute();
  }
  return found;
}

export async function pruneRateLimits({ db, now }: Context): Promise<void> {
  await db.deleteFrom('tries').where('expiresAt', '<=', now).execute();
}
