import { setTimeout } from 'node:timers/promises';
import DataLoader from 'dataloader';
import pLimit from 'p-limit';
import type { Context } from '../services';
import type { Database } from './database';

const MOST_IN_A_BATCH = 100;
const BATCHES_AT_ONCE = 2;
/** A batch that waits for a lock must not hold up everyone else's. */
const LONGEST_TURN_MS = 100;

/**
 * Requests that arrive together, or while earlier ones are with the database, share one trip to it.
 * Nothing is cached and nobody waits for company. `work` gives one result for each item, in order.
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

  function createLoader(): DataLoader<Call, Result> {
    const inTurn = pLimit(BATCHES_AT_ONCE);
    let latest: ReturnType<typeof run>;
    function takeTurn(dispatch: () => void): Promise<unknown> {
      dispatch();
      return Promise.race([latest, setTimeout(LONGEST_TURN_MS)]);
    }
    return new DataLoader((calls) => (latest = run(calls)), {
      cache: false,
      maxBatchSize: MOST_IN_A_BATCH,
      // A batch stays open to later calls until its turn comes.
      batchScheduleFn: (dispatch) => setImmediate(() => void inTurn(takeTurn, dispatch)),
    });
  }

  return (context, item) => {
    const loader = loaders.get(context.db) ?? createLoader();
    loaders.set(context.db, loader);
    return loader.load({ context, item });
  };
}
