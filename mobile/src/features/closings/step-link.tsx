import { isUnderWay, type Closing } from '@open-house/contract/closings/closing';
import { describeStep, nameOf, type Step } from '@open-house/contract/closings/step';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { Icon } from '@/ui/icon';
import { ListRow } from '@/ui/list-row';
import { DueBadge } from './due-badge';
import type { ChosenStep } from './step-sheet';
import { useToday } from './use-today';

export interface StepsProps {
  closing: Closing;
  openStep: (step: ChosenStep) => void;
}

export function StepLink({ closing, step, openStep }: StepsProps & { step: Step }): ReactElement {
  const today = useToday(closing.listing);
  return (
    <ListRow
      title={nameOf(step)}
      detail={describeStep(step)}
      badge={
        isUnderWay(closing) && !step.done ? <DueBadge due={step.due} today={today} /> : undefined
      }
      trailing={step.done && <Icon of={CircleCheck} color="action" />}
      onPress={() => openStep(step)}
    />
  );
}
