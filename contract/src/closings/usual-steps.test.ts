import fc from 'fast-check';
import { expect, test } from 'vitest';
import { DEFAULT_AGENT_REGIONS } from '../agents/regions';
import { addDays, daysBetween } from '../core/days';
import { anyDay } from './days.test-data';
import { usualClosingDay, usualDaysToClose, usualSteps } from './usual-steps';

test.each([
  ['MA', [7, 12, 35, 41], [7, 12, 41]],
  ['NY', [7, 14, 59, 73], [7, 14, 73]],
  ['FL', [3, 5, 15, 30, 30, 44], [3, 15, 30, 44]],
  ['VT', [12, 32, 49], [12, 49]],
])('%s has its usual days, and fewer steps for cash', (state, financedDays, cashDays) => {
  const acceptedOn = '2027-12-20';
  const closingOn = addDays(acceptedOn, usualDaysToClose(state));
  const daysFor = (financed) =>
    usualSteps(state, { acceptedOn, closingOn, financed }).map(({ due }) =>
      daysBetween(acceptedOn, due),
    );
  expect([daysFor(true), daysFor(false)]).toEqual([financedDays, cashDays]);
});

test('however quick the closing, every step falls between acceptance and closing', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...DEFAULT_AGENT_REGIONS),
      anyDay,
      fc.nat(90),
      (state, acceptedOn, days) => {
        const closingOn = addDays(acceptedOn, days);
        const steps = usualSteps(state, { acceptedOn, closingOn, financed: true });
        expect(steps.filter(({ due }) => due < acceptedOn || due > closingOn)).toEqual([]);
      },
    ),
  );
});

test.each([
  ['a Friday', '2027-01-08', '2027-02-19'],
  ['a Saturday', '2027-01-09', '2027-02-22'],
  ['the Saturday before a Monday holiday', '2027-01-02', '2027-02-16'],
])('when six weeks end on %s, closing is offered on a day that banks open', (_, accepted, day) => {
  expect(usualClosingDay('MA', accepted)).toBe(day);
});
