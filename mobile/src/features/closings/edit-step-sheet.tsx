import type { Closing } from '@open-house/contract/closings/closing';
import { closingsApi } from '@open-house/contract/closings/endpoints';
import {
  depositInput,
  isSetByHand,
  stepInput,
  type Step,
  type StepKind,
  type StepInput,
} from '@open-house/contract/closings/step';
import { roleOf } from '@open-house/contract/closings/roles';
import { dayInWords } from '@open-house/contract/core/days';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';
import { useWrite } from '@/api/writes';
import { StepFiles } from '@/features/closing-files/step-files';
import { Button } from '@/ui/button';
import { useConfirm } from '@/ui/confirm';
import { Submit } from '@/ui/form/form-screen';
import { useForm } from '@/ui/form/use-form';
import { ListRow, RowGroup } from '@/ui/list-row';
import { Sheet } from '@/ui/sheet';
import { useScreenRouter } from '@/ui/use-screen-router';
import { DoneSwitch } from './done-switch';
import { StepFields } from './step-fields';

/** Where the date of each step that the agent does not set is changed. */
const DATE_SOURCES = {
  closing: { screen: 'move', title: 'Move the closing date' },
  closing_disclosure: { screen: 'move', title: 'Follows the closing date' },
  loan_estimate: { screen: 'mortgage', title: 'Follows the loan application' },
} as const;

interface EditStepProps {
  closing: Closing;
  kind: StepKind;
  /** Without one, the sheet adds a step. */
  step?: Step;
  onClose: () => void;
}

export function EditStepSheet({ closing, kind, step, onClose }: EditStepProps): ReactElement {
  const closingId = closing.id;
  const addStep = useWrite(closingsApi.addStep);
  const editStep = useWrite(closingsApi.editStep);
  const removeStep = useWrite(closingsApi.removeStep);
  const confirm = useConfirm();
  const { push } = useScreenRouter();
  const source = !isSetByHand(kind) && DATE_SOURCES[kind];
  const noun = kind === 'deposit' ? 'deposit' : 'step';

  async function save(input: StepInput): Promise<void> {
    await (step
      ? editStep({ ...input, closingId, milestoneId: step.id, due: source ? null : input.due })
      : addStep({ ...input, closingId }));
    onClose();
  }
  const blank = kind === 'deposit' ? { title: 'Deposit' } : { owner: roleOf(closing) };
  const form = useForm<StepInput>({
    schema: kind === 'deposit' && !step ? depositInput : stepInput,
    defaults: step
      ? stepInput.cast({ ...step, isPrivate: step.privateTo !== null }, { stripUnknown: true })
      : blank,
    onSubmit: save,
  });

  async function changeDate(screen: 'move' | 'mortgage'): Promise<void> {
    const open = (): void =>
      push(screen === 'move' ? `/closings/${closingId}/move` : `/closings/${closingId}/mortgage`);
    // What was typed is saved on the way.
    await form.handleSubmit((input) => save(input).then(open))();
  }

  async function remove({ id: milestoneId, title }: Step): Promise<void> {
    onClose();
    const question = {
      title: `Remove this ${noun}?`,
      message: `"${title}" leaves everyone's timeline. Its files stay.`,
      action: 'Remove',
    };
    if (await confirm(question)) await removeStep({ closingId, milestoneId });
  }

  return (
    <Sheet
      title={step ? `Edit ${noun}` : `Add a ${noun}`}
      onClose={onClose}
      footer={
        <Submit
          form={form}
          label={`Save ${noun}`}
          beside={
            step && !source ? (
              <Button grow kind="quiet" label={`Remove ${noun}`} onPress={() => remove(step)} />
            ) : undefined
          }
        />
      }
    >
      {step?.kind === 'deposit' && (
        <DoneSwitch
          step={step}
          onSaved={(doneOn) => form.setValue('doneOn', doneOn)}
          closing={closing}
        />
      )}
      <StepFields
        form={form}
        closing={closing}
        kind={kind}
        done={step?.done ?? false}
        dateSource={
          step &&
          source && (
            <RowGroup>
              <ListRow
                icon={CalendarClock}
                title={source.title}
                detail={`Due ${dayInWords(step.due)}`}
                onPress={() => changeDate(source.screen)}
              />
            </RowGroup>
          )
        }
      />
      {step && <StepFiles closing={closing} milestoneId={step.id} />}
    </Sheet>
  );
}
