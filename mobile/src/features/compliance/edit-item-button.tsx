import { complianceApi } from '@open-house/contract/compliance/endpoints';
import type { ItemDetail } from '@open-house/contract/compliance/item';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';
import { useWrite } from '@/api/writes';
import { IconButton } from '@/ui/button';
import { Submit } from '@/ui/form/form-screen';
import { useForm } from '@/ui/form/use-form';
import { Sheet } from '@/ui/sheet';
import { ItemFields } from './item-fields';

const TITLE = 'Edit this item';

function EditItemSheet({ item, onClose }: { item: ItemDetail; onClose: () => void }): ReactElement {
  const editItem = useWrite(complianceApi.editItem);
  const form = useForm({
    schema: complianceApi.editItem.input,
    defaults: { title: item.title, stage: item.stage },
    onSubmit: (changes) => editItem({ disclosureId: item.id, ...changes }).then(onClose),
  });
  return (
    <Sheet title={TITLE} onClose={onClose} footer={<Submit form={form} label="Save" />}>
      <ItemFields form={form} />
    </Sheet>
  );
}

export function EditItemButton({ item }: { item: ItemDetail }): ReactElement {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <IconButton label={TITLE} icon={Pencil} onPress={() => setOpen(true)} />
      {isOpen && <EditItemSheet item={item} onClose={() => setOpen(false)} />}
    </>
  );
}
