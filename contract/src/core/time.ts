export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** ISO 8601 in UTC with milliseconds, so two of them compare with `<`. */
export type Instant = string;

export function later(instant: Instant, milliseconds: number): Instant {
  return new Date(Date.parse(instant) + milliseconds).toISOString();
}

export function millisecondsBetween(from: Instant, to: Instant): number {
  return Date.parse(to) - Date.parse(from);
}

type Format = (instant: Instant, timeZone?: string) => string;

function format(options: Intl.DateTimeFormatOptions): Format {
  // Building a formatter costs far more than using one.
  const byZone = new Map<string | undefined, Intl.DateTimeFormat>();
  return (instant, timeZone) => {
    const formatter =
      byZone.get(timeZone) ?? new Intl.DateTimeFormat('en-US', { ...options, timeZone });
    byZone.set(timeZone, formatter);
    return formatter.format(new Date(instant)).replace(/\s/g, ' ');
  };
}

const clockTime = format({ hour: 'numeric', minute: '2-digit' });
const numericDay = format({ year: 'numeric', month: '2-digit', day: '2-digit' });

/** "Sun, Mar 7". Without a zone, these use the device's. */
export const formatDayWithoutYear = format({ weekday: 'short', month: 'short', day: 'numeric' });

const dayWithYear = format({ weekday: 'short', month: 'short', day: 'numeric', year: 'numeric' });
const yearOf = format({ year: 'numeric' });

let present = (): Instant => new Date().toISOString();

/** Says which clock's year goes without saying. Until then it is the system's. */
export function takeYearFrom(clock: { now: () => Instant }): void {
  present = () => clock.now();
}

/** "Sun, Mar 7", or in another year "Tue, Mar 7, 2028" */
export const formatDay: Format = (instant, timeZone) =>
  yearOf(instant, timeZone) === yearOf(present(), timeZone)
    ? formatDayWithoutYear(instant, timeZone)
    : dayWithYear(instant, timeZone);

/** "Mar 7, 2027" */
export const formatDate = format({ year: 'numeric', month: 'short', day: 'numeric' });

/** "1 PM", "1:30 PM" */
export const formatTime: Format = (instant, timeZone) =>
  clockTime(instant, timeZone).replace(':00', '');

/** "Sun, Mar 7 · 1 PM" */
export const formatMoment: Format = (instant, timeZone) =>
  `${formatDay(instant, timeZone)} · ${formatTime(instant, timeZone)}`;

/** The calendar day in a zone, as YYYY-MM-DD. */
export const dayOf: Format = (instant, timeZone) =>
  numericDay(instant, timeZone).replace(/(\d+)\/(\d+)\/(\d+)/, '$3-$1-$2');

/** The time in a zone, as HH:mm. */
export const timeOfDay = format({ hour: '2-digit', minute: '2-digit', hourCycle: 'h23' });

type SpanFormat = (span: { start: Instant; end: Instant }, timeZone: string) => string;

/** "1 PM" and "3 PM" give "1–3 PM". */
export function joinTimes(from: string, to: string): string {
  const sharesMeridiem = from.slice(-3) === to.slice(-3);
  return `${sharesMeridiem ? from.slice(0, -3) : from}–${to}`;
}

export const formatHours: SpanFormat = ({ start, end }, timeZone) =>
  joinTimes(formatTime(start, timeZone), formatTime(end, timeZone));

/** "Sun, Mar 7 · 1–3 PM" */
export const formatSpan: SpanFormat = ({ start, end }, timeZone) =>
  dayOf(start, timeZone) === dayOf(end, timeZone)
    ? `${formatDay(start, timeZone)} · ${formatHours({ start, end }, timeZone)}`
    : `${formatMoment(start, timeZone)} – ${formatMoment(end, timeZone)}`;

/** "1 PM", "11:30 AM–1 PM", "Mar 7" or "Mar 7, 2027". Splitting at it leaves each at an odd index. */
export const TIME_IN_WORDS =
  /\b((?:[\d:]{1,5}(?: [AP]M)?–)?[\d:]{1,5} [AP]M|(?:Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec) \d\d?(?:, \d{4})?)\b/g;
