import { favoritesApi } from '@open-house/contract/favorites/endpoints';
import type { ReactElement } from 'react';
import { useWrite } from '@/api/writes';
import { Button } from '@/ui/button';
import { Submit } from '@/ui/form/form-screen';
import { TextField } from '@/ui/form/text-field';
import { useForm } from '@/ui/form/use-form';
import { Sheet } from '@/ui/sheet';

interface NoteSheetProps {
  listingId: string;
  note: string | null;
  onClose: () => void;
}

export function NoteSheet({ listingId, note, onClose }: NoteSheetProps): ReactElement {
  const saveNote = useWrite(favoritesApi.saveNote);
  const form = useForm({
    schema: favoritesApi.saveNote.input,
    defaults: { note },
    onSubmit: (values) => saveNote({ listingId, ...values }).then(onClose),
  });
  // A stray tap beside the sheet must not lose what was typed.
  const keepAndClose = (): void =>
    form.getValues('note') === note ? onClose() : void form.submit();
  return (
    <Sheet
      title="Private note"
      onClose={keepAndClose}
      footer={
        <Submit
          form={form}
          label="Save note"
          beside={<Button grow kind="secondary" label="Discard" onPress={onClose} />}
        />
      }
    >
      <TextField
        form={form}
        name="note"
        kind="paragraph"
        label="Note"
        hint="Only you and an agent you link to can read this."
        autoFocus
      />
    </Sheet>
  );
}
