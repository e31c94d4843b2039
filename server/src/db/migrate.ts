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

export async function migrate(databaseUrl: string): Promise<void> {
  await runMigrations({ connectionString: databaseUrl, logger: new Logger(() => () => {}) });
  const db = openDatabase(databaseUrl);
  try {
    const { error } = await new Migrator({ db, provider: { getMigrations } }).migrateToLatest();
    if (error) throw new Error('The database could not be migrated.', { cause: error });
  } finally {
    await db.destroy();
  }
}
