import { addDays, weekdayOf, type Day } from '../core/days';
import { dayOf, HOUR, timeOfDay, type Instant } from '../core/time';
import { fromWallClock } from '../core/wall-clock';
import { spanFrom, type Span } from './span';

export const OPEN_HOUSE_LENGTH = 2 * HOUR;

/** Today in that zone and the days after it. */
export function comingDays(now: Instant, timeZone: string, count: number): Day[] {
  const today = dayOf(now, timeZone);
  return Array.from({ length: count }, (_, step) => addDays(today, step));
}

/** The next two Saturdays and Sundays after today. */
export function comingWeekendDays(now: Instant, timeZone: string): Day[] {
  return comingDays(now, timeZone, 15)
    .slice(1)
    .filter((day) => [0, 6].includes(weekdayOf(day)));
}

/** What a form starts with: the next weekend day, from 1 PM. */
export function usualOpenHouse(now: Instant, timeZone: string): Span {
  const [day] = comingWeekendDays(now, timeZone);
  return spanFrom(fromWallClock(`${day}T13:00`, timeZone), OPEN_HOUSE_LENGTH);
}

/** The same hours on the next day, by the home's clocks. */
export function onTheNextDay({ start, end }: Span, timeZone: string): Span {
  const shift = (instant: Instant): Instant =>
    fromWallClock(
      `${addDays(dayOf(instant, timeZone), 1)}T${timeOfDay(instant, timeZone)}`,
      timeZone,
    );
  return { start: shift(start), end: shift(end) };
}

/** "Eastern Time, where the home is." */
export function describeZone(timeZone: string): string {
  const words = new Intl.DateTimeFormat('en-US', { timeZone, timeZoneName: 'long' }).format(0);
  const [, name = 'Local'] = /(\S+) (?:Standard|Daylight) Time/.exec(words) ?? [];
  return `${name} Time, where the home is.`;
}
