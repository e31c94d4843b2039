import { ID_TAKEN, refuse } from '@open-house/contract/core/errors';
import type { Selectable } from 'kysely';
import type { Context } from '../services';
import type { Tables } from './database';
import { lockName, lockRow, type TableWithId } from './locks';

/**
 * The row that an earlier attempt made under this id, since people try again when a reply is lost.
 * Call it first in the transaction that would insert it. `owner` says whose the row must be.
 */
export async function findCreated<Table extends TableWithId>(
  context: Context,
  table: Table,
  id: string | undefined,
  owner: Partial<Selectable<Tables[Table]>>,
): Promise<Selectable<Tables[Table]> | undefined> {
  if (!id) return undefined;
  await lockName(context, id);
  const row = await lockRow(context, table, id);
  if (!row) return undefined;
  const columns = Object.keys(owner) as (keyof typeof row)[];
  return columns.every((column) => row[column] === owner[column]) ? row : refuse(ID_TAKEN);
}
