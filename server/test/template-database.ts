import { dropDatabase } from '../../dev/databases';
import { createTestDatabase } from './test-database';

/** Migrates once; each test server then copies this database. */
export default async function setup(project) {
  const url = await createTestDatabase();
  project.provide('templateUrl', url);
  return () => dropDatabase(url);
}
