import { afterAll, beforeAll, expect, inject } from 'vitest';
import { dropDatabase } from '../../dev/databases';
import { ManualClock } from '../../dev/stand-ins/manual-clock';
import { castOf } from './cast';
import { insertAccount } from './insert-account';
import { runDueJobs } from './run-due-jobs';
import { createTestDatabase, serveTestDatabase } from './test-database';

/** A Sunday, 1 PM in Boston, a week before the clocks change, and far ahead of PostgreSQL's own clock. */
export const TEST_START = '2037-03-01T18:00:00.000Z';

let dropping;

/** Gives a test file its own database and a listening server whose clock the tests move. */
export function useTestServer(options = {}) {
  const server = {
    clock: new ManualClock(TEST_START),
    runJobs: () => runDueJobs(server),
    /** Runs a scheduled job once, now. */
    runJob: (job, payload = {}) =>
      job.run({ ...server, now: server.clock.now(), isLastAttempt: true }, payload),
  };

  beforeAll(async () => {
    const databaseUrl = await createTestDatabase(inject('templateUrl'));
    const { clock } = server;
    Object.assign(server, await serveTestDatabase(databaseUrl, { clock, ...options }));
  });
  afterAll(async () => {
    await Promise.all([server.stop(), dropping]);
    // A drop waits for a checkpoint, so the next file runs meanwhile. One that fails is tried
    // again, and reported, when the run ends.
    dropping = dropDatabase(server.databaseUrl).catch(() => {});
    // The file stays loaded, and would keep its whole server in memory.
    for (const part of Object.keys(server)) delete server[part];
  });

  return { server, cast: castOf(server, insertAccount) };
}

export function expectRefusal(call, { code, status }) {
  return expect(call).rejects.toMatchObject({ code, status });
}

/** The codes of the calls that were refused, when all of them run at once. */
export async function refusalsAmong(calls) {
  const results = await Promise.allSettled(calls);
  return results.flatMap(({ reason }) => (reason ? [reason.code] : []));
}
