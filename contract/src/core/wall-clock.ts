// Time zone libraries need polyfills on Hermes, so this leans only on what a date format prints.
import { DAY, dayOf, timeOfDay, type Instant } from './time';

/** What a clock on the wall in that zone reads, as YYYY-MM-DDTHH:mm. */
export function toWallClock(instant: Instant, timeZone: string): string {
  return `${dayOf(instant, timeZone)}T${timeOfDay(instant, timeZone)}`;
}

function readAsUtc(reading: string): number {
  const [year = 0, month = 1, day = 1, hour = 0, minute = 0] = reading.split(/\D/).map(Number);
  return Date.UTC(year, month - 1, day, hour, minute);
}

/**
 * The instant at which the zone's clocks read this. A bare day means its midnight. A reading that
 * a clock change skips or repeats is taken by the clocks before the change.
 */
export function fromWallClock(reading: string, timeZone: string): Instant {
  const offsetAt = (time: number): number =>
    readAsUtc(toWallClock(new Date(time).toISOString(), timeZone)) - time;
  const wanted = readAsUtc(reading);
  const [before, after] = [offsetAt(wanted - DAY), offsetAt(wanted + DAY)];
  const offset = [before, after].find((tried) => offsetAt(wanted - tried) === tried) ?? before;
  return new Date(wanted - offset).toISOString();
}
