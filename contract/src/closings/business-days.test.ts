import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays, daysBetween } from '../core/days';
import { addBusinessDays, isBusinessDay, isFederalHoliday, whyBanksAreShut } from './business-days';
import { anyDay } from './days.test-data';

const daysAfter = (first, last) =>
  Array.from({ length: daysBetween(first, last) }, (_, index) => addDays(first, index + 1));
const holidaysOf = (year) =>
  daysAfter(`${year - 1}-12-31`, `${year}-12-31`).filter(isFederalHoliday);

test("2027's holidays fall on their real dates, never the observed ones", () => {
  expect(
    holidaysOf(2027)
      .map((day) => day.slice(5))
      .join(' '),
  ).toBe('01-01 01-18 02-15 05-31 06-19 07-04 09-06 10-11 11-11 11-25 12-25');
});

test('every year has eleven holidays, and ten before Juneteenth became one', () => {
  for (let year = 2015; year <= 2060; year += 1)
    expect(holidaysOf(year)).toHaveLength(year < 2021 ? 10 : 11);
});

test('when the Fourth is a Saturday, the Friday counts and the Saturday does not', () => {
  expect(['2026-07-03', '2026-07-04', '2026-07-05', '2026-07-11'].map(isBusinessDay)).toEqual([
    true,
    false,
    false,
    true,
  ]);
});

test('counting forward passes exactly that many business days, and ends on one', () => {
  fc.assert(
    fc.property(anyDay, fc.integer({ min: 1, max: 12 }), (day, count) => {
      const reached = addBusinessDays(day, count);
      expect(isBusinessDay(reached)).toBe(true);
      expect(daysAfter(day, reached).filter(isBusinessDay)).toHaveLength(count);
    }),
  );
});

test('from a business day, counting back undoes counting forward', () => {
  fc.assert(
    fc.property(anyDay.filter(isBusinessDay), fc.nat(12), (day, count) => {
      expect(addBusinessDays(addBusinessDays(day, count), -count)).toBe(day);
    }),
  );
});

test.each([
  ['2027-11-25', 'Thanksgiving Day'],
  ['2027-07-05', 'the day off for Independence Day'],
  ['2027-07-10', 'a Saturday'],
  ['2027-12-24', undefined],
])('on %s banks are shut for: %s', (day, reason) => {
  expect(whyBanksAreShut(day)).toBe(reason);
});
