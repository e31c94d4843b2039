import { sql, type Insertable } from 'kysely';
import type { Context } from '../services';
import type { Tables } from './database';
import { toRecords } from './to-records';

type Column<Table extends keyof Tables> = keyof Tables[Table] & string;

/**
 * Inserts rows that have the same columns. One whose `key` is taken updates the `changing` columns.
 * They travel as one JSON value, since building a statement with a parameter a cell is slow.
 */
export async function saveRows<Table extends keyof Tables>(
  { db }: Context,
  table: Table,
  rows: Partial<Record<keyof Insertable<Tables[Table]>, unknown>>[],
  { key, changing }: { key: Column<Table>; changing: readonly Column<Table>[] },
): Promise<void> {
  if (!rows[0]) return;
  const columns = sql.join(Object.keys(rows[0]).map((name) => sql.ref(name)));
  await sql`
    insert into ${sql.table(table)} (${columns})
    select ${columns} from json_populate_recordset(null::${sql.table(table)}, ${toRecords(rows)})
    on conflict (${sql.ref(key)}) do update
    set ${sql.join(changing.map((name) => sql`${sql.ref(name)} = excluded.${sql.ref(name)}`))}
  `.execute(db);
}
