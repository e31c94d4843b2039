import { eventsApi } from '@open-house/contract/events/endpoints';
import type { Event } from '@open-house/contract/events/event';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { usePagedRead } from '@/api/queries';
import { Card } from '@/ui/card';
import { Column } from '@/ui/layout';
import { PagedItems } from '@/ui/paged-items';
import { Text } from '@/ui/text';
import { EventHeading } from './event-heading';

function consoleLink(event: Event): ReactElement {
  return (
    <Card
      onPress={() =>
        router.push(event.checkInUrl ? `/events/${event.id}/console` : `/events/${event.id}`)
      }
    >
      <EventHeading event={event} />
    </Card>
  );
}

/** One listing's events, for under a heading. Each leads to its console, if the reader has it. */
export function ListingEvents({ listingId }: { listingId: string }): ReactElement {
  const coming = usePagedRead(eventsApi.ofListing, { listingId, when: 'coming' });
  const past = usePagedRead(eventsApi.ofListing, { listingId, when: 'past' });
  return (
    <Column>
      <PagedItems
        query={coming}
        renderItem={consoleLink}
        empty={<Text color="muted">Nothing is scheduled yet.</Text>}
      />
      {Boolean(past.data?.pages[0]?.items.length) && (
        <>
          <Text size="small" bold color="muted" heading={3}>
            Past and cancelled
          </Text>
          <PagedItems query={past} renderItem={consoleLink} />
        </>
      )}
    </Column>
  );
}
