import type { Page } from '@open-house/contract/core/reply';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import type { ObjectSchema } from 'yup';
import { selectPage, toCursor, type Paging, type Cursor } from './paging';

type JsonOf<Value> = string & { readonly holds?: Value };

export interface PageText<Item> {
  items: JsonOf<Item[]>;
  lastCursor: string | null;
}

/**
 * A page that PostgreSQL writes as JSON, with the schema's fields and no others. For the busiest
 * list, where parsing the rows only to write them again took a third of a request's time.
 */
export function selectPageText<DB, TB extends keyof DB, Item extends object>(
  query: SelectQueryBuilder<DB, TB, Item>,
  paging: Paging & Cursor & { size: number },
  { fields }: ObjectSchema<Item>,
): RawBuilder<PageText<Item>> {
  const size = sql.lit(paging.size);
  const columns = Object.keys(fields).map((name) => sql`${sql.ref(name)} as "${sql.raw(name)}"`);
  return sql`(
    select coalesce(to_json((array_agg(item))[:${size}])::text, '[]') as items,
      case when count(*) > ${size} then (array_agg(row_cursor))[${size}] end as last_cursor
    from ${selectPage(query, paging)} page, lateral (select ${sql.join(columns)}) item
  )`;
}

/** A reply that is sent as it is. */
export class SerializedPage<Item> {
  readonly json: JsonOf<Page<Item>>;

  constructor({ items, lastCursor }: PageText<Item>) {
    this.json = `{"items":${items},"nextCursor":${JSON.stringify(toCursor(lastCursor))}}`;
  }
}
