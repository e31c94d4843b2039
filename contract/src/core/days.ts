import { refusal } from './errors';
import { DAY, formatDate, formatDay, later, millisecondsBetween, type Instant } from './time';

/** A calendar day, as YYYY-MM-DD, so two of them compare with `<`. It belongs to no zone. */
export type Day = string;

export const NOT_YET = refusal(
  422,
  'not_yet',
  "That day hasn't come yet. Enter it once it has happened.",
);

const midnightOf = (day: Day): Instant => `${day}T00:00:00.000Z`;

export const addDays = (day: Day, count: number): Day =>
  later(midnightOf(day), count * DAY).slice(0, 10);

export const daysBetween = (from: Day, to: Day): number =>
  millisecondsBetween(midnightOf(from), midnightOf(to)) / DAY;

/** Sunday is 0. */
export const weekdayOf = (day: Day): number => new Date(midnightOf(day)).getUTCDay();

export const earlierOf = (a: Day, b: Day): Day => (a < b ? a : b);
export const laterOf = (a: Day, b: Day): Day => (a > b ? a : b);

/** "Sun, Mar 7" */
export const dayInWords = (day: Day): string => formatDay(midnightOf(day), 'UTC');

/** "Mar 7, 2027" */
export const dateInWords = (day: Day): string => formatDate(midnightOf(day), 'UTC');

/** "today", "in 3 days", "2 days ago" */
export function distanceInWords(day: Day, today: Day): string {
  const days = daysBetween(today, day);
  const near = ['yesterday', 'today', 'tomorrow'][days + 1];
  return near ?? (days > 0 ? `in ${days} days` : `${-days} days ago`);
}
