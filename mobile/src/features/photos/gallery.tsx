import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useRef, useState, type ReactElement } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { Badge } from '@/ui/badge';
import { IconButton } from '@/ui/button';
import { Photo } from '@/ui/photo';
import { space } from '@/ui/theme';

const ASPECT_RATIO = 3 / 2;

interface GalleryProps {
  photoIds: string[];
  style?: StyleProp<ViewStyle>;
}

/** Photos to swipe through, with arrows for a mouse or a keyboard. */
export function Gallery({ photoIds, style }: GalleryProps): ReactElement {
  const pager = useRef<ScrollView>(null);
  const [width, setWidth] = useState(useWindowDimensions().width);
  const [current, setCurrent] = useState(0);
  const turn = (steps: number): void => pager.current?.scrollTo({ x: (current + steps) * width });
  const count = photoIds.length;

  return (
    <View
      style={[styles.frame, style]}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
    >
      {/* The list has already fetched this size, so it shows at once. */}
      <Photo photoId={photoIds[0] ?? null} style={StyleSheet.absoluteFill} />
      <ScrollView
        ref={pager}
        horizontal
        pagingEnabled
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) => setCurrent(Math.round(nativeEvent.contentOffset.x / width))}
      >
        {photoIds.map((photoId, index) => (
          <Photo
            key={photoId}
            photoId={index <= current + 1 ? photoId : null}
            size="large"
            label={`Photo ${index + 1} of ${count}`}
            style={{ width, height: width / ASPECT_RATIO }}
          />
        ))}
      </ScrollView>
      {current > 0 && (
        <IconButton
          raised
          label="Previous photo"
          icon={ChevronLeft}
          onPress={() => turn(-1)}
          style={styles.previous}
        />
      )}
      {current < count - 1 && (
        <IconButton
          raised
          label="Next photo"
          icon={ChevronRight}
          onPress={() => turn(1)}
          style={styles.next}
        />
      )}
      {count > 1 && (
        <View style={styles.counter}>
          <Badge label={`${current + 1} of ${count}`} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: ASPECT_RATIO, justifyContent: 'center', overflow: 'hidden' },
  previous: { position: 'absolute', left: space(3) },
  next: { position: 'absolute', right: space(3) },
  counter: { position: 'absolute', right: space(3), bottom: space(3) },
});
