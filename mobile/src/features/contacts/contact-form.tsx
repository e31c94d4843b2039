import { contactInput, splitTags, type ContactInput } from '@open-house/contract/contacts/contact';
import { contactsApi } from '@open-house/contract/contacts/endpoints';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useRead } from '@/api/queries';
import { Chip } from '@/ui/chip';
import { ChipRail } from '@/ui/chip-rail';
import { FieldFrame } from '@/ui/form/field';
import { FormScreen } from '@/ui/form/form-screen';
import { Input, TextField } from '@/ui/form/text-field';
import { useForm, type Form } from '@/ui/form/use-form';

const TAGS_OFFERED = 10;

function TagsField({ form }: { form: Form<ContactInput> }): ReactElement {
  const { field, fieldState } = useController({ control: form.control, name: 'tags' });
  const tags = field.value ?? [];
  const [typed, setTyped] = useState(tags.join(', '));
  const used = useRead(contactsApi.tags, {}).data?.tags ?? [];
  const offered = used.filter((tag) => !tags.includes(tag)).slice(0, TAGS_OFFERED);

  function change(text: string): void {
    setTyped(text);
    field.onChange(splitTags(text));
  }

  return (
    <FieldFrame label="Tags" hint="Put a comma between tags." error={fieldState.error?.message}>
      <Input label="Tags" value={typed} onChangeText={change} isInvalid={fieldState.invalid} />
      {offered.length > 0 && (
        <ChipRail>
          {offered.map((tag) => (
            <Chip
              key={tag}
              role="button"
              icon={Plus}
              label={tag}
              onPress={() => change([...tags, tag].join(', '))}
            />
          ))}
        </ChipRail>
      )}
    </FieldFrame>
  );
}

interface ContactFormProps {
  title: string;
  defaults: ContactInput;
  onSubmit: (details: ContactInput) => Promise<void>;
}

export function ContactForm({ title, ...options }: ContactFormProps): ReactElement {
  const form = useForm({ schema: contactInput, ...options });
  return (
    <FormScreen title={title} form={form} submitLabel="Save contact">
      <TextField form={form} name="name" kind="words" label="Name" next="phone" />
      <TextField
        form={form}
        name="phone"
        kind="phone"
        autoComplete="off"
        label="Phone"
        next="email"
      />
      <TextField form={form} name="email" kind="email" autoComplete="off" label="Email" />
      <TagsField form={form} />
      <TextField
        form={form}
        name="notes"
        kind="paragraph"
        label="Notes"
        hint="Only you can read these."
      />
    </FormScreen>
  );
}
