import { readdir, readFile } from 'node:fs/promises';
import { Logger, runMigrations } from 'graphile-worker';
import { Migrator, sql, type Migration } from 'kysely';
import { openDatabase } from './database';

const FOLDER = new URL('migrations/', import.meta.url);

async function getMigrations(): Promise<Record<string, Migration>> {
  const migrations: Record<string, Migration> = {};
  for (const name of await readdir(FOLDER)) {
    const statements = await readFile(new URL(name, FOLDER), 'utf8');
    migrations[name] = { up: async (db) => void (await sql.raw(statements).execute(db)) };
  }
  return migrations;
}

/** Applies every migration, or those up to and including `last`. */
export async function migrate(databaseUrl: string, last?: string): Promise<void> {
  const db = openDatabase(databaseUrl, { general: 2, queryDeadlineMs: 0 });
  try {
    await db.transaction().execute(async (turn) => {
      // Processes that start together take turns.
      await sql`select pg_advisory_xact_lock(hashtext('migrate'))`.execute(turn);
      await runMigrations({ connectionString: databaseUrl, logger: new Logger(() => () => {}) });
      // Work done side by side can add a migration that sorts before one already applied.
      const migrator = new Migrator({
        db,
        provider: { getMigrations },
        allowUnorderedMigrations: true,
      });
      const { error } = await (last ? migrator.migrateTo(last) : migrator.migrateToLatest());
      if (error) throw error as Error;
    });
  } finally {
    await db.destroy();
  }
}
