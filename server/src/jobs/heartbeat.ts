import { sql } from 'kysely';
import type { Database } from '../db/database';

export const HEARTBEAT_EVERY_MS = 2_000;

/**
 * Says that this runner lives, and frees the jobs of any that has gone quiet. By itself
 * graphile-worker would leave a killed process's jobs locked for four hours.
 */
export async function beat(db: Database, runnerId: string): Promise<void> {
  await sql`
    with alive as (
      insert into job_runners values (${runnerId}, now())
      on conflict (id) do update set seen_at = now()
    ), dead as (
      delete from job_runners where id in (
        select id from job_runners
        where seen_at < now() - interval '10 seconds' and id <> ${runnerId}
        for update skip locked
      ) returning id
    )
    select graphile_worker.force_unlock_workers(array_agg(id)) from dead having count(*) > 0
  `.execute(db);
}
