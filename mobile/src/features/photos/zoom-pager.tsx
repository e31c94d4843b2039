import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';
import { Photo } from '@/ui/photo';
import { photoLabel, type PagerProps } from './photo-pages';

/** Whole photos, to swipe through and to zoom by a pinch or a double tap. It fills its parent. */
export function ZoomPager({ photoIds, current, onTurn }: PagerProps): ReactElement {
  const gallery = useRef<GalleryRefType>(null);
  const [inView, setInView] = useState(current);
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  useEffect(() => {
    if (current !== inView) gallery.current?.setIndex(current);
  }, [current, inView]);

  return (
    <View
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      style={StyleSheet.absoluteFill}
    >
      <Gallery
        ref={gallery}
        data={photoIds}
        keyExtractor={(photoId) => photoId}
        initialIndex={current}
        windowSize={3}
        maxScale={4}
        tapOnEdgeToItem={false}
        onIndexChange={(index) => {
          setInView(index);
          onTurn(index);
        }}
        renderItem={(photoId, index) => (
          <Photo
            photoId={photoId}
            label={photoLabel(index, photoIds)}
            size="large"
            fit="contain"
            style={{ width, height }}
          />
        )}
      />
    </View>
  );
}
