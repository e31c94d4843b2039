import { DAY, dayOf, HOUR, later, type Instant } from '../core/time';
import { fromWallClock } from '../core/wall-clock';
import { spanFrom, type Span } from './span';

export const OPEN_HOUSE_LENGTH = 2 * HOUR;

/** Today in that zone and the days after it, as YYYY-MM-DD. */
export function comingDays(now: Instant, timeZone: string, count: number): string[] {
  // Counted in UTC, where every day has 24 hours.
  const today = `${dayOf(now, timeZone)}T00:00:00.000Z`;
  return Array.from({ length: count }, (_, step) => later(today, step * DAY).slice(0, 10));
}

/** The next two Saturdays and Sundays after today. */
export function comingWeekendDays(now: Instant, timeZone: string): string[] {
  return comingDays(now, timeZone, 15)
    .slice(1)
    .filter((day) => [0, 6].includes(new Date(day).getUTCDay()));
}

/** What a form starts with: the next weekend day, from 1 PM. */
export function usualOpenHouse(now: Instant, timeZone: string): Span {
  const [day] = comingWeekendDays(now, timeZone);
  return spanFrom(fromWallClock(`${day}T13:00`, timeZone), OPEN_HOUSE_LENGTH);
}

/** "Eastern Time, where the home is." */
export function describeZone(timeZone: string): string {
  const words = new Intl.DateTimeFormat('en-US', { timeZone, timeZoneName: 'long' }).format(0);
  const [, name = 'Local'] = /(\S+) (?:Standard|Daylight) Time/.exec(words) ?? [];
  return `${name} Time, where the home is.`;
}
