import { addDays, dayInWords, weekdayOf, type Day } from '../core/days';

const SUNDAY = 0;
const MONDAY = 1;
const THURSDAY = 4;
const SATURDAY = 6;

const WEEKEND: Record<number, string> = { [SATURDAY]: 'a Saturday', [SUNDAY]: 'a Sunday' };

/** A fixed date, or the one day of that weekday from `from` to `to`. */
type Holiday = { on: string; since?: Day } | { weekday: number; from: string; to: string };

// 5 USC 6103(a). Holiday libraries give the observed date, which the mortgage clock does not skip.
const FEDERAL_HOLIDAYS: Record<string, Holiday> = {
  "New Year's Day": { on: '01-01' },
  'Birthday of Martin Luther King, Jr.': { weekday: MONDAY, from: '01-15', to: '01-21' },
  "Washington's Birthday": { weekday: MONDAY, from: '02-15', to: '02-21' },
  'Memorial Day': { weekday: MONDAY, from: '05-25', to: '05-31' },
  Juneteenth: { on: '06-19', since: '2021-01-01' },
  'Independence Day': { on: '07-04' },
  'Labor Day': { weekday: MONDAY, from: '09-01', to: '09-07' },
  'Columbus Day': { weekday: MONDAY, from: '10-08', to: '10-14' },
  'Veterans Day': { on: '11-11' },
  'Thanksgiving Day': { weekday: THURSDAY, from: '11-22', to: '11-28' },
  'Christmas Day': { on: '12-25' },
};

function holidayOn(day: Day): string | undefined {
  const date = day.slice(5);
  return Object.entries(FEDERAL_HOLIDAYS).find(([, holiday]) =>
    'on' in holiday
      ? date === holiday.on && day >= (holiday.since ?? day)
      : date >= holiday.from && date <= holiday.to && weekdayOf(day) === holiday.weekday,
  )?.[0];
}

export const isFederalHoliday = (day: Day): boolean => holidayOn(day) !== undefined;

/** Why banks and registries are shut that day. They keep a Sunday's holiday on the Monday. */
export function whyBanksAreShut(day: Day): string | undefined {
  const weekday = weekdayOf(day);
  const observed = weekday === MONDAY ? holidayOn(addDays(day, -1)) : undefined;
  return holidayOn(day) ?? WEEKEND[weekday] ?? (observed && `the day off for ${observed}`);
}

/** As 12 CFR 1026.2(a)(6) counts waiting periods: every day but Sundays and federal holidays. */
export function isBusinessDay(day: Day): boolean {
  return weekdayOf(day) !== SUNDAY && !isFederalHoliday(day);
}

/** The day itself never counts. A negative count goes back. */
export function addBusinessDays(day: Day, count: number, counts = isBusinessDay): Day {
  let reached = day;
  for (let left = Math.abs(count); left > 0;) {
    reached = addDays(reached, Math.sign(count));
    if (counts(reached)) left -= 1;
  }
  return reached;
}

/** The warning for a closing on a day when money cannot move or a deed be recorded. */
export function warnOfShutBanks(closingOn: Day): string | undefined {
  const reason = whyBanksAreShut(closingOn);
  return reason && `${dayInWords(closingOn)} is ${reason}, when banks and registries are shut.`;
}
