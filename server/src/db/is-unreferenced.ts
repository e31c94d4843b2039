import { sql, type RawBuilder } from 'kysely';
import type { Context } from '../services';
import type { TableWithId } from './locks';

/** True of the table's rows that no foreign key refers to. A new key needs no code to count. */
export async function isUnreferenced(
  { db }: Context,
  table: TableWithId,
  { except = [] }: { except?: string[] } = {},
): Promise<RawBuilder<boolean>> {
  const { rows } = await sql<{ holder: string; key: string }>`
    select conrelid::regclass::text as holder, quote_ident(attname) as key
    from pg_constraint join pg_attribute on attrelid = conrelid and attnum = conkey[1]
    where confrelid = ${table}::regclass and conrelid <> all(${except}::regclass[])
  `.execute(db);
  const references = rows.map(
    ({ holder, key }) =>
      sql`not exists (select from ${sql.raw(holder)} where ${sql.raw(key)} = ${sql.table(table)}.id)`,
  );
  return sql`(${sql.join(references, sql` and `)})`;
}
