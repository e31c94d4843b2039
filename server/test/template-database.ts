import { dropWithCopies } from '../../dev/databases';
import { createPool } from '../src/db/connections';
import { createTestDatabase } from './test-database';

/** Migrating leaves dead rows in PostgreSQL's catalog, which every copy would write and read again. */
async function compactCatalog(url) {
  const pool = createPool(url);
  const { rows } = await pool.query(`
    select string_agg(relname, ', ') as tables from pg_class
    where relnamespace = 'pg_catalog'::regnamespace and relkind = 'r' and not relisshared
  `);
  await pool.query(`vacuum (full, freeze) ${rows[0].tables}`);
  await pool.end();
}

/** Migrates once; each test server then copies this database. */
export default async function setup(project) {
  const url = await createTestDatabase();
  await compactCatalog(url);
  project.provide('templateUrl', url);
  return () => dropWithCopies(url);
}
