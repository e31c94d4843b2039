import { eventsApi } from '@open-house/contract/events/endpoints';
import type { Event } from '@open-house/contract/events/event';
import { mayOpenEarly } from '@open-house/contract/events/event-rules';
import DoorOpen from 'lucide-react-native/icons/door-open';
import type { ReactElement } from 'react';
import { useWrite } from '@/api/writes';
import { Button } from '@/ui/button';
import { toast } from '@/ui/toast';
import { useNow } from '@/ui/use-now';

/** For visitors who come early. Draws nothing until the event's last hour of waiting. */
export function OpenEarlyButton({ event }: { event: Event }): ReactElement | null {
  const start = useWrite(eventsApi.start);
  if (!mayOpenEarly(event, useNow())) return null;

  async function openDoors(): Promise<void> {
    await start({ eventId: event.id });
    toast.success('Check-in is open.');
  }
  return <Button kind="secondary" compact icon={DoorOpen} label="Start now" onPress={openDoors} />;
}
