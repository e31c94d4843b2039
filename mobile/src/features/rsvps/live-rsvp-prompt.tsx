import { formatTime } from '@open-house/contract/core/time';
import { EVENT_TYPES, withStatusAt, type Event } from '@open-house/contract/events/event';
import { rsvpsApi } from '@open-house/contract/rsvps/endpoints';
import { visitsApi } from '@open-house/contract/visits/endpoints';
import { router } from 'expo-router';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactElement, ReactNode } from 'react';
import { useRead } from '@/api/queries';
import { EventStatusBadge } from '@/features/events/event-status-badge';
import { useShopper } from '@/features/favorites/use-shopper';
import { HomeHeading } from '@/features/listings/home-heading';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Row } from '@/ui/layout';
import { useNow } from '@/ui/use-now';
import { ImHereButton } from './im-here-button';

function Prompt({ event }: { event: Event }): ReactElement | null {
  const { id: eventId, type, end, listing } = event;
  const doorstep = useRead(visitsApi.doorstep, { eventId }, { keepOffline: true });
  const isUnknownYet = !doorstep.data && !doorstep.isFetched;
  if (isUnknownYet || doorstep.data?.visit) return null;
  return (
    <Card role="article" aria-label={`Check in at ${listing.address}`}>
      <HomeHeading
        home={listing}
        detail={`${EVENT_TYPES[type]} until ${formatTime(end, listing.timeZone)}`}
        badge={<EventStatusBadge status="live" />}
      />
      <Row wrap gap={2}>
        <ImHereButton grow eventId={eventId} />
        <Button
          kind="secondary"
          compact
          grow
          icon={ScanLine}
          label="Scan the code"
          onPress={() => router.navigate('/buyer/scan')}
        />
      </Row>
    </Card>
  );
}

/** Offers check-in at each live event that the buyer RSVP'd to, until they have checked in. */
export function LiveRsvpPrompt(): ReactNode {
  const { isBuyer } = useShopper();
  const { data } = useRead(rsvpsApi.mine, isBuyer ? {} : null, { keepOffline: true });
  const now = useNow();
  return data?.items
    .filter((event) => withStatusAt(event, now).status === 'live')
    .map((event) => <Prompt key={event.id} event={event} />);
}
