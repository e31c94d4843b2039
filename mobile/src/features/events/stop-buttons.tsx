import { eventsApi } from '@open-house/contract/events/endpoints';
import type { Event } from '@open-house/contract/events/event';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import type { ReactElement } from 'react';
import { useWrite } from '@/api/writes';
import { Button } from '@/ui/button';
import { useConfirm } from '@/ui/confirm';
import { Row } from '@/ui/layout';
import { toast } from '@/ui/toast';
import { useNow } from '@/ui/use-now';
import { useScreenRouter } from '@/ui/use-screen-router';

const END = {
  title: 'End this event now?',
  message: 'Check-in stays open for 30 more minutes, for anyone who is still inside.',
  action: 'End the event',
};

const CANCEL = {
  title: 'Cancel this event?',
  message: "The seller and everyone who RSVP'd will be told. This can't be undone.",
  action: 'Cancel the event',
};

/** A host may end an event early. Only those who keep the listing's calendar may cancel it. */
export function StopButtons({ event }: { event: Event }): ReactElement {
  const { goBack } = useScreenRouter();
  const confirm = useConfirm();
  const end = useWrite(eventsApi.end);
  const cancel = useWrite(eventsApi.cancel);
  const now = useNow();

  async function stop(question: typeof END, send: typeof end, outcome: string): Promise<void> {
    if (!(await confirm(question))) return;
    await send({ eventId: event.id });
    toast.success(outcome);
    goBack();
  }

  return (
    <Row wrap gap={2}>
      {event.checkInUrl && event.status === 'live' && now < event.end && (
        <Button
          kind="secondary"
          grow
          icon={DoorClosed}
          label="End now"
          onPress={() => stop(END, end, 'Ended. Check-in closes in 30 minutes.')}
        />
      )}
      {event.mayChange && (
        <Button
          kind="secondary"
          grow
          icon={CalendarX}
          label="Cancel event"
          onPress={() => stop(CANCEL, cancel, 'Event cancelled.')}
        />
      )}
    </Row>
  );
}
