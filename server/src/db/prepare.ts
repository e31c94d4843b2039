import type { CompiledQuery, RawBuilder } from 'kysely';
import { forPrepared, type Database } from './database';
import { nameStatement } from './driver';

type Build<Args, Row> = (args: Args, db: Database) => Pick<RawBuilder<Row>, 'compile'>;

const COLUMNS_CHANGED = '0A000';

/**
 * For the busiest queries, where building and planning cost more than running. The query is built
 * once, from placeholders: `build` may put its arguments into the SQL, but may not read them.
 */
export function prepare<Args extends object, Row>(
  build: Build<Args, Row>,
): (db: Database, args: Args) => Promise<Row[]> {
  let compiled: CompiledQuery<Row> | undefined;

  function compile(db: Database, args: Args): CompiledQuery<Row> {
    const placeholders = Object.keys(args).map((name) => [name, Symbol(name)]);
    const query = build(Object.fromEntries(placeholders) as Args, db).compile(db);
    nameStatement(query.sql);
    return query;
  }

  return async (db, args) => {
    const query = (compiled ??= compile(db, args));
    const parameters = query.parameters.map((value) =>
      typeof value === 'symbol' ? args[value.description as keyof Args] : value,
    );
    const run = async (): Promise<Row[]> =>
      (await forPrepared(db).executeQuery<Row>({ ...query, parameters })).rows;
    return run().catch((error: NodeJS.ErrnoException) => {
      if (error.code !== COLUMNS_CHANGED) throw error;
      // A newer process has migrated a table, and the statement would fail under its name for good.
      nameStatement(query.sql);
      return run();
    });
  };
}
