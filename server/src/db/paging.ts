import { INVALID, refuseField } from '@open-house/contract/core/errors';
import { UUID } from '@open-house/contract/core/fields';
import type { Page } from '@open-house/contract/core/reply';
import { sql, type Expression, type SelectQueryBuilder } from 'kysely';

interface Paging {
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

/** Pages by key, not by offset, so that a deep page is as quick as the first and skips no row. */
export async function readPage<DB, TB extends keyof DB, Row>(
  query: SelectQueryBuilder<DB, TB, Row>,
  { by, id, direction, cursor, size = 30 }: Paging,
): Promise<Page<Row>> {
  const key = typeof by === 'string' ? sql.ref(by) : by;
  const after = cursor ? readCursor(cursor) : null;
  const beyond = sql.raw(direction === 'asc' ? '>' : '<');
  const remaining = after
    ? query.where(sql<boolean>`(${key}, ${sql.ref(id)}) ${beyond} (${after.key}, ${after.id})`)
    : query;
  const rows = (await remaining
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
