import type { StepInput } from '@open-house/contract/closings/step';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Choices } from '@/ui/form/choice-field';
import { FieldFrame } from '@/ui/form/field';
import type { Form } from '@/ui/form/use-form';

const LABEL = 'It moves with';
const ANCHORS = { none: 'Nothing', acceptance: 'Acceptance', closing: 'Closing' };

export function AnchorField({ form }: { form: Form<StepInput> }): ReactElement {
  const { followsClosing, followsAcceptance } = useWatch({ control: form.control });

  function choose(anchor: keyof typeof ANCHORS): void {
    form.setValue('followsAcceptance', anchor === 'acceptance', { shouldDirty: true });
    form.setValue('followsClosing', anchor === 'closing', { shouldDirty: true });
  }
  return (
    <FieldFrame label={LABEL}>
      <Choices<keyof typeof ANCHORS>
        label={LABEL}
        options={ANCHORS}
        value={(followsClosing && 'closing') || (followsAcceptance && 'acceptance') || 'none'}
        onChange={choose}
      />
    </FieldFrame>
  );
}
