import type { Day } from '../core/days';
import { later, MINUTE, type Instant } from '../core/time';
import { fromWallClock } from '../core/wall-clock';
import { spanFrom, type Span } from '../events/span';
import type { Hours } from './hours';
import { DAYTIME, SHOWING_MINUTES } from './rules';

const SLOT_STEP = 30 * MINUTE;

export const showingSpan = (slot: Instant, minutes: number): Span =>
  spanFrom(slot, minutes * MINUTE);

export function spanOn(day: Day, { from, to }: Hours, timeZone: string): Span {
  return {
    start: fromWallClock(`${day}T${from}`, timeZone),
    end: fromWallClock(`${day}T${to}`, timeZone),
  };
}

/** The starts to choose among on one day, free or not: each half hour, by the home's clocks. */
export function slotsOn(
  day: Day,
  timeZone: string,
  { hours = DAYTIME, minutes = SHOWING_MINUTES } = {},
): Instant[] {
  const { start, end } = spanOn(day, hours, timeZone);
  const slots: Instant[] = [];
  for (let slot = start; showingSpan(slot, minutes).end <= end; slot = later(slot, SLOT_STEP))
    slots.push(slot);
  return slots;
}
