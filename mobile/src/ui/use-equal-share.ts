import type { ViewStyle } from 'react-native';
import { useIsCramped } from './theme';
import { webStyle } from './web-style';

/**
 * The style of things that share a row equally, until their words need more. A browser can tell
 * when that is: `fit-content` keeps a line whole, and `min-content` a word.
 */
export function useEqualShare(least: 'fit-content' | 'min-content'): ViewStyle {
  return {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: useIsCramped() ? 'auto' : 0,
    ...webStyle({ minWidth: least }),
  };
}
