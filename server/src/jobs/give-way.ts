// Heavy work shares its thread with requests. It goes in short steps, and gives way between them.
import type { ServerResponse } from 'node:http';
import type { KyselyPlugin } from 'kysely';
import { withPlugin } from '../db/database';
import type { Services } from '../services';

/** A request that takes longer is no quick one. This also keeps heavy work moving under any load. */
export const RIGHT_OF_WAY_MS = 10;

let latest: { response: ServerResponse; arrivedAt: number } | undefined;

export function noteRequest(_request: unknown, response: ServerResponse): void {
  latest = { response, arrivedAt: performance.now() };
}

/** Waits for the answer to the latest request. Quick ones that came before it are done by then. */
export function giveWay(): Promise<void> {
  return new Promise((resolve) => {
    if (!latest || latest.response.writableEnded) return resolve();
    const timeLeft = latest.arrivedAt + RIGHT_OF_WAY_MS - performance.now();
    if (timeLeft <= 0) return resolve();
    latest.response.once('close', resolve);
    setTimeout(resolve, timeLeft);
  });
}

const AFTER_EACH_QUERY: KyselyPlugin = {
  transformQuery: ({ node }) => node,
  transformResult: ({ result }) => giveWay().then(() => result),
};

/** The same context, with each query as a step. */
export function givingWay<Context extends Services>(context: Context): Context {
  return { ...context, db: withPlugin(context.db, AFTER_EACH_QUERY) };
}
