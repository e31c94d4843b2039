import fc from 'fast-check';
import { expect, test } from 'vitest';
import { dayOf, formatTime } from '../core/time';
import { comingDays } from '../events/days';
import { slotsOn } from './slots';

const TWO_PM = 12;

test.each([
  ['America/New_York', '2027-03-13', '19:00'],
  ['America/New_York', '2027-03-14', '18:00'],
  ['America/New_York', '2027-11-06', '18:00'],
  ['America/New_York', '2027-11-07', '19:00'],
  ['America/Chicago', '2027-03-13', '20:00'],
  ['America/Chicago', '2027-03-14', '19:00'],
  ['America/Chicago', '2027-11-06', '19:00'],
  ['America/Chicago', '2027-11-07', '20:00'],
])('in %s, 2 PM on %s is %s UTC', (timeZone, day, utc) => {
  expect(slotsOn(day, timeZone)[TWO_PM]).toBe(`${day}T${utc}:00.000Z`);
});

test('every day offers 8 AM to 7:30 PM of that same day', () => {
  const days = comingDays('2027-01-01T12:00:00.000Z', 'UTC', 365);
  fc.assert(
    fc.property(
      fc.constantFrom(...days),
      fc.constantFrom('America/New_York', 'America/Chicago'),
      (day, zone) => {
        const slots = slotsOn(day, zone);
        expect(
          [slots[0], slots.at(-1)].map((slot) => `${dayOf(slot, zone)} ${formatTime(slot, zone)}`),
        ).toEqual([`${day} 8 AM`, `${day} 7:30 PM`]);
      },
    ),
  );
});
