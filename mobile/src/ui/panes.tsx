import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import { Column } from './layout';
import { TabHeaderContext } from './screen';
import { space, useIsDesk, useIsWide } from './theme';
import { webStyle } from './web-style';

const SIDE_BY_SIDE: ViewStyle = { flexDirection: 'row', alignItems: 'flex-start' };
const PINNED = webStyle({ position: 'sticky', top: space(2) });

const InPaneContext = createContext(false);

/** There is no room for two inside a pane, or beside a tablet's side bar. */
export function useHasTwoPanes(): boolean {
  const [isWide, isDesk] = [useIsWide(), useIsDesk()];
  const isTab = useContext(TabHeaderContext) !== null;
  return !useContext(InPaneContext) && (isTab ? isDesk : isWide);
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

interface PaneProps {
  /** Its part of the width, against its neighbor's. */
  share?: number;
  /** In a browser, it stays in view while its neighbor scrolls. */
  pinned?: boolean;
  children: ReactNode;
}

export function Pane({ share = 1, pinned, children }: PaneProps): ReactElement {
  return (
    <Column gap={4} style={useHasTwoPanes() && [{ flex: share }, pinned && PINNED]}>
      <InPaneContext value>{children}</InPaneContext>
    </Column>
  );
}
