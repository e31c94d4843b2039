import {
  isServed,
  type OwnAlert,
  type PushState,
  type TextState,
} from '@open-house/contract/safety/alert';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import MessageSquare from 'lucide-react-native/icons/message-square';
import type { ReactElement } from 'react';
import { Badge } from '@/ui/badge';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';

interface WayProps {
  way: 'Push' | 'Text';
  /** A plan that an earlier release stored says nothing of texts. */
  state?: PushState | TextState;
  isHeldUp?: boolean;
}

function WayBadge({ way, state = 'none', isHeldUp }: WayProps): ReactElement | null {
  switch (state) {
    case 'none':
      return null;
    case 'sending':
      return isHeldUp ? (
        <Badge label={`${way} waiting`} icon={Clock} tone="warning" />
      ) : (
        <Badge label={`Sending ${way.toLowerCase()}`} icon={Clock} />
      );
    case 'sent':
      return <Badge label={`${way} sent`} icon={CircleCheck} tone="positive" />;
    case 'failed':
      return <Badge label={`${way} failed`} icon={CircleAlert} tone="danger" />;
    case 'opted_out':
      return <Badge label="Replied STOP" icon={CircleAlert} tone="danger" />;
  }
}

interface DeliveryResultsProps extends Pick<OwnAlert, 'recipients'> {
  isHeldUp?: boolean;
}

/** What became of the server's push and text to each contact. */
export function DeliveryResults({ recipients, isHeldUp }: DeliveryResultsProps): ReactElement {
  return (
    <Column role="list" gap={2}>
      {recipients.map((recipient) => (
        <Row key={recipient.phone} role="listitem" gap={1} justify="space-between" wrap>
          <Text size="small" numberOfLines={2} style={{ flexShrink: 1 }}>
            {recipient.name}
          </Text>
          <Row gap={1} wrap style={{ flexShrink: 1 }}>
            <WayBadge way="Push" state={recipient.push} isHeldUp={isHeldUp} />
            <WayBadge way="Text" state={recipient.text} isHeldUp={isHeldUp} />
            {!isServed(recipient) && <Badge label="Your text only" icon={MessageSquare} />}
          </Row>
        </Row>
      ))}
    </Column>
  );
}
