import { sql, type RawBuilder } from 'kysely';

/**
 * `exists`, for a query that a GIN index serves. Asked for one row, the planner would read the
 * table in the hope of an early hit, and all of it when there is none.
 */
export const findsAny = (query: RawBuilder<unknown>): RawBuilder<boolean> =>
  sql`exists (with found as materialized (${query}) select from found)`;
