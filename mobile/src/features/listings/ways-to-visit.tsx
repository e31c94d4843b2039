import { withStatusAt, type Event } from '@open-house/contract/events/event';
import { ASK_ITS_AGENT, NO_AGENT_TO_ANSWER } from '@open-house/contract/listings/endpoints';
import { isOnMarket } from '@open-house/contract/listings/listing';
import type { ListingDetail } from '@open-house/contract/listing-details/listing-detail';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { EventHeading } from '@/features/events/event-heading';
import { useShopper } from '@/features/favorites/use-shopper';
import { useHistoryOf } from '@/features/history/use-history-of';
import { ImHereButton } from '@/features/rsvps/im-here-button';
import { Going } from '@/features/rsvps/rsvp-control';
import { useRsvp } from '@/features/rsvps/use-rsvp';
import { RequestStatusBadge } from '@/features/showings/request-status-badge';
import { Button } from '@/ui/button';
import { Icon } from '@/ui/icon';
import { IconLine } from '@/ui/icon-line';
import { Column, Row, Section } from '@/ui/layout';
import { RowGroup } from '@/ui/list-row';
import { RouteRow } from '@/ui/route-row';
import { Tappable } from '@/ui/tappable';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { useNow } from '@/ui/use-now';

function EventRow({ isCheckedIn, ...given }: { event: Event; isCheckedIn: boolean }): ReactElement {
  const now = useNow();
  const event = withStatusAt(given.event, now);
  const { id, type, status } = event;
  const { isGoing, refusal, go, cancel } = useRsvp(event);
  const mayAttend = !useShopper().isAgent && event.viewerPart === 'guest' && !isCheckedIn;
  const mayRsvp = mayAttend && !isGoing && !refusal;
  const mayCheckIn = mayAttend && status === 'live';
  return (
    <Column role="article" style={styles.event}>
      <Row wrap gap={2} style={styles.line}>
        <Tappable role="link" onPress={() => router.push(`/events/${id}`)} style={styles.heading}>
          <Column grow>
            <EventHeading event={event} />
          </Column>
          {!mayRsvp && !mayCheckIn && <Icon of={ChevronRight} color="muted" />}
        </Tappable>
        {(mayRsvp || mayCheckIn) && (
          <Row gap={2} style={styles.buttons}>
            {mayCheckIn && <ImHereButton grow eventId={id} />}
            {mayRsvp && <Button grow compact kind="secondary" label="RSVP" onPress={go} />}
          </Row>
        )}
      </Row>
      {mayAttend && isGoing && type === 'open_house' && <Going onCancel={cancel} />}
      {isCheckedIn && <IconLine icon={CircleCheck} color="action" text="You checked in" />}
    </Column>
  );
}

interface WaysToVisitProps {
  listing: ListingDetail;
  children?: ReactNode;
}

/** The home's coming events, and the buyer's own requests that are still open. */
export function WaysToVisit({ listing, children }: WaysToVisitProps): ReactNode {
  const { events, status, takesRequests, listedBy, feedSource } = listing;
  const isAgentElsewhere = listedBy !== null || feedSource?.isClaimed === false;
  const history = useHistoryOf(listing.id);
  const requests = history.flatMap(({ id, showingRequest }) =>
    showingRequest?.status === 'requested' ? [{ id, ...showingRequest }] : [],
  );
  const visitedIds = history.map(({ visit, event }) => visit && event?.id);
  if (events.length === 0 && !isOnMarket(status)) return children;
  return (
    <Section title="Come and see it">
      {events.length === 0 && (
        <Text color="muted">{`No open house is planned yet.${takesRequests ? ' Showings are by request.' : ''}`}</Text>
      )}
      {isOnMarket(status) && !takesRequests && (
        <Text color="muted">{(isAgentElsewhere ? ASK_ITS_AGENT : NO_AGENT_TO_ANSWER).message}</Text>
      )}
      {children}
      {events.length + requests.length > 0 && (
        <RowGroup>
          {events.map((event) => (
            <EventRow key={event.id} event={event} isCheckedIn={visitedIds.includes(event.id)} />
          ))}
          {requests.map(({ id, ...request }) => (
            <RouteRow
              key={id}
              icon={KeyRound}
              title="Your showing request"
              badge={<RequestStatusBadge request={request} />}
              route={`/showing-requests/${id}`}
            />
          ))}
        </RowGroup>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  event: { padding: space(3) },
  line: { rowGap: space(3) },
  // The heading takes all the spare room, until the buttons wrap and fill a line of their own.
  heading: { flexGrow: 1000, flexBasis: space(62), flexDirection: 'row', alignItems: 'center' },
  buttons: { flexGrow: 1 },
});
