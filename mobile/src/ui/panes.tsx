import { useContext, type ReactElement, type ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import { Column } from './layout';
import { TabHeaderContext } from './screen';
import { useIsDesk, useIsWide } from './theme';

const SIDE_BY_SIDE: ViewStyle = { flexDirection: 'row', alignItems: 'flex-start' };

/** On a tablet, a tab's side bar leaves room for only one. */
export function useHasTwoPanes(): boolean {
  const [isWide, isDesk] = [useIsWide(), useIsDesk()];
  return useContext(TabHeaderContext) ? isDesk : isWide;
}

/** In a `wide` screen: stacks its panes on a phone, and sets them side by side where there is room. */
export function Panes({ children }: { children: ReactNode }): ReactElement {
  const hasTwo = useHasTwoPanes();
  return (
    <Column gap={hasTwo ? 6 : 4} style={hasTwo && SIDE_BY_SIDE}>
      {children}
    </Column>
  );
}

/** `share` is its part of the width, against its neighbor's. */
export function Pane({
  share = 1,
  children,
}: {
  share?: number;
  children: ReactNode;
}): ReactElement {
  return (
    <Column gap={4} style={useHasTwoPanes() && { flex: share }}>
      {children}
    </Column>
  );
}
