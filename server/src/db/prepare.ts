import type { CompiledQuery, RawBuilder } from 'kysely';
import { LRUCache } from 'lru-cache';
import { forPrepared, type Database } from './database';
import { nameStatement } from './named-statements';

type Build<Args, Row> = (args: Args, db: Database) => Pick<RawBuilder<Row>, 'compile'>;

/**
 * For the busiest queries, where building and planning cost more than running. The query is built
 * once for each pattern of empty arguments, from placeholders: `build` may test an argument for
 * truth and put it into the SQL, but may read only those that are named as `fixed`.
 */
export function prepare<Args extends object, Row>(
  build: Build<Args, Row>,
  fixed: (keyof Args)[] = [],
): (db: Database, args: Args) => Promise<Row[]> {
  const byPattern = new LRUCache<string, CompiledQuery<Row>>({ max: 1_000 });
  const isOpen = ([name, value]: [string, unknown]): boolean =>
    Boolean(value) && !fixed.includes(name as keyof Args);

  function compile(db: Database, given: [string, unknown][]): CompiledQuery<Row> {
    const placeholders = given.map((arg) => (isOpen(arg) ? [arg[0], Symbol(arg[0])] : arg));
    const query = build(Object.fromEntries(placeholders) as Args, db).compile(db);
    nameStatement(query.sql);
    return query;
  }

  return async (db, args) => {
    const given = Object.entries(args);
    const pattern = given.map((arg) => (isOpen(arg) ? arg[0] : `${arg[0]}=${arg[1]}`)).join();
    const query = byPattern.get(pattern) ?? compile(db, given);
    byPattern.set(pattern, query);
    const parameters = query.parameters.map((value) =>
      typeof value === 'symbol' ? args[value.description as keyof Args] : value,
    );
    return (await forPrepared(db).executeQuery<Row>({ ...query, parameters })).rows;
  };
}
