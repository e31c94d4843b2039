import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { useTestServer } from '../test/test-server';
import { atomically } from './services';

const { server } = useTestServer();

test('two writes that deadlock both go through', async () => {
  let locksTaken = 0;
  const lockInTurn = (first, second) =>
    atomically(server, async ({ db }) => {
      await sql`select pg_advisory_xact_lock(${first})`.execute(db);
      locksTaken += 1;
      await expect.poll(() => locksTaken).toBeGreaterThanOrEqual(2);
      await sql`select pg_advisory_xact_lock(${second})`.execute(db);
    });
  await Promise.all([lockInTurn(1, 2), lockInTurn(2, 1)]);
  expect(locksTaken).toBe(3);
});
