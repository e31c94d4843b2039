import { CLOSE_WINDOWS, type Question } from '@open-house/contract/buyers/buyer-profile';
import { QUESTION_LABELS } from '@open-house/contract/buyers/question-labels';
import {
  ANSWER_ANYWAY,
  MONEY_AND_TIMING,
  questionsSharedIn,
  whyStateHoldsBack,
} from '@open-house/contract/compliance/held-back';
import type { VNode } from 'preact';
import { ChoiceField, MoreFields, SKIP, TextField } from '../../pages/form';

export const YES_NO = { true: 'Yes', false: 'No' };

export const fieldOf = (question: Question): string => `answers.${question}`;

function fieldFor(question: Question): VNode {
  const asking = { name: fieldOf(question), label: QUESTION_LABELS[question] };
  if (question === 'downPayment') return <TextField {...asking} kind="decimal" />;
  if (question === 'monthsSearching') return <TextField {...asking} kind="whole" />;
  const options = question === 'closeWindow' ? CLOSE_WINDOWS : YES_NO;
  return <ChoiceField {...asking} options={{ ...options, ...SKIP }} />;
}

export function AnswerFields({ state }: { state: string }): VNode {
  const reason = whyStateHoldsBack(state);
  return (
    <>
      {questionsSharedIn(state).map(fieldFor)}
      {reason && (
        <>
          <p class="small">{reason}</p>
          <MoreFields label={ANSWER_ANYWAY} names={MONEY_AND_TIMING.map(fieldOf)}>
            {MONEY_AND_TIMING.map(fieldFor)}
          </MoreFields>
        </>
      )}
    </>
  );
}
