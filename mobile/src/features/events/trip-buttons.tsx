import { eventsApi } from '@open-house/contract/events/endpoints';
import type { Event } from '@open-house/contract/events/event';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type { ReactElement } from 'react';
import { DirectionsButton } from '@/features/listings/directions-button';
import { Button } from '@/ui/button';
import { Row } from '@/ui/layout';
import { space } from '@/ui/theme';
import { useAddToCalendar } from './use-add-to-calendar';

/** What gets someone to the door on time. */
export function TripButtons({ event }: { event: Event }): ReactElement {
  const addToCalendar = useAddToCalendar(eventsApi.calendar);
  return (
    <Row wrap gap={0} style={{ marginHorizontal: -space(3), marginBottom: -space(2) }}>
      <Button
        kind="quiet"
        compact
        grow
        icon={CalendarPlus}
        label="Add to calendar"
        onPress={() => addToCalendar({ eventId: event.id })}
      />
      <DirectionsButton grow home={event.listing} />
    </Row>
  );
}
