import { CLOSE_WINDOWS, type Question } from '@open-house/contract/buyers/buyer-profile';
import { QUESTION_LABELS } from '@open-house/contract/buyers/question-labels';
import type { ReactElement } from 'react';
import type { FieldValues, Path } from 'react-hook-form';
import { ChoiceField, YES_NO } from '@/ui/form/choice-field';
import type { FieldProps } from '@/ui/form/field';
import { TextField } from '@/ui/form/text-field';
import type { Form } from '@/ui/form/use-form';

interface AnswerFieldsProps<Values extends FieldValues> {
  form: Form<Values>;
  /** Where the answers sit in the form, such as "answers.". */
  prefix?: string;
  withoutMoneyAndTiming?: boolean;
}

export function AnswerFields<Values extends FieldValues>({
  form,
  prefix = '',
  withoutMoneyAndTiming,
}: AnswerFieldsProps<Values>): ReactElement {
  const asking = (question: Question): FieldProps<Values> => ({
    form,
    name: (prefix + question) as Path<Values>,
    label: QUESTION_LABELS[question],
  });
  return (
    <>
      <ChoiceField {...asking('firstTime')} options={YES_NO} optional />
      {!withoutMoneyAndTiming && (
        <>
          <ChoiceField {...asking('preapproved')} options={YES_NO} optional />
          <TextField {...asking('downPayment')} kind="money" placeholder="$" autoComplete="off" />
          <TextField {...asking('monthsSearching')} kind="whole" autoComplete="off" />
          <ChoiceField {...asking('closeWindow')} options={CLOSE_WINDOWS} optional />
        </>
      )}
    </>
  );
}
