import pg from 'pg';

/** Each holds memory in every connection that has run it. */
const MOST_NAMED = 400;

const names = new Map<unknown, string>();

export function nameStatement(text: string): void {
  if (names.size < MOST_NAMED && !names.has(text)) names.set(text, `statement_${names.size}`);
}

/** Kysely passes pg only a query's text. This adds its name, so that PostgreSQL keeps its plan. */
export class NamingClient extends pg.Client {
  override query(text: unknown, ...rest: unknown[]): never {
    const name = names.get(text);
    return super.query(...([name ? { name, text } : text, ...rest] as [string])) as never;
  }
}
