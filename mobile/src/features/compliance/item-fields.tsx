import { STAGES, type Stage } from '@open-house/contract/compliance/rule';
import type { ReactElement } from 'react';
import type { Path } from 'react-hook-form';
import { ChoiceField } from '@/ui/form/choice-field';
import { TextField } from '@/ui/form/text-field';
import type { Form } from '@/ui/form/use-form';

const MAIN_STAGES: Stage[] = [
  'first_meeting',
  'before_offer',
  'before_contract',
  'before_closing',
  'at_closing',
];
const STAGE_OPTIONS = MAIN_STAGES.map((stage) => [stage, STAGES[stage]] as const);

export function ItemFields<Values extends { title: string; stage: Stage }>({
  form,
}: {
  form: Form<Values>;
}): ReactElement {
  return (
    <>
      <TextField form={form} name={'title' as Path<Values>} label="Title" />
      <ChoiceField
        form={form}
        name={'stage' as Path<Values>}
        label="When it is due"
        options={STAGE_OPTIONS}
      />
    </>
  );
}
