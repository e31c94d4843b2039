import fc from 'fast-check';
import { expect, test } from 'vitest';
import { average, percent, split } from './formulas';

test('an average rounds half up, where floating point would round down', () => {
  expect([average(87, 20), average(23, 20), average(9, 2)]).toEqual([4.4, 1.2, 4.5]);
  fc.assert(
    fc.property(fc.nat(50_000), fc.integer({ min: 1, max: 10_000 }), (sum, count) => {
      expect(average(sum, count)).toBe(Math.floor((20 * sum + count) / (2 * count)) / 10);
    }),
  );
});

test('a split adds up to 100, and each share is within a point of the truth', () => {
  expect(split({ low: 1, fair: 1, high: 4 })).toEqual({ low: 17, fair: 17, high: 66 });
  const counts = fc.record({ low: fc.nat(3000), fair: fc.nat(3000), high: fc.nat(3000) });
  fc.assert(
    fc.property(counts, (given) => {
      const total = given.low + given.fair + given.high;
      fc.pre(total > 0);
      const shares = split(given);
      expect(shares.low + shares.fair + shares.high).toBe(100);
      for (const [opinion, count] of Object.entries(given))
        expect(Math.abs(shares[opinion] - (100 * count) / total)).toBeLessThan(1);
    }),
  );
});

test('with no answers there is no figure, rather than a zero', () => {
  expect([average(0, 0), percent(0, 0), split({ low: 0, high: 0 })]).toEqual([null, null, null]);
  expect([percent(0, 3), percent(1, 8)]).toEqual([0, 13]);
});
