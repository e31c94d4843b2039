import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { ROOMY_HEAP } from '../../build/roomy-heap';

/** Runs a test runner in a child process, and gives its exit code. */
const runner = (program, folder) => async (flags, env) => {
  const cwd = new URL(folder, import.meta.url);
  const script = createRequire(cwd).resolve(program);
  const child = spawn(process.execPath, [...ROOMY_HEAP, script, ...flags], {
    cwd,
    stdio: 'inherit',
    env: { ...process.env, ...env },
  });
  const [exitCode] = await once(child, 'exit');
  return exitCode ?? 1;
};

export const runJest = runner('jest/bin/jest', '../../mobile/');
export const runPlaywright = runner('@playwright/test/cli', '../../');
