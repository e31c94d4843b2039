import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import { createPool } from './connections';
import { borrowClient } from './driver';
import { API_POOL, type PoolLimits } from './pool-limits';
import { PREFER_INDEXES } from './prefer-indexes';

/** Each feature adds its tables to this interface, in its own `tables.ts`. */
// eslint-disable-next-line @typescript-eslint/no-empty-object-type
export interface Tables {}

export type Database = Kysely<Tables>;

const generalPools = new WeakMap<Database, pg.Pool>();
const preparedPools = new WeakMap<Database, Database>();

/** Destroying it ends the pool, and any others that are given. */
export function databaseOn(pool: pg.Pool, ...endedWithIt: pg.Pool[]): Database {
  const dialect = new PostgresDialect({
    pool: {
      connect: () => borrowClient(pool),
      end: async () => void (await Promise.all([pool, ...endedWithIt].map((each) => each.end()))),
    },
  });
  const db: Database = new Kysely({ dialect, plugins: [new CamelCasePlugin()] });
  generalPools.set(db, pool);
  return db;
}

export function poolUsageOf(db: Database): Record<'max' | 'busy' | 'waiting', number> {
  const pool = generalPools.get(db);
  if (!pool) throw new Error('A transaction has no pool.');
  return {
    max: pool.options.max,
    busy: pool.totalCount - pool.idleCount,
    waiting: pool.waitingCount,
  };
}

export function openDatabase(
  url: string,
  { general, prepared, queryDeadlineMs, idleMs }: PoolLimits = API_POOL,
): Database {
  const generalPool = createPool(url, {
    max: general,
    queryDeadlineMs,
    ...(idleMs && { idleTimeoutMillis: idleMs }),
  });
  if (!prepared) return databaseOn(generalPool);
  const preparedPool = createPool(url, {
    max: prepared,
    queryDeadlineMs,
    // A connection's plans go with it.
    idleTimeoutMillis: 600_000,
    options: PREFER_INDEXES,
  });
  const db = databaseOn(generalPool, preparedPool);
  preparedPools.set(db, databaseOn(preparedPool));
  return db;
}

/** Connections that plan a statement once, whatever its values. A transaction keeps to its own. */
export const forPrepared = (db: Database): Database => preparedPools.get(db) ?? db;

export function violates(error: unknown, constraint: string): boolean {
  return error instanceof pg.DatabaseError && error.constraint === constraint;
}

const FOREIGN_KEY_VIOLATION = '23503';

export function violatesForeignKey(error: unknown): boolean {
  return error instanceof pg.DatabaseError && error.code === FOREIGN_KEY_VIOLATION;
}
