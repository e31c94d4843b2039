import { refuse, TOO_LARGE, type ApiError } from '@open-house/contract/core/errors';
import { Piscina } from 'piscina';
import type { Tasks } from './tasks';

/** An upload given as the first argument is moved, not copied, so it cannot be read again. */
export type OffThread = <Name extends keyof Tasks>(
  name: Name,
  ...args: Parameters<Tasks[Name]>
) => Promise<Awaited<ReturnType<Tasks[Name]>>>;

export interface Call {
  name: keyof Tasks;
  args: unknown[];
}

export interface Outcome {
  result?: unknown;
  refusal?: ApiError;
}

const TOO_MUCH_AT_ONCE = { ...TOO_LARGE, message: 'That is too much at once. Try it in parts.' };

function explainExhaustion(error: NodeJS.ErrnoException): never {
  if (error.code === 'ERR_WORKER_OUT_OF_MEMORY') refuse(TOO_MUCH_AT_ONCE);
  throw error;
}

/** `entry` is thread.ts, in a form that Node can load. */
export function startThread(entry: URL): OffThread {
  const pool = new Piscina<Call, Outcome>({
    filename: entry.href,
    // One, so that large files take turns and their memory does not add up.
    minThreads: 1,
    maxThreads: 1,
    niceIncrement: 19,
    // A thread that waits on atomics cannot collect its garbage between tasks.
    atomics: 'disabled',
    resourceLimits: { maxYoungGenerationSizeMb: 12, maxOldGenerationSizeMb: 512 },
  });
  return async (name, ...args) => {
    const transferList = args[0] instanceof Uint8Array ? [args[0].buffer as ArrayBuffer] : [];
    const { result, refusal } = await pool
      .run({ name, args }, { transferList })
      .catch(explainExhaustion);
    return refusal ? refuse(refusal, refusal.fields) : (result as never);
  };
}
