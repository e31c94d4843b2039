import { EventEmitter, once } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import type { FastifyBaseLogger } from 'fastify';
import { Logger, run, type RunnerOptions, type WorkerEvents } from 'graphile-worker';
import type pg from 'pg';
import { createPool, openDatabase } from '../db/database';
import { PREFER_INDEXES } from '../db/prefer-indexes';
import type { Services } from '../services';
import { givingWay } from './give-way';
import { beat, HEARTBEAT_EVERY_MS } from './heartbeat';
import type { Lane } from './job';
import { ALL_JOBS, schedules, taskList } from './tasks';

const RESTART_MS = 1_000;

/** Each lane has workers and connections of its own, so no backlog or hang in one delays another. */
const WORKERS: Record<Lane, number> = { everyday: 4, urgent: 2, bulk: 1 };

// graphile-worker's own messages quote payloads and errors whole. Failures are logged below.
const SILENT = new Logger(() => () => {});

interface Supervision {
  pgPool: pg.Pool;
  log: FastifyBaseLogger;
  stopping: AbortSignal;
}

/** Runs until told to stop, or until a lost connection may have left a job locked but not running. */
async function runUntilInDoubt(
  options: RunnerOptions,
  { pgPool, log, stopping }: Supervision,
): Promise<void> {
  const events: WorkerEvents = new EventEmitter();
  let heartbeat: NodeJS.Timeout | undefined;
  events.on('job:error', ({ job, error }) =>
    log.error({ job: job.task_identifier, err: error }, 'job failed'),
  );
  events.once('pool:create', ({ workerPool }) => {
    const signOfLife = (): void => void beat(pgPool, workerPool.id).catch(() => {});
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
  const lanes = Object.entries(WORKERS).map(async ([name, concurrency]) => {
    const jobs = ALL_JOBS.filter(({ lane = 'everyday' }) => lane === name);
    // One connection listens for new jobs, and the workers share the others.
    const pgPool = createPool(databaseUrl, {
      max: 1 + Math.ceil(concurrency / 2),
      options: PREFER_INDEXES,
    });
    const db = openDatabase(databaseUrl, concurrency);
    const own = { ...services, db };
    const options = {
      pgPool,
      concurrency,
      taskList: taskList(name === 'urgent' ? own : givingWay(own), jobs),
      parsedCronItems: schedules(jobs),
    };
    await keepRunning(options, { pgPool, log, stopping: stop.signal });
    await Promise.all([pgPool.end(), db.destroy()]);
  });
  return async () => {
    stop.abort();
    await Promise.all(lanes);
  };
}
