// What Kysely needs of a pool, with named statements and a deadline on each query.
import { randomUUID } from 'node:crypto';
import type { PostgresPoolClient } from 'kysely';
import pg from 'pg';

/** How long PostgreSQL has to say that it gave up on a query, before it is taken to be gone. */
const DEADLINE_GRACE_MS = 2_000;

const { builtins } = pg.types;

// Rows come back in the contract's own forms: instants and days as strings, counts as numbers.
const types = new pg.TypeOverrides();
types.setTypeParser(builtins.TIMESTAMPTZ, (text: string) => new Date(text).toISOString());
types.setTypeParser(builtins.DATE, (text: string) => text);
types.setTypeParser(builtins.INT8, Number);

const statementNames = new Map<string, string>();

/** PostgreSQL keeps the plan of a named statement. Under a new name it is prepared afresh. */
export function nameStatement(text: string): void {
  statementNames.set(text, randomUUID());
}

export async function borrowClient(pool: pg.Pool): Promise<PostgresPoolClient> {
  const client = await pool.connect();
  const deadline = pool.options.statement_timeout;
  const query_timeout = deadline ? deadline + DEADLINE_GRACE_MS : undefined;

  // The promise that pg makes by itself keeps every result alive until a full garbage collection.
  const query = (text: string, values: unknown[]): Promise<pg.QueryResult> =>
    new Promise((resolve, reject) => {
      const config = { name: statementNames.get(text), text, values, types, query_timeout };
      client.query(config, (error, result) => {
        if (!error) return resolve(result);
        // With no word from PostgreSQL, nothing is known of the connection's state.
        if (!(error instanceof pg.DatabaseError)) client.connection.stream.destroy();
        reject(error);
      });
    });
  return { query, release: () => client.release() } as unknown as PostgresPoolClient;
}
