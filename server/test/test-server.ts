import { sql } from 'kysely';
import { afterAll, beforeAll, expect, inject } from 'vitest';
import { createScratchDatabase, dropDatabase } from '../../dev/databases';
import { startLocalServer } from '../../dev/local-server';
import { ManualClock } from '../../dev/stand-ins/manual-clock';
import { openDatabase } from '../src/db/database';
import { castOf } from './cast';
import { insertAccount } from './insert-account';
import { runDueJobs } from './run-due-jobs';

/** A Sunday, 1 PM in Boston, a week before the clocks change, and far ahead of PostgreSQL's own clock. */
export const TEST_START = '2037-03-01T18:00:00.000Z';

/** A test's database need not outlive a crash, so its commits do not wait for the disk. */
async function createTestDatabase() {
  const url = await createScratchDatabase(inject('templateUrl'));
  const db = openDatabase(url);
  const name = sql.raw(new URL(url).pathname.slice(1));
  await sql`alter database ${name} set synchronous_commit = off`.execute(db);
  await db.destroy();
  return url;
}

/** Gives a test file its own database and a listening server whose clock the tests move. */
export function useTestServer(options = {}) {
  const server = {
    clock: new ManualClock(TEST_START),
    runJobs: () => runDueJobs(server.databaseUrl, server),
    /** Runs a scheduled job once, now. */
    runJob: (job, payload = {}) =>
      job.run({ ...server, now: server.clock.now(), isLastAttempt: true }, payload),
  };

  beforeAll(async () => {
    const databaseUrl = await createTestDatabase();
    Object.assign(
      server,
      { databaseUrl },
      await startLocalServer({ databaseUrl, clock: server.clock, ...options }),
    );
  });

  afterAll(async () => {
    await server.close();
    await dropDatabase(server.databaseUrl);
  });

  return { server, cast: castOf(server, (account) => insertAccount(server, account)) };
}

export function expectRefusal(call, { code, status }) {
  return expect(call).rejects.toMatchObject({ code, status });
}

/** The codes of the calls that were refused, when all of them run at once. */
export async function refusalsAmong(calls) {
  const results = await Promise.allSettled(calls);
  return results.flatMap(({ reason }) => (reason ? [reason.code] : []));
}
