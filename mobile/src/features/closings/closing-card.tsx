import {
  headlineOf,
  isUnderWay,
  yourSteps,
  type Closing,
} from '@open-house/contract/closings/closing';
import { isOverdue } from '@open-house/contract/closings/step';
import type { Day } from '@open-house/contract/core/days';
import { formatMoney } from '@open-house/contract/core/money';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Handshake from 'lucide-react-native/icons/handshake';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactElement } from 'react';
import { HomeHeading } from '@/features/listings/home-heading';
import { Badge } from '@/ui/badge';
import { Card } from '@/ui/card';
import { IconLine } from '@/ui/icon-line';
import { Column, Row } from '@/ui/layout';
import { ProgressBar } from '@/ui/progress-bar';
import { Text } from '@/ui/text';
import type { Action } from '@/ui/use-action';
import { useToday } from './use-today';

function Progress({ closing, today }: { closing: Closing; today: Day }): ReactElement {
  const { milestones } = closing;
  const done = milestones.filter((step) => step.done).length;
  const overdue = milestones.filter((step) => isOverdue(step, today)).length;
  return (
    <Column gap={2}>
      <ProgressBar label="Steps done" share={done / milestones.length} />
      <Row wrap justify="space-between" gap={2}>
        <Text size="small" color="muted">
          {done} of {milestones.length} steps done
        </Text>
        {overdue > 0 && <Badge tone="danger" icon={CircleAlert} label={`${overdue} overdue`} />}
      </Row>
    </Column>
  );
}

interface ClosingCardProps {
  closing: Closing;
  /** In a list, where the card also names the next step. */
  onPress?: Action;
}

export function ClosingCard({ closing, onPress }: ClosingCardProps): ReactElement {
  const { listing, milestones, price, buyerName, yourRole } = closing;
  const today = useToday(listing);
  const [lead, headline] = headlineOf(closing, today);
  const [yours] = yourSteps(closing);
  const next = onPress && isUnderWay(closing) && (yours ?? milestones.find(({ done }) => !done));
  return (
    <Card onPress={onPress}>
      <HomeHeading home={listing} />
      <Column gap={0}>
        <Text size="small" color="muted">
          {lead}
        </Text>
        <Text size="display">{headline}</Text>
      </Column>
      {isUnderWay(closing) && <Progress closing={closing} today={today} />}
      {next && (
        <IconLine
          icon={CalendarClock}
          color="text"
          text={`${yours ? 'Yours next' : 'Next'}: ${next.title}`}
        />
      )}
      {price && <IconLine icon={Tag} color="text" text={formatMoney(price)} />}
      {(yourRole !== 'buyer' || closing.buyers.length > 1) && buyerName && (
        <IconLine
          icon={Handshake}
          color="text"
          text={`${closing.buyers.length > 1 ? 'Buyers' : 'Buyer'}: ${buyerName}`}
        />
      )}
    </Card>
  );
}
