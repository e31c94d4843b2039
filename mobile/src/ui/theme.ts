import { dark, light, typeGrowth, type Palette } from '@open-house/contract/core/theme';
import { createContext, useContext } from 'react';
import { useWindowDimensions } from 'react-native';

export { MIN_TARGET, radius, space, typeGrowth, typeSizes } from '@open-house/contract/core/theme';

export type Color = keyof Palette;
export type Tone = 'neutral' | 'positive' | 'warning' | 'danger';

export const HEADING_FONT = 'Fraunces';

/** What react-native-web gives all text, for the few elements that it does not draw. */
export const WEB_BODY_FONT = '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, sans-serif';

const SMALLEST_PHONE_WIDTH = 320;
export const TABLET_WIDTH = 768;
const DESK_WIDTH = 1024;

const TONES: Record<Tone, [ink: Color, fill: Color]> = {
  neutral: ['text', 'sunken'],
  positive: ['action', 'actionSoft'],
  warning: ['warning', 'warningSoft'],
  danger: ['danger', 'dangerSoft'],
};

/** Read from the system once, at the root. Parts that each ask can disagree while it changes. */
export const IsDarkContext = createContext(false);

export const useIsDark = (): boolean => useContext(IsDarkContext);

/** Takes the place of the usual palette, for a part that shows an agent's brand. */
export const PaletteContext = createContext<Palette | null>(null);

export function useColors(): Palette {
  const usual = useIsDark() ? dark : light;
  return useContext(PaletteContext) ?? usual;
}

export const useIsWide = (): boolean => useWindowDimensions().width >= TABLET_WIDTH;

export const useIsDesk = (): boolean => useWindowDimensions().width >= DESK_WIDTH;

/** How many times its usual size body text now is. */
export const useTextGrowth = (): number =>
  Math.min(useWindowDimensions().fontScale, typeGrowth.body);

/** Large text leaves words less room than the smallest phone gives them at the usual size. */
export function useIsCramped(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < SMALLEST_PHONE_WIDTH;
}

export function useTone(tone: Tone): { ink: Color; fill: string } {
  const [ink, fill] = TONES[tone];
  return { ink, fill: useColors()[fill] };
}
