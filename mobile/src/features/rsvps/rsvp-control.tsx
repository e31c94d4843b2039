import type { Event } from '@open-house/contract/events/event';
import { EVENT_FULL } from '@open-house/contract/rsvps/rsvp-rules';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { PushPrompt } from '@/features/notifications/push-prompt';
import { Button } from '@/ui/button';
import { Icon } from '@/ui/icon';
import { Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';
import { radius, space, useColors } from '@/ui/theme';
import { useRsvp } from './use-rsvp';

export function Going({ onCancel }: { onCancel: () => void }): ReactElement {
  const backgroundColor = useColors().actionSoft;
  return (
    <>
      <Row gap={2} style={{ backgroundColor, borderRadius: radius.control, paddingLeft: space(3) }}>
        <Icon of={CircleCheck} size={18} color="action" />
        <Text size="small" bold grow>
          You're going
        </Text>
        <Button kind="quiet" compact label="Cancel RSVP" onPress={onCancel} />
      </Row>
      <PushPrompt reason="Get a reminder, and hear if it moves or is cancelled." />
    </>
  );
}

export function RsvpControl({ event }: { event: Event }): ReactElement | null {
  const { isGoing, refusal, go, cancel } = useRsvp(event);
  if (isGoing) return <Going onCancel={cancel} />;
  if (refusal) return refusal === EVENT_FULL ? <Notice text={refusal.message} /> : null;
  const kind = event.status === 'live' ? 'secondary' : 'primary';
  return <Button kind={kind} compact label="RSVP" onPress={go} />;
}
