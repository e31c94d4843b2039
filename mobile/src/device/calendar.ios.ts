// iOS lets no app hand a file to Calendar, so the entries go in through EventKit.
import type { FileContent } from '@open-house/contract/core/endpoint';
import { DAY } from '@open-house/contract/core/time';
// The newer API has no editor that works without access to the calendar, and is not in Expo Go.
import * as EventKit from 'expo-calendar/legacy';
import { Platform } from 'react-native';
import type { Calendar } from './calendar';

type Entry = Partial<EventKit.Event> & { startDate: Date };

const FURTHEST_MOVE = 365 * DAY;

async function entriesOf({ bytes }: FileContent): Promise<Entry[]> {
  const { default: ical } = await import('ical.js');
  const file = ical.Component.fromString(new TextDecoder().decode(bytes));
  return file.getAllSubcomponents('vevent').map((entry) => {
    const { summary, location, description, startDate, endDate } = new ical.Event(entry);
    return {
      title: summary,
      location: location || '',
      notes: description || '',
      url: entry.getFirstPropertyValue('url')?.toString(),
      allDay: startDate.isDate,
      startDate: startDate.toJSDate(),
      // The file ends a whole day on the next one, which EventKit would fill too.
      endDate: (endDate.isDate ? endDate.adjust(-1, 0, 0, 0) : endDate).toJSDate(),
      alarms: entry.getAllSubcomponents('valarm').map((alarm) => ({
        relativeOffset:
          ical.Duration.fromString(String(alarm.getFirstPropertyValue('trigger'))).toSeconds() / 60,
      })),
    };
  });
}

const isAllowed = async (): Promise<boolean> =>
  (await EventKit.requestCalendarPermissionsAsync()).granted;

async function addInEditor(entry: Entry): Promise<'added' | 'cancelled' | 'denied'> {
  const needsAccess = parseInt(String(Platform.Version)) < 17;
  if (needsAccess && !(await isAllowed())) return 'denied';
  const { action } = await EventKit.createEventInCalendarAsync(entry);
  return action === EventKit.CalendarDialogResultActions.saved ? 'added' : 'cancelled';
}

const isCopyOf = (saved: EventKit.Event, { title, startDate }: Entry): boolean =>
  saved.title === title && new Date(saved.startDate).getTime() === startDate.getTime();

/** Earlier copies are known by their link, so adding again moves dates and doubles none. */
async function addAll(entries: Entry[]): Promise<'added' | 'denied'> {
  if (!(await isAllowed())) return 'denied';
  const { id: calendarId } = await EventKit.getDefaultCalendarAsync();
  const starts = entries.map(({ startDate }) => startDate.getTime());
  const nearby = await EventKit.getEventsAsync(
    [calendarId],
    new Date(Math.min(...starts) - FURTHEST_MOVE),
    new Date(Math.max(...starts) + FURTHEST_MOVE),
  );
  const earlier = nearby.filter(({ url }) => url && entries.some((entry) => entry.url === url));

  for (const entry of entries) {
    if (!earlier.some((saved) => isCopyOf(saved, entry)))
      await EventKit.createEventAsync(calendarId, entry);
  }
  for (const saved of earlier) {
    if (!entries.some((entry) => isCopyOf(saved, entry))) await EventKit.deleteEventAsync(saved.id);
  }
  return 'added';
}

export const calendar: Calendar = {
  async add(file) {
    try {
      const entries = await entriesOf(file);
      const [first, second] = entries;
      return await (first && !second ? addInEditor(first) : addAll(entries));
    } catch {
      return 'unavailable';
    }
  },
};
