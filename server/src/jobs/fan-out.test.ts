import { Logger, runOnce } from 'graphile-worker';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { useTestServer } from '../../test/test-server';
import { fanOut, IDS_PER_JOB } from './fan-out';

const { server } = useTestServer();

const upTo = (count) => sql`select generate_series(1, ${count}::int)`;
const queue = (label, ids) =>
  fanOut(
    { ...server, now: '2020-01-01' },
    { name: 'count' },
    { ids, as: 'numbers', alongWith: { label } },
  );

async function payloadsInTurn() {
  const payloads = [];
  await runOnce({
    connectionString: server.databaseUrl,
    noHandleSignals: true,
    logger: new Logger(() => () => {}),
    taskList: { count: (payload) => void payloads.push(payload) },
  });
  return payloads;
}

test.each([0, 1, IDS_PER_JOB, 2 * IDS_PER_JOB + 1])(
  'each of %i ids reaches one job, however often it is given',
  async (count) => {
    await queue('twice', sql`${upTo(count)} union all ${upTo(count)}`);
    const batches = (await payloadsInTurn()).map(({ numbers }) => numbers);
    expect(batches).toHaveLength(Math.ceil(count / IDS_PER_JOB));
    expect(batches.flat().sort((a, b) => a - b)).toEqual(
      Array.from({ length: count }, (_, index) => index + 1),
    );
  },
);

test('a small fan-out overtakes a huge one that came first', async () => {
  await queue('huge', upTo(10 * IDS_PER_JOB));
  await queue('small', upTo(1));
  expect((await payloadsInTurn()).slice(0, 2)).toContainEqual({ label: 'small', numbers: [1] });
});
