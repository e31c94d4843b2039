import { NOT_ALLOWED } from '@open-house/contract/core/errors';
import { eventsApi } from '@open-house/contract/events/endpoints';
import { withStatusAt, type Event } from '@open-house/contract/events/event';
import { useLocalSearchParams } from 'expo-router';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import type { ReactElement, ReactNode } from 'react';
import { useRead } from '@/api/queries';
import { VerifiedOnly } from '@/features/agents/verified-only';
import { useHostedEvents } from '@/features/events/use-hosted-events';
import { LoadedScreen, Screen } from '@/ui/screen';
import { Empty, type Loadable } from '@/ui/states';
import { useNow } from '@/ui/use-now';

/** The host's own list is kept offline, so an event opens with no signal even the first time. */
function useRouteEvent(): Loadable<Event> {
  const { eventId } = useLocalSearchParams<{ eventId: string }>();
  const hosted = useHostedEvents().data?.find(({ id }) => id === eventId);
  const { data, error, refetch } = useRead(eventsApi.get, { eventId }, { keepOffline: true });
  const now = useNow();
  return { data: hosted ?? (data && withStatusAt(data, now)), error, refetch };
}

interface HostedEventProps {
  title: string;
  children: (event: Event) => ReactNode;
}

/** Loads the route's event, for a screen that is only for its host and its listing's agent. */
export function HostedEvent({ title, children }: HostedEventProps): ReactElement {
  const query = useRouteEvent();
  const notTheirs = (
    <Screen title={title}>
      <Empty
        icon={DoorClosed}
        tone="warning"
        title={NOT_ALLOWED.message}
        hint="Another agent is hosting this event."
      />
    </Screen>
  );
  return (
    <VerifiedOnly title={title}>
      <LoadedScreen title={title} query={query}>
        {(event) => (['agent', 'host'].includes(event.viewerPart) ? children(event) : notTheirs)}
      </LoadedScreen>
    </VerifiedOnly>
  );
}
