import type { Asked } from '@open-house/contract/door-questions/asking';
import {
  isAskedAnonymously,
  labelOfQuestion,
  type DoorQuestion,
} from '@open-house/contract/door-questions/door-question';
import type { ReactElement } from 'react';
import type { Path } from 'react-hook-form';
import { ChoiceField } from '@/ui/form/choice-field';
import { TextField } from '@/ui/form/text-field';
import type { Form } from '@/ui/form/use-form';

interface QuestionFieldsProps<Values extends Asked> {
  form: Form<Values>;
  questions: DoorQuestion[];
  anonymous: boolean;
}

export function QuestionFields<Values extends Asked>({
  form,
  questions,
  anonymous,
}: QuestionFieldsProps<Values>): ReactElement[] {
  return (anonymous ? questions.filter(isAskedAnonymously) : questions).map((question) => {
    const { id, choices, required } = question;
    const field = { form, name: `asked.${id}` as Path<Values>, label: labelOfQuestion(question) };
    const options = choices.map((choice) => [choice, choice] as const);
    return choices.length > 0 ? (
      <ChoiceField key={id} {...field} options={options} optional={!required} />
    ) : (
      <TextField key={id} {...field} autoComplete="off" autoCorrect={false} />
    );
  });
}
