import type { CSSProperties, ReactElement } from 'react';
import type { CoverImageProps } from './cover-image';

const FILL: CSSProperties = { position: 'absolute', width: '100%', height: '100%' };

export function CoverImage({ url, label, fit }: CoverImageProps): ReactElement {
  return <img src={url} alt={label} loading="lazy" style={{ ...FILL, objectFit: fit }} />;
}
