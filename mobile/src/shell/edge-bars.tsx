import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AboveKeyboard } from '@/ui/keyboard';
import { PinnedBelow } from '@/ui/pinned-below';
import { SafeArea } from '@/ui/safe-area';
import { useHeight } from '@/ui/use-height';

interface EdgeBarProps {
  /** While it draws nothing, its edge is left to the screen. */
  bar: ReactNode;
  children: ReactNode;
}

export function WithTopBar({ bar, children }: EdgeBarProps): ReactElement {
  const [height, measure] = useHeight();
  return (
    <SafeArea edges={height > 0 ? ['top'] : []} style={{ flex: 1 }}>
      <View onLayout={measure}>{bar}</View>
      {children}
    </SafeArea>
  );
}

/** The bar rises with the keyboard, whatever the screen has chosen. */
export function WithBottomBar({ bar, children }: EdgeBarProps): ReactElement {
  const [height, measure] = useHeight();
  return (
    <SafeArea edges={height > 0 ? ['bottom'] : []} style={{ flex: 1 }}>
      <View style={{ flex: 1 }}>
        <PinnedBelow height={height}>{children}</PinnedBelow>
      </View>
      <View onLayout={measure}>{bar}</View>
      {height > 0 && <AboveKeyboard />}
    </SafeArea>
  );
}
