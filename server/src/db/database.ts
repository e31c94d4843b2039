import { userInfo } from 'node:os';
import {
  CamelCasePlugin,
  Kysely,
  PostgresDialect,
  type KyselyPlugin,
  type PostgresPool,
} from 'kysely';
import pg from 'pg';
import { NamingClient } from './named-statements';
import { PREFER_INDEXES } from './prefer-indexes';

/** Each feature adds its tables to this interface, in its own `tables.ts`. */
// eslint-disable-next-line @typescript-eslint/no-empty-object-type
export interface Tables {}

export type Database = Kysely<Tables>;

const { builtins } = pg.types;

// Rows come back in the contract's own forms: instants and days as strings, counts as numbers.
const types = new pg.TypeOverrides();
types.setTypeParser(builtins.TIMESTAMPTZ, (text: string) => new Date(text).toISOString());
types.setTypeParser(builtins.DATE, (text: string) => text);
types.setTypeParser(builtins.INT8, Number);

// pg reads its default user from $USER, which can be empty.
pg.defaults.user ||= userInfo().username;

export function createPool(connectionString: string, config: pg.PoolConfig = {}): pg.Pool {
  const pool = new pg.Pool({
    connectionString,
    keepAlive: true,
    connectionTimeoutMillis: 10_000,
    // Jobs that run every minute find theirs still open.
    idleTimeoutMillis: 90_000,
    ...config,
  });
  // A cut connection fails its query and leaves the pool. Unheard, its event would end the process.
  const ignore = (): void => {};
  return pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
}

const preparedPools = new WeakMap<Database, Database>();

const toKysely = (pool: PostgresPool): Database =>
  new Kysely({ dialect: new PostgresDialect({ pool }), plugins: [new CamelCasePlugin()] });

export function openDatabase(url: string, maxConnections = 8): Database {
  // Compiling a query to machine code costs more than any of ours takes to run.
  const config = { Client: NamingClient, types, options: '-c jit=off' };
  const general = createPool(url, { ...config, max: maxConnections });
  const prepared = createPool(url, {
    ...config,
    max: Math.ceil(maxConnections / 2),
    // A connection's plans go with it.
    idleTimeoutMillis: 600_000,
    options: PREFER_INDEXES,
  });
  const db = toKysely({
    connect: () => general.connect(),
    end: async () => void (await Promise.all([general.end(), prepared.end()])),
  });
  preparedPools.set(db, toKysely(prepared));
  return db;
}

/** Connections that plan a statement once, whatever its values. A transaction keeps to its own. */
export const forPrepared = (db: Database): Database => preparedPools.get(db) ?? db;

/** As Kysely's own, but prepared statements keep their connections. */
export function withPlugin(db: Database, plugin: KyselyPlugin): Database {
  const extended = db.withPlugin(plugin);
  preparedPools.set(extended, forPrepared(db).withPlugin(plugin));
  return extended;
}

export function violates(error: unknown, constraint: string): boolean {
  return error instanceof pg.DatabaseError && error.constraint === constraint;
}
