import { randomUUID } from 'node:crypto';
import pg from 'pg';

const names = new Map<unknown, string>();

/** A new name each time, under which every connection prepares it afresh. */
export function nameStatement(text: string): void {
  names.set(text, randomUUID());
}

/** Kysely passes pg only a query's text. This adds its name, so that PostgreSQL keeps its plan. */
export class NamingClient extends pg.Client {
  override query(text: unknown, values?: unknown): never {
    const query = { name: names.get(text), text, values } as pg.QueryConfig;
    // The promise that pg makes by itself keeps every result alive until a full garbage collection.
    return new Promise((resolve, reject) => {
      super.query(query, (error, result) => (error ? reject(error) : resolve(result)));
    }) as never;
  }
}
