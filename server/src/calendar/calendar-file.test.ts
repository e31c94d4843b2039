import { expect, test } from 'vitest';
import { calendarFile } from './calendar-file';

const linesOf = (now, entry) =>
  Buffer.from(calendarFile({ now }, 'Dates', [{ id: 'one', ...entry }]).bytes)
    .toString()
    .split('\r\n');

test("an all-day entry keeps its day in any machine's zone, and its title adds no line", () => {
  const lines = linesOf('2027-12-01T12:00:00.000Z', {
    title: 'Closing\r\nEND:VEVENT',
    day: '2027-12-31',
  });
  expect(lines).toEqual(
    expect.arrayContaining(['DTSTART;VALUE=DATE:20271231', 'DTEND;VALUE=DATE:20280101']),
  );
  expect(lines.filter((line) => line === 'END:VEVENT')).toHaveLength(1);
});

test('a later file outranks an earlier one', () => {
  const sequenceAt = (now) =>
    Number(/SEQUENCE:(\d+)/.exec(linesOf(now, { title: 'Closing', day: '2027-12-31' }).join())[1]);
  expect(sequenceAt('2027-12-01T12:01:00.000Z')).toBeGreaterThan(
    sequenceAt('2027-12-01T12:00:00.000Z'),
  );
});
