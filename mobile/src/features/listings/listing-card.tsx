import { formatMoney } from '@open-house/contract/core/money';
import { formatSpan, formatTime } from '@open-house/contract/core/time';
import {
  formatAddress,
  formatFacts,
  type ListingCard as Home,
} from '@open-house/contract/listings/listing';
import { router } from 'expo-router';
import DoorOpen from 'lucide-react-native/icons/door-open';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconLine } from '@/ui/icon-line';
import { Column } from '@/ui/layout';
import { Photo } from '@/ui/photo';
import { Tappable } from '@/ui/tappable';
import { Text } from '@/ui/text';
import { radius, space } from '@/ui/theme';
import type { Action } from '@/ui/use-action';
import { useNow } from '@/ui/use-now';
import { StatusBadge } from './status-badge';

function NextOpenHouse({ nextOpenHouse, timeZone }: Home): ReactElement | null {
  const now = useNow();
  if (!nextOpenHouse || nextOpenHouse.end <= now) return null;
  const when =
    nextOpenHouse.start <= now
      ? `now, until ${formatTime(nextOpenHouse.end, timeZone)}`
      : formatSpan(nextOpenHouse, timeZone);
  return <IconLine icon={DoorOpen} color="action" text={`Open ${when}`} />;
}

interface ListingCardProps {
  home: Home;
  /** A control for the photo's top corner, such as the heart. */
  corner?: ReactNode;
  /** In place of opening the listing's page. */
  onPress?: Action;
  /** Goes under the card, outside its link. */
  children?: ReactNode;
}

export function ListingCard({
  home,
  corner,
  onPress = () => router.push(`/listings/${home.id}`),
  children,
}: ListingCardProps): ReactElement {
  return (
    <Column role="article" aria-label={home.address} gap={2}>
      <Tappable role="link" onPress={onPress} style={styles.link}>
        <Photo photoId={home.coverPhotoId} style={styles.photo} />
        <Column gap={0.5}>
          <Text size="title">{formatMoney(home.price)}</Text>
          <Text>{formatFacts(home)}</Text>
          <Text size="small" color="muted">
            {formatAddress(home)}
          </Text>
          <NextOpenHouse {...home} />
        </Column>
        {home.status !== 'active' && (
          <View style={styles.status}>
            <StatusBadge status={home.status} />
          </View>
        )}
      </Tappable>
      {corner ? <View style={styles.corner}>{corner}</View> : null}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  link: { gap: space(2) },
  photo: { width: '100%', aspectRatio: 3 / 2, borderRadius: radius.card },
  status: { position: 'absolute', top: space(3), left: space(3) },
  corner: { position: 'absolute', top: space(2), right: space(2) },
});
