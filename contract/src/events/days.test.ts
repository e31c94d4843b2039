import { expect, test } from 'vitest';
import { comingDays, comingWeekendDays, describeZone, onTheNextDay, usualOpenHouse } from './days';

const BOSTON = 'America/New_York';
const PENSACOLA = 'America/Chicago';

test("today is the home's, and no day is skipped or doubled when the clocks change", () => {
  const lateOnSaturday = '2027-03-14T04:30:00.000Z';
  expect(comingDays(lateOnSaturday, BOSTON, 3)).toEqual(['2027-03-13', '2027-03-14', '2027-03-15']);
  const pastBostonsMidnight = '2027-11-07T04:30:00.000Z';
  expect(comingDays(pastBostonsMidnight, BOSTON, 2)).toEqual(['2027-11-07', '2027-11-08']);
  expect(comingDays(pastBostonsMidnight, PENSACOLA, 2)).toEqual(['2027-11-06', '2027-11-07']);
});

test('a form starts on the next weekend day, at 1 PM by the clocks of that day', () => {
  const saturday = '2027-03-13T15:00:00.000Z';
  expect(comingWeekendDays(saturday, BOSTON)).toEqual([
    '2027-03-14',
    '2027-03-20',
    '2027-03-21',
    '2027-03-27',
  ]);
  expect(usualOpenHouse(saturday, BOSTON)).toEqual({
    start: '2027-03-14T17:00:00.000Z',
    end: '2027-03-14T19:00:00.000Z',
  });
});

test("a zone goes by people's name for it", () => {
  expect(describeZone(BOSTON)).toMatch(/^Eastern Time/);
  expect(describeZone(PENSACOLA)).toMatch(/^Central Time/);
});

test('the next day keeps the hours on the wall when the clocks change overnight', () => {
  const saturday = { start: '2027-03-13T18:00:00.000Z', end: '2027-03-13T20:00:00.000Z' };
  expect(onTheNextDay(saturday, 'America/New_York')).toEqual({
    start: '2027-03-14T17:00:00.000Z',
    end: '2027-03-14T19:00:00.000Z',
  });
});
