import { Logger, runOnce } from 'graphile-worker';
import { sql } from 'kysely';
import { taskList } from '../src/jobs/all-jobs';

/**
 * Runs the jobs that are due by a test server's clock, and those that they add. A job that fails
 * gets one more attempt on each call. Resolves with the failures' messages.
 */
export async function runDueJobs({ queuePool, ...services }): Promise<string[]> {
  const failures: string[] = [];
  const logger = new Logger(() => (level: string, message) => {
    if (level === 'error') failures.push(message);
  });
  for (let includesRetries = true; ; includesRetries = false) {
    // graphile-worker goes by PostgreSQL's clock, so what is due by ours is moved up to it.
    const { rows } = await sql`
      select id from graphile_worker.reschedule_jobs(array(
        select id from graphile_worker.jobs
        where run_at <= ${services.clock.now()} and attempts < max_attempts and (attempts = 0 or ${includesRetries})
      ), run_at => now())
    `.execute(services.db);
    if (rows.length === 0) return failures;
    await runOnce({
      pgPool: queuePool,
      noHandleSignals: true,
      taskList: taskList(services),
      logger,
    });
  }
}
