import type { OwnAlert, PushState } from '@open-house/contract/safety/alert';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import MessageSquare from 'lucide-react-native/icons/message-square';
import type { ComponentProps, ReactElement } from 'react';
import { Badge } from '@/ui/badge';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';

const BADGES: Record<PushState | 'heldUp', ComponentProps<typeof Badge>> = {
  none: { label: 'Text only', icon: MessageSquare },
  heldUp: { label: 'Push waiting', icon: Clock, tone: 'warning' },
  sending: { label: 'Sending push', icon: Clock },
  sent: { label: 'Push sent', icon: CircleCheck, tone: 'positive' },
  failed: { label: 'Push failed', icon: CircleAlert, tone: 'danger' },
};

interface PushResultsProps extends Pick<OwnAlert, 'recipients'> {
  isHeldUp?: boolean;
}

export function PushResults({ recipients, isHeldUp }: PushResultsProps): ReactElement {
  return (
    <Column role="list" gap={2}>
      {recipients.map(({ name, phone, push }) => (
        <Row key={phone} role="listitem">
          <Text size="small" grow numberOfLines={2}>
            {name}
          </Text>
          <Badge {...BADGES[isHeldUp && push === 'sending' ? 'heldUp' : push]} />
        </Row>
      ))}
    </Column>
  );
}
