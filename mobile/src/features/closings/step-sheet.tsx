import { closingsApi } from '@open-house/contract/closings/endpoints';
import {
  isSetByHand,
  stepInput,
  type Milestone,
  type StepInput,
} from '@open-house/contract/closings/milestone';
import { dayInWords } from '@open-house/contract/core/days';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';
import { useWrite } from '@/api/writes';
import { Button } from '@/ui/button';
import { useConfirm } from '@/ui/confirm';
import { DayField } from '@/ui/form/date-field';
import { Submit } from '@/ui/form/form-screen';
import { TextField } from '@/ui/form/text-field';
import { useForm } from '@/ui/form/use-form';
import { ListRow, RowGroup } from '@/ui/list-row';
import { Sheet } from '@/ui/sheet';
import { useScreenRouter } from '@/ui/use-screen-router';
import { AnchorField } from './anchor-field';

/** Where the date of each step that the agent does not set is changed. */
const DATE_SOURCES = {
  closing: { screen: 'move', title: 'Move the closing date' },
  closing_disclosure: { screen: 'move', title: 'Follows the closing date' },
  loan_estimate: { screen: 'mortgage', title: 'Follows the loan application' },
} as const;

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
  const { push } = useScreenRouter();
  const source = step && !isSetByHand(step.kind) && DATE_SOURCES[step.kind];

  async function save({ title, due, followsClosing, followsAcceptance }: StepInput): Promise<void> {
    const timing = { due, followsClosing, followsAcceptance };
    await (step
      ? editStep({ closingId, milestoneId: step.id, title, ...(!source && timing) })
      : addStep({ closingId, title, ...timing }));
    onClose();
  }
  const form = useForm({ schema: stepInput, defaults: step, onSubmit: save });

  async function changeDate(screen: 'move' | 'mortgage'): Promise<void> {
    const open = (): void =>
      push(screen === 'move' ? `/closings/${closingId}/move` : `/closings/${closingId}/mortgage`);
    // A name that was typed is saved on the way.
    if (form.getValues('title') !== step?.title)
      return form.handleSubmit((input) => save(input).then(open))();
    onClose();
    open();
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

  return (
    <Sheet
      title={step ? 'Edit step' : 'Add a step'}
      onClose={onClose}
      footer={
        <>
          <Submit form={form} label="Save step" />
          {step && !source && (
            <Button kind="quiet" label="Remove step" onPress={() => remove(step)} />
          )}
        </>
      }
    >
      <TextField form={form} name="title" label="Step" autoFocus={!step} />
      {source ? (
        <RowGroup>
          <ListRow
            icon={CalendarClock}
            title={source.title}
            detail={`Due ${dayInWords(step.due)}`}
            onPress={() => changeDate(source.screen)}
          />
        </RowGroup>
      ) : (
        <>
          <DayField form={form} name="due" label="Due date" />
          <AnchorField form={form} />
        </>
      )}
    </Sheet>
  );
}
