import type { Instant } from '@open-house/contract/core/time';
import { sql, type RawBuilder } from 'kysely';
import type { Context } from '../services';

interface JobContext extends Context {
  /** No retry follows if this attempt throws. */
  isLastAttempt: boolean;
}

/** `urgent` is for safety, and runs in API processes. `bulk` is for fan-outs and other long work. */
export type Lane = 'everyday' | 'urgent' | 'bulk';

/** A job may run twice, after a crash, so it must be safe to repeat. */
export interface Job<Payload> {
  name: string;
  /** A crontab pattern, for a job that also runs by itself. */
  schedule?: string;
  maxAttempts?: number;
  /** Jobs of this kind run one at a time, so that slow ones cannot take every worker. */
  isSerial?: boolean;
  lane?: Lane;
  run: (context: JobContext, payload: Payload) => Promise<void>;
}

export type AnyJob = Job<never>;

interface Rank {
  /** Lower runs first. */
  priority?: number;
  /** Not before this. */
  runAt?: Instant;
}

/** For the first try at an alert. */
export const AHEAD_OF_ALL: Rank = { priority: -100 };

/**
 * Queues a job for each row of a query, which gives its `payload` and `priority`. The jobs exist
 * only if the surrounding transaction commits.
 */
export async function enqueueRows(
  { db, now }: Context,
  { name, isSerial, maxAttempts }: AnyJob,
  rows: RawBuilder<unknown>,
): Promise<void> {
  await sql`
    with wanted as (
      select array_agg((
        ${name}, payload, ${isSerial ? name : null}, ${now}, ${maxAttempts ?? null}, null, priority, null
      )::graphile_worker.job_spec) as specs
      from (${rows}) given having count(*) > 0
    )
    select count(*) from wanted, graphile_worker.add_jobs(specs)
  `.execute(db);
}

export async function enqueueEach<Payload>(
  context: Context,
  job: Job<Payload>,
  payloads: Payload[],
  { priority = 0, runAt = context.now }: Rank = {},
): Promise<void> {
  if (payloads.length === 0) return;
  const rows = sql`
    select payload, ${priority}::int as priority
    from json_array_elements(${JSON.stringify(payloads)}) as payload
  `;
  await enqueueRows({ ...context, now: runAt }, job, rows);
}

export function enqueue<Payload>(
  context: Context,
  job: Job<Payload>,
  payload: Payload,
  rank?: Rank,
): Promise<void> {
  return enqueueEach(context, job, [payload], rank);
}
