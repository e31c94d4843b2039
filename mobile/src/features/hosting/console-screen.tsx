import { isOpen, type Event } from '@open-house/contract/events/event';
import { hostingApi } from '@open-house/contract/hosting/endpoints';
import { doorOpensAt } from '@open-house/contract/visits/check-in-rules';
import { visitsApi } from '@open-house/contract/visits/endpoints';
import { router } from 'expo-router';
import DoorOpen from 'lucide-react-native/icons/door-open';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactElement } from 'react';
import { usePagedRead, useRead } from '@/api/queries';
import { EventStatusBadge } from '@/features/events/event-status-badge';
import { OpenEarlyButton } from '@/features/events/open-early-button';
import { SafetyPrompt } from '@/features/safety/safety-prompt';
import { useShownEvent } from '@/features/safety/use-shown-event';
import { AttendeeCard } from '@/features/visits/attendee-card';
import { OnlyInTotals } from '@/features/visits/only-in-totals';
import { Button } from '@/ui/button';
import { Row, Section } from '@/ui/layout';
import { ListScreen } from '@/ui/list-screen';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { Empty } from '@/ui/states';
import { useNow } from '@/ui/use-now';
import { ConsoleMenu } from './console-menu';
import { ConsoleSummary } from './console-summary';
import { DoorCodeSheet } from './door-code-sheet';
import { HostedEvent } from './hosted-event';
import { LeaveOutButton } from './leave-out-button';
import { LiveSwitcher } from './live-switcher';
import { RemoveGuestButton } from './remove-guest-button';
import { StartKioskButton } from './start-kiosk-button';
import { WaitingGuests } from './waiting-guests';

const TITLE = 'Event console';

function DoorActions({ event }: { event: Event }): ReactElement {
  const takesGuests = useNow() >= doorOpensAt(event) || event.status === 'live';
  return (
    <Row wrap gap={2}>
      {isOpen(event) && <StartKioskButton event={event} />}
      {takesGuests && (
        <Button
          grow
          kind={isOpen(event) ? 'primary' : 'secondary'}
          icon={UserPlus}
          label="Add guest"
          onPress={() => router.push(`/events/${event.id}/guest`)}
        />
      )}
    </Row>
  );
}

function Console({ event }: { event: Event }): ReactElement {
  const { id: eventId, listing, status, viewerPart } = event;
  const attendees = usePagedRead(visitsApi.attendees, { eventId }, { keepOffline: true });
  const overview = useRead(hostingApi.overview, { eventId }, { keepOffline: true }).data;
  const standIn = viewerPart === 'agent' ? overview?.standIn : null;
  const [isEnlarged, setEnlarged] = useState(false);
  useShownEvent(eventId);

  // A visitor is looking, so no attendee may show around the sheet.
  if (isEnlarged) {
    return (
      <Screen wide title={TITLE}>
        <DoorCodeSheet event={event} onClose={() => setEnlarged(false)} />
      </Screen>
    );
  }
  return (
    <ListScreen
      wide
      title={TITLE}
      actions={
        <>
          <EventStatusBadge status={status} />
          <ConsoleMenu event={event} />
        </>
      }
      footer={<DoorActions event={event} />}
      query={attendees}
      renderItem={(attendee) => (
        <AttendeeCard
          attendee={attendee}
          timeZone={listing.timeZone}
          corner={
            attendee.guest ? (
              <RemoveGuestButton attendee={attendee} />
            ) : (
              <LeaveOutButton attendee={attendee} />
            )
          }
        />
      )}
      empty={
        isOpen(event) ? (
          <Empty
            icon={DoorOpen}
            title="Nobody yet"
            hint="Visitors appear here the moment they sign in."
          />
        ) : (
          <Empty
            icon={DoorOpen}
            title="Nobody signed in"
            hint="If you kept a paper sheet, add its guests here."
          />
        )
      }
    >
      <LiveSwitcher eventId={eventId} />
      <ConsoleSummary
        event={event}
        figures={overview?.figures}
        onEnlarge={() => setEnlarged(true)}
      />
      <OpenEarlyButton event={event} />
      {standIn && <Notice text={`Hosted for you by ${standIn.name}, ${standIn.brokerage}.`} />}
      {viewerPart === 'host' && (
        <Notice text="You're standing in for the listing's agent. Anonymous visits from before you took over aren't shown." />
      )}
      {isOpen(event) && !standIn && <SafetyPrompt />}
      <Section title="Attendees">
        {viewerPart === 'agent' && <OnlyInTotals count={attendees.data?.pages[0]?.onlyInTotals} />}
        <WaitingGuests event={event} />
      </Section>
    </ListScreen>
  );
}

export function ConsoleScreen(): ReactElement {
  return (
    <HostedEvent title={TITLE}>{(event) => <Console key={event.id} event={event} />}</HostedEvent>
  );
}
