import { addDays, type Day } from '@open-house/contract/core/days';
import type { FileContent } from '@open-house/contract/core/endpoint';
import { MINUTE } from '@open-house/contract/core/time';
import type { Span } from '@open-house/contract/events/span';
import ical, { ICalAlarmType, ICalEventStatus, type ICalEventData } from 'ical-generator';
import type { Context } from '../services';

/** Timed, or all of one day. */
type When = Span | { day: Day };

type CalendarEntry = When & {
  /** Stable, so that adding an entry again replaces the earlier copy. */
  id: string;
  title: string;
  location?: string;
  description?: string;
  url?: string;
  isTentative?: boolean;
  /** Milliseconds. */
  remindBefore?: number;
};

function timesOf(when: When): Pick<ICalEventData, 'start' | 'end' | 'allDay'> {
  if (!('day' in when)) return { start: when.start, end: when.end };
  return { allDay: true, start: when.day, end: addDays(when.day, 1) };
}

/** For an endpoint whose `download` is `text/calendar`. The name takes no extension. */
export function calendarFile(
  { now }: Pick<Context, 'now'>,
  name: string,
  entries: readonly CalendarEntry[],
  subscription?: { refreshEvery: number },
): FileContent {
  const calendar = ical({
    prodId: { company: 'Open House', product: 'Open House', language: 'EN' },
    ...(subscription && { name, ttl: subscription.refreshEvery / 1000 }),
    events: entries.map(({ id, title, location, description, url, remindBefore, ...entry }) => ({
      ...timesOf(entry),
      status: entry.isTentative ? ICalEventStatus.TENTATIVE : null,
      id,
      summary: title,
      location,
      description,
      url,
      stamp: now,
      // A calendar replaces its copy only with one of a higher sequence.
      sequence: Math.floor(Date.parse(now) / MINUTE),
      alarms: remindBefore ? [{ type: ICalAlarmType.display, trigger: remindBefore / 1000 }] : [],
    })),
  });
  return { name: `${name}.ics`, bytes: Buffer.from(calendar.toString()) };
}
