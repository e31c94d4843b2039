import fc from 'fast-check';
import { expect, test } from 'vitest';
import { HOUR, later, MINUTE } from '../core/time';
import { comingDays } from '../events/days';
import { spanFrom } from '../events/span';
import { askingRefusal, bookingRefusal, freeTimesOn, isFree } from './free-times';
import { hoursInput } from './hours';
import { showingSpan, slotsOn } from './slots';

// The clocks change on the next day.
const NOW = '2027-03-13T15:00:00.000Z';

const span = fc
  .tuple(fc.nat(3 * 96), fc.integer({ min: 1, max: 16 }))
  .map(([at, length]) => spanFrom(later(NOW, (at * HOUR) / 4), length * 15 * MINUTE));
const hours = {
  from: fc.constantFrom('00:00', '07:30', '13:00'),
  to: fc.constantFrom('14:15', '18:00', '24:00'),
};
const home = fc.record({
  timeZone: fc.constantFrom('America/New_York', 'America/Chicago'),
  blocked: fc.array(span, { maxLength: 4 }),
  showings: fc.array(span, { maxLength: 4 }),
  rules: fc.record({
    noticeHours: fc.constantFrom(0, 2, 24),
    minutes: fc.constantFrom(15, 30, 45),
    allowsOverlap: fc.boolean(),
    hours: fc.record(hours),
    weeklyBlocks: fc.array(fc.record({ ...hours, weekdays: fc.subarray([0, 1, 6]) }), {
      maxLength: 2,
    }),
  }),
});

test('a time is offered exactly when asking for it and booking it would both be accepted', () => {
  fc.assert(
    fc.property(home, (schedule) => {
      const days = comingDays(NOW, schedule.timeZone, 3);
      const times = freeTimesOn(schedule, days, NOW);
      for (const slot of days.flatMap((day) => slotsOn(day, schedule.timeZone, times))) {
        const wanted = showingSpan(slot, times.minutes);
        const problem = askingRefusal(schedule, wanted, NOW) ?? bookingRefusal(schedule, wanted);
        expect(isFree(times, slot), slot).toBe(problem === null);
      }
    }),
    { numRuns: 40 },
  );
});

test('hours are read as people type them, and an hour with no AM or PM is refused', () => {
  expect(hoursInput.validateSync({ from: '9am', to: ' 5:30 p.m.' })).toEqual({
    from: '09:00',
    to: '17:30',
  });
  expect(hoursInput.validateSync({ from: '12 PM', to: '12 AM' })).toEqual({
    from: '12:00',
    to: '24:00',
  });
  expect(() => hoursInput.validateSync({ from: '9 AM', to: '5:30' })).toThrow('like 9 AM');
  expect(() => hoursInput.validateSync({ from: '9 PM', to: '17:00' })).toThrow('after start');
});
