import { spawn } from 'node:child_process';
import { randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, onTestFinished } from 'vitest';
import { bundleServer } from '../../../build/server';
import { createScratchDatabase, dropDatabase } from '../../../dev/databases';
import { freePort } from '../../../dev/free-port';

/** Gives a test file the production bundle, an empty database and a way to run the one on the other. */
export function useProduction() {
  // Beside server/dist, so that it finds the same packages.
  const folder = join(import.meta.dirname, `../../dist-${randomUUID()}`);
  const production = { folder, run, serve };
  const settings = {
    SECRET: randomBytes(32).toString('base64'),
    PUBLIC_URL: 'https://homes.example.test',
    HOST: '127.0.0.1',
  };

  beforeAll(async () => {
    await bundleServer(folder);
    settings.DATABASE_URL = production.databaseUrl = await createScratchDatabase();
    settings.GEOCODER_URL = `http://127.0.0.1:${await freePort()}`;
  });
  afterAll(() =>
    Promise.all([rm(folder, { recursive: true }), dropDatabase(production.databaseUrl)]),
  );

  function run(args, env = {}) {
    const child = spawn(process.execPath, [join(folder, 'main.js'), ...args], {
      env: { ...process.env, ...settings, ...env },
    });
    const running = { child, output: '', exitCode: once(child, 'close').then(([code]) => code) };
    for (const stream of [child.stdout, child.stderr])
      stream.on('data', (text) => (running.output += text));
    onTestFinished(() => void child.kill('SIGKILL'));
    return running;
  }

  async function serve(env = {}, command = 'serve') {
    const PORT = env.PORT ?? (await freePort());
    const running = Object.assign(run([command], { ...env, PORT }), {
      PORT,
      url: `http://127.0.0.1:${PORT}`,
    });
    // On a busy machine, a request for a file would give up on a worker that is still starting.
    for (const sign of ['Server listening', ...(command === 'serve' ? ['Worker started'] : [])])
      await expect.poll(() => running.output, { timeout: 50_000 }).toContain(sign);
    return running;
  }

  return production;
}
