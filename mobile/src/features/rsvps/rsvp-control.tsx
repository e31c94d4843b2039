import type { Event } from '@open-house/contract/events/event';
import { rsvpsApi } from '@open-house/contract/rsvps/endpoints';
import { EVENT_FULL, rsvpRefusal } from '@open-house/contract/rsvps/rsvp-rules';
import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ComponentProps, ReactElement } from 'react';
import { useUserIfAny } from '@/api/session';
import { useWrite } from '@/api/writes';
import { PushPrompt } from '@/features/notifications/push-prompt';
import { withNext } from '@/shell/landing';
import { Button } from '@/ui/button';
import { Icon } from '@/ui/icon';
import { Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';
import { radius, space, useColors } from '@/ui/theme';
import { toast } from '@/ui/toast';
import { useNow } from '@/ui/use-now';

function Going({ eventId }: { eventId: string }): ReactElement {
  const cancel = useWrite(rsvpsApi.cancel);
  const backgroundColor = useColors().actionSoft;
  return (
    <Row gap={2} style={{ backgroundColor, borderRadius: radius.control, paddingLeft: space(3) }}>
      <Icon of={CircleCheck} size={18} color="action" />
      <Text size="small" bold grow>
        You're going
      </Text>
      <Button kind="quiet" compact label="Cancel RSVP" onPress={() => cancel({ eventId })} />
    </Row>
  );
}

interface RsvpButtonProps extends Pick<ComponentProps<typeof Button>, 'kind' | 'grow'> {
  eventId: string;
}

export function RsvpButton({ eventId, ...look }: RsvpButtonProps): ReactElement {
  const user = useUserIfAny();
  const save = useWrite(rsvpsApi.save);

  async function rsvp(): Promise<void> {
    if (!user) return router.push(withNext('/welcome', `/events/${eventId}`));
    await save({ eventId });
    toast.success('See you there. The host sees a count, not your name.');
  }

  return <Button {...look} compact label="RSVP" onPress={rsvp} />;
}

export function RsvpControl({ event }: { event: Event }): ReactElement | null {
  const problem = rsvpRefusal(event, useNow());
  if (event.hasRsvp) {
    return (
      <>
        <Going eventId={event.id} />
        <PushPrompt reason="Get a reminder, and hear if it moves or is cancelled." />
      </>
    );
  }
  if (problem) return problem === EVENT_FULL ? <Notice text={problem.message} /> : null;
  return <RsvpButton eventId={event.id} kind={event.status === 'live' ? 'secondary' : 'primary'} />;
}
