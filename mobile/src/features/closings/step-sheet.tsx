import { closingsApi } from '@open-house/contract/closings/endpoints';
import { stepInput, type Milestone, type StepInput } from '@open-house/contract/closings/milestone';
import type { ReactElement } from 'react';
import { useWrite } from '@/api/writes';
import { Button } from '@/ui/button';
import { useConfirm } from '@/ui/confirm';
import { CheckboxField } from '@/ui/form/choice-field';
import { DayField } from '@/ui/form/date-field';
import { Submit } from '@/ui/form/form-screen';
import { TextField } from '@/ui/form/text-field';
import { useForm } from '@/ui/form/use-form';
import { Sheet } from '@/ui/sheet';

interface StepSheetProps {
  closingId: string;
  /** Without one, the sheet adds a step. */
  step?: Milestone;
  onClose: () => void;
}

export function StepSheet({ closingId, step, onClose }: StepSheetProps): ReactElement {
  const addStep = useWrite(closingsApi.addStep);
  const editStep = useWrite(closingsApi.editStep);
  const removeStep = useWrite(closingsApi.removeStep);
  const confirm = useConfirm();

  async function save(input: StepInput): Promise<void> {
    await (step
      ? editStep({ ...input, closingId, milestoneId: step.id })
      : addStep({ ...input, closingId }));
    onClose();
  }

  async function remove({ id: milestoneId, title }: Milestone): Promise<void> {
    onClose();
    const question = {
      title: 'Remove this step?',
      message: `"${title}" leaves everyone's timeline.`,
      action: 'Remove',
    };
    if (await confirm(question)) await removeStep({ closingId, milestoneId });
  }

  const form = useForm({ schema: stepInput, defaults: step, onSubmit: save });
  return (
    <Sheet
      title={step ? 'Edit step' : 'Add a step'}
      onClose={onClose}
      footer={
        <>
          <Submit form={form} label="Save step" />
          {step && <Button kind="quiet" label="Remove step" onPress={() => remove(step)} />}
        </>
      }
    >
      <TextField form={form} name="title" label="Step" />
      <DayField form={form} name="due" label="Due date" />
      <CheckboxField form={form} name="followsClosing" label="Moves with the closing date" />
    </Sheet>
  );
}
