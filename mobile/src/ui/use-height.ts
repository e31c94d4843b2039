import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Gives a view's height, and the `onLayout` that measures it. */
export function useHeight(): [number, (event: LayoutChangeEvent) => void] {
  const [height, setHeight] = useState(0);
  return [height, ({ nativeEvent }) => setHeight(nativeEvent.layout.height)];
}
