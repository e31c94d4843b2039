import fc from 'fast-check';
import { expect, test } from 'vitest';
import { MOST_KEPT, readNewer } from './read-newer';

const PAGE = 50;

test('whatever is written or erased between reads, the copy is an unbroken end of the log', () => {
  const changes = fc.array(
    fc.record({ written: fc.nat(70), erased: fc.option(fc.nat(), { freq: 2 }) }),
    { size: 'medium' },
  );
  return fc.assert(
    fc.asyncProperty(changes, async (steps) => {
      const log = [];
      let [last, revision, known] = [0, 0, undefined];
      async function read(after = 0) {
        const newer = log.filter(({ position }) => position > after);
        return { revision, items: newer.slice(0, PAGE), nextCursor: newer[PAGE] ? 'more' : null };
      }
      for (const { written, erased } of steps) {
        for (let n = 0; n < written; n++) log.unshift({ position: ++last });
        if (erased !== null) revision += log.splice(erased % log.length, 1).length;
        known = await readNewer(known, read);
        expect(known.items).toEqual(log.slice(0, known.items.length));
        expect(known.nextCursor === null).toBe(known.items.length === log.length);
        expect(known.items.length).toBeLessThanOrEqual(MOST_KEPT + PAGE);
      }
    }),
    { numRuns: 30 },
  );
});
