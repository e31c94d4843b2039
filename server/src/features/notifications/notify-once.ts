import { sql } from 'kysely';
import { idsOf } from '../../db/any-of';
import type { Tables } from '../../db/database';
import type { Context } from '../../services';
import { notify, type Notice } from './notify';

/** A table of who has been told what. Its key is `column` with `user_id`. */
interface Recipients<Table extends keyof Tables> {
  table: Table;
  column: keyof Tables[Table] & string;
  id: string;
}

/** `notify` for a batch of a fan-out, which may run twice. Gives those who had not been told. */
export async function notifyOnce<Table extends keyof Tables>(
  context: Context,
  userIds: string[],
  notice: Notice,
  { table, column, id }: Recipients<Table>,
): Promise<string[]> {
  // The lock passes over an account that is being deleted, which would fail the whole insert.
  const { rows: untold } = await sql<{ id: string }>`
    insert into ${sql.table(table)} (${sql.ref(column)}, user_id)
    select ${id}, id from users where id = any(${userIds}) order by id for key share
    on conflict do nothing
    returning user_id as id
  `.execute(context.db);
  await notify(context, idsOf(untold), notice);
  return idsOf(untold);
}
