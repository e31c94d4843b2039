import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

export interface CoverImageProps {
  url: string;
  label: string;
}

/** Fills its parent. */
export function CoverImage({ url, label }: CoverImageProps): ReactElement {
  return <Image source={url} accessibilityLabel={label} style={StyleSheet.absoluteFill} />;
}
