import { useIsFocused } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { webStyle } from '@/ui/web-style';

// Unlike `display: none`, this keeps the tab's layout and its scroll position.
const HIDDEN = webStyle({ visibility: 'hidden' });

/** A browser stacks the other tabs behind the open one, where the keyboard would still reach them. */
export function WhileFocused({ children }: { children: ReactNode }): ReactElement {
  const isFocused = useIsFocused();
  return <View style={[{ flex: 1 }, !isFocused && HIDDEN]}>{children}</View>;
}
