import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BrowserCarousel } from './browser-carousel';
import type { PhotoPagerProps } from './photo-pager';

export function PhotoPager({ photoIds, renderPhoto, ...pager }: PhotoPagerProps): ReactElement {
  // New slides would cut a swipe short.
  const slides = useMemo(() => photoIds.map((photoId) => ({ src: photoId })), [photoIds]);
  return (
    <BrowserCarousel
      {...pager}
      slides={slides}
      render={{
        slide: ({ slide }) => <View style={StyleSheet.absoluteFill}>{renderPhoto(slide.src)}</View>,
      }}
    />
  );
}
