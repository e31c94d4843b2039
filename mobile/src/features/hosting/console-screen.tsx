import { formatSpan } from '@open-house/contract/core/time';
import { countOf } from '@open-house/contract/core/words';
import { eventsApi } from '@open-house/contract/events/endpoints';
import { visitsApi } from '@open-house/contract/visits/endpoints';
import { useLocalSearchParams } from 'expo-router';
import DoorOpen from 'lucide-react-native/icons/door-open';
import type { ReactElement } from 'react';
import { usePagedRead, useRead } from '@/api/queries';
import { HomeHeading } from '@/features/listings/home-heading';
import { AttendeeCard } from '@/features/visits/attendee-card';
import { Card } from '@/ui/card';
import { Section } from '@/ui/layout';
import { ListScreen } from '@/ui/list-screen';
import { QrCode } from '@/ui/qr-code';
import { LoadedScreen } from '@/ui/screen';
import { Empty } from '@/ui/states';
import { Text } from '@/ui/text';

export function ConsoleScreen(): ReactElement {
  const { eventId } = useLocalSearchParams<{ eventId: string }>();
  const eventQuery = useRead(eventsApi.get, { eventId }, { keepOffline: true });
  const attendees = usePagedRead(visitsApi.attendees, { eventId });
  return (
    <LoadedScreen title="Event console" query={eventQuery}>
      {({ listing, checkInUrl, checkInCode, ...event }) => (
        <ListScreen
          title="Event console"
          query={attendees}
          renderItem={(attendee) => (
            <AttendeeCard attendee={attendee} timeZone={listing.timeZone} />
          )}
          empty={
            <Empty
              icon={DoorOpen}
              title="Nobody yet"
              hint="Visitors appear here the moment they sign in."
            />
          }
        >
          <HomeHeading home={listing} detail={formatSpan(event, listing.timeZone)} />
          {checkInUrl && (
            <Card>
              <QrCode value={checkInUrl} label="Check-in QR code" />
              <Text size="display" center selectable>
                {checkInCode}
              </Text>
            </Card>
          )}
          <Section title={countOf(attendees.data?.pages[0]?.total ?? 0, 'visitor')} />
        </ListScreen>
      )}
    </LoadedScreen>
  );
}
