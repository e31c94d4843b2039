import { readdir } from 'node:fs/promises';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { useTestServer } from '../../test/test-server';
import { migrate } from './migrate';

const { server } = useTestServer();

test('a migration is applied though later ones already have been', async () => {
  await sql`
    drop table job_runners;
    delete from kysely_migration where name = '000-jobs.sql'
  `.execute(server.db);
  await migrate(server.databaseUrl);
  await migrate(server.databaseUrl);
  expect((await sql`select from job_runners`.execute(server.db)).rows).toEqual([]);
});

test('those since release 1 are named by time, so that work done side by side does not collide', async () => {
  const names = (await readdir(new URL('migrations', import.meta.url))).sort();
  const since = names.slice(names.indexOf('210-open-houses-by-week.sql') + 1);
  expect(since.filter((name) => !/^t\d{12}-[a-z0-9-]+\.sql$/.test(name))).toEqual([]);
});
