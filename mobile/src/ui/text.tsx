import { createContext, useContext, type ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { HEADING_FONT, typeSizes, useColors, type Color } from './theme';

/** As in the phone's own type styles, what is already large grows least with the text size setting. */
const GROWTH = { display: 1.3, title: 1.6, body: 2, small: 2, caption: 2 };

/** For words in a bar, which never scrolls away. */
export const BAR_TEXT_GROWTH = 1.2;

/** True inside a screen's header, where all words grow as a bar's do. */
export const InBarContext = createContext(false);

/** So that a line never ends between "9" and "AM". */
const keepTimesWhole = (words: string): string => words.replace(/(\d) ([AP]M)\b/g, '$1\u00A0$2');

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
  const words = typeof children === 'string' ? keepTimesWhole(children) : undefined;
  return (
    <NativeText
      {...(heading && { role: 'heading', 'aria-level': heading })}
      maxFontSizeMultiplier={useContext(InBarContext) ? BAR_TEXT_GROWTH : GROWTH[size]}
      {...props}
      style={[
        typeSizes[size],
        { color: colors[color], flexShrink: 1 },
        isSerif ? { fontFamily: HEADING_FONT, letterSpacing: -0.3 } : bold && { fontWeight: '600' },
        center && { textAlign: 'center' },
        grow && { flex: 1 },
        LONG_WORD.test(words ?? '') && { minWidth: 0 },
        style,
      ]}
    >
      {words ?? children}
    </NativeText>
  );
}
