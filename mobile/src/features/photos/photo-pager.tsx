import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import PagerView from 'react-native-pager-view';
import type { PagerProps } from './photo-pages';

export interface PhotoPagerProps extends PagerProps {
  renderPhoto: (photoId: string) => ReactNode;
}

/** Photos to swipe through. It fills its parent, and fetches only those beside the one in view. */
export function PhotoPager({
  photoIds,
  current,
  onTurn,
  renderPhoto,
}: PhotoPagerProps): ReactElement {
  return (
    <PagerView
      onPageSelected={({ nativeEvent }) => onTurn(nativeEvent.position)}
      style={{ flex: 1 }}
    >
      {photoIds.map((photoId, index) => (
        <View key={photoId} collapsable={false}>
          {Math.abs(index - current) <= 1 && renderPhoto(photoId)}
        </View>
      ))}
    </PagerView>
  );
}
