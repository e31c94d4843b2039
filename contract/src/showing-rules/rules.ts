import { object, type InferType } from 'yup';
import { refusal } from '../core/errors';
import { reply } from '../core/reply';
import { joinTimes } from '../core/time';
import { listOf, valuesOf } from '../core/words';
import { hoursReply, timeInWords, type Hours } from './hours';

export const SHOWING_MINUTES = 30;
export const MAX_WEEKLY_BLOCKS = 20;

/** Offered by a home that has set no hours. It still takes a request for any other. */
export const DAYTIME: Hours = { from: '08:00', to: '20:00' };

export const APPROVALS = { agent: 'The listing agent', sellers: 'Any seller', none: 'Nobody' };
export type Approval = keyof typeof APPROVALS;

export const WEEKDAYS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];

export const CODE_IN_INSTRUCTIONS = refusal(
  422,
  'code_in_instructions',
  'Leave the entry code out of the instructions, which are shown earlier and to more people.',
);

const weeklyBlock = hoursReply.shape({
  /** Sunday is 0. */
  weekdays: reply.list(reply.number),
});
export type WeeklyBlock = InferType<typeof weeklyBlock>;

export const showingRules = object({
  approval: reply.oneOf(valuesOf(APPROVALS)),
  noticeHours: reply.number,
  hours: hoursReply.nullable(),
  minutes: reply.number,
  allowsOverlap: reply.flag,
  weeklyBlocks: reply.list(weeklyBlock),
  instructions: reply.textOrNull,
  hasEntryCode: reply.flag,
});
export type ShowingRules = InferType<typeof showingRules>;

export const DEFAULT_RULES: ShowingRules = {
  approval: 'agent',
  noticeHours: 0,
  hours: null,
  minutes: SHOWING_MINUTES,
  allowsOverlap: false,
  weeklyBlocks: [],
  instructions: null,
  hasEntryCode: false,
};

/** "Every Mon and Wed · 1–3 PM" */
export function describeWeeklyBlock({ weekdays, from, to }: WeeklyBlock): string {
  const days = WEEKDAYS.filter((_, weekday) => weekdays.includes(weekday));
  const which = days.length === WEEKDAYS.length ? 'day' : listOf(days);
  return `Every ${which} · ${joinTimes(timeInWords(from), timeInWords(to))}`;
}
