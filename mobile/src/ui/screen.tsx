import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import {
  RefreshControl,
  ScrollView,
  StyleSheet,
  View,
  type RefreshControlProps,
  type ViewStyle,
} from 'react-native';
import { IconButton } from './button';
import { Footer } from './footer';
import { Row } from './layout';
import { Loaded, type Loadable } from './states';
import { InBarContext, Text } from './text';
import { space, useColors, useIsCramped, useIsDesk } from './theme';
import { useAction, type Action } from './use-action';
import { useScreenRouter } from './use-screen-router';

export const GUTTER = space(4);

/** Set inside a tab group. A tab's screen has a large title and this accessory, and no way back. */
export const TabHeaderContext = createContext<{ accessory: ReactNode } | null>(null);

export interface ScreenProps {
  title: string;
  /** Takes the title's place, for all but screen readers. */
  heading?: ReactElement;
  /** Icon buttons at the end of the header. */
  actions?: ReactNode;
  /** The main action, pinned in thumb's reach. */
  footer?: ReactNode;
  /** Uses a desk's whole width, for grids. */
  wide?: boolean;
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

function BackButton(): ReactElement {
  return <IconButton label="Back" icon={ArrowLeft} onPress={useScreenRouter().goBack} />;
}

/** A header and a footer around content that does its own scrolling. */
export function ScreenFrame({
  title,
  heading,
  actions,
  footer,
  wide,
  children,
}: ScreenProps): ReactElement {
  const { ground, line } = useColors();
  const tab = useContext(TabHeaderContext);
  const isCramped = useIsCramped();
  return (
    <View role="main" style={{ flexGrow: 1, flexShrink: 1, backgroundColor: ground }}>
      <Row gap={1} style={[styles.header, tab && styles.tabHeader, contentWidth(wide)]}>
        <InBarContext value>
          {!tab && <BackButton />}
          <Text
            size={tab && !isCramped ? 'display' : 'title'}
            heading={1}
            grow
            numberOfLines={2}
            style={heading ? styles.onlySpoken : { minWidth: 0 }}
          >
            {title}
          </Text>
          {heading && <View style={{ flex: 1 }}>{heading}</View>}
          {actions}
          {tab?.accessory}
        </InBarContext>
      </Row>
      {children}
      {footer ? (
        <View style={[{ borderTopWidth: 1, borderColor: line }, contentWidth(wide)]}>
          <Footer style={styles.footer}>{footer}</Footer>
        </View>
      ) : null}
    </View>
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
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        style={hugsContent && { flexGrow: 0 }}
        contentContainerStyle={[styles.content, contentWidth(frame.wide)]}
      >
        {children}
      </ScrollView>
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
  header: {
    minHeight: space(14),
    paddingVertical: space(1),
    paddingLeft: space(1),
    paddingRight: space(2),
  },
  tabHeader: { minHeight: space(17), paddingLeft: GUTTER, paddingTop: space(2) },
  onlySpoken: { position: 'absolute', width: 1, height: 1, overflow: 'hidden' },
  content: {
    flexGrow: 1,
    gap: space(4),
    padding: GUTTER,
    paddingTop: space(2),
    paddingBottom: space(8),
  },
  footer: { paddingHorizontal: GUTTER, paddingVertical: space(3) },
});
