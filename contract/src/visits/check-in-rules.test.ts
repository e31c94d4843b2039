import fc from 'fast-check';
import { expect, test } from 'vitest';
import { REQUEST_TIMEOUT_MS } from '../core/client';
import { DAY, later, millisecondsBetween } from '../core/time';
import { metersBetween } from './check-in-rules';
import { originalTime } from './original-time';

const THEN = '2027-03-07T18:00:00.000Z';
const degrees = (limit) => fc.double({ min: -limit, max: limit, noNaN: true });
const place = fc.record({ lat: degrees(89), lng: degrees(180) });
const clockError = fc.integer({ min: -20 * DAY, max: 20 * DAY });

test('Boston is 306 km from New York', () => {
  expect(
    metersBetween({ lat: 42.3601, lng: -71.0589 }, { lat: 40.7128, lng: -74.006 }) / 1000,
  ).toBeCloseTo(306, 0);
});

test('distance is the same both ways, and no detour is shorter', () => {
  fc.assert(
    fc.property(place, place, place, (a, b, c) => {
      expect(metersBetween(a, b)).toBeCloseTo(metersBetween(b, a), 0);
      expect(metersBetween(a, c)).toBeLessThanOrEqual(
        metersBetween(a, b) + metersBetween(b, c) + 1,
      );
    }),
  );
});

test("a queued write's true time is recovered, however wrong the phone's clock", () => {
  fc.assert(
    fc.property(clockError, fc.nat(20 * DAY), (error, wait) => {
      const arrivedAt = later(THEN, wait);
      const found = originalTime(
        { madeAt: later(THEN, error), sentAt: later(arrivedAt, error) },
        arrivedAt,
      );
      expect(Math.abs(millisecondsBetween(THEN, found))).toBeLessThanOrEqual(REQUEST_TIMEOUT_MS);
    }),
  );
});

test('a time in the future becomes the time of arrival', () => {
  expect(originalTime({ madeAt: later(THEN, DAY) }, THEN)).toBe(THEN);
});
