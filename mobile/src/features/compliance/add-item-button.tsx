import { complianceApi } from '@open-house/contract/compliance/endpoints';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useWrite } from '@/api/writes';
import { FormButton } from '@/ui/form/form-button';
import { useScreenRouter } from '@/ui/use-screen-router';
import { ItemFields } from './item-fields';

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
      {(form) => <ItemFields form={form} />}
    </FormButton>
  );
}
