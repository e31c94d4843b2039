import type pg from 'pg';

export const HEARTBEAT_EVERY_MS = 2_000;

/**
 * Says that this runner lives, and frees the jobs of any that has gone quiet. By itself
 * graphile-worker would leave a killed process's jobs locked for four hours.
 */
export async function beat(queue: pg.Pool, runnerId: string): Promise<void> {
  const statement = `
    with alive as (
      insert into job_runners values ($1, now())
      on conflict (id) do update set seen_at = now()
    ), dead as (
      delete from job_runners where id in (
        select id from job_runners
        where seen_at < now() - interval '10 seconds' and id <> $1
        for update skip locked
      ) returning id
    )
    select graphile_worker.force_unlock_workers(array_agg(id)) from dead having count(*) > 0
  `;
  await queue.query(statement, [runnerId]);
}
