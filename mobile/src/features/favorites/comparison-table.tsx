import { router } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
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
import { bestOf, comparisonRows, type ComparedHome, type ComparisonRow } from './comparison-rows';

const WIDEST_COLUMN = space(60);

interface TableProps {
  homes: ComparedHome[];
  onSetAside?: (home: ComparedHome) => void;
}

/** Two columns fill a phone, and a third peeks in to show that there are more. */
function useColumnWidth(count: number): number {
  const margins = count > 2 ? space(16) : space(11);
  return Math.min((useWindowDimensions().width - margins) / 2, WIDEST_COLUMN);
}

function PhotosRow({ homes, onSetAside }: TableProps): ReactElement {
  const width = useColumnWidth(homes.length);
  return (
    <Row role="row" style={{ paddingTop: space(2) }}>
      {homes.map((home) => (
        <View key={home.id} role="cell" style={{ width }}>
          <Photo photoId={home.listing.coverPhotoId ?? null} style={styles.photo} />
          {onSetAside && homes.length > 2 && (
            <IconButton
              raised
              icon={X}
              label={`Set aside ${home.listing.address}`}
              onPress={() => onSetAside(home)}
              style={styles.setAside}
            />
          )}
        </View>
      ))}
    </Row>
  );
}

function ToListing({
  listingId,
  children,
}: {
  listingId: string | null;
  children: ReactNode;
}): ReactNode {
  if (!listingId) return children;
  return (
    <Tappable role="link" onPress={() => router.push(`/listings/${listingId}`)}>
      {children}
    </Tappable>
  );
}

function AddressesRow({ homes }: Pick<TableProps, 'homes'>): ReactElement {
  const width = useColumnWidth(homes.length);
  const backgroundColor = useColors().ground;
  return (
    <Row role="row" align="stretch" style={{ backgroundColor, paddingVertical: space(2) }}>
      {homes.map(({ id: key, listing: { id, address, city, state, status } }) => (
        <View key={key} role="columnheader" style={{ width }}>
          <ToListing listingId={id}>
            <Text bold numberOfLines={2}>
              {address}
            </Text>
            <Text size="small" color="muted">
              {city}, {state}
            </Text>
            {status !== undefined && status !== 'active' && <StatusBadge status={status} />}
          </ToListing>
        </View>
      ))}
    </Row>
  );
}

/** Each cell repeats the label, so that it stays in view however far the table is scrolled. */
function FactRow({ row, homes }: { row: ComparisonRow; homes: ComparedHome[] }): ReactElement {
  const width = useColumnWidth(homes.length);
  const winner = bestOf(row, homes);
  return (
    <Row role="row" align="flex-start" style={[styles.facts, { borderColor: useColors().line }]}>
      {homes.map((home) => {
        const value = row.show(home) ?? '—';
        return (
          <Column key={home.id} role="cell" gap={0.5} style={{ width }}>
            <Text size="caption" color="muted">
              {row.label}
            </Text>
            <Row wrap gap={2} style={styles.value}>
              {typeof value === 'string' ? <Text>{value}</Text> : value}
              {row.best && home === winner && <Badge tone="positive" label={row.best.word} />}
            </Row>
          </Column>
        );
      })}
    </Row>
  );
}

/** It scrolls both ways itself, so that the addresses can stay above their columns. */
export function ComparisonTable({
  label,
  onRefresh,
  ...table
}: TableProps & { label: string; onRefresh: Action }): ReactElement {
  const { homes } = table;
  return (
    <ScrollView horizontal style={contentWidth(true)} contentContainerStyle={{ flexGrow: 1 }}>
      <ScrollView
        role="table"
        aria-label={label}
        tabIndex={0}
        nestedScrollEnabled
        stickyHeaderIndices={[1]}
        refreshControl={usePullToRefresh(onRefresh)}
        contentContainerStyle={styles.table}
      >
        <PhotosRow {...table} />
        <AddressesRow homes={homes} />
        {comparisonRows(homes).map((row, index) => (
          <FactRow key={index} row={row} homes={homes} />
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
