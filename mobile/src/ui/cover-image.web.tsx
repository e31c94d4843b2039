import type { CSSProperties, ReactElement } from 'react';
import type { CoverImageProps } from './cover-image';

const COVER: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
};

export function CoverImage({ url, label }: CoverImageProps): ReactElement {
  return <img src={url} alt={label} loading="lazy" style={COVER} />;
}
