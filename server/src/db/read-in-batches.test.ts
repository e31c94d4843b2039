import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';
import { useTestServer } from '../../test/test-server';
import { atomically } from '../services';
import { readInBatches, ROWS_PER_BATCH } from './read-in-batches';

describe('a long read', () => {
  const { server } = useTestServer();

  const batchesIn = (context, count) =>
    readInBatches(
      context,
      context.db.selectFrom(sql`generate_series(1, ${count}::int)`.as('n')).select('n'),
      (rows) => [rows.map(({ n }) => n)],
    );

  test.each([0, ROWS_PER_BATCH, 2 * ROWS_PER_BATCH + 1])(
    'gives all %i rows in order, a few at a time',
    async (count) => {
      const batches = await batchesIn(server, count);
      expect(batches.flat()).toEqual(Array.from({ length: count }, (_, index) => index + 1));
      expect(Math.max(...batches.map(({ length }) => length))).toBeLessThanOrEqual(ROWS_PER_BATCH);
    },
  );

  test('can follow another in one transaction', async () => {
    const both = async (context) => [await batchesIn(context, 1), await batchesIn(context, 2)];
    expect(await atomically(server, both)).toEqual([[[1]], [[1, 2]]]);
  });
});
