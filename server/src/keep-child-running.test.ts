import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { expect, test } from 'vitest';

const SLOW_TO_LOAD = `
  import { exitWithParent } from '${new URL('keep-child-running.ts', import.meta.url)}';
  do await new Promise((resolve) => setTimeout(resolve, 10));
  while (process.connected);
  exitWithParent();
`;

test.each([
  ['whose parent went while it was loading exits', 'ipc', 1],
  ['that an operator started runs on', 'ignore', 0],
])('a worker %s', async (_, channel, exitCode) => {
  const flags = ['--import=tsx', '--input-type=module', '--eval', SLOW_TO_LOAD];
  const child = spawn(process.execPath, flags, { stdio: ['ignore', 'ignore', 'inherit', channel] });
  if (child.connected) child.disconnect();
  expect(await once(child, 'exit')).toEqual([exitCode, null]);
});
