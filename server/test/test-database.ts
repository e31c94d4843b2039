import { sql } from 'kysely';
import { createScratchDatabase, dropDatabase } from '../../dev/databases';
import { startLocalServer } from '../../dev/local-server';
import { createPool } from '../src/db/connections';
import { openDatabase } from '../src/db/database';
import { migrate } from '../src/db/migrate';

/** A migrated database, or a copy of one. It need not outlive a crash, so no commit waits for the disk. */
export async function createTestDatabase(templateUrl) {
  const url = await createScratchDatabase(templateUrl);
  const db = openDatabase(url);
  const name = sql.raw(new URL(url).pathname.slice(1));
  await sql`alter database ${name} set synchronous_commit = off`.execute(db);
  await db.destroy();
  if (!templateUrl) await migrate(url);
  return url;
}

/** Closing this server drops its database, and stopping it does not. */
export async function serveTestDatabase(databaseUrl, options) {
  const server = await startLocalServer({ databaseUrl, ...options });
  // For `runDueJobs`, where a new connection would cost more than most jobs do.
  const queuePool = createPool(databaseUrl, { max: 1 });
  const stop = () => Promise.all([server.close(), queuePool.end()]);
  const close = () => stop().then(() => dropDatabase(databaseUrl));
  return { ...server, databaseUrl, queuePool, stop, close };
}
