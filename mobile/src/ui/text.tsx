import { Children, createContext, useContext, type ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { HEADING_FONT, typeGrowth, typeSizes, useColors, type Color } from './theme';
import { keepTimesWhole } from './whole-times';

/** For words in a bar, which never scrolls away. */
export const BAR_TEXT_GROWTH = 1.2;

/** True inside a screen's header, where all words grow as a bar's do. */
export const InBarContext = createContext(false);

/** The most that text of this size may grow, here. */
export const useMostGrowth = (size: keyof typeof typeSizes): number =>
  useContext(InBarContext) ? BAR_TEXT_GROWTH : typeGrowth[size];

// In a row, a browser never narrows text below its longest word, which an email may overflow.
const LONG_WORD = /\S{20}/;

interface TextProps extends NativeTextProps {
  size?: keyof typeof typeSizes;
  color?: Color;
  bold?: boolean;
  center?: boolean;
  /** Takes the room that is left in a row. */
  grow?: boolean;
  heading?: 1 | 2 | 3;
}

export function Text({
  size = 'body',
  color = 'text',
  bold,
  center,
  grow,
  heading,
  style,
  children,
  ...props
}: TextProps): ReactElement {
  const colors = useColors();
  const isSerif = size === 'display' || size === 'title';
  return (
    <NativeText
      {...(heading && { role: 'heading', 'aria-level': heading })}
      maxFontSizeMultiplier={useMostGrowth(size)}
      {...props}
      style={[
        typeSizes[size],
        { color: colors[color], flexShrink: 1 },
        isSerif ? { fontFamily: HEADING_FONT, letterSpacing: -0.3 } : bold && { fontWeight: '600' },
        center && { textAlign: 'center' },
        grow && { flex: 1 },
        typeof children === 'string' && LONG_WORD.test(children) && { minWidth: 0 },
        style,
      ]}
    >
      {Children.map(children, (part) => (typeof part === 'string' ? keepTimesWhole(part) : part))}
    </NativeText>
  );
}
