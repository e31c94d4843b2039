import { useEffect } from 'react';
import { AccessibilityInfo, Platform, type AccessibilityProps } from 'react-native';

/** Has VoiceOver read this out. Android and the web have live regions for that; iOS has none. */
export function announceOnIos(words: string): void {
  if (Platform.OS === 'ios')
    AccessibilityInfo.announceForAccessibilityWithOptions(words, { queue: true });
}

/** So that a part drawn in two places, as the panic control is, is heard once. */
const showing: string[] = [];

/**
 * Gives the props of an element that a screen reader should read out as it appears or changes.
 * `words` are what it says, and with none it is an ordinary element.
 */
export function useLiveRegion(
  words: string | false | undefined,
  role: 'status' | 'alert' = 'status',
): Pick<AccessibilityProps, 'role' | 'aria-live'> {
  useEffect(() => {
    if (!words) return;
    if (!showing.includes(words)) announceOnIos(words);
    showing.push(words);
    return () => void showing.splice(showing.indexOf(words), 1);
  }, [words]);
  return words ? { role, 'aria-live': role === 'alert' ? 'assertive' : 'polite' } : {};
}
