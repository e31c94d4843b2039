import type { Instant } from '@open-house/contract/core/time';
import { sql } from 'kysely';
import type { Context } from '../services';

interface JobContext extends Context {
  /** No retry follows if this attempt throws. */
  isLastAttempt: boolean;
}

/** `urgent` is for safety alerts, and `bulk` for short slices of heavy work. */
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

interface Timing {
  runAt?: Instant;
  /** Lower runs first. */
  priority?: number;
  /** A waiting job with the same key is replaced. */
  key?: string;
}

/** The jobs exist only if the surrounding transaction commits. */
export async function enqueueEach<Payload>(
  { db, now }: Context,
  job: Job<Payload>,
  payloads: Payload[],
  { runAt = now, priority = 0, key }: Timing = {},
): Promise<void> {
  if (payloads.length === 0) return;
  await sql`
    select count(graphile_worker.add_job(
      ${job.name}, payload,
      run_at => ${runAt}, priority => ${priority}, max_attempts => ${job.maxAttempts ?? null},
      queue_name => ${job.isSerial ? job.name : null},
      job_key => ${key ? `${job.name}:${key}` : null}
    )) from json_array_elements(${JSON.stringify(payloads)}::json) as payload
  `.execute(db);
}

export function enqueue<Payload>(
  context: Context,
  job: Job<Payload>,
  payload: Payload,
  timing?: Timing,
): Promise<void> {
  return enqueueEach(context, job, [payload], timing);
}
