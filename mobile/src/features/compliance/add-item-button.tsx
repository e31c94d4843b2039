import { complianceApi } from '@open-house/contract/compliance/endpoints';
import { STAGES, type Stage } from '@open-house/contract/compliance/rule';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useWrite } from '@/api/writes';
import { ChoiceField } from '@/ui/form/choice-field';
import { FormButton } from '@/ui/form/form-button';
import { TextField } from '@/ui/form/text-field';
import { useScreenRouter } from '@/ui/use-screen-router';

const MAIN_STAGES: Stage[] = [
  'first_meeting',
  'before_offer',
  'before_contract',
  'before_closing',
  'at_closing',
];
const STAGE_OPTIONS = MAIN_STAGES.map((stage) => [stage, STAGES[stage]] as const);

export function AddItemButton({ listingId }: { listingId: string }): ReactElement {
  const addItem = useWrite(complianceApi.addItem);
  const { push } = useScreenRouter();
  return (
    <FormButton
      icon={Plus}
      label="Add an item"
      title="Add an item"
      submitLabel="Add to the checklist"
      schema={complianceApi.addItem.input}
      onSubmit={(item) =>
        addItem({ listingId, ...item }).then(({ id }) => push(`/disclosures/${id}`))
      }
    >
      {(form) => (
        <>
          <TextField form={form} name="title" label="Title" />
          <ChoiceField form={form} name="stage" label="When it is due" options={STAGE_OPTIONS} />
        </>
      )}
    </FormButton>
  );
}
