import fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';
import { dayOf, formatDay, formatSpan, later, MINUTE, takeYearFrom } from './time';
import { fromWallClock, toWallClock } from './wall-clock';

beforeAll(() => takeYearFrom({ now: () => '2027-03-01T00:00:00.000Z' }));

test.each([
  ['2026-12-30T17:00:00.000Z', 'Wed, Dec 30, 2026'],
  ['2028-01-01T04:00:00.000Z', 'Fri, Dec 31'],
  ['2028-01-01T05:00:00.000Z', 'Sat, Jan 1, 2028'],
])('a day shows its year only when that is another: %s', (instant, words) => {
  expect(formatDay(instant, 'America/New_York')).toBe(words);
});

test.each([
  [
    '2027-03-07T18:00:00.000Z',
    '2027-03-07T20:00:00.000Z',
    'America/New_York',
    'Sun, Mar 7 · 1–3 PM',
  ],
  [
    '2027-03-14T16:30:00.000Z',
    '2027-03-14T18:00:00.000Z',
    'America/Chicago',
    'Sun, Mar 14 · 11:30 AM–1 PM',
  ],
  [
    '2027-03-08T04:00:00.000Z',
    '2027-03-08T06:00:00.000Z',
    'America/New_York',
    'Sun, Mar 7 · 11 PM – Mon, Mar 8 · 1 AM',
  ],
])('%s to %s in %s reads "%s"', (start, end, zone, words) => {
  expect(formatSpan({ start, end }, zone)).toBe(words);
});

test.each([
  ['2027-03-14', '2027-03-14T05:00:00.000Z'],
  ['2027-03-14T02:30', '2027-03-14T07:30:00.000Z'],
  ['2027-03-14T13:00', '2027-03-14T17:00:00.000Z'],
  ['2027-11-07T01:30', '2027-11-07T05:30:00.000Z'],
  ['2027-11-07T13:00', '2027-11-07T18:00:00.000Z'],
])('on the day of a clock change, %s in Boston is %s', (reading, instant) => {
  expect(fromWallClock(reading, 'America/New_York')).toBe(instant);
});

test('a wall-clock reading survives the trip through an instant, all year, in both zones', () => {
  fc.assert(
    fc.property(
      fc.nat(366 * 24 * 60),
      fc.constantFrom('America/New_York', 'America/Chicago'),
      (minutes, zone) => {
        const moment = later('2027-01-01T00:00:00.000Z', minutes * MINUTE);
        const reading = toWallClock(moment, zone);
        expect(toWallClock(fromWallClock(reading, zone), zone)).toBe(reading);
        expect(reading.slice(0, 10)).toBe(dayOf(moment, zone));
      },
    ),
  );
});
