// Jest cannot load the server's ES modules, so the server runs here and Jest in a child process.
import { runJest } from '../../e2e/support/test-runners';
import { castOf } from '../../server/test/cast';
import { createTestDatabase, serveTestDatabase } from '../../server/test/test-database';

const server = await serveTestDatabase(await createTestDatabase(), { runsJobs: true });
const admin = await castOf(server).admin();
process.exitCode = await runJest(process.argv.slice(2), {
  TEST_SERVER_URL: server.url,
  TEST_ADMIN_TOKEN: admin.token,
});
await server.close();
