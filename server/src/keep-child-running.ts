import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';

const RESTART_MS = 1_000;

/** Starts the module as a process, and again whenever it ends. Gives the function that stops it. */
export function keepChildRunning(
  module: URL,
  args: string[],
  onStart?: (child: ChildProcess) => void,
): () => Promise<void> {
  const stop = new AbortController();
  let child: ChildProcess;

  async function run(): Promise<void> {
    while (!stop.signal.aborted) {
      child = fork(module, args);
      onStart?.(child);
      await once(child, 'exit').catch(() => {});
      await setTimeout(RESTART_MS, null, { signal: stop.signal }).catch(() => {});
    }
  }

  const running = run();
  return () => {
    stop.abort();
    child.kill();
    return running;
  };
}

/** For the child: a parent that is killed cannot tell it to stop. */
export function exitWithParent(): void {
  // It may have gone while this process was loading. With no parent, `connected` is undefined.
  if (process.connected === false) process.exit(1);
  process.once('disconnect', () => process.exit(1));
}
