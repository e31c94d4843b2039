import { sql } from 'kysely';
import { expect } from 'vitest';

const WAITING = sql`
  select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'
`;

/** Commits a change after a call has read the old row, while the call waits for that row's lock. */
export async function overtake(server, call, change) {
  const transaction = await server.db.startTransaction().execute();
  await change(transaction).execute();

  async function commitOnceAwaited() {
    try {
      await expect.poll(async () => (await WAITING.execute(server.db)).rows).toHaveLength(1);
    } finally {
      await transaction.commit().execute();
    }
  }
  const [reply] = await Promise.all([call(), commitOnceAwaited()]);
  return reply;
}
