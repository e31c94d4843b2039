import { TZDate } from '@date-fns/tz';
import type { Instant } from './time';

/** What a clock on the wall in that zone reads, as YYYY-MM-DDTHH:mm. */
export function toWallClock(instant: Instant, timeZone: string): string {
  return new TZDate(instant, timeZone).toISOString().slice(0, 16);
}

/** The instant at which the zone's clocks read this. A bare day means its midnight. */
export function fromWallClock(reading: string, timeZone: string): Instant {
  const [year = 0, month = 1, day = 1, hour = 0, minute = 0] = reading.split(/\D/).map(Number);
  return new Date(new TZDate(year, month - 1, day, hour, minute, timeZone).getTime()).toISOString();
}
