import { day, instant } from '@open-house/contract/core/fields';
import { DAY, later, MINUTE, type Instant } from '@open-house/contract/core/time';
import { fromWallClock } from '@open-house/contract/core/wall-clock';
import type { Span } from '@open-house/contract/events/span';

const MONTHS = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];
const TIME = /(?:^|[ T])(\d\d?)(?::(\d\d)(?::\d\d(?:\.\d+)?)?|(?= ?[ap]))(?: ?([ap])\.?m?\.?)?$/i;
const HAS_OFFSET = /:\d\d(\.\d+)? ?(Z|UTC|[+-]\d\d(:?\d\d)?)$/i;
/** The day that a spreadsheet gives to a time with no date. */
const NO_DAY = /^(1899-12-3\d|1904-01-01)T/;

/** An open house as a file spells it. */
export interface OpenHouseCells {
  day: string;
  start: string;
  end: string;
  isCancelled?: boolean;
}

/** Dates are month first, as in the US, unless one such as 26/01/2027 shows that the file's are not. */
export const showsDayFirst = (cell: string): boolean =>
  /^(1[3-9]|[23]\d)[/.-]\d\d?[/.-]/.test(cell);

function readDay(text: string, isDayFirst: boolean): string | undefined {
  const numbers = (text.match(/\d+/g) ?? []).map(Number);
  const [first = 0, second = 0, third = 0] = numbers;
  const named = MONTHS.findIndex((month) => text.toLowerCase().includes(month)) + 1;
  if (numbers.length !== (named ? 2 : 3)) return undefined;

  let [year, month, date] = isDayFirst ? [third, second, first] : [third, first, second];
  if (first > 31) [year, month, date] = named ? [first, named, second] : [first, second, third];
  else if (named) [year, month, date] = [second, named, first];
  const iso = [year < 100 ? 2000 + year : year, month, date]
    .map((part) => String(part).padStart(2, '0'))
    .join('-');
  return day.isValidSync(iso) ? iso : undefined;
}

function readTime(cell: string): string | undefined {
  const [, hours, minutes = '0', meridiem] = TIME.exec(cell) ?? [];
  const hour = Number(hours);
  if (!hours || hour > (meridiem ? 12 : 23) || Number(minutes) > 59) return undefined;
  // A bare "1:00" could only be guessed to mean the afternoon.
  if (!meridiem) return hour < 7 ? undefined : `${hour}:${minutes}`;
  return `${(hour % 12) + (/p/i.test(meridiem) ? 12 : 0)}:${minutes}`;
}

/** A date cell that lost its format shows its count of days, such as 46448.54. */
function fromSerial(cell: string): string {
  if (!/^([4-6]\d{4}([.,]\d+)?|0[.,]\d+)$/.test(cell)) return cell;
  const minutes = Math.round((Number(cell.replace(',', '.')) * DAY) / MINUTE);
  return later('1899-12-30', minutes * MINUTE).slice(0, 16);
}

const dayPartOf = (cell: string): string => fromSerial(cell).replace(NO_DAY, '').replace(TIME, '');

/** The day alone, of a cell that may have a time too. */
export const toDay = (cell: string, isDayFirst: boolean): string | undefined =>
  readDay(dayPartOf(cell.replace(/(?<=\d)T\d.*/, '')), isDayFirst);

function readInstant(cell: string): Instant | undefined {
  const iso = cell
    .toUpperCase()
    .replace(' ', 'T')
    .replace(/ ?(UTC|Z)$/, 'Z')
    .replace(
      / ?([+-]\d\d):?(\d\d)?$/,
      (_, hours: string, minutes?: string) => `${hours}:${minutes ?? '00'}`,
    );
  return instant.isValidSync(iso) ? new Date(iso).toISOString() : undefined;
}

/** Times with no offset are read in the home's zone. */
export function readSpan(
  cells: OpenHouseCells,
  timeZone: string,
  isDayFirst: boolean,
): Span | undefined {
  const [start, end] = [cells.start, cells.end].map((cell) => {
    if (HAS_OFFSET.test(cell)) return readInstant(cell);
    const date = readDay(
      dayPartOf(cell) || dayPartOf(cells.start) || dayPartOf(cells.day),
      isDayFirst,
    );
    const time = readTime(fromSerial(cell));
    return date && time && fromWallClock(`${date}T${time}`, timeZone);
  });
  return start && end && start < end ? { start, end } : undefined;
}
