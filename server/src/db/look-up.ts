import { sql, type RawBuilder } from 'kysely';
import type { Context } from '../services';
import type { Database } from './database';
import { batchCalls } from './batch-calls';
import { prepare } from './prepare';

/** A prepared and batched read of one row by its UUID. Compare the id's column with `wanted`. */
export function lookUp<Row extends { id: string }>(
  build: (wanted: RawBuilder<string>, db: Database) => Pick<RawBuilder<Row>, 'compile'>,
): (context: Context, id: string) => Promise<Row | undefined> {
  // As a subquery, the list's length is hidden from the planner, which then keeps one plan for all.
  const read = prepare(({ ids }: { ids: string[] }, db) =>
    build(sql`any((select ${ids}::uuid[])::uuid[])`, db),
  );
  return batchCalls(async ({ db }, ids) => {
    const rows = new Map((await read(db, { ids })).map((row) => [row.id, row]));
    return ids.map((id) => rows.get(id.toLowerCase()));
  });
}
