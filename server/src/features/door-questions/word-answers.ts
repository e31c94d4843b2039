import {
  isAskedAnonymously,
  type DoorAnswer,
  type GivenAnswer,
} from '@open-house/contract/door-questions/door-question';
import { lookUp } from '../../db/look-up';
import type { Context } from '../../services';
import type { DoorQuestionRow } from './tables';

const findQuestion = lookUp((wanted, db) =>
  db.selectFrom('doorQuestions').selectAll().where('id', '=', wanted),
);

/** Those of them that exist, whether or not they are still asked. */
export async function findQuestions(context: Context, ids: string[]): Promise<DoorQuestionRow[]> {
  const found = await Promise.all(ids.map((id) => findQuestion(context, id)));
  return found.filter((question) => question !== undefined);
}

/**
 * Puts each answer beside the words that were asked. One that fits no question is dropped, since
 * refusing it would lose a sign-in that has waited on a phone.
 */
export async function wordAnswers(
  context: Context,
  given: GivenAnswer[],
  anonymous: boolean,
): Promise<DoorAnswer[]> {
  const answers = new Map(given.map(({ questionId, answer }) => [questionId, answer]));
  const questions = await findQuestions(context, [...answers.keys()]);
  return questions.flatMap((question) => {
    const answer = answers.get(question.id);
    if (!answer || (anonymous && !isAskedAnonymously(question))) return [];
    const fits = question.choices.length === 0 || question.choices.includes(answer);
    return fits ? [{ question: question.prompt, answer }] : [];
  });
}
