import { TOO_LARGE } from '@open-house/contract/core/errors';
import { MINUTE } from '@open-house/contract/core/time';
import { Piscina } from 'piscina';
import type { Call, Perform } from './perform';
import { TASKS_AT_ONCE, type Outcome, type TaskLane } from './task';

const TOO_MUCH_AT_ONCE: Outcome = {
  refusal: { ...TOO_LARGE, message: 'That is too much at once. Try it in parts.' },
};

function explainExhaustion(error: NodeJS.ErrnoException): string {
  if (error.code === 'ERR_WORKER_OUT_OF_MEMORY') return JSON.stringify(TOO_MUCH_AT_ONCE);
  throw error;
}

/**
 * Gives each running task a thread, so that it holds up no job and no other task, its memory has
 * a limit, and it can be ended. `entry` is the built task-thread.ts.
 */
export function performOnThreads(entry: URL): Perform {
  const poolFor = (lane: TaskLane, minThreads: number): Piscina<Call, string> =>
    new Piscina({
      filename: entry.href,
      minThreads,
      maxThreads: TASKS_AT_ONCE[lane],
      // Each holds about 100 MB.
      idleTimeout: 10 * MINUTE,
      // Where the API shares the machine, its requests go first.
      niceIncrement: 10,
      // A thread that waits on atomics can neither collect its garbage nor close its connection.
      atomics: 'disabled',
      resourceLimits: { maxOldGenerationSizeMb: 512 },
    });
  const pools = {
    documents: poolFor('documents', 1),
    photos: poolFor('photos', 0),
    imports: poolFor('imports', 0),
  };
  return (call, signal) => pools[call.lane].run(call, { signal }).catch(explainExhaustion);
}
