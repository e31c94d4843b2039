import { createContext, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { radius, space, useColors, useIsWide } from '../theme';

export const SHEET_RADIUS = space(6);

/** What a sheet leaves uncovered above it, however much it holds. */
export const SHEET_HEADROOM = space(6);

/** What must stay in reach. A browser's dialog shuts out the page, so it draws this again. */
export const AlwaysInReachContext = createContext<ReactNode>(null);

interface SheetParts {
  header: ReactNode;
  body: ReactNode;
  footer: ReactNode;
}

export interface SheetFrameProps extends SheetParts {
  title: string;
  /** A drag or a tap outside leaves it open. */
  isHeld: boolean;
  onClose: () => void;
}

export function Grabber(): ReactElement {
  return <View style={[styles.grabber, { backgroundColor: useColors().outline }]} />;
}

/** A sheet's parts on their ground, above `children`. From tablet width up it is a dialog's card. */
export function Panel({
  header,
  body,
  footer,
  children,
}: SheetParts & { children?: ReactNode }): ReactElement {
  const { ground, line } = useColors();
  const isWide = useIsWide();
  return (
    <View
      style={[styles.panel, isWide && styles.card, { backgroundColor: ground, borderColor: line }]}
    >
      <View style={[styles.parts, isWide && { padding: space(2) }]}>
        {!isWide && <Grabber />}
        {header}
        <ScrollView keyboardShouldPersistTaps="handled">{body}</ScrollView>
        {footer}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexShrink: 1,
    overflow: 'hidden',
    borderTopLeftRadius: SHEET_RADIUS,
    borderTopRightRadius: SHEET_RADIUS,
  },
  card: { width: 520, borderWidth: 1, borderRadius: SHEET_RADIUS },
  parts: { flexShrink: 1, overflow: 'hidden' },
  grabber: {
    position: 'absolute',
    top: space(2),
    alignSelf: 'center',
    width: space(9),
    height: space(1),
    borderRadius: radius.pill,
  },
});
