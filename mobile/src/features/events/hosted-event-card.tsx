import { formatSpan } from '@open-house/contract/core/time';
import type { Event } from '@open-house/contract/events/event';
import { mayOpenEarly } from '@open-house/contract/events/event-rules';
import { router } from 'expo-router';
import QrCode from 'lucide-react-native/icons/qr-code';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Column, Row } from '@/ui/layout';
import { Photo } from '@/ui/photo';
import { Text } from '@/ui/text';
import { radius, space, useIsCramped } from '@/ui/theme';
import { useNow } from '@/ui/use-now';
import { describeEvent } from './event-heading';
import { EventStatusBadge } from './event-status-badge';
import { OpenEarlyButton } from './open-early-button';

function Facts({ event }: { event: Event }): ReactElement {
  return (
    <Text size="small" color="muted">
      {formatSpan(event, event.listing.timeZone)}
      {'\n'}
      {describeEvent(event)}
    </Text>
  );
}

/** An event that is live or about to be leads with its photo; the others are rows. */
export function HostedEventCard({ event }: { event: Event }): ReactElement {
  const { address, coverPhotoId } = event.listing;
  const openConsole = (): void => router.push(`/events/${event.id}/console`);
  const isNear = mayOpenEarly(event, useNow());
  const isCramped = useIsCramped();
  if (event.status !== 'live' && !isNear) {
    return (
      <Card onPress={openConsole} style={styles.row}>
        <Row>
          {!isCramped && <Photo photoId={coverPhotoId} style={styles.thumbnail} />}
          <Column gap={1} grow>
            <Text bold>{address}</Text>
            <Facts event={event} />
            <EventStatusBadge status={event.status} />
          </Column>
        </Row>
      </Card>
    );
  }
  return (
    <Card flush role="article" aria-label={address}>
      <Photo photoId={coverPhotoId} size="large" style={styles.cover} />
      <View style={styles.badge}>
        <EventStatusBadge status={event.status} />
      </View>
      <Column style={styles.body}>
        <Column gap={1}>
          <Text size="title">{address}</Text>
          <Facts event={event} />
        </Column>
        <Button icon={QrCode} label="Open console" onPress={openConsole} />
        <OpenEarlyButton event={event} />
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { padding: space(3) },
  thumbnail: { width: space(20), height: space(18), borderRadius: radius.control },
  cover: { width: '100%', aspectRatio: 7 / 3 },
  badge: { position: 'absolute', top: space(3), left: space(3) },
  body: { padding: space(4) },
});
