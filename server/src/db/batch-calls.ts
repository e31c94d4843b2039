import DataLoader from 'dataloader';
import type { Context } from '../services';
import type { Database } from './database';

const OPTIONS = {
  cache: false,
  maxBatchSize: 100,
  batchScheduleFn: (run: () => void) => setImmediate(run),
};

/**
 * Requests that arrive in the same turn of the event loop share one trip to the database. Nothing
 * is cached and nobody waits for company. `work` gives one result for each item, in order.
 */
export function batchCalls<Item, Result>(
  work: (context: Context, items: Item[]) => Promise<Result[]>,
): (context: Context, item: Item) => Promise<Result> {
  type Call = { context: Context; item: Item };
  const loaders = new WeakMap<Database, DataLoader<Call, Result>>();

  async function run(calls: readonly Call[]): Promise<(Result | Error)[]> {
    try {
      return await work(
        (calls.at(-1) as Call).context,
        calls.map(({ item }) => item),
      );
    } catch (error) {
      // One request's fault must not fail those that happened to travel with it.
      return calls.length === 1
        ? [error as Error]
        : (await Promise.all(calls.map((call) => run([call])))).flat();
    }
  }

  return (context, item) => {
    const loader = loaders.get(context.db) ?? new DataLoader(run, OPTIONS);
    loaders.set(context.db, loader);
    return loader.load({ context, item });
  };
}
