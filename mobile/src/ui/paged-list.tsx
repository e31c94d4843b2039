import { useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, useWindowDimensions, View } from 'react-native';
import type { PagedQuery } from '@/api/queries';
import { Button } from './button';
import { Column, Row } from './layout';
import { contentWidth, GUTTER, usePullToRefresh, type ScreenProps } from './screen';
import { Loaded } from './states';
import { space } from './theme';

const MIN_COLUMN_WIDTH = 290;
const HALF_GUTTER = { paddingHorizontal: GUTTER / 2 };
const CONTENT = { ...HALF_GUTTER, paddingTop: space(2) };
const SCREENS_KEPT_DRAWN = 5;

export interface PagedListProps<Item> extends Pick<ScreenProps, 'wide' | 'children'> {
  query: PagedQuery<{ items: Item[] }>;
  renderItem: (item: Item, place: { index: number; items: Item[] }) => ReactNode;
  empty: ReactElement;
  /** Between items, in steps of the spacing scale. */
  gap?: number;
  maxColumns?: number;
  /** In points, for something that floats over the list's end. */
  roomBelow?: number;
}

/** A list that pages as it scrolls, under `children`. With `wide`, it is a grid where there is room. */
export function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  empty,
  gap = 3,
  maxColumns = 3,
  roomBelow = space(6),
  wide,
  children,
}: PagedListProps<Item>): ReactElement {
  const [width, setWidth] = useState(0);
  const refreshControl = usePullToRefresh(() => query.refetch());
  const items = query.data?.pages.flatMap((page) => page.items) ?? [];
  const roomFor = Math.floor(width / (MIN_COLUMN_WIDTH * useWindowDimensions().fontScale));
  const columns = wide ? Math.min(maxColumns, roomFor) || 1 : 1;
  const loadMore = (): Promise<unknown> => query.fetchNextPage({ cancelRefetch: false });

  // The list's own columns cannot change in number without losing what was typed in its header.
  const renderRow = (first: number): ReactElement => (
    <Row gap={0} align="stretch" style={{ paddingBottom: space(gap) }}>
      {items.slice(first, first + columns).map((item, column) => (
        <View key={item.id} style={[HALF_GUTTER, { width: `${100 / columns}%` }]}>
          {renderItem(item, { index: first + column, items })}
        </View>
      ))}
    </Row>
  );

  return (
    <View
      style={{ flex: 1 }}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
    >
      <FlatList
        data={items.filter((_, index) => index % columns === 0)}
        keyExtractor={({ id }) => id}
        renderItem={({ index }) => renderRow(index * columns)}
        ListHeaderComponent={
          children ? (
            <Column gap={4} style={HALF_GUTTER}>
              {children}
              {/* Makes the gap below, only if the children draw something. */}
              <View />
            </Column>
          ) : null
        }
        ListEmptyComponent={
          <View style={HALF_GUTTER}>
            <Loaded query={query}>{() => empty}</Loaded>
          </View>
        }
        ListFooterComponent={
          query.hasNextPage ? <Button kind="quiet" label="Show more" onPress={loadMore} /> : null
        }
        onEndReached={() => query.hasNextPage && void loadMore()}
        onEndReachedThreshold={1.5}
        windowSize={SCREENS_KEPT_DRAWN}
        keyboardShouldPersistTaps="handled"
        tabIndex={0}
        refreshControl={refreshControl}
        contentContainerStyle={[CONTENT, contentWidth(wide), { paddingBottom: roomBelow }]}
      />
    </View>
  );
}
