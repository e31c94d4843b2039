import { INVALID, refuseField } from '@open-house/contract/core/errors';
import { UUID } from '@open-house/contract/core/fields';
import type { Page } from '@open-house/contract/core/reply';
import { sql, type Expression, type RawBuilder, type SelectQueryBuilder } from 'kysely';

export interface Paging {
  /** The sort key: a column or an expression that is never null. */
  by: string | Expression<unknown>;
  /** The UUID column that breaks ties. */
  id: string;
  direction: 'asc' | 'desc';
  cursor: string | null | undefined;
  size?: number;
}

const UUID_LENGTH = 36;

function readCursor(cursor: string): { id: string; key: string } {
  const place = Buffer.from(cursor, 'base64url').toString();
  const id = place.slice(0, UUID_LENGTH);
  return UUID.test(id) ? { id, key: place.slice(UUID_LENGTH) } : refuseField('cursor', INVALID);
}

const sortKey = ({ by }: Paging): Expression<unknown> =>
  typeof by === 'string' ? sql.ref(by) : by;

export function isPastCursor(paging: Paging): RawBuilder<boolean> {
  if (!paging.cursor) return sql`true`;
  const after = readCursor(paging.cursor);
  const beyond = sql.raw(paging.direction === 'asc' ? '>' : '<');
  return sql`(${sortKey(paging)}, ${sql.ref(paging.id)}) ${beyond} (${after.key}, ${after.id})`;
}

/** Pages by key, not by offset, so that a deep page is as quick as the first and skips no row. */
export async function readPage<DB, TB extends keyof DB, Row>(
  query: SelectQueryBuilder<DB, TB, Row>,
  paging: Paging,
): Promise<Page<Row>> {
  const { id, direction, size = 30 } = paging;
  const key = sortKey(paging);
  const rows = (await query
    .where(isPastCursor(paging))
    .select(sql`${sql.ref(id)}::text || (${key})::text`.as('pagePlace'))
    .orderBy(key, direction)
    .orderBy(sql.ref(id), direction)
    .limit(sql.lit(size + 1))
    .execute()) as (Row & { pagePlace: string })[];
  const last = rows.length > size ? rows[size - 1] : undefined;
  return {
    items: rows.slice(0, size),
    nextCursor: last ? Buffer.from(last.pagePlace).toString('base64url') : null,
  };
}
