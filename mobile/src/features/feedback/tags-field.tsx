import type { Opinions } from '@open-house/contract/feedback/feedback';
import { FEEDBACK_TAGS, TAG_LABELS } from '@open-house/contract/feedback/tags';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { Chip } from '@/ui/chip';
import { FieldFrame, type FieldProps } from '@/ui/form/field';
import { Row } from '@/ui/layout';

export function TagsField({ form, label }: FieldProps<Opinions>): ReactElement {
  const { field } = useController({ control: form.control, name: 'tags' });
  const chosen = field.value ?? [];
  return (
    <FieldFrame label={label}>
      <Row role="group" aria-label={label} wrap gap={2}>
        {FEEDBACK_TAGS.map((tag) => {
          const others = chosen.filter((other) => other !== tag);
          const isOn = chosen.includes(tag);
          const toggle = (): void => field.onChange(isOn ? others : [...others, tag]);
          return <Chip key={tag} label={TAG_LABELS[tag]} isOn={isOn} onPress={toggle} />;
        })}
      </Row>
    </FieldFrame>
  );
}
