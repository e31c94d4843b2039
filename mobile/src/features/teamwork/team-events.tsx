import { formatSpan } from '@open-house/contract/core/time';
import { dotted } from '@open-house/contract/core/words';
import { EVENT_TYPES, type Event } from '@open-house/contract/events/event';
import { teamworkApi } from '@open-house/contract/teamwork/endpoints';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { usePagedRead } from '@/api/queries';
import { EventStatusBadge } from '@/features/events/event-status-badge';
import { HomeHeading } from '@/features/listings/home-heading';
import { Card } from '@/ui/card';
import { Section } from '@/ui/layout';
import { PagedItems } from '@/ui/paged-items';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';

function TeamEventCard({ event }: { event: Event }): ReactElement {
  const { id, listing, type, status, hostName } = event;
  return (
    <Card onPress={() => router.push(`/events/${id}`)} style={{ padding: space(3) }}>
      <HomeHeading
        home={listing}
        detail={`${formatSpan(event, listing.timeZone)}\n${dotted(EVENT_TYPES[type], hostName)}`}
        badge={status === 'live' && <EventStatusBadge status={status} />}
      />
    </Card>
  );
}

export function TeamEvents({ teamId }: { teamId: string }): ReactElement {
  return (
    <Section title="Team events">
      <PagedItems
        query={usePagedRead(teamworkApi.events, { teamId }, { keepOffline: true })}
        first={6}
        renderItem={(event) => <TeamEventCard event={event} />}
        empty={<Text color="muted">Nothing is scheduled at team listings.</Text>}
      />
    </Section>
  );
}
