import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

export interface CoverImageProps {
  url: string;
  label: string;
  fit: 'cover' | 'contain';
}

/** Fills its parent. */
export function CoverImage({ url, label, fit }: CoverImageProps): ReactElement {
  return (
    <Image
      source={url}
      accessibilityLabel={label}
      contentFit={fit}
      style={StyleSheet.absoluteFill}
    />
  );
}
