import { spawn, type ChildProcessByStdio } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import type { Readable } from 'node:stream';
import { text } from 'node:stream/consumers';
import { ROOMY_HEAP } from './roomy-heap';

const MOBILE = new URL('../mobile/', import.meta.url);
const EXPO_CLI = createRequire(MOBILE).resolve('expo/bin/cli');

export function startExpo(
  args: string[],
  env: NodeJS.ProcessEnv = {},
): ChildProcessByStdio<null, Readable, null> {
  // Expo Go on an iPhone opens a project only from a CLI that is signed in, which takes the internet.
  const servesPhones = args[0] === 'start' && !args.includes('--localhost');
  const network = servesPhones ? { EXPO_NO_DEPENDENCY_VALIDATION: '1' } : { EXPO_OFFLINE: '1' };
  return spawn(process.execPath, [...ROOMY_HEAP, EXPO_CLI, ...args], {
    cwd: MOBILE,
    env: { ...process.env, ...network, EXPO_NO_TELEMETRY: '1', ...env },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}

/** Runs a command to its end, and gives what it printed. */
export async function runExpo(args: string[], env?: NodeJS.ProcessEnv): Promise<string> {
  const expo = startExpo(args, env);
  const [printed] = await Promise.all([text(expo.stdout), once(expo, 'exit')]);
  if (expo.exitCode !== 0) throw new Error(`expo ${args.join(' ')} failed.\n${printed}`);
  return printed;
}
