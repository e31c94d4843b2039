import { createScratchDatabase, dropDatabase } from '../../dev/databases';
import { migrate } from '../src/db/migrate';

/** Migrates once; each test server then copies this database. */
export default async function setup(project) {
  const url = await createScratchDatabase();
  await migrate(url);
  project.provide('templateUrl', url);
  return () => dropDatabase(url);
}
