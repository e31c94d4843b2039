// Jest cannot load the server's ES modules, so the server runs here and Jest in a child process.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { createScratchDatabase, dropDatabase } from '../../dev/databases';
import { startLocalServer } from '../../dev/local-server';
import { migrate } from '../../server/src/db/migrate';
import { castOf } from '../../server/test/cast';

const databaseUrl = await createScratchDatabase();
await migrate(databaseUrl);
const server = await startLocalServer({ databaseUrl, runsJobs: true });
const admin = await castOf(server).admin();

const jest = spawn(
  process.execPath,
  [createRequire(import.meta.url).resolve('jest/bin/jest'), ...process.argv.slice(2)],
  {
    stdio: 'inherit',
    env: { ...process.env, TEST_SERVER_URL: server.url, TEST_ADMIN_TOKEN: admin.token },
  },
);
const [exitCode] = await once(jest, 'exit');

await server.close();
await dropDatabase(databaseUrl);
process.exitCode = exitCode ?? 1;
