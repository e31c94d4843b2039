import { performance, type EventLoopUtilization } from 'node:perf_hooks';
import { setTimeout } from 'node:timers/promises';

const REST_PER_BUSY_MS = 3;
const LONGEST_REST_MS = 100;

let lastTurn = Promise.resolve();

function rest(since: EventLoopUtilization): Promise<void> {
  const { active } = performance.eventLoopUtilization(since);
  return setTimeout(Math.min(active * REST_PER_BUSY_MS, LONGEST_REST_MS));
}

/** Runs a short slice of heavy work. A process takes one at a time, and rests more when it is busy. */
export function inBulkTurn(slice: () => Promise<void>): Promise<void> {
  const start = lastTurn.then(() => performance.eventLoopUtilization());
  const done = start.then(slice);
  lastTurn = done.catch(() => {}).then(async () => rest(await start));
  return done;
}
