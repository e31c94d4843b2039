import { sql, type SelectQueryBuilder } from 'kysely';
import { atomically, type Context } from '../services';

export const ROWS_PER_BATCH = 500;

export type MapBatch<Row, Item, C = Context> = (
  rows: Row[],
  context: C,
) => Item[] | Promise<Item[]>;

/** Runs a query once, and hands its rows to `map` a batch at a time. Gives all that it made. */
export function readInBatches<DB, TB extends keyof DB, Row, Item, C extends Context>(
  request: C,
  query: SelectQueryBuilder<DB, TB, Row>,
  map: MapBatch<Row, Item, C>,
): Promise<Item[]> {
  return atomically(request, async (context) => {
    const items: Item[] = [];
    await sql`declare batches no scroll cursor for ${query}`.execute(context.db);
    for (let hasMore = true; hasMore;) {
      const { rows } = await sql<Row>`fetch ${sql.lit(ROWS_PER_BATCH)} from batches`.execute(
        context.db,
      );
      items.push(...(await map(rows, context)));
      hasMore = rows.length === ROWS_PER_BATCH;
    }
    await sql`close batches`.execute(context.db);
    return items;
  });
}
