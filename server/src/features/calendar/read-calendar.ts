import type { CalendarEntry } from '@open-house/contract/calendar/entry';
import { addDays, type Day } from '@open-house/contract/core/days';
import { dayOf } from '@open-house/contract/core/time';
import { fromWallClock } from '@open-house/contract/core/wall-clock';
import type { Context } from '../../services';
import { EASTERN } from '../listings/time-zone';
import { bookingsIn, describeClash } from './clashes';
import { collectEntries, type CalendarQuestion } from './sources';

const placeInOrder = ({ day, time, title, address }: CalendarEntry): string =>
  [day, time?.start ?? '0', title, address].join(' ');

/** Each entry falls on the day that its own home's clocks say. */
export async function readCalendar(
  context: Context,
  whose: Omit<CalendarQuestion, 'span'>,
  from: Day,
  days: number,
): Promise<CalendarEntry[]> {
  const dayAfter = addDays(from, days);
  // A day more on each side takes in every zone.
  const span = {
    start: fromWallClock(addDays(from, -1), 'UTC'),
    end: fromWallClock(addDays(dayAfter, 1), 'UTC'),
  };
  const entries = await collectEntries(context, { ...whose, span });
  const bookings = bookingsIn(entries, whose.reader.id);
  return entries
    .map((entry): CalendarEntry => {
      const { when, home, detail, isTentative = false } = entry;
      const timeZone = home?.timeZone ?? EASTERN;
      return {
        ...entry,
        ...(typeof when === 'string'
          ? { day: when, time: null }
          : { day: dayOf(when.start, timeZone), time: when }),
        timeZone,
        isTentative,
        address: home?.address ?? null,
        detail: detail || null,
        clash: describeClash(entry, bookings, whose.reader.id),
      };
    })
    .filter(({ day }) => from <= day && day < dayAfter)
    .sort((a, b) => placeInOrder(a).localeCompare(placeInOrder(b)));
}
