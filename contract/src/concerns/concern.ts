import { object, type InferType } from 'yup';
import { refusal } from '../core/errors';
import { choice, CHOOSE_ONE, REQUIRED, text } from '../core/fields';
import { reply } from '../core/reply';
import { FEEDBACK_TAGS } from '../feedback/tags';

export const MAX_ANSWER_CHARACTERS = 500;
export const SECOND_LOOK = 'Book a second look';

export const ALREADY_ANSWERED = refusal(
  409,
  'already_answered',
  'This has an answer already. Each can be answered once.',
);
export const NOTHING_TO_ANSWER = refusal(409, 'nothing_to_answer', 'No visitor has raised this.');
export const TOO_LATE_TO_ANSWER = refusal(
  409,
  'too_late_to_answer',
  "This home isn't on the market, so nobody could take a second look.",
);

export const answerInput = object({
  tag: choice(FEEDBACK_TAGS).required(CHOOSE_ONE),
  text: text(MAX_ANSWER_CHARACTERS).required(REQUIRED),
});
export type AnswerInput = InferType<typeof answerInput>;

export const concernAnswer = object({
  tag: reply.oneOf(FEEDBACK_TAGS),
  text: reply.text,
  answeredAt: reply.text,
});
export type ConcernAnswer = InferType<typeof concernAnswer>;

export const heardAnswer = concernAnswer.shape({
  /** For a buyer's agent: those of their clients who raised it. */
  clients: reply.list(object({ id: reply.text, displayName: reply.text })),
});
export type HeardAnswer = InferType<typeof heardAnswer>;
