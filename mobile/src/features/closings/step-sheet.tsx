import type { Closing } from '@open-house/contract/closings/closing';
import {
  describeStep,
  mayEdit,
  mayTick,
  nameOf,
  WIRE_WARNING,
  type Step,
} from '@open-house/contract/closings/step';
import { ROLES } from '@open-house/contract/closings/roles';
import { dotted } from '@open-house/contract/core/words';
import type { ReactElement } from 'react';
import { StepFiles } from '@/features/closing-files/step-files';
import { Notice } from '@/ui/notice';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { DoneSwitch } from './done-switch';
import { EditStepSheet } from './edit-step-sheet';

/** A step, or the kind of a new one. */
export type ChosenStep = Step | 'step' | 'deposit';

interface StepSheetProps {
  closing: Closing;
  chosen: ChosenStep;
  onClose: () => void;
}

export function StepSheet({ chosen, ...props }: StepSheetProps): ReactElement {
  const { closing, onClose } = props;
  if (typeof chosen === 'string') return <EditStepSheet {...props} kind={chosen} />;
  const step = closing.milestones.find(({ id }) => id === chosen.id) ?? chosen;
  const isOpen = closing.status === 'open';
  if (isOpen && mayEdit(closing, step))
    return <EditStepSheet {...props} kind={step.kind} step={step} />;
  return (
    <Sheet title={nameOf(step)} onClose={onClose}>
      <Text color="muted">{dotted(describeStep(step), ROLES[step.owner])}</Text>
      {isOpen && step.kind === 'deposit' && !step.done && (
        <Notice tone="warning" text={WIRE_WARNING} />
      )}
      {isOpen && mayTick(closing, step) && <DoneSwitch closing={closing} step={step} />}
      <StepFiles closing={closing} milestoneId={step.id} />
    </Sheet>
  );
}
