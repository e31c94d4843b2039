// What the queue holds, for whoever is on call.
import type { JobQueue } from '@open-house/contract/admin/endpoints';
import type { Instant } from '@open-house/contract/core/time';
import { sql, type RawBuilder } from 'kysely';
import { scrub } from '../http/logging';
import type { Context } from '../services';

const jobsAt = (now: Instant): RawBuilder<unknown> => sql`(
  select id, task_identifier as name, run_at, last_error, updated_at, case
    when locked_at is not null then 'running'
    when attempts >= max_attempts then 'dead'
    when attempts > 0 then 'retrying'
    when run_at <= ${now} then 'waiting'
    else 'scheduled' end as state
  from graphile_worker.jobs
) jobs`;

export async function readQueues({ db, now }: Pick<Context, 'db' | 'now'>): Promise<JobQueue[]> {
  const { rows } = await sql<JobQueue>`
    select name,
      count(*) filter (where state = 'waiting') as waiting,
      count(*) filter (where state = 'running') as running,
      count(*) filter (where state = 'scheduled') as scheduled,
      count(*) filter (where state = 'retrying') as retrying,
      count(*) filter (where state = 'dead') as dead,
      min(run_at) filter (where state = 'waiting') as waiting_since,
      (array_agg(last_error order by updated_at desc) filter (where state in ('retrying', 'dead')))[1]
        as last_error
    from ${jobsAt(now)} group by name order by dead desc, retrying desc, waiting desc, name
  `.execute(db);
  return rows.map((queue) => ({ ...queue, lastError: queue.lastError && scrub(queue.lastError) }));
}

/** Gives how many there were. */
export async function retryFailedJobs({ db, now }: Context, name: string): Promise<number> {
  const { rows } = await sql`
    select id from graphile_worker.reschedule_jobs(
      array(select id from ${jobsAt(now)} where name = ${name} and state in ('retrying', 'dead')),
      run_at => ${now}, attempts => 0
    )
  `.execute(db);
  return rows.length;
}

/** Gives how many there were. */
export async function discardDeadJobs({ db, now }: Context, name: string): Promise<number> {
  const { rows } = await sql`
    select id from graphile_worker.complete_jobs(
      array(select id from ${jobsAt(now)} where name = ${name} and state = 'dead')
    )
  `.execute(db);
  return rows.length;
}

/** Whether any job of these names was due before then and is not done, or keeps failing. */
export async function isAnyJobLate(
  { db }: Pick<Context, 'db'>,
  names: string[],
  dueBy: Instant,
): Promise<boolean> {
  const { rows } = await sql`
    select id from graphile_worker.jobs
    where task_identifier = any(${names}) and (run_at < ${dueBy} or attempts > 3) limit 1
  `.execute(db);
  return rows.length > 0;
}
