import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Badge } from '@/ui/badge';
import { Photo } from '@/ui/photo';
import { Tappable } from '@/ui/tappable';
import { space } from '@/ui/theme';
import { NoPhotos } from './no-photos';
import { PhotoPager } from './photo-pager';
import { photoLabel, usePager } from './photo-pages';

export interface GalleryProps {
  photoIds: string[];
  onOpen: (index: number) => void;
}

export function Gallery({
  photoIds,
  onOpen,
  style,
}: GalleryProps & { style: StyleProp<ViewStyle> }): ReactElement {
  const pager = usePager(photoIds);
  const [coverId] = photoIds;
  if (!coverId) return <NoPhotos style={[styles.empty, style]} />;
  return (
    <View style={[styles.frame, style]}>
      {/* The list has already fetched this size, so it shows at once. */}
      <Photo photoId={coverId} style={StyleSheet.absoluteFill} />
      <PhotoPager
        {...pager}
        renderPhoto={(photoId) => {
          const index = photoIds.indexOf(photoId);
          return (
            <Tappable role="link" onPress={() => onOpen(index)} style={styles.fill}>
              <Photo
                photoId={photoId}
                label={photoLabel(index, photoIds)}
                size="large"
                style={styles.fill}
              />
            </Tappable>
          );
        }}
      />
      {photoIds.length > 1 && (
        <View style={styles.counter}>
          <Badge label={`${pager.current + 1} of ${photoIds.length}`} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: 4 / 3, overflow: 'hidden' },
  empty: { height: space(36) },
  fill: { flex: 1 },
  counter: { position: 'absolute', right: space(3), bottom: space(3), pointerEvents: 'none' },
});
