import { object, type InferType } from 'yup';
import { reply } from '../core/reply';

export const MAX_TIMELINE_ENTRIES = 200;

export const timelineEntry = object({
  kind: reply.oneOf(['visit', 'feedback', 'message', 'email', 'note', 'step']),
  at: reply.text,
  title: reply.text,
  lines: reply.list(reply.text),
  /** The screen that a tap opens. */
  route: reply.textOrNull,
});
export type TimelineEntry = InferType<typeof timelineEntry>;
