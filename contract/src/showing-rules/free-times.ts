import { object, type InferType } from 'yup';
import { addDays, daysBetween, weekdayOf, type Day } from '../core/days';
import { refusal, type Refusal } from '../core/errors';
import { reply } from '../core/reply';
import { dayOf, HOUR, later, type Instant } from '../core/time';
import { countOf } from '../core/words';
import { ALREADY_OVER, SHOWING_OVERLAPS } from '../events/event-rules';
import { isWithin, overlaps, spanReply, type Span } from '../events/span';
import { hoursReply, timeInWords } from './hours';
import { DAYTIME, type ShowingRules } from './rules';
import { showingSpan, spanOn } from './slots';

export const DAYS_OFFERED = 30;

export const TIME_BLOCKED = refusal(409, 'time_blocked', "The home can't be shown at that time.");
export const SHORT_NOTICE = refusal(409, 'short_notice', 'This home needs more notice.');
export const OUTSIDE_HOURS = refusal(409, 'outside_hours', "That is outside this home's hours.");

/** All that decides when one home can be shown. */
export interface HomeSchedule {
  rules: ShowingRules;
  timeZone: string;
  blocked: readonly Span[];
  showings: readonly Span[];
}

/** It never says why a time is missing, and a request that only waits leaves no mark on it. */
export const freeTimes = object({
  hours: hoursReply,
  minutes: reply.number,
  /** In order, each long enough for a showing. */
  free: reply.list(spanReply),
  /** A verified agent's request is confirmed at once. */
  confirmsAgents: reply.flag,
});
export type FreeTimes = InferType<typeof freeTimes>;

export function isFree(
  { free, minutes }: Pick<FreeTimes, 'free' | 'minutes'>,
  slot: Instant,
): boolean {
  return free.some((span) => isWithin(showingSpan(slot, minutes), span));
}

function weeklyBlocksOn({ rules, timeZone }: HomeSchedule, day: Day): Span[] {
  return rules.weeklyBlocks
    .filter(({ weekdays }) => weekdays.includes(weekdayOf(day)))
    .map((hours) => spanOn(day, hours, timeZone));
}

const takenAt = ({ rules, showings }: HomeSchedule): readonly Span[] =>
  rules.allowsOverlap ? [] : showings;

export function isBlocked(home: HomeSchedule, span: Span): boolean {
  const first = dayOf(span.start, home.timeZone);
  const length = daysBetween(first, dayOf(span.end, home.timeZone)) + 1;
  const weekly = Array.from({ length }, (_, step) => weeklyBlocksOn(home, addDays(first, step)));
  return [...home.blocked, ...weekly.flat()].some((block) => overlaps(block, span));
}

/** Why nobody can book this time, the listing's own agents included. */
export function bookingRefusal(home: HomeSchedule, span: Span): Refusal | null {
  if (isBlocked(home, span)) return TIME_BLOCKED;
  return takenAt(home).some((showing) => overlaps(showing, span)) ? SHOWING_OVERLAPS : null;
}

/** Why a visitor cannot ask for this time, whatever else is booked. */
export function askingRefusal(home: HomeSchedule, span: Span, now: Instant): Refusal | null {
  const { noticeHours, hours } = home.rules;
  if (span.start <= now) return ALREADY_OVER;
  if (span.start < later(now, noticeHours * HOUR))
    return {
      ...SHORT_NOTICE,
      message: `This home needs ${countOf(noticeHours, 'hour')} of notice.`,
    };
  if (hours && !isWithin(span, spanOn(dayOf(span.start, home.timeZone), hours, home.timeZone))) {
    const message = `This home is shown from ${timeInWords(hours.from)} to ${timeInWords(hours.to)}.`;
    return { ...OUTSIDE_HOURS, message };
  }
  return isBlocked(home, span) ? TIME_BLOCKED : null;
}

function without(spans: Span[], gap: Span): Span[] {
  return spans
    .flatMap((span) =>
      overlaps(span, gap)
        ? [
            { ...span, end: gap.start },
            { ...span, start: gap.end },
          ]
        : span,
    )
    .filter(({ start, end }) => start < end);
}

export function freeTimesOn(home: HomeSchedule, days: readonly Day[], now: Instant): FreeTimes {
  const { approval, minutes, noticeHours } = home.rules;
  const hours = home.rules.hours ?? DAYTIME;
  const earliest = later(now, noticeHours * HOUR || 1);
  const free = days.flatMap((day) => {
    const open = spanOn(day, hours, home.timeZone);
    const tooSoon = { start: open.start, end: earliest };
    return [tooSoon, ...home.blocked, ...weeklyBlocksOn(home, day), ...takenAt(home)]
      .reduce(without, [open])
      .filter(({ start, end }) => showingSpan(start, minutes).end <= end);
  });
  return { hours, minutes, free, confirmsAgents: approval === 'none' };
}
