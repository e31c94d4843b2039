import { isOpen, withStatusAt, type Event } from '@open-house/contract/events/event';
import { router } from 'expo-router';
import QrCode from 'lucide-react-native/icons/qr-code';
import type { ReactElement, ReactNode } from 'react';
import { useUserIfAny } from '@/api/session';
import { ImHereButton } from '@/features/rsvps/im-here-button';
import { RsvpControl } from '@/features/rsvps/rsvp-control';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { useNow } from '@/ui/use-now';
import { EventHeading } from './event-heading';
import { TripButtons } from './trip-buttons';

interface EventCardProps {
  event: Event;
  children?: ReactNode;
}

/** An event's time, with what its reader can do about it: RSVP and check in, or keep the door. */
export function EventCard(props: EventCardProps): ReactElement {
  const event = withStatusAt(props.event, useNow());
  const isAgent = useUserIfAny()?.role === 'agent';
  const mayAttend = event.viewerPart === 'guest' && !isAgent && isOpen(event);
  return (
    <Card role="article">
      <EventHeading event={event} />
      {mayAttend && event.status === 'live' && <ImHereButton eventId={event.id} />}
      {mayAttend && event.type === 'open_house' && <RsvpControl event={event} />}
      {props.children}
      {event.checkInUrl && (
        <Button
          kind={event.status === 'live' ? 'primary' : 'secondary'}
          compact
          icon={QrCode}
          label="Open console"
          onPress={() => router.push(`/events/${event.id}/console`)}
        />
      )}
      {isOpen(event) && <TripButtons event={event} />}
    </Card>
  );
}
