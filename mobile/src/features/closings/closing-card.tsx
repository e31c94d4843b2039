import { CLOSING_STATUSES, type Closing } from '@open-house/contract/closings/closing';
import { isOverdue } from '@open-house/contract/closings/milestone';
import { dateInWords, dayInWords, distanceInWords } from '@open-house/contract/core/days';
import { dotted } from '@open-house/contract/core/words';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { HomeHeading } from '@/features/listings/home-heading';
import { Badge } from '@/ui/badge';
import { Card } from '@/ui/card';
import { Column, Row } from '@/ui/layout';
import { ProgressBar } from '@/ui/progress-bar';
import { Text } from '@/ui/text';
import type { Action } from '@/ui/use-action';
import { useToday } from './use-today';

export function ClosingCard({
  closing,
  onPress,
}: {
  closing: Closing;
  onPress?: Action;
}): ReactElement {
  const { listing, status, closingOn, milestones, buyerName, yourRole } = closing;
  const today = useToday(listing);
  const done = milestones.filter((step) => step.done).length;
  const overdue =
    status === 'open' ? milestones.filter((step) => isOverdue(step, today)).length : 0;
  const [lead, headline] = {
    open: [
      `Closing ${closingOn < today ? 'was due ' : ''}${distanceInWords(closingOn, today)}`,
      dayInWords(closingOn),
    ],
    closed: [dateInWords(closingOn), CLOSING_STATUSES.closed],
    fell_through: [`Was to close ${dateInWords(closingOn)}`, CLOSING_STATUSES.fell_through],
  }[status];
  return (
    <Card onPress={onPress}>
      <HomeHeading home={listing} />
      <Column gap={0}>
        <Text size="small" color="muted">
          {lead}
        </Text>
        <Text size="display">{headline}</Text>
      </Column>
      <ProgressBar label="Steps done" share={done / milestones.length} />
      <Row wrap justify="space-between" gap={2}>
        <Text size="small" color="muted">
          {dotted(
            `${done} of ${milestones.length} steps done`,
            yourRole !== 'buyer' && buyerName && `Buyer: ${buyerName}`,
          )}
        </Text>
        {overdue > 0 && <Badge tone="danger" icon={CircleAlert} label={`${overdue} overdue`} />}
      </Row>
    </Card>
  );
}
