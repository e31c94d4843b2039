import { refuse, TOO_MANY_TRIES } from '@open-house/contract/core/errors';
import { later, type Instant } from '@open-house/contract/core/time';
import { sql } from 'kysely';
import { prepare } from '../db/prepare';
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

export interface Tally {
  key: string;
  /** Which try this was, from 1. */
  count: number;
  expiresAt: Instant;
}

// In order, so that two transactions lock their shared rows alike.
const addTries = prepare(
  ({ keys, now, expiresAt }: { keys: string[]; now: Instant; expiresAt: Instant }) => sql<Tally>`
    with given as (
      select * from unnest(${keys}::text[]) with ordinality as given (key, place)
    ), counted as (
      insert into tries (key, count, expires_at)
      select key, count(*), ${expiresAt}::timestamptz from given group by key order by key
      on conflict (key) do update set
        count = excluded.count + case when tries.expires_at > ${now} then tries.count else 0 end,
        expires_at = case when tries.expires_at > ${now} then tries.expires_at else excluded.expires_at end
      returning *
    )
    select key, expires_at, count + 1 - row_number() over (partition by key order by place desc) as count
    from given join counted using (key) order by place
  `,
);

/** Counts a try by each account, number or address, which may repeat. All processes share the counts. */
export function countTries(
  context: Context,
  limit: RateLimit,
  subjects: string[],
): Promise<Tally[]> {
  const { db, now } = context;
  const keys = subjects.map((subject) => keyOf(context, limit, subject));
  return addTries(db, { keys, now, expiresAt: later(now, limit.per) });
}

export async function isWithinLimit(
  context: Context,
  limit: RateLimit,
  subject: string,
): Promise<boolean> {
  return (await countTries(context, limit, [subject])).every(({ count }) => count <= limit.tries);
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
