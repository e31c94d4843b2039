// How a form asks an agent's questions: the door page, the kiosk and the app alike.
import {
  mixed,
  object,
  type AnyObjectSchema,
  type InferType,
  type ISchema,
  type Schema,
} from 'yup';
import { CHOOSE_ONE, REQUIRED, text } from '../core/fields';
import {
  isAskedAnonymously,
  LONGEST_DOOR_ANSWER,
  type DoorQuestion,
  type GivenAnswer,
} from './door-question';

/** A form's answers, by the question's id. */
export interface Asked {
  asked?: Record<string, string | null | undefined>;
}

const answer = text(LONGEST_DOOR_ANSWER);

/** Adds `asked` to a sign-in's schema. A host who copies a paper sheet does not `insist`. */
export function withQuestions<S extends AnyObjectSchema>(
  signIn: S,
  questions: DoorQuestion[],
  { insist = true } = {},
): Schema<InferType<S> & Asked> {
  if (questions.length === 0) return signIn;
  function fieldOf(question: DoorQuestion, anonymous: unknown): ISchema<unknown> {
    if (anonymous && !isAskedAnonymously(question)) return mixed().strip();
    const missing = question.choices.length > 0 ? CHOOSE_ONE : REQUIRED;
    return insist && question.required ? answer.required(missing) : answer;
  }
  return signIn.shape({
    asked: object().when('anonymous', ([anonymous]) =>
      object(Object.fromEntries(questions.map((each) => [each.id, fieldOf(each, anonymous)]))),
    ),
  });
}

/** From a form's values to a check-in's input. */
export function withDoorAnswers<Values extends Asked>({
  asked = {},
  ...signIn
}: Values): Omit<Values, 'asked'> & { doorAnswers: GivenAnswer[] } {
  const doorAnswers = Object.entries(asked).flatMap(([questionId, given]) =>
    given ? [{ questionId, answer: given }] : [],
  );
  return { ...signIn, doorAnswers };
}
