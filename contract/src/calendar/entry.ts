import { object, type InferType } from 'yup';
import { reply } from '../core/reply';
import { valuesOf } from '../core/words';
import { spanReply } from '../events/span';

export const ENTRY_KINDS = {
  open_house: 'Open house',
  showing: 'Showing',
  tour: 'Tour',
  deadline: 'Deadline',
};
export type EntryKind = keyof typeof ENTRY_KINDS;

export const calendarEntry = object({
  id: reply.text,
  kind: reply.oneOf(valuesOf(ENTRY_KINDS)),
  title: reply.text,
  address: reply.textOrNull,
  detail: reply.textOrNull,
  /** By the clocks of `timeZone`. */
  day: reply.text,
  /** Null for something that is due at no particular time. */
  time: spanReply.nullable(),
  timeZone: reply.text,
  /** It still waits for someone's yes. */
  isTentative: reply.flag,
  /** The screen that a tap opens. */
  route: reply.text,
  /** Says who is booked somewhere else at the same time, and where. */
  clash: reply.textOrNull,
});
export type CalendarEntry = InferType<typeof calendarEntry>;
