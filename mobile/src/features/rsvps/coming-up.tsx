import { dotted } from '@open-house/contract/core/words';
import { EVENT_TYPES } from '@open-house/contract/events/event';
import { rsvpsApi } from '@open-house/contract/rsvps/endpoints';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { usePagedRead } from '@/api/queries';
import { SpanHeading } from '@/features/events/span-heading';
import { Card } from '@/ui/card';
import { Column } from '@/ui/layout';
import { PagedItems } from '@/ui/paged-items';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';

/** The open houses and showings that the buyer is going to, soonest first. */
export function ComingUp(): ReactElement | null {
  const events = usePagedRead(rsvpsApi.mine, {}, { keepOffline: true });
  if (!events.data?.pages[0]?.items.length) return null;
  return (
    <Column gap={2}>
      <Text size="small" bold color="muted" heading={2}>
        Coming up
      </Text>
      <PagedItems
        query={events}
        renderItem={({ id, type, listing, ...span }) => (
          <Card onPress={() => router.push(`/events/${id}`)} style={{ padding: space(3) }}>
            <SpanHeading
              span={span}
              timeZone={listing.timeZone}
              detail={dotted(EVENT_TYPES[type], listing.address)}
            />
          </Card>
        )}
      />
    </Column>
  );
}
