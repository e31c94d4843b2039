// Jest cannot load the server's ES modules, so the server runs here and Jest in a child process.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { createRequire } from 'node:module';
import { setScene, startDemoServer } from '../../e2e/support/tour-scene';
import { castOf } from '../../server/test/cast';
import { createTestDatabase, serveTestDatabase } from '../../server/test/test-database';

const server = await serveTestDatabase(await createTestDatabase(), { runsJobs: true });
const admin = await castOf(server).admin();

// Acting out the demo is slow, so it waits until a test asks for its scene.
let demoServer, demoScene;
const sceneServer = createServer(async (_, response) => {
  demoServer ??= startDemoServer();
  demoScene ??= demoServer.then(setScene);
  response.end(JSON.stringify(await demoScene));
});
await once(sceneServer.listen(0, '127.0.0.1'), 'listening');

const jest = spawn(
  process.execPath,
  [createRequire(import.meta.url).resolve('jest/bin/jest'), ...process.argv.slice(2)],
  {
    stdio: 'inherit',
    env: {
      ...process.env,
      TEST_SERVER_URL: server.url,
      TEST_ADMIN_TOKEN: admin.token,
      TEST_SCENE_URL: `http://127.0.0.1:${sceneServer.address().port}`,
    },
  },
);
const [exitCode] = await once(jest, 'exit');

sceneServer.close();
await (await demoServer)?.close();
await server.close();
process.exitCode = exitCode ?? 1;
