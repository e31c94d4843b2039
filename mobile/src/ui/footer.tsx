import { createContext, type ReactElement, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Column } from './layout';
import { useIsWide } from './theme';

const IN_A_ROW: ViewStyle = {
  flexDirection: 'row-reverse',
  flexWrap: 'wrap',
  alignItems: 'center',
};

export const InFooterContext = createContext(false);

/** True in a footer whose buttons stand in a row, and so do not fill its width. */
export const FooterRowContext = createContext(false);

/** The actions of a screen or a sheet, main one first. From tablet width up they line up at the right. */
export function Footer({
  style,
  children,
}: {
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}): ReactElement {
  const isWide = useIsWide();
  return (
    <Column gap={2} style={[style, isWide && IN_A_ROW]}>
      <InFooterContext value>
        <FooterRowContext value={isWide}>{children}</FooterRowContext>
      </InFooterContext>
    </Column>
  );
}
