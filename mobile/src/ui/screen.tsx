import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import {
  RefreshControl,
  StyleSheet,
  View,
  type RefreshControlProps,
  type ViewStyle,
} from 'react-native';
import type { Edge } from 'react-native-safe-area-context';
import { Footer } from './footer';
import { AboveKeyboard, FieldScrollView } from './keyboard';
import { PinnedBelow } from './pinned-below';
import { EdgesTaken, SafeArea } from './safe-area';
import { ScreenHeader, type HeaderProps } from './screen-header';
import { Loaded, type Loadable } from './states';
import { space, useColors, useIsDesk } from './theme';
import { useAction, type Action } from './use-action';
import { useHeight } from './use-height';

export const GUTTER = space(4);

/** Set inside a tab group. A tab's screen has a large title and this accessory, and no way back. */
export const TabHeaderContext = createContext<{ accessory: ReactNode } | null>(null);

export interface ScreenProps extends HeaderProps {
  /** The main action, pinned in thumb's reach. */
  footer?: ReactNode;
  /** Uses a desk's whole width, for grids. */
  wide?: boolean;
  /** The edges that the content keeps clear of. A map names none, and puts its buttons in a `SafeArea`. */
  clearOf?: Exclude<Edge, 'top'>[];
  /** The keyboard lifts the screen's foot, as a form or a composer needs, or covers it, as suits a map. */
  keyboard?: 'lifts' | 'covers';
  children?: ReactNode;
}

export function contentWidth(wide?: boolean): ViewStyle {
  return { width: '100%', maxWidth: wide ? 1160 : 680, alignSelf: 'center' };
}

export function usePullToRefresh(
  onRefresh: Action | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const { run, isBusy } = useAction(() => onRefresh?.());
  const { action } = useColors();
  return onRefresh && <RefreshControl refreshing={isBusy} onRefresh={run} tintColor={action} />;
}

/** A header and a footer around content that does its own scrolling. */
export function ScreenFrame({
  title,
  heading,
  actions,
  footer,
  wide,
  clearOf = ['left', 'right', 'bottom'],
  keyboard = 'lifts',
  children,
}: ScreenProps): ReactElement {
  const { ground, line } = useColors();
  const tab = useContext(TabHeaderContext);
  const [footerHeight, measureFooter] = useHeight();
  const Main = keyboard === 'lifts' ? AboveKeyboard : View;
  return (
    <Main role="main" style={[styles.fill, { backgroundColor: ground }]}>
      <ScreenHeader {...{ title, heading, actions, tab }} style={contentWidth(wide)} />
      <SafeArea edges={clearOf} style={styles.fill}>
        <EdgesTaken edges={footer ? ['top', 'bottom'] : ['top']}>
          <PinnedBelow height={footer ? footerHeight : 0}>{children}</PinnedBelow>
        </EdgesTaken>
        {footer ? (
          <SafeArea
            edges={['left', 'right', 'bottom']}
            onLayout={measureFooter}
            style={[{ borderTopWidth: 1, borderColor: line }, contentWidth(wide)]}
          >
            <Footer style={styles.footer}>{footer}</Footer>
          </SafeArea>
        ) : null}
      </SafeArea>
    </Main>
  );
}

export function Screen({
  onRefresh,
  children,
  ...frame
}: ScreenProps & { onRefresh?: Action }): ReactElement {
  const refreshControl = usePullToRefresh(onRefresh);
  const isTab = useContext(TabHeaderContext) !== null;
  // At a desk, a short form's button follows it instead of sinking to the bottom of the window.
  const hugsContent = useIsDesk() && !isTab && Boolean(frame.footer);
  return (
    <ScreenFrame {...frame}>
      <FieldScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        style={hugsContent && { flexGrow: 0 }}
        contentContainerStyle={[styles.content, contentWidth(frame.wide)]}
      >
        {children}
      </FieldScrollView>
    </ScreenFrame>
  );
}

interface LoadedScreenProps<T> extends Pick<ScreenProps, 'title' | 'wide'> {
  query: Loadable<T>;
  children: (data: T) => ReactNode;
}

/** For a screen whose header, footer or form needs the data: `children` draws all of it. */
export function LoadedScreen<T>({ query, children, ...frame }: LoadedScreenProps<T>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  return (
    <Screen {...frame}>
      <Loaded query={query}>{children}</Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1, flexShrink: 1 },
  content: {
    flexGrow: 1,
    gap: space(4),
    padding: GUTTER,
    paddingTop: space(2),
    paddingBottom: space(8),
  },
  footer: { paddingHorizontal: GUTTER, paddingVertical: space(3) },
});
