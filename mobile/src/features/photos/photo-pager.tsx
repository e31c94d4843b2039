import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

interface PhotoPagerProps {
  photoIds: string[];
  start?: number;
  renderPhoto: (photo: { photoId: string; label: string }, index: number) => ReactNode;
  /** Draws what goes with the photo in view, such as a counter or arrows. */
  children: (current: number, turnTo: (index: number) => void) => ReactNode;
}

/** Photos to swipe through. It fills its parent, and fetches only those beside the one in view. */
export function PhotoPager({
  photoIds,
  start = 0,
  renderPhoto,
  children,
}: PhotoPagerProps): ReactElement {
  const [pager, setPager] = useState<ScrollView | null>(null);
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const [current, setCurrent] = useState(start);
  const turnTo = (index: number): void => pager?.scrollTo({ x: index * width, animated: false });

  return (
    <>
      <ScrollView
        ref={setPager}
        horizontal
        pagingEnabled
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={50}
        style={{ flex: 1 }}
        onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)}
        onContentSizeChange={() => turnTo(current)}
        onScroll={({ nativeEvent }) =>
          width > 0 && setCurrent(Math.round(nativeEvent.contentOffset.x / width))
        }
      >
        {photoIds.map((photoId, index) => (
          <View key={photoId} style={{ width, height }}>
            {Math.abs(index - current) <= 1 &&
              renderPhoto({ photoId, label: `Photo ${index + 1} of ${photoIds.length}` }, index)}
          </View>
        ))}
      </ScrollView>
      {children(current, turnTo)}
    </>
  );
}
