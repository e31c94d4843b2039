import { fork } from 'node:child_process';
import { once } from 'node:events';
import { MINUTE } from '@open-house/contract/core/time';
import type { Developed, PhotoDeveloper } from './developer';

/**
 * Gives each photo a process of its own. A decoder can take hundreds of megabytes, which only an
 * exit gives back, and a bad file can crash or hang it. `entry` is the built photo-process.ts.
 */
export const developInOwnProcess =
  (entry: URL, timeout = MINUTE): PhotoDeveloper =>
  async (original) => {
    const child = fork(entry, { serialization: 'advanced', timeout, killSignal: 'SIGKILL' });
    let developed: Developed = 'unreadable';
    child.once('message', (reply: Developed) => (developed = reply));
    // How the process ended says more than a failure to send.
    child.send(original, () => {});
    await once(child, 'close');
    if (child.exitCode) throw new Error(`The photo process exited with ${child.exitCode}.`);
    return developed;
  };
