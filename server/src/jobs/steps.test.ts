import { EventEmitter } from 'node:events';
import { sql } from 'kysely';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { useTestServer } from '../../test/test-server';
import { atomically } from '../services';
import { giveWay, noteRequest, RIGHT_OF_WAY_MS } from './give-way';
import { readInSteps, ROWS_PER_STEP } from './steps';

describe('a long read', () => {
  const { server } = useTestServer();

  const stepsOf = (context, count) =>
    readInSteps(
      context,
      context.db.selectFrom(sql`generate_series(1, ${count}::int)`.as('n')).select('n'),
      (rows) => [rows.map(({ n }) => n)],
    );

  test.each([0, ROWS_PER_STEP, 2 * ROWS_PER_STEP + 1])(
    'gives all %i rows in order, a few at a time',
    async (count) => {
      const steps = await stepsOf(server, count);
      expect(steps.flat()).toEqual(Array.from({ length: count }, (_, index) => index + 1));
      expect(Math.max(...steps.map(({ length }) => length))).toBeLessThanOrEqual(ROWS_PER_STEP);
    },
  );

  test('can follow another in one transaction', async () => {
    const both = async (context) => [await stepsOf(context, 1), await stepsOf(context, 2)];
    expect(await atomically(server, both)).toEqual([[[1]], [[1, 2]]]);
  });
});

describe('heavy work', () => {
  afterEach(() => {
    noteRequest({}, { writableEnded: true });
    vi.useRealTimers();
  });

  async function meetRequest() {
    vi.useFakeTimers();
    const response = new EventEmitter();
    const goOn = vi.fn();
    noteRequest({}, response);
    void giveWay().then(goOn);
    await vi.advanceTimersByTimeAsync(RIGHT_OF_WAY_MS - 1);
    expect(goOn).not.toHaveBeenCalled();
    return { response, goOn };
  }

  test('waits for the answer to a request that is under way', async () => {
    const { response, goOn } = await meetRequest();
    response.emit('close');
    await vi.advanceTimersByTimeAsync(0);
    expect(goOn).toHaveBeenCalled();
  });

  test('goes on when that request is slow', async () => {
    const { goOn } = await meetRequest();
    await vi.advanceTimersByTimeAsync(1);
    expect(goOn).toHaveBeenCalled();
  });
});
