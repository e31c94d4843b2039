import { INVALID, refuseField } from '@open-house/contract/core/errors';
import { isRealDay, UUID } from '@open-house/contract/core/fields';
import type { Page } from '@open-house/contract/core/reply';
import { sql, type Expression, type RawBuilder, type SelectQueryBuilder } from 'kysely';

export interface Paging {
  /** The sort key: a column or an expression that is never null. */
  by: string | Expression<unknown>;
  /** The UUID column that breaks ties. */
  id: string;
  direction: 'asc' | 'desc';
  size?: number;
}

const TIME_OF_DAY = /^ ([01]\d|2[0-3])(:[0-5]\d){2}(\.\d{1,6})?[+-](0\d|1[0-4])(:[0-5]\d)?$/;

/** How PostgreSQL writes each type of sort key. A cursor that holds anything else is bad input. */
const KEY_TYPES = {
  instant: (key: string) => isRealDay(key.slice(0, 10)) && TIME_OF_DAY.test(key.slice(10)),
  day: isRealDay,
  integer: (key: string) => /^-?\d{1,9}$/.test(key),
  money: (key: string) => /^\d{1,12}(\.\d{1,2})?$/.test(key),
  text: (key: string) => !key.includes('\0'),
};
type KeyType = keyof typeof KEY_TYPES;

/** A column that is named like an instant need not say that it is one. */
type TypedKey = { keyType: KeyType } | { by: `${string}${'At' | 'start'}`; keyType?: undefined };

const PAGE_SIZE = 30;
const UUID_LENGTH = 36;

/** The row that a page comes after. The first page has none. */
export interface Cursor {
  afterId?: string | Expression<unknown>;
  afterKey?: string | Expression<unknown>;
}

type WithCursor<Row> = Row & { rowCursor: string };

export const toCursor = (decoded: string | null | undefined): string | null =>
  decoded ? Buffer.from(decoded).toString('base64url') : null;

export function readCursor(cursor: string | null | undefined, keyType: KeyType): Cursor {
  if (!cursor) return {};
  const decoded = Buffer.from(cursor, 'base64url').toString();
  const afterId = decoded.slice(0, UUID_LENGTH);
  const afterKey = decoded.slice(UUID_LENGTH);
  if (!UUID.test(afterId) || !KEY_TYPES[keyType](afterKey)) refuseField('cursor', INVALID);
  return { afterId, afterKey };
}

const sortKey = ({ by }: Paging): Expression<unknown> =>
  typeof by === 'string' ? sql.ref(by) : by;

export function isPastCursor(paging: Paging & Cursor): RawBuilder<boolean> {
  const { id, direction, afterId, afterKey } = paging;
  if (!afterId) return sql`true`;
  const beyond = sql.raw(direction === 'asc' ? '>' : '<');
  return sql`(${sortKey(paging)}, ${sql.ref(id)}) ${beyond} (${afterKey}, ${afterId})`;
}

/** One page, and one row more to tell whether another follows. */
export function selectPage<DB, TB extends keyof DB, Row>(
  query: SelectQueryBuilder<DB, TB, Row>,
  paging: Paging & Cursor,
): SelectQueryBuilder<DB, TB, WithCursor<Row>> {
  const { id, direction, size = PAGE_SIZE } = paging;
  const key = sortKey(paging);
  return query
    .where(isPastCursor(paging))
    .select(sql`${sql.ref(id)}::text || (${key})::text`.as('rowCursor'))
    .orderBy(key, direction)
    .orderBy(sql.ref(id), direction)
    .limit(sql.lit(size + 1))
    .$castTo();
}

/** Pages by key, not by offset, so that a deep page is as quick as the first and skips no row. */
export async function readPage<DB, TB extends keyof DB, Row>(
  query: SelectQueryBuilder<DB, TB, Row>,
  {
    cursor,
    keyType = 'instant',
    ...paging
  }: Paging & TypedKey & { cursor: string | null | undefined },
): Promise<Page<Row>> {
  const { size = PAGE_SIZE } = paging;
  const rows = await selectPage(query, { ...paging, ...readCursor(cursor, keyType) }).execute();
  const items = rows.slice(0, size) as WithCursor<Row>[];
  return { items, nextCursor: rows.length > size ? toCursor(items.at(-1)?.rowCursor) : null };
}
