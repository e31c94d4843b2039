import { EventEmitter, once } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import type { FastifyBaseLogger } from 'fastify';
import { Logger, run, type RunnerOptions, type WorkerEvents } from 'graphile-worker';
import { createPool, openDatabase } from '../db/database';
import type { Services } from '../services';
import { beat, HEARTBEAT_EVERY_MS } from './heartbeat';
import { ALL_JOBS, schedules, taskList } from './tasks';

const RESTART_MS = 1_000;

/** Urgent jobs have workers and connections of their own, so no backlog or hang delays them. */
const LANES = [
  { concurrency: 4, jobs: ALL_JOBS.filter(({ isUrgent }) => !isUrgent) },
  { concurrency: 2, jobs: ALL_JOBS.filter(({ isUrgent }) => isUrgent) },
];

// graphile-worker's own messages quote payloads and errors whole. Failures are logged below.
const SILENT = new Logger(() => () => {});

interface Supervision {
  db: Services['db'];
  log: FastifyBaseLogger;
  stopping: AbortSignal;
}

/** Runs until told to stop, or until a lost connection may have left a job locked but not running. */
async function runUntilInDoubt(
  options: RunnerOptions,
  { db, log, stopping }: Supervision,
): Promise<void> {
  const events: WorkerEvents = new EventEmitter();
  let heartbeat: NodeJS.Timeout | undefined;
  events.on('job:error', ({ job, error }) =>
    log.error({ job: job.task_identifier, err: error }, 'job failed'),
  );
  events.once('pool:create', ({ workerPool }) => {
    const signOfLife = (): void => void beat(db, workerPool.id).catch(() => {});
    signOfLife();
    heartbeat = setInterval(signOfLife, HEARTBEAT_EVERY_MS);
  });
  const ended = new AbortController();
  const signal = AbortSignal.any([stopping, ended.signal]);
  const doubt = Promise.race(
    ['worker:getJob:error', 'worker:fatalError'].map((name) =>
      once(events, name, { signal }).catch(() => {}),
    ),
  );
  try {
    const runner = await run({ ...options, events, logger: SILENT, noHandleSignals: true });
    await Promise.race([doubt, runner.promise]);
    await runner.stop();
  } finally {
    ended.abort();
    clearInterval(heartbeat);
  }
}

async function keepRunning(options: RunnerOptions, supervision: Supervision): Promise<void> {
  const { log, stopping } = supervision;
  while (!stopping.aborted) {
    await runUntilInDoubt(options, supervision).catch((error: unknown) =>
      log.error({ err: error }, 'job runner stopped'),
    );
    await setTimeout(RESTART_MS, null, { signal: stopping }).catch(() => {});
  }
}

/** Gives the function that stops it. */
export function startWorker(
  databaseUrl: string,
  services: Services,
  log: FastifyBaseLogger,
): () => Promise<void> {
  const stop = new AbortController();
  const lanes = LANES.map(async ({ concurrency, jobs }) => {
    const pgPool = createPool(databaseUrl, { max: concurrency });
    const db = openDatabase(databaseUrl, concurrency + 1);
    const options = {
      pgPool,
      concurrency,
      taskList: taskList({ ...services, db }, jobs),
      parsedCronItems: schedules(jobs),
    };
    await keepRunning(options, { db, log, stopping: stop.signal });
    await Promise.all([pgPool.end(), db.destroy()]);
  });
  return async () => {
    stop.abort();
    await Promise.all(lanes);
  };
}
