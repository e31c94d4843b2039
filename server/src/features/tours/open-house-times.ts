// A buyer's plan stores no times. They follow from the stops that the reader may see, so a stop
// that is hidden from them leaves no gap and bends no route.
import {
  formatHours,
  MINUTE,
  millisecondsBetween,
  type Instant,
} from '@open-house/contract/core/time';
import { listOf } from '@open-house/contract/core/words';
import type { Span } from '@open-house/contract/events/span';
import { clipSpans, planTour, type Timetable } from '@open-house/contract/tours/planner';
import { shiftRest } from '@open-house/contract/tours/running-late';
import { stopsAhead } from '@open-house/contract/tours/tour';
import type { Stop, StoredTour } from './load-tour';

interface Turn {
  at: Instant;
  lateMinutes?: number;
}

const openAsOf = ({ openings }: Stop, moment: Instant): Span[] =>
  openings.findLast(({ at }) => at <= moment)?.spans ?? [];

/** What had begun by then stays as it was, unless they were late for it. */
function planFrom(tour: StoredTour, stops: Stop[], { at, lateMinutes = 0 }: Turn): Stop[] {
  const ahead = stopsAhead(stops, at);
  const delayed: Timetable = shiftRest(ahead.slice(0, 1), lateMinutes);
  const [{ start } = { start: at }] = delayed.values();
  const hours = { start, end: tour.until };
  const timetable = planTour({
    ...tour,
    stops: stops.map((stop) => ({
      ...stop,
      minutes: tour.stayMinutes,
      open: clipSpans(openAsOf(stop, at), hours),
      fixed: stop.time && stop.time.start < at ? (delayed.get(stop.id) ?? stop.time) : null,
    })),
  });
  return stops.map((stop) => ({ ...stop, time: timetable.get(stop.id) ?? null }));
}

/** Plans the day as it stood at its start, and again at each delay or change since. */
export function timeOpenHouses(tour: StoredTour, stops: Stop[]): Stop[] {
  const [firstDelay] = tour.delays;
  const begins = firstDelay && firstDelay.at < tour.start ? firstDelay.at : tour.start;
  const changes = stops.flatMap(({ openings }) => openings.filter(({ at }) => at > begins));
  const turns: Turn[] = [{ at: begins }, ...changes, ...tour.delays];
  return turns
    .sort((a, b) => a.at.localeCompare(b.at))
    .reduce((timed, turn) => planFrom(tour, timed, turn), stops);
}

export function describeOpening(tour: StoredTour, { openings, time, home }: Stop): string {
  const spans = openings.at(-1)?.spans ?? [];
  if (spans.length === 0) return 'Its open house was cancelled, or moved to another day.';
  const open = `Open ${listOf(spans.map((span) => formatHours(span, home.timeZone)))}`;
  if (time) return open;
  const isInHours = clipSpans(spans, { start: tour.start, end: tour.until }).some(
    ({ start, end }) => millisecondsBetween(start, end) >= tour.stayMinutes * MINUTE,
  );
  return isInHours
    ? `${open}. You could only see it by missing another.`
    : `${open}, which leaves no time in your hours.`;
}
