import { array, object, type InferType } from 'yup';
import { id, REQUIRED, text } from '../core/fields';
import { reply } from '../core/reply';

export const MOST_DOOR_QUESTIONS = 5;
export const LONGEST_DOOR_ANSWER = 200;

/** It never changes: an edit makes a new one, so a late answer still finds the words that were asked. */
export const doorQuestion = object({
  id: reply.text,
  prompt: reply.text,
  /** With none, the answer is typed. */
  choices: reply.list(reply.text),
  required: reply.flag,
});
export type DoorQuestion = InferType<typeof doorQuestion>;

/** An agent's own part of the sign-in form. */
export const doorForm = object({ namedFirst: reply.flag, questions: reply.list(doorQuestion) });
export type DoorForm = InferType<typeof doorForm>;

export const USUAL_DOOR_FORM: DoorForm = { namedFirst: false, questions: [] };

export const labelOfQuestion = ({ prompt, required }: DoorQuestion): string =>
  required ? prompt : `${prompt} (optional)`;

/** Typed words could name an anonymous visitor, and nothing may stand in their way. */
export function isAskedAnonymously({
  choices,
  required,
}: Pick<DoorQuestion, 'choices' | 'required'>): boolean {
  return choices.length > 0 && !required;
}

const givenAnswer = object({
  questionId: id.required(REQUIRED),
  answer: text(LONGEST_DOOR_ANSWER),
});
export type GivenAnswer = InferType<typeof givenAnswer>;

export const givenAnswers = array(givenAnswer.required(REQUIRED)).max(
  MOST_DOOR_QUESTIONS,
  `Send at most ${MOST_DOOR_QUESTIONS} answers.`,
);

/** As a visit keeps it. */
export const doorAnswer = object({ question: reply.text, answer: reply.text });
export type DoorAnswer = InferType<typeof doorAnswer>;
