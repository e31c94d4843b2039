import { setImmediate } from 'node:timers/promises';
import { sql, type SelectQueryBuilder } from 'kysely';
import { atomically, type Context } from '../services';
import { batchesOf } from './batches';
import { giveWay, givingWay } from './give-way';

export const ROWS_PER_STEP = 50;

export const endStep = (): Promise<void> => setImmediate().then(giveWay);

export async function* inSteps<Row>(rows: readonly Row[]): AsyncGenerator<Row[]> {
  for (const batch of batchesOf(rows, ROWS_PER_STEP)) {
    yield batch;
    await endStep();
  }
}

export type Digest<Row, Item, C = Context> = (rows: Row[], context: C) => Item[] | Promise<Item[]>;

/** Runs a query once, and hands its rows to `digest` a few at a time. Gives all that it made. */
export function readInSteps<DB, TB extends keyof DB, Row, Item, C extends Context>(
  request: C,
  query: SelectQueryBuilder<DB, TB, Row>,
  digest: Digest<Row, Item, C>,
  size = ROWS_PER_STEP,
): Promise<Item[]> {
  return atomically(givingWay(request), async (context) => {
    const items: Item[] = [];
    await sql`declare steps no scroll cursor for ${query}`.execute(context.db);
    for (let hasMore = true; hasMore;) {
      const { rows } = await sql<Row>`fetch ${sql.lit(size)} from steps`.execute(context.db);
      items.push(...(await digest(rows, context)));
      hasMore = rows.length === size;
    }
    await sql`close steps`.execute(context.db);
    return items;
  });
}
