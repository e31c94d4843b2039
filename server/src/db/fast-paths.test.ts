import { setImmediate } from 'node:timers/promises';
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

test('calls that come while two batches are out leave together afterwards', async () => {
  const replies = [];
  const work = vi.fn((_, items) => new Promise((resolve) => replies.push(() => resolve(items))));
  const echo = batchCalls(work);
  const calls = [];
  for (const item of 'abcde') {
    calls.push(echo(server, item));
    await setImmediate();
  }
  await expect.poll(() => replies).toHaveLength(2);
  replies[0]();
  await expect.poll(() => replies).toHaveLength(3);
  replies.forEach((reply) => reply());
  expect((await Promise.all(calls)).join('')).toBe('abcde');
  expect(work).toHaveBeenCalledTimes(3);
});
