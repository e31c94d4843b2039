import { createPool, watchForFailover } from './db/connections';
import { WORKER_POOL } from './db/pool-limits';
import { PREFER_INDEXES } from './db/prefer-indexes';
import { runLanes } from './jobs/lanes';
import type { Services } from './services';

const LANES = ['everyday', 'bulk'] as const;

/** Runs every job but safety's, which the API processes run. Gives the function that stops it. */
export function startWorker(services: Services, databaseUrl: string): () => Promise<void> {
  const queue = createPool(databaseUrl, {
    max: LANES.length + 1,
    queryDeadlineMs: WORKER_POOL.queryDeadlineMs,
    options: PREFER_INDEXES,
  });
  const stopWatching = watchForFailover(databaseUrl, () => queue.query('select'));
  const stopLanes = runLanes(LANES, services, queue);
  return async () => {
    await stopLanes();
    stopWatching();
    await queue.end();
  };
}
