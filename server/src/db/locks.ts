// Each lock is held until the transaction ends, so those who want the same one take turns.
import { sql, type Selectable } from 'kysely';
import type { Context } from '../services';
import type { Tables } from './database';

export type TableWithId = {
  [Table in keyof Tables]: 'id' extends keyof Tables[Table] ? Table : never;
}[keyof Tables];

/** Gives the row as it is once the turn has come, or nothing if it is gone. */
export async function lockRow<Table extends TableWithId>(
  { db }: Context,
  table: Table,
  id: string,
): Promise<Selectable<Tables[Table]> | undefined> {
  const { rows } = await sql<Selectable<Tables[Table]>>`
    select * from ${sql.table(table)} where id = ${id} for no key update
  `.execute(db);
  return rows[0];
}

/** For something that may have no row yet. */
export async function lockName({ db }: Context, name: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`.execute(db);
}
