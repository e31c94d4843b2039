import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/ui/chip';
import { Column, Row } from '@/ui/layout';
import { Photo } from '@/ui/photo';
import { Tappable } from '@/ui/tappable';
import { radius, space } from '@/ui/theme';
import type { GalleryProps } from './gallery';
import { photoLabel } from './photo-pages';

/** Which photos stand in each column beside the cover. */
function columnsFor(count: number): number[][] {
  if (count < 3) return [[1]];
  return (count < 5 ? [1] : [1, 3]).map((top) => [top, top + 1]);
}

/** Two or more photos side by side, for a wide screen. */
export function Mosaic({ photoIds, onOpen }: GalleryProps): ReactElement {
  const count = photoIds.length;
  const tile = (index: number): ReactElement => (
    <Tappable key={index} role="link" onPress={() => onOpen(index)} style={styles.fill}>
      <Photo
        photoId={photoIds[index] ?? null}
        size={index === 0 ? 'large' : 'small'}
        label={photoLabel(index, photoIds)}
        style={styles.fill}
      />
    </Tappable>
  );
  return (
    <Row gap={2} align="stretch" style={styles.frame}>
      <View style={{ flex: count > 2 ? 2 : 1 }}>{tile(0)}</View>
      {columnsFor(count).map((column) => (
        <Column key={column[0]} gap={2} grow>
          {column.map(tile)}
        </Column>
      ))}
      <View style={styles.all}>
        <Chip role="button" icon={Images} label={`${count} photos`} onPress={() => onOpen(0)} />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: 8 / 3,
    borderRadius: radius.card,
    overflow: 'hidden',
    marginBottom: space(2),
  },
  fill: { flex: 1 },
  all: { position: 'absolute', right: space(3), bottom: space(3) },
});
