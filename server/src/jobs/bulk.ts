import { performance, type EventLoopUtilization } from 'node:perf_hooks';
import { setTimeout } from 'node:timers/promises';

/** Past this share of the thread's time, requests begin to queue. */
const BUSY = 0.45;
const REST_MS = 10;
const MOST_RESTS = 10;

let lastTurn = Promise.resolve();

async function restWhileBusy(since: EventLoopUtilization): Promise<void> {
  const isBusy = (): boolean => performance.eventLoopUtilization(since).utilization > BUSY;
  for (let rests = 0; rests < MOST_RESTS && isBusy(); rests += 1) await setTimeout(REST_MS);
}

/** Runs a short slice of heavy work. A process takes one at a time, and fewer while it is busy. */
export function inBulkTurn(slice: () => Promise<void>): Promise<void> {
  const start = lastTurn.then(() => performance.eventLoopUtilization());
  const done = start.then(slice);
  lastTurn = done.catch(() => {}).then(async () => restWhileBusy(await start));
  return done;
}
