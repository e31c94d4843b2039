import type { Closing } from '@open-house/contract/closings/closing';
import type { Step, StepInput } from '@open-house/contract/closings/step';
import { ROLES, sideOf, SIDES } from '@open-house/contract/closings/roles';
import { valuesOf } from '@open-house/contract/core/words';
import type { ReactElement, ReactNode } from 'react';
import { CheckboxField, ChoiceField } from '@/ui/form/choice-field';
import { DayField, TimeField } from '@/ui/form/date-field';
import { TextField } from '@/ui/form/text-field';
import type { Form } from '@/ui/form/use-form';
import { AnchorField } from './anchor-field';

interface StepFieldsProps extends Pick<Step, 'kind' | 'done'> {
  form: Form<StepInput>;
  closing: Closing;
  /** In place of the date, for a step whose date is set elsewhere. */
  dateSource?: ReactNode;
}

export function StepFields({
  form,
  closing,
  kind,
  done,
  dateSource,
}: StepFieldsProps): ReactElement {
  const side = sideOf(closing.yourRole);
  const owners = valuesOf(ROLES).filter((role) => closing.mayKeep || sideOf(role) === side);
  return (
    <>
      <TextField
        form={form}
        name="title"
        label="Step"
        autoFocus={!form.formState.defaultValues?.title}
      />
      {kind === 'deposit' && (
        <TextField form={form} name="amount" kind="money" label="Amount" placeholder="$" />
      )}
      {kind === 'deposit' && done && <DayField form={form} name="doneOn" label="Received on" />}
      {dateSource || <DayField form={form} name="due" label="Due date" />}
      {kind !== 'deposit' && (
        <>
          <TimeField optional form={form} name="time" label="Time (optional)" />
          <ChoiceField
            form={form}
            name="owner"
            label="Whose it is"
            options={owners.map((role) => [role, ROLES[role]] as const)}
          />
        </>
      )}
      {!dateSource && <AnchorField form={form} />}
      {kind === 'step' && closing.mayKeep && (
        <CheckboxField form={form} name="isPrivate" label={`Only the ${SIDES[side]} sees it`} />
      )}
    </>
  );
}
