import type { Instant } from '@open-house/contract/core/time';
import { sql, type RawBuilder } from 'kysely';

/** The one row that a query gives, as an object to select beside another row. Null for none. */
export function nestedRow<Row>(query: RawBuilder<unknown>): RawBuilder<Row> {
  return sql`(select to_json(nested) from (${query}) nested)`;
}

/** A timestamp for a nested JSON row, where PostgreSQL would otherwise spell it its own way. */
export function nestedInstant<T extends Instant | null = Instant>(column: string): RawBuilder<T> {
  return sql`to_char(${sql.ref(column)} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}
