import { links, type PhotoSize } from '@open-house/contract/core/links';
import House from 'lucide-react-native/icons/house';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useDevice } from '@/device/device';
import { CoverImage, type CoverImageProps } from './cover-image';
import { Icon } from './icon';
import { Column } from './layout';
import { useColors } from './theme';

interface PhotoProps {
  photoId: string | null;
  size?: PhotoSize;
  /** Leave it out where the words beside the photo already say what it shows. */
  label?: string;
  /** `contain` shows the whole photo, with nothing behind it. */
  fit?: CoverImageProps['fit'];
  style: StyleProp<ViewStyle>;
}

export function Photo({
  photoId,
  size = 'small',
  label = '',
  fit = 'cover',
  style,
}: PhotoProps): ReactElement {
  const { serverUrl } = useDevice();
  const { sunken } = useColors();
  const hasBackdrop = fit === 'cover';
  return (
    <Column
      aria-hidden={!label}
      align="center"
      justify="center"
      style={[{ overflow: 'hidden' }, hasBackdrop && { backgroundColor: sunken }, style]}
    >
      {hasBackdrop && <Icon of={House} size={24} color="outline" />}
      {photoId && (
        <CoverImage
          key={photoId}
          url={serverUrl + links.photo(photoId, size)}
          label={label}
          fit={fit}
        />
      )}
    </Column>
  );
}
