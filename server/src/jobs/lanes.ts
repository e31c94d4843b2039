import { EventEmitter, once } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import { Logger, run, type RunnerOptions, type WorkerEvents } from 'graphile-worker';
import type pg from 'pg';
import type { Services } from '../services';
import { beat, HEARTBEAT_EVERY_MS } from './heartbeat';
import type { Lane } from './job';
import { ALL_JOBS, schedules, taskList } from './all-jobs';

const RESTART_MS = 1_000;

/** How many of a lane's jobs one process runs at once. No backlog in one lane delays another. */
const CONCURRENCY: Record<Lane, number> = { urgent: 8, everyday: 4, bulk: 1 };

// graphile-worker's own messages quote payloads and errors whole. Failures are logged below.
const SILENT = new Logger(() => () => {});

interface Supervision {
  pgPool: pg.Pool;
  log: Services['log'];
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
  const doubt = Promise.race([
    once(events, 'worker:getJob:error', { signal }),
    once(events, 'worker:fatalError', { signal }),
    once(process, 'unhandledRejection', { signal }),
  ]).catch(() => {});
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

/** Each lane holds one of `pgPool`'s connections, to listen. Gives the function that stops them. */
export function runLanes(
  lanes: readonly Lane[],
  services: Services,
  pgPool: pg.Pool,
): () => Promise<void> {
  const stop = new AbortController();
  // graphile-worker does not await the write that ends a job. Unheard, its failure would end the process.
  const logRejection = (err: unknown): void => services.log.error({ err }, 'unhandled rejection');
  process.on('unhandledRejection', logRejection);
  const running = lanes.map((name) => {
    const jobs = ALL_JOBS.filter(({ lane = 'everyday' }) => lane === name);
    const options = {
      pgPool,
      concurrency: CONCURRENCY[name],
      taskList: taskList(services, jobs),
      parsedCronItems: schedules(jobs),
    };
    return keepRunning(options, { pgPool, log: services.log, stopping: stop.signal });
  });
  return async () => {
    stop.abort();
    await Promise.all(running);
    // Waits in line behind those writes, which a pool that has ended would never serve.
    await pgPool.query('select').catch(() => {});
    process.off('unhandledRejection', logRejection);
  };
}
