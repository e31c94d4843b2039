import type { Favorite } from '@open-house/contract/favorites/favorite';
import { router } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { StatusBadge } from '@/features/listings/status-badge';
import { Badge } from '@/ui/badge';
import { IconButton } from '@/ui/button';
import { Column, Row } from '@/ui/layout';
import { Photo } from '@/ui/photo';
import { GUTTER } from '@/ui/screen';
import { Tappable } from '@/ui/tappable';
import { Text } from '@/ui/text';
import { radius, space, useColors } from '@/ui/theme';
import { bestOf, COMPARISON_ROWS, type ComparisonRow } from './comparison-rows';

const WIDEST_COLUMN = space(60);

interface TableProps {
  favorites: Favorite[];
  onSetAside: (favorite: Favorite) => void;
}

/** Two columns fill a phone, and a third peeks in to show that there are more. */
function useColumnWidth(count: number): number {
  const margins = count > 2 ? space(16) : space(11);
  return Math.min((useWindowDimensions().width - margins) / 2, WIDEST_COLUMN);
}

function HomesRow({ favorites, onSetAside }: TableProps): ReactElement {
  const width = useColumnWidth(favorites.length);
  return (
    <Row role="row" align="stretch" style={{ paddingBottom: space(2) }}>
      {favorites.map((favorite) => {
        const { id, coverPhotoId, address, city, state, status } = favorite.listing;
        return (
          <View key={id} role="columnheader" style={{ width }}>
            <Tappable role="link" onPress={() => router.push(`/listings/${id}`)}>
              <Photo photoId={coverPhotoId} style={styles.photo} />
              <Text bold numberOfLines={2}>
                {address}
              </Text>
              <Text size="small" color="muted">
                {city}, {state}
              </Text>
              {status !== 'active' && <StatusBadge status={status} />}
            </Tappable>
            {favorites.length > 2 && (
              <IconButton
                raised
                icon={X}
                label={`Set aside ${address}`}
                onPress={() => onSetAside(favorite)}
                style={styles.setAside}
              />
            )}
          </View>
        );
      })}
    </Row>
  );
}

/** Each cell repeats the label, so that it stays in view however far the table is scrolled. */
function FactRow({ row, favorites }: { row: ComparisonRow; favorites: Favorite[] }): ReactElement {
  const width = useColumnWidth(favorites.length);
  const winner = bestOf(row, favorites);
  return (
    <Row role="row" align="flex-start" style={[styles.facts, { borderColor: useColors().line }]}>
      {favorites.map((favorite) => {
        const value = row.show(favorite) ?? '—';
        return (
          <Column key={favorite.id} role="cell" gap={0.5} style={{ width }}>
            <Text size="caption" color="muted">
              {row.label}
            </Text>
            <Row wrap gap={2} style={styles.value}>
              {typeof value === 'string' ? <Text>{value}</Text> : value}
              {row.best && favorite === winner && <Badge tone="positive" label={row.best.word} />}
            </Row>
          </Column>
        );
      })}
    </Row>
  );
}

export function ComparisonTable(table: TableProps): ReactElement {
  const { favorites } = table;
  const rows = COMPARISON_ROWS.filter(({ show }) => favorites.some((one) => show(one) != null));
  return (
    <ScrollView horizontal tabIndex={0} style={styles.edgeToEdge}>
      <View role="table" aria-label="Your favorites" style={{ paddingHorizontal: GUTTER }}>
        <HomesRow {...table} />
        {rows.map((row) => (
          <FactRow key={row.label} row={row} favorites={favorites} />
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  edgeToEdge: { marginHorizontal: -GUTTER, flexShrink: 0 },
  photo: { aspectRatio: 4 / 3, borderRadius: radius.control, marginBottom: space(2) },
  setAside: { position: 'absolute', top: space(1), right: space(1) },
  facts: { borderTopWidth: 1, paddingVertical: space(2) },
  value: { minHeight: space(6), rowGap: 0 },
});
