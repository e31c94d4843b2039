import { eventConsoleApi, type ConsoleView } from '@open-house/contract/event-console/endpoints';
import { isOpen, type Event } from '@open-house/contract/events/event';
import { hostingApi } from '@open-house/contract/hosting/endpoints';
import { doorOpensAt } from '@open-house/contract/visits/check-in-rules';
import { router } from 'expo-router';
import DoorOpen from 'lucide-react-native/icons/door-open';
import SearchX from 'lucide-react-native/icons/search-x';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactElement } from 'react';
import { usePagedRead, useRead } from '@/api/queries';
import { PeopleFinder } from '@/features/event-console/people-finder';
import { PersonCard } from '@/features/event-console/person-card';
import { EventStatusBadge } from '@/features/events/event-status-badge';
import { OpenEarlyButton } from '@/features/events/open-early-button';
import { SafetyPrompt } from '@/features/safety/safety-prompt';
import { useShownEvent } from '@/features/safety/use-shown-event';
import { OnlyInTotals } from '@/features/visits/only-in-totals';
import { Button } from '@/ui/button';
import { Row, Section } from '@/ui/layout';
import { ListScreen } from '@/ui/list-screen';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { Empty } from '@/ui/states';
import { useIsWide } from '@/ui/theme';
import { useNow } from '@/ui/use-now';
import { ConsoleMenu } from './console-menu';
import { ConsoleSummary } from './console-summary';
import { DoorCodeSheet } from './door-code-sheet';
import { HostedEvent } from './hosted-event';
import { LiveSwitcher } from './live-switcher';
import { StartKioskButton } from './start-kiosk-button';
import { WaitingGuests } from './waiting-guests';

const TITLE = 'Event console';
/** This many need no search, and fit as whole cards. */
const FEW = 2;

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

function Nobody({ event, isNarrowed }: { event: Event; isNarrowed: boolean }): ReactElement {
  if (isNarrowed)
    return (
      <Empty
        icon={SearchX}
        title="Nobody matches"
        hint="Try fewer letters, or turn the filter off."
      />
    );
  return isOpen(event) ? (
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
  );
}

function Console({ event }: { event: Event }): ReactElement {
  const { id: eventId, status, viewerPart } = event;
  const [view, setView] = useState<ConsoleView>({});
  const isNarrowed = Boolean(view.matching ?? view.only);
  const people = usePagedRead(
    eventConsoleApi.people,
    { eventId, ...view },
    { keepOffline: !isNarrowed, keepPrevious: true },
  );
  const { total = 0, onlyInTotals, order } = people.data?.pages[0] ?? {};
  const isCrowded = total > FEW || isNarrowed || view.order !== undefined;
  const isWide = useIsWide();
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
      query={people}
      gap={isWide ? 3 : 2}
      renderItem={(person) => (
        <PersonCard key={person.id} person={person} event={event} isBrief={isCrowded && !isWide} />
      )}
      empty={<Nobody event={event} isNarrowed={total > 0} />}
    >
      <LiveSwitcher eventId={eventId} />
      <ConsoleSummary
        event={event}
        figures={overview?.figures}
        isCompact={total > 0}
        isCrowded={isCrowded}
        onEnlarge={() => setEnlarged(true)}
      />
      <OpenEarlyButton event={event} />
      {standIn && <Notice text={`Hosted for you by ${standIn.name}, ${standIn.brokerage}.`} />}
      {viewerPart === 'host' && (
        <Notice text="You're standing in for the listing's agent. Anonymous visits from before you took over aren't shown." />
      )}
      {isOpen(event) && !standIn && <SafetyPrompt isBrief={total > 0} />}
      {isCrowded ? (
        <PeopleFinder
          view={{ order, ...view }}
          onChange={(changes) => setView({ ...view, ...changes })}
        />
      ) : (
        <Section title="Attendees" />
      )}
      {viewerPart === 'agent' && <OnlyInTotals count={onlyInTotals} />}
      <WaitingGuests event={event} />
    </ListScreen>
  );
}

export function ConsoleScreen(): ReactElement {
  return (
    <HostedEvent title={TITLE}>{(event) => <Console key={event.id} event={event} />}</HostedEvent>
  );
}
