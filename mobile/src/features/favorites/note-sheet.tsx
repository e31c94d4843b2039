import type { Input } from '@open-house/contract/core/endpoint';
import { listOf } from '@open-house/contract/core/words';
import { favoritesApi } from '@open-house/contract/favorites/endpoints';
import type { ReactElement } from 'react';
import { useUser } from '@/api/session';
import { useHousemateNames } from '@/features/households/use-housemates';
import { Button } from '@/ui/button';
import { CheckboxField } from '@/ui/form/choice-field';
import { Submit } from '@/ui/form/form-screen';
import { TextField } from '@/ui/form/text-field';
import { useForm } from '@/ui/form/use-form';
import { Sheet } from '@/ui/sheet';

interface NoteSheetProps {
  note: string | null;
  /** It is from before someone in the household joined. */
  isWithheld: boolean;
  onSave: (values: Input<typeof favoritesApi.saveNote>) => Promise<void>;
  onClose: () => void;
}

export function NoteSheet({ note, isWithheld, onSave, onClose }: NoteSheetProps): ReactElement {
  const housemateNames = useHousemateNames();
  const sharedWith = isWithheld ? [] : housemateNames;
  const others = useUser().role === 'agent' ? [] : [...sharedWith, 'an agent you link to'];
  const form = useForm({
    schema: favoritesApi.saveNote.input,
    defaults: { note },
    onSubmit: (values) => onSave(values).then(onClose),
  });
  // A stray tap beside the sheet must not lose what was typed.
  const keepAndClose = (): void =>
    form.getValues('note') === note && !form.getValues('share') ? onClose() : void form.submit();
  return (
    <Sheet
      title={sharedWith.length > 0 ? 'Shared note' : 'Private note'}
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
        hint={
          isWithheld
            ? 'Whoever joined your household since you wrote this cannot read it.'
            : `Only ${listOf(['you', ...others])} can read this.`
        }
        autoFocus
      />
      {isWithheld && (
        <CheckboxField form={form} name="share" label={`Share it with ${listOf(housemateNames)}`} />
      )}
    </Sheet>
  );
}
