import fc from 'fast-check';
import { addDays } from '../core/days';

const dayNear = (date) =>
  fc
    .tuple(fc.integer({ min: 2022, max: 2060 }), fc.integer({ min: -9, max: 9 }))
    .map(([year, offset]) => addDays(`${year}-${date}`, offset));

/** Any day, but mostly one near a holiday, a year's end or a leap day. */
export const anyDay = fc.oneof(
  fc.nat(14_000).map((offset) => addDays('2022-01-01', offset)),
  ...['12-29', '01-18', '02-25', '06-19', '07-04', '11-18'].map(dayNear),
);
