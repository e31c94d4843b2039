import { eventsApi } from '@open-house/contract/events/endpoints';
import type { Event } from '@open-house/contract/events/event';
import { formatAddress } from '@open-house/contract/listings/listing';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactElement } from 'react';
import { useDownload } from '@/api/writes';
import { useDevice } from '@/device/device';
import { Button } from '@/ui/button';
import { Row } from '@/ui/layout';
import { toast } from '@/ui/toast';

/** What gets someone to the door on time. */
export function TripButtons({ event }: { event: Event }): ReactElement {
  const { otherApps } = useDevice();
  const addToCalendar = useDownload(eventsApi.calendar);

  async function showDirections(): Promise<void> {
    if ((await otherApps.directions(formatAddress(event.listing))) === 'unavailable')
      toast.error('This device has no maps app.');
  }

  return (
    <Row wrap gap={0}>
      <Button
        kind="quiet"
        compact
        grow
        icon={CalendarPlus}
        label="Add to calendar"
        onPress={() => addToCalendar({ eventId: event.id })}
      />
      <Button
        kind="quiet"
        compact
        grow
        icon={Navigation}
        label="Directions"
        onPress={showDirections}
      />
    </Row>
  );
}
