import { EVENT_TYPES, isOpen, type Event } from '@open-house/contract/events/event';
import { creditTo } from '@open-house/contract/listings/listing';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Inbox from 'lucide-react-native/icons/inbox';
import type { ReactElement } from 'react';
import { GetReady } from '@/features/door/get-ready';
import { RowGroup } from '@/ui/list-row';
import { Pane, Panes } from '@/ui/panes';
import { RouteRow } from '@/ui/route-row';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { EventCard } from './event-card';
import { HomeCover } from './home-cover';
import { EventHostChoice } from './host-choice';
import { InviteButtons, mayInviteTo } from './invite-buttons';
import { RouteEvent } from './route-event';

function EventDetail({ event }: { event: Event }): ReactElement {
  const { id, listing, hostName, listedBy, requestId } = event;
  const mayChange = event.mayChange && isOpen(event);
  return (
    <Screen
      title={EVENT_TYPES[event.type]}
      wide
      footer={mayInviteTo(event) && <InviteButtons event={event} />}
    >
      <Panes>
        <Pane share={4}>
          <HomeCover home={listing} person={hostName && `Hosted by ${hostName}`} />
          {listedBy && (
            <Text size="small" color="muted">
              {creditTo(listedBy)}
            </Text>
          )}
        </Pane>
        <Pane share={3}>
          <EventCard event={event} />
          {mayChange && <EventHostChoice event={event} />}
          {(mayChange || requestId) && (
            <RowGroup>
              {mayChange && (
                <RouteRow
                  icon={CalendarClock}
                  title="Move or cancel"
                  route={`/events/${id}/edit`}
                />
              )}
              {requestId && (
                <RouteRow
                  icon={Inbox}
                  title="See the request"
                  route={`/showing-requests/${requestId}`}
                />
              )}
            </RowGroup>
          )}
          <GetReady event={event} />
        </Pane>
      </Panes>
    </Screen>
  );
}

export function EventScreen(): ReactElement {
  return (
    <RouteEvent title="Event" wide>
      {(event) => <EventDetail event={event} />}
    </RouteEvent>
  );
}
