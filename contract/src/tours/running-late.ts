import { later, MINUTE } from '../core/time';
import type { Span } from '../events/span';
import { driveMinutes, type Spot } from './drives';
import { roundUpStart, type Timetable } from './planner';

/** New times for the stops that a delay reaches. Time to spare between two stops takes some of it up. */
export function shiftRest(
  rest: readonly { id: string; home: Spot; time: Span }[],
  lateMinutes: number,
): Timetable {
  const shifted: Timetable = new Map();
  let delay = lateMinutes * MINUTE;
  for (const [index, { id, home, time }] of rest.entries()) {
    const before = rest[index - 1];
    if (before) {
      const arrival =
        Date.parse(before.time.end) + delay + driveMinutes(before.home, home) * MINUTE;
      delay = Math.min(delay, roundUpStart(arrival) - Date.parse(time.start));
    }
    if (delay <= 0) break;
    shifted.set(id, { start: later(time.start, delay), end: later(time.end, delay) });
  }
  return shifted;
}
