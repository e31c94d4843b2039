import { formatMoney } from '@open-house/contract/core/money';
import { dotted } from '@open-house/contract/core/words';
import { EVENT_TYPES, isOpen, type Event } from '@open-house/contract/events/event';
import { formatPlace } from '@open-house/contract/listings/listing';
import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import House from 'lucide-react-native/icons/house';
import Inbox from 'lucide-react-native/icons/inbox';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { IconLine } from '@/ui/icon-line';
import { Column } from '@/ui/layout';
import { ListRow, RowGroup } from '@/ui/list-row';
import { Photo } from '@/ui/photo';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { radius } from '@/ui/theme';
import { EventCard } from './event-card';
import { InviteButtons } from './invite-buttons';
import { RouteEvent } from './route-event';

function EventDetail({ event }: { event: Event }): ReactElement {
  const { id, listing, hostName, requestId } = event;
  return (
    <Screen title={EVENT_TYPES[event.type]}>
      <Photo
        photoId={listing.coverPhotoId}
        size="large"
        style={{ width: '100%', aspectRatio: 16 / 9, borderRadius: radius.card }}
      />
      <Column gap={1}>
        <Text size="title" heading={2}>
          {listing.address}
        </Text>
        <Text color="muted">{dotted(formatMoney(listing.price), formatPlace(listing))}</Text>
        {hostName && <IconLine icon={UserRound} text={`Hosted by ${hostName}`} />}
      </Column>
      <EventCard event={event}>
        <InviteButtons event={event} />
      </EventCard>
      <RowGroup>
        {event.viewerPart === 'agent' && isOpen(event) && (
          <ListRow
            icon={CalendarClock}
            title="Move or cancel"
            onPress={() => router.push(`/events/${id}/edit`)}
          />
        )}
        {requestId && (
          <ListRow
            icon={Inbox}
            title="See the request"
            onPress={() => router.push(`/showing-requests/${requestId}`)}
          />
        )}
        <ListRow
          icon={House}
          title="See the home"
          onPress={() => router.push(`/listings/${listing.id}`)}
        />
      </RowGroup>
    </Screen>
  );
}

export function EventScreen(): ReactElement {
  return <RouteEvent title="Event">{(event) => <EventDetail event={event} />}</RouteEvent>;
}
