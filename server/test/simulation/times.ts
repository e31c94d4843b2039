import { HOUR, later } from '@open-house/contract/core/time';

/** A whole hour in the next few days. There are few, so that plans collide. */
export function someHour({ now, pick }) {
  const lastMark = later(now, -(Date.parse(now) % (3 * HOUR)));
  return later(lastMark, pick([4, 6, 9, 18, 24, 25, 30, 48, 51, 72, 120]) * HOUR);
}

export function someSpan(town, start = someHour(town)) {
  return { start, end: later(start, town.pick([1, 2, 3]) * HOUR) };
}
