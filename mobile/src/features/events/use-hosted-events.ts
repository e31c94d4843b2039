import { eventsApi } from '@open-house/contract/events/endpoints';
import { withStatusAt, type Event } from '@open-house/contract/events/event';
import { useMemo } from 'react';
import { useRead } from '@/api/queries';
import { useUserIfAny } from '@/api/session';
import type { Loadable } from '@/ui/states';
import { useNow } from '@/ui/use-now';

/**
 * The agent's events from 12 hours ago to 7 days ahead, soonest first. They show with no signal,
 * and their status follows the phone's clock. Anyone but an agent gets no data.
 */
export function useHostedEvents(): Loadable<Event[]> {
  const isAgent = useUserIfAny()?.role === 'agent';
  const { data, error, refetch } = useRead(eventsApi.hosting, isAgent ? {} : null, {
    keepOffline: true,
  });
  const now = useNow();
  const events = useMemo(() => data?.items.map((event) => withStatusAt(event, now)), [data, now]);
  return { data: events, error, refetch };
}
