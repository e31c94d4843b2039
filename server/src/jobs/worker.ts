import type { FastifyBaseLogger } from 'fastify';
import { Logger, parseCronItems, run, type TaskList } from 'graphile-worker';
import { createPool } from '../db/database';
import { features } from '../features';
import type { Services } from '../services';

const CONCURRENCY = 4;
const jobs = Object.values(features).flatMap((feature) => feature.jobs ?? []);

export function taskList(services: Services): TaskList {
  const tasks: TaskList = {};
  for (const job of jobs) {
    tasks[job.name] = (payload, { job: { attempts, max_attempts } }) =>
      job.run(
        { ...services, now: services.clock.now(), isLastAttempt: attempts >= max_attempts },
        payload as never,
      );
  }
  return tasks;
}

/** Resolves with the function that stops it. */
export async function startWorker(
  databaseUrl: string,
  services: Services,
  log: FastifyBaseLogger,
): Promise<() => Promise<void>> {
  const pgPool = createPool(databaseUrl, { max: CONCURRENCY });
  const runner = await run({
    pgPool,
    concurrency: CONCURRENCY,
    noHandleSignals: true,
    taskList: taskList(services),
    parsedCronItems: parseCronItems(
      jobs.flatMap(({ name, schedule }) => (schedule ? [{ task: name, match: schedule }] : [])),
    ),
    logger: new Logger(() => (level: string, message) => {
      if (level === 'error') log.error(message);
    }),
  });
  return async () => {
    await runner.stop();
    await pgPool.end();
  };
}
