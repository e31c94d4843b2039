import fc from 'fast-check';
import { expect, test } from 'vitest';
import { intoLanes } from './lanes';

const stretches = fc.array(
  fc
    .tuple(fc.nat(40), fc.integer({ min: 1, max: 12 }))
    .map(([top, length]) => ({ top, bottom: top + length })),
);

test('nothing covers anything else, and what overlaps nothing has the whole width', () => {
  fc.assert(
    fc.property(stretches, (items) => {
      const placed = intoLanes(items);
      expect(placed).toHaveLength(items.length);
      for (const one of placed) {
        const beside = placed.filter(
          (other) => other !== one && other.top < one.bottom && one.top < other.bottom,
        );
        expect(
          beside.filter(({ lane, lanes }) => lane === one.lane || lanes !== one.lanes),
        ).toEqual([]);
        expect(one.lanes === 1).toBe(beside.length === 0);
      }
    }),
  );
});
