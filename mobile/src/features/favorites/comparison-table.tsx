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
import { contentWidth, GUTTER, usePullToRefresh } from '@/ui/screen';
import { Tappable } from '@/ui/tappable';
import { Text } from '@/ui/text';
import { radius, space, useColors } from '@/ui/theme';
import type { Action } from '@/ui/use-action';
import { bestOf, comparisonRows, type ComparisonRow } from './comparison-rows';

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

function PhotosRow({ favorites, onSetAside }: TableProps): ReactElement {
  const width = useColumnWidth(favorites.length);
  return (
    <Row role="row" style={{ paddingTop: space(2) }}>
      {favorites.map((favorite) => (
        <View key={favorite.id} role="cell" style={{ width }}>
          <Photo photoId={favorite.listing.coverPhotoId} style={styles.photo} />
          {favorites.length > 2 && (
            <IconButton
              raised
              icon={X}
              label={`Set aside ${favorite.listing.address}`}
              onPress={() => onSetAside(favorite)}
              style={styles.setAside}
            />
          )}
        </View>
      ))}
    </Row>
  );
}

function AddressesRow({ favorites }: Pick<TableProps, 'favorites'>): ReactElement {
  const width = useColumnWidth(favorites.length);
  const backgroundColor = useColors().ground;
  return (
    <Row role="row" align="stretch" style={{ backgroundColor, paddingVertical: space(2) }}>
      {favorites.map(({ listing: { id, address, city, state, status } }) => (
        <View key={id} role="columnheader" style={{ width }}>
          <Tappable role="link" onPress={() => router.push(`/listings/${id}`)}>
            <Text bold numberOfLines={2}>
              {address}
            </Text>
            <Text size="small" color="muted">
              {city}, {state}
            </Text>
            {status !== 'active' && <StatusBadge status={status} />}
          </Tappable>
        </View>
      ))}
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

/** It scrolls both ways itself, so that the addresses can stay above their columns. */
export function ComparisonTable({
  onRefresh,
  ...table
}: TableProps & { onRefresh: Action }): ReactElement {
  const { favorites } = table;
  return (
    <ScrollView horizontal style={contentWidth(true)} contentContainerStyle={{ flexGrow: 1 }}>
      <ScrollView
        role="table"
        aria-label="Your favorites"
        tabIndex={0}
        nestedScrollEnabled
        stickyHeaderIndices={[1]}
        refreshControl={usePullToRefresh(onRefresh)}
        contentContainerStyle={styles.table}
      >
        <PhotosRow {...table} />
        <AddressesRow favorites={favorites} />
        {comparisonRows(favorites).map((row, index) => (
          <FactRow key={index} row={row} favorites={favorites} />
        ))}
      </ScrollView>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  table: { paddingHorizontal: GUTTER, paddingBottom: space(8) },
  photo: { aspectRatio: 4 / 3, borderRadius: radius.control },
  setAside: { position: 'absolute', top: space(1), right: space(1) },
  facts: { borderTopWidth: 1, paddingVertical: space(2) },
  value: { minHeight: space(6), rowGap: 0 },
});
