import { isUnderWay, type Closing } from '@open-house/contract/closings/closing';
import { closingsApi } from '@open-house/contract/closings/endpoints';
import {
  describeStep,
  DUE_SOON_DAYS,
  isOverdue,
  isSetByHand,
  mayTick,
  nameOf,
  type Step,
  type StepKind,
} from '@open-house/contract/closings/step';
import { roleOf, ROLES } from '@open-house/contract/closings/roles';
import { addDays } from '@open-house/contract/core/days';
import { countOf, dotted } from '@open-house/contract/core/words';
import { router } from 'expo-router';
import Banknote from 'lucide-react-native/icons/banknote';
import Calendar from 'lucide-react-native/icons/calendar';
import Check from 'lucide-react-native/icons/check';
import KeyRound from 'lucide-react-native/icons/key-round';
import Landmark from 'lucide-react-native/icons/landmark';
import Lock from 'lucide-react-native/icons/lock';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check-big';
import type { ReactElement } from 'react';
import { useOptimisticValue } from '@/api/use-optimistic-value';
import { useWrite } from '@/api/writes';
import { useClosingFiles } from '@/features/closing-files/use-closing-files';
import { Badge } from '@/ui/badge';
import { IconButton } from '@/ui/button';
import type { IconType } from '@/ui/icon';
import { Column, Row } from '@/ui/layout';
import { Tappable } from '@/ui/tappable';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { TimelineStep } from '@/ui/timeline';
import type { Action } from '@/ui/use-action';
import { DueBadge } from './due-badge';
import { useFinishClosing } from './use-finish-closing';
import { useToday } from './use-today';

const ICONS: Record<StepKind, IconType> = {
  step: Calendar,
  deposit: Banknote,
  loan_estimate: Landmark,
  closing_disclosure: Landmark,
  closing: KeyRound,
};

interface StepRowProps {
  closing: Closing;
  step: Step;
  onOpen: Action;
}

function useTick(closing: Closing, step: Step): { done: boolean; tick: Action } {
  const { id: milestoneId, closingId, kind } = step;
  const tickStep = useWrite(closingsApi.tickStep);
  const finishClosing = useFinishClosing(closing);
  const [done, setDone] = useOptimisticValue(step.done, (isDone) =>
    tickStep({ closingId, milestoneId, done: isDone }),
  );

  function tick(): unknown {
    if (kind === 'closing') return finishClosing();
    // The mortgage clock needs the day and the manner, not just a tick.
    if (!isSetByHand(kind)) return router.push(`/closings/${closingId}/mortgage?sent=${kind}`);
    return setDone(!done);
  }
  return { done, tick };
}

export function StepRow({ closing, step, onOpen }: StepRowProps): ReactElement {
  const { kind, title, due, owner } = step;
  const { done, tick } = useTick(closing, step);
  const today = useToday(closing.listing);
  const files = useClosingFiles(closing.id, step.id);
  const isPending = isUnderWay(closing) && !done;
  const isLate = isPending && isOverdue(step, today);
  const words = (
    <>
      <Text bold color={isLate ? 'danger' : 'text'}>
        {nameOf(step)}
      </Text>
      <Row wrap gap={2} style={{ rowGap: space(1) }}>
        <Text size="small" color={isLate ? 'danger' : 'muted'}>
          {dotted(
            describeStep({ ...step, done }),
            owner === roleOf(closing) ? 'You' : ROLES[owner],
            files.length > 0 && countOf(files.length, 'file').replace(' ', '\u00a0'),
          )}
        </Text>
        {isPending && due <= addDays(today, DUE_SOON_DAYS) && <DueBadge due={due} today={today} />}
        {step.privateTo && <Badge icon={Lock} label="Your side only" />}
      </Row>
    </>
  );
  const waitingTone = isLate ? 'danger' : 'neutral';
  return (
    <TimelineStep
      icon={done ? Check : ICONS[kind]}
      tone={done ? 'positive' : waitingTone}
      isLast={step === closing.milestones.at(-1)}
    >
      <Row role="group" aria-label={title} align="flex-start" gap={1}>
        <Column gap={0} grow>
          <Tappable onPress={onOpen}>{words}</Tappable>
        </Column>
        {closing.status === 'open' && mayTick(closing, step) && (
          <IconButton
            role="checkbox"
            aria-checked={done}
            label={title}
            icon={done ? SquareCheck : Square}
            color={done ? 'action' : 'outline'}
            onPress={tick}
          />
        )}
      </Row>
    </TimelineStep>
  );
}
