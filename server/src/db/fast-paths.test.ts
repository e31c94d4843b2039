import { sql } from 'kysely';
import { expect, test, vi } from 'vitest';
import { useTestServer } from '../../test/test-server';
import { gather } from './gather';
import { prepare } from './prepare';

const { server } = useTestServer();

test("a prepared query is built once for each pattern, and takes each call's own values", async () => {
  const build = vi.fn(({ a, b }) => sql`select ${a}::int + ${b ?? 100}::int as total`);
  const add = prepare(build);
  const totals = [];
  for (const args of [
    { a: 1, b: 2 },
    { a: 3, b: 4 },
    { a: 5, b: 0 },
    { a: 6, b: null },
    { a: 7, b: 1 },
  ]) {
    totals.push((await add(server.db, args))[0].total);
  }
  expect(totals).toEqual([3, 7, 5, 106, 8]);
  expect(build).toHaveBeenCalledTimes(3);
});

test('calls made together travel together, and one that fails takes no other with it', async () => {
  const work = vi.fn(async (_, items) => items.map((item) => item.toUpperCase()));
  const shout = gather(work);
  expect(await Promise.all(['a', 'b'].map((item) => shout(server, item)))).toEqual(['A', 'B']);
  expect(work).toHaveBeenCalledOnce();
  const outcomes = await Promise.allSettled(['c', null, 'd'].map((item) => shout(server, item)));
  expect(outcomes).toMatchObject([{ value: 'C' }, { status: 'rejected' }, { value: 'D' }]);
});
