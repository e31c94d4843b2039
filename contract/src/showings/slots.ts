import type { Instant } from '../core/time';
import { fromWallClock } from '../core/wall-clock';

const FIRST_HOUR = 8;
const LAST_HOUR = 19;

/** The times that the app offers on one day: each half hour of the daytime, by the home's clocks. */
export function slotsOn(day: string, timeZone: string): Instant[] {
  const hours = Array.from({ length: LAST_HOUR - FIRST_HOUR + 1 }, (_, step) => FIRST_HOUR + step);
  return hours.flatMap((hour) =>
    ['00', '30'].map((minute) => fromWallClock(`${day}T${hour}:${minute}`, timeZone)),
  );
}
