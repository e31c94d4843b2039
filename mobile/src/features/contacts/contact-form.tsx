import {
  contactInput,
  splitAddresses,
  splitTags,
  type ContactInput,
} from '@open-house/contract/contacts/contact';
import { contactsApi } from '@open-house/contract/contacts/endpoints';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useRead } from '@/api/queries';
import { Button } from '@/ui/button';
import { Chip } from '@/ui/chip';
import { ChipRail } from '@/ui/chip-rail';
import { FieldFrame } from '@/ui/form/field';
import { FormScreen } from '@/ui/form/form-screen';
import { Input, TextField } from '@/ui/form/text-field';
import { useForm, type Form } from '@/ui/form/use-form';
import { Column, Row } from '@/ui/layout';
import { space } from '@/ui/theme';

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

interface LinesFieldProps {
  form: Form<ContactInput>;
  name: 'otherPhones' | 'otherEmails';
  label: string;
  addLabel: string;
}

function LinesField({ form, name, label, addLabel }: LinesFieldProps): ReactElement {
  const { field, fieldState } = useController({ control: form.control, name });
  const [typed, setTyped] = useState(field.value?.join('\n') || null);

  function change(text: string): void {
    setTyped(text);
    field.onChange(splitAddresses(text));
  }

  if (typed === null)
    return (
      <Row>
        <Button kind="quiet" compact icon={Plus} label={addLabel} onPress={() => setTyped('')} />
      </Row>
    );
  return (
    <FieldFrame label={label} hint="One on each line." error={fieldState.error?.message}>
      <Input
        label={label}
        kind="paragraph"
        autoCapitalize="none"
        autoCorrect={false}
        value={typed}
        onChangeText={change}
        isInvalid={fieldState.invalid}
      />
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
      <Row align="flex-start">
        <Column grow>
          <TextField
            form={form}
            name="phone"
            kind="phone"
            autoComplete="off"
            label="Phone"
            next="email"
          />
        </Column>
        <Column style={{ width: space(22) }}>
          <TextField form={form} name="extension" kind="whole" label="Ext." next="email" />
        </Column>
      </Row>
      <LinesField form={form} name="otherPhones" label="Other numbers" addLabel="Add a number" />
      <TextField form={form} name="email" kind="email" autoComplete="off" label="Email" />
      <LinesField form={form} name="otherEmails" label="Other addresses" addLabel="Add an email" />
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
