import { sql } from 'kysely';
import { expect, test, vi } from 'vitest';
import { useTestServer } from '../../test/test-server';
import { batchCalls } from './batch-calls';
import { prepare } from './prepare';

const { server } = useTestServer();

test("a prepared query is built once, and takes each call's own values", async () => {
  const build = vi.fn(({ a, b }) => sql`select ${a}::int + ${b}::int as total`);
  const add = prepare(build);
  expect(await add(server.db, { a: 1, b: 0 })).toEqual([{ total: 1 }]);
  expect(await add(server.db, { a: 3, b: 4 })).toEqual([{ total: 7 }]);
  expect(build).toHaveBeenCalledOnce();
});

test('a prepared query outlives a migration that adds a column', async () => {
  await sql`create table growing as select 1 as old`.execute(server.db);
  const readAll = prepare(() => sql`select * from growing`);
  await readAll(server.db, {});
  await sql`alter table growing add added int default 2`.execute(server.db);
  expect(await readAll(server.db, {})).toEqual([{ old: 1, added: 2 }]);
});

test('calls made together travel together, and one that fails takes no other with it', async () => {
  const work = vi.fn(async (_, items) => items.map((item) => item.toUpperCase()));
  const shout = batchCalls(work);
  expect(await Promise.all(['a', 'b'].map((item) => shout(server, item)))).toEqual(['A', 'B']);
  expect(work).toHaveBeenCalledOnce();
  const outcomes = await Promise.allSettled(['c', null, 'd'].map((item) => shout(server, item)));
  expect(outcomes).toMatchObject([{ value: 'C' }, { status: 'rejected' }, { value: 'D' }]);
});

test('batches that are stuck hold up no later call', async () => {
  const work = vi.fn((_, items) => (items.includes('stuck') ? new Promise(() => {}) : items));
  const echo = batchCalls(work);
  for (const batches of [1, 2, 3]) {
    echo(server, 'stuck');
    await expect.poll(() => work).toHaveBeenCalledTimes(batches);
  }
  expect(await echo(server, 'free')).toBe('free');
});
