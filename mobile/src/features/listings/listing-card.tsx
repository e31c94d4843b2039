import { formatMoney } from '@open-house/contract/core/money';
import {
  creditTo,
  formatAddress,
  formatFacts,
  type ListingCard as Home,
} from '@open-house/contract/listings/listing';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { NoPhotos } from '@/features/photos/no-photos';
import { Column } from '@/ui/layout';
import { Photo } from '@/ui/photo';
import { Tappable } from '@/ui/tappable';
import { Text } from '@/ui/text';
import { radius, space } from '@/ui/theme';
import { NextOpenHouse } from './next-open-house';
import { StatusBadge } from './status-badge';

interface ListingCardProps {
  home: Home;
  /** A control for the photo's top corner, such as the heart. */
  corner?: ReactNode;
  /** Goes under the card, outside its link. */
  children?: ReactNode;
}

export function ListingCard({ home, corner, children }: ListingCardProps): ReactElement {
  return (
    <Column role="article" aria-label={home.address} gap={2}>
      <Tappable role="link" onPress={() => router.push(`/listings/${home.id}`)} style={styles.link}>
        {home.coverPhotoId ? (
          <Photo photoId={home.coverPhotoId} style={styles.photo} />
        ) : (
          <NoPhotos style={styles.photo} />
        )}
        <Column gap={0.5}>
          <Text size="title">{formatMoney(home.price)}</Text>
          <Text>{formatFacts(home)}</Text>
          <Text size="small" color="muted">
            {formatAddress(home)}
          </Text>
          <NextOpenHouse {...home} />
          {home.feedCredit && (
            <Text size="small" color="muted">
              {creditTo(home.feedCredit)}
            </Text>
          )}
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
