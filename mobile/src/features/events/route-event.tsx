import { eventsApi } from '@open-house/contract/events/endpoints';
import { withStatusAt, type Event } from '@open-house/contract/events/event';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useRead } from '@/api/queries';
import { LoadedScreen } from '@/ui/screen';
import { useNow } from '@/ui/use-now';
import { useHostedEvents } from './use-hosted-events';

interface RouteEventProps {
  title: string;
  wide?: boolean;
  children: (event: Event) => ReactNode;
}

/** Loads the event that the route names, then draws its screen. */
export function RouteEvent({ children, ...frame }: RouteEventProps): ReactElement {
  const { eventId } = useLocalSearchParams<{ eventId: string }>();
  const { data, error, refetch } = useRead(eventsApi.get, { eventId }, { keepOffline: true });
  // A host's list is kept offline, so their event opens with no signal even the first time.
  const hosted = useHostedEvents().data?.find(({ id }) => id === eventId);
  const now = useNow();
  return (
    <LoadedScreen {...frame} query={{ data: hosted ?? data, error, refetch }}>
      {(event) => children(withStatusAt(event, now))}
    </LoadedScreen>
  );
}
