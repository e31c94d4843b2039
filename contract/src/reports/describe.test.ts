import { expect, test } from 'vitest';
import { attendanceChart } from './charts';
import { describePriceByReadiness } from './describe';
import { formatPeriod } from './report';

const NOBODY = { low: 0, fair: 0, high: 0 };

test.each([
  [{ fair: 2, high: 6 }, '6 of 8 preapproved visitors say the price is high'],
  [{ low: 1 }, '1 of 1 preapproved visitor says the price is low'],
  [{ fair: 2, high: 2 }, '2 of 4 preapproved visitors say the price is fair, and 2 say high'],
])('%o reads "%s"', (counts, sentence) => {
  const preapproved = { ...NOBODY, ...counts };
  const priceByReadiness = { preapproved, closingSoon: NOBODY, notPreapproved: NOBODY };
  expect(describePriceByReadiness({ priceByReadiness })).toMatchObject([{ sentence }]);
});

test.each([
  ['2037-03-01', '2037-03-07', 'Mar 1 – Mar 7, 2037'],
  ['2036-12-28', '2037-01-03', 'Dec 28, 2036 – Jan 3, 2037'],
  ['2037-03-01', '2037-03-01', 'Mar 1, 2037'],
])('%s to %s reads "%s"', (from, to, words) => {
  expect(formatPeriod({ from, to })).toBe(words);
});

test('the attendance chart ends at the next open house, and pools private showings', () => {
  const event = (type, day, visits) => ({
    id: day,
    type,
    start: `2037-03-${day}T02:00:00.000Z`,
    rsvps: 1,
    visits,
  });
  const events = [
    event('open_house', '02', 30),
    event('private', '03', 1),
    event('open_house', '09', 7),
    event('private', '10', null),
    event('open_house', '16', null),
    event('open_house', '23', null),
  ];
  expect(attendanceChart(events, 'America/New_York', 3)).toMatchObject({
    columns: [
      { label: 'Sun\nMar 8', visits: 7 },
      { label: 'Sun\nMar 15', visits: null },
      { label: 'Private', rsvps: 2, visits: 1 },
    ],
    tallest: 7,
    leftOut: 1,
  });
});
