import { randomUUID } from 'node:crypto';
import pg from 'pg';

const names = new Map<unknown, string>();

/** A new name each time, under which every connection prepares it afresh. */
export function nameStatement(text: string): void {
  names.set(text, randomUUID());
}

/** Kysely passes pg only a query's text. This adds its name, so that PostgreSQL keeps its plan. */
export class NamingClient extends pg.Client {
  override query(text: unknown, ...rest: unknown[]): never {
    const name = names.get(text);
    return super.query(...([name ? { name, text } : text, ...rest] as [string])) as never;
  }
}
