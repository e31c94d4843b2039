import {
  isAskedAnonymously,
  type DoorAnswer,
  type GivenAnswer,
} from '@open-house/contract/door-questions/door-question';
import { lookUp } from '../../db/look-up';
import type { Context } from '../../services';

const findQuestion = lookUp((wanted, db) =>
  db.selectFrom('doorQuestions').selectAll().where('id', '=', wanted),
);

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
  const questions = await Promise.all([...answers.keys()].map((id) => findQuestion(context, id)));
  return questions.flatMap((question) => {
    const answer = question && answers.get(question.id);
    if (!answer || (anonymous && !isAskedAnonymously(question))) return [];
    const fits = question.choices.length === 0 || question.choices.includes(answer);
    return fits ? [{ question: question.prompt, answer }] : [];
  });
}
