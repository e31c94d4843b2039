import { searchApi } from '@open-house/contract/search/endpoints';
import type { SearchFilters } from '@open-house/contract/search/filters';
import { router } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { usePagedRead } from '@/api/queries';
import { ListingSummary } from '@/features/listings/listing-summary';
import { NextOpenHouse } from '@/features/listings/next-open-house';
import { IconButton } from '@/ui/button';
import { Card } from '@/ui/card';
import { Column } from '@/ui/layout';
import { PagedItems } from '@/ui/paged-items';
import { Tappable } from '@/ui/tappable';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';

interface HomesAtPinProps {
  /** With the pin's own bounds. */
  search: SearchFilters;
  onClose: () => void;
}

export function HomesAtPin({ search, onClose }: HomesAtPinProps): ReactElement {
  return (
    <Column gap={2} style={styles.frame}>
      <IconButton raised label="Close" icon={X} onPress={onClose} style={styles.close} />
      <Card flush role="region" aria-label="At this pin">
        <ScrollView style={styles.list} contentContainerStyle={styles.content}>
          <PagedItems
            query={usePagedRead(searchApi.listings, search)}
            empty={<Text color="muted">This home has just left the market.</Text>}
            renderItem={(home) => (
              <Tappable
                role="link"
                onPress={() => router.push(`/listings/${home.id}`)}
                style={styles.home}
              >
                <ListingSummary home={home} />
                <NextOpenHouse {...home} />
              </Tappable>
            )}
          />
        </ScrollView>
      </Card>
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', maxWidth: space(105), pointerEvents: 'box-none' },
  close: { alignSelf: 'flex-start' },
  list: { maxHeight: space(60) },
  content: { padding: space(3), gap: space(3) },
  home: { gap: space(1) },
});
