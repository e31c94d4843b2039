import { object, type InferType } from 'yup';
import { CHANGES_SOMETHING, text, yesNo } from '../core/fields';
import { reply } from '../core/reply';
import { valuesOf } from '../core/words';
import { MAX_COMMENT_CHARACTERS } from './feedback';

const HIDDEN_BY = {
  admin: 'An admin hid this comment.',
  agent: "The listing's agent hid this comment as abusive.",
};
export type CommentHider = keyof typeof HIDDEN_BY;

/** What the selling side reads beside a comment, or in its place. */
export const commentNotes = object({
  hiddenBy: reply.oneOf(valuesOf(HIDDEN_BY)).nullable(),
  context: reply.textOrNull,
}).nullable();
export type CommentNotes = InferType<typeof commentNotes>;

/** What a listing's agent changes of those. */
export const annotation = object({ context: text(MAX_COMMENT_CHARACTERS), isHidden: yesNo }).test(
  CHANGES_SOMETHING,
);
export type Annotation = InferType<typeof annotation>;

export function describeCommentNotes(notes: CommentNotes): string[] {
  return [
    ...(notes?.hiddenBy ? [HIDDEN_BY[notes.hiddenBy]] : []),
    ...(notes?.context ? [`The agent adds: ${notes.context}`] : []),
  ];
}
