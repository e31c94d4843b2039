import { valuesOf } from '@open-house/contract/core/words';
import { textingApi, type RunPlan } from '@open-house/contract/texting/endpoints';
import {
  PLACEHOLDERS,
  STANDARD_MESSAGES,
  TEMPLATES,
  type Placeholder,
  type TemplateKind,
} from '@open-house/contract/texting/message';
import type { Recipient, TextSubject } from '@open-house/contract/texting/run';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useWrite } from '@/api/writes';
import { Button } from '@/ui/button';
import { Chip } from '@/ui/chip';
import { ChipRail } from '@/ui/chip-rail';
import { Choices } from '@/ui/form/choice-field';
import { FieldFrame } from '@/ui/form/field';
import { TextField } from '@/ui/form/text-field';
import type { Form } from '@/ui/form/use-form';
import { Column, Row } from '@/ui/layout';
import { space } from '@/ui/theme';
import { toast } from '@/ui/toast';
import { MessagePreview } from './message-preview';

interface MessageFieldsProps {
  form: Form<RunPlan>;
  subject: TextSubject;
  previewFor?: Recipient;
}

export function MessageFields({
  form,
  subject: { templates, facts },
  previewFor,
}: MessageFieldsProps): ReactElement {
  const saveTemplate = useWrite(textingApi.saveTemplate);
  const [kind, message] = useWatch({ control: form.control, name: ['kind', 'message'] });
  const [drafts, setDrafts] = useState<Partial<Record<TemplateKind, string>>>({});
  const [caret, setCaret] = useState(Infinity);
  const savedAs = (wanted: TemplateKind): string =>
    templates.find((template) => template.kind === wanted)?.message ?? STANDARD_MESSAGES[wanted];
  const isEdited = message.trim() !== savedAs(kind);
  const offered = valuesOf(PLACEHOLDERS).filter(
    (name) => name === 'firstName' || name === 'eventTime' || facts[name],
  );

  function write(words: string, place = Infinity): void {
    form.setValue('message', words, { shouldDirty: true, shouldValidate: true });
    setCaret(place);
  }

  function switchTo(next: TemplateKind): void {
    if (next === kind) return;
    setDrafts({ ...drafts, [kind]: message });
    form.setValue('kind', next);
    write(drafts[next] ?? savedAs(next));
  }

  function insert(name: Placeholder): void {
    const before = `${message.slice(0, caret).replace(/\S$/, '$& ')}{${name}}`;
    write(before + message.slice(caret), before.length);
  }

  async function save(): Promise<void> {
    if (!(await form.trigger('message'))) return;
    await saveTemplate({ kind, message });
    // Or leaving would warn that it is not saved.
    if (form.getValues('message') === message)
      form.resetField('message', { defaultValue: message });
    toast.success('Template saved.');
  }

  return (
    <>
      {templates.length > 1 && (
        <FieldFrame label="Template">
          <Choices<TemplateKind>
            label="Template"
            options={templates.map(
              (template) => [template.kind, TEMPLATES[template.kind]] as const,
            )}
            value={kind}
            onChange={switchTo}
          />
        </FieldFrame>
      )}
      <Column gap={2}>
        <TextField
          form={form}
          name="message"
          kind="paragraph"
          label="Message"
          style={{ minHeight: space(32) }}
          onSelectionChange={({ nativeEvent }) => setCaret(nativeEvent.selection.end)}
        />
        <ChipRail>
          {offered.map((name) => (
            <Chip
              key={name}
              role="button"
              icon={Plus}
              label={PLACEHOLDERS[name]}
              onPress={() => insert(name)}
            />
          ))}
        </ChipRail>
        <Row wrap gap={0}>
          {isEdited && <Button kind="quiet" compact label="Save as my template" onPress={save} />}
          {message !== STANDARD_MESSAGES[kind] && (
            <Button
              kind="quiet"
              compact
              label="Use the original"
              onPress={() => write(STANDARD_MESSAGES[kind])}
            />
          )}
        </Row>
      </Column>
      {message.trim() !== '' && (
        <MessagePreview message={message} facts={facts} person={previewFor} />
      )}
    </>
  );
}
