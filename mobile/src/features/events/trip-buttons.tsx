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
import { leaveFor } from '@/ui/leave-for';

/** What gets someone to the door on time. */
export function TripButtons({ event }: { event: Event }): ReactElement {
  const { otherApps } = useDevice();
  const addToCalendar = useDownload(eventsApi.calendar);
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
        onPress={() => leaveFor(otherApps.directions(formatAddress(event.listing)))}
      />
    </Row>
  );
}
