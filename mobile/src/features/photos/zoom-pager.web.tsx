import { links } from '@open-house/contract/core/links';
import { useMemo, type ReactElement } from 'react';
import Zoom from 'yet-another-react-lightbox/plugins/zoom';
import { useDevice } from '@/device/device';
import { BrowserCarousel } from './browser-carousel';
import { photoLabel, type PagerProps } from './photo-pages';

export function ZoomPager({ photoIds, ...pager }: PagerProps): ReactElement {
  const { serverUrl } = useDevice();
  const slides = useMemo(
    () =>
      photoIds.map((photoId, index) => ({
        src: serverUrl + links.photo(photoId, 'large'),
        alt: photoLabel(index, photoIds),
      })),
    [photoIds, serverUrl],
  );
  return (
    <BrowserCarousel
      {...pager}
      slides={slides}
      plugins={[Zoom]}
      zoom={{ maxZoomPixelRatio: 4 }}
      controller={{ touchAction: 'none' }}
    />
  );
}
