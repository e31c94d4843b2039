import { formatTime } from '@open-house/contract/core/time';
import { dotted } from '@open-house/contract/core/words';
import type { Event } from '@open-house/contract/events/event';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useHostedEvents } from '@/features/events/use-hosted-events';
import { Choices } from '@/ui/form/choice-field';

/** Shows only while the agent has a live event other than this one. */
export function LiveSwitcher({ eventId }: { eventId: string }): ReactElement | null {
  const live = useHostedEvents().data?.filter(({ status }) => status === 'live') ?? [];
  if (live.every(({ id }) => id === eventId)) return null;

  const sharesAHome = new Set(live.map(({ listingId }) => listingId)).size < live.length;
  const nameOf = ({ start, listing: { address, timeZone } }: Event): string =>
    dotted(live.length === 1 && 'Live now', address, sharesAHome && formatTime(start, timeZone));
  return (
    <Choices
      label="Live events"
      options={live.map((event) => [event.id, nameOf(event)] as const)}
      value={eventId}
      onChange={(id) => router.setParams({ eventId: id })}
    />
  );
}
