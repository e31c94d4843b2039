import { UUID } from '@open-house/contract/core/fields';
import {
  isAskedAnonymously,
  labelOfQuestion,
  MOST_DOOR_QUESTIONS,
  type DoorQuestion,
} from '@open-house/contract/door-questions/door-question';
import type { VNode } from 'preact';
import { ChoiceField, SKIP, TextField, type FormValues } from '../../pages/form';
import type { Context } from '../../services';
import { findQuestions } from '../door-questions/word-answers';

/** Those that this form showed. One that has since been dropped or changed is no longer required. */
export async function questionsShownBy(
  context: Context,
  form: FormValues,
): Promise<DoorQuestion[]> {
  const ids = form.questions?.split(' ', MOST_DOOR_QUESTIONS).filter((id) => UUID.test(id)) ?? [];
  const shown = await findQuestions(context, ids);
  return shown.map((each) => ({ ...each, required: each.required && each.position !== null }));
}

function QuestionField({ question }: { question: DoorQuestion }): VNode {
  const { id, choices, required } = question;
  const field = { name: `asked.${id}`, label: labelOfQuestion(question) };
  if (choices.length === 0) return <TextField {...field} />;
  const options = choices.map((choice): [string, string] => [choice, choice]);
  return (
    <ChoiceField {...field} options={required ? options : [...options, ...Object.entries(SKIP)]} />
  );
}

export function QuestionFields({ questions }: { questions: DoorQuestion[] }): VNode {
  return (
    <>
      <input type="hidden" name="questions" value={questions.map(({ id }) => id).join(' ')} />
      {questions.map((question) => (
        <div class={isAskedAnonymously(question) ? undefined : 'if-named'}>
          <QuestionField question={question} />
        </div>
      ))}
    </>
  );
}
