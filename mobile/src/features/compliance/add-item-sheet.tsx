import { complianceApi } from '@open-house/contract/compliance/endpoints';
import { STAGES, type Stage } from '@open-house/contract/compliance/rule';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useWrite } from '@/api/writes';
import { ChoiceField } from '@/ui/form/choice-field';
import { Submit } from '@/ui/form/form-screen';
import { TextField } from '@/ui/form/text-field';
import { useForm } from '@/ui/form/use-form';
import { Sheet } from '@/ui/sheet';

const MAIN_STAGES: Stage[] = [
  'first_meeting',
  'before_offer',
  'before_contract',
  'before_closing',
  'at_closing',
];

export function AddItemSheet({
  listingId,
  onClose,
}: {
  listingId: string;
  onClose: () => void;
}): ReactElement {
  const addItem = useWrite(complianceApi.addItem);
  const form = useForm({
    schema: complianceApi.addItem.input,
    async onSubmit(item) {
      const { id } = await addItem({ listingId, ...item });
      onClose();
      router.push(`/disclosures/${id}`);
    },
  });
  return (
    <Sheet
      title="Add an item"
      onClose={onClose}
      footer={<Submit form={form} label="Add to the checklist" />}
    >
      <TextField form={form} name="title" label="Title" />
      <ChoiceField
        form={form}
        name="stage"
        label="When it is due"
        options={MAIN_STAGES.map((stage) => [stage, STAGES[stage]] as const)}
      />
    </Sheet>
  );
}
