import { object, type InferType } from 'yup';
import { reply } from '../core/reply';
import { valuesOf } from '../core/words';

const HIDDEN_BY = {
  admin: 'An admin hid this comment.',
  agent: "The listing's agent hid this comment as abusive.",
};
export type CommentHider = keyof typeof HIDDEN_BY;

/** What the selling side reads beside a visitor's comment, or in its place. */
export const commentNotes = object({
  hiddenBy: reply.oneOf(valuesOf(HIDDEN_BY)).nullable(),
  context: reply.textOrNull,
}).nullable();
export type CommentNotes = InferType<typeof commentNotes>;

export function describeCommentNotes(notes: CommentNotes): string[] {
  return [
    ...(notes?.hiddenBy ? [HIDDEN_BY[notes.hiddenBy]] : []),
    ...(notes?.context ? [`The agent adds: ${notes.context}`] : []),
  ];
}
