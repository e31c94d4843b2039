import { TIME_IN_WORDS } from '@open-house/contract/core/time';
import type { ReactNode } from 'react';
import { PixelRatio } from 'react-native';

/** Beyond it a range may be wider than its line, and would then break inside a number. */
const MOST_GROWTH = 1.3;

const joined = (time: string): string => time.replaceAll(' ', '\u00A0').replace('–', '–\u2060');

/** So that a line never ends inside "1–3 PM" or "Mar 7". */
export function keepTimesWhole(words: string): ReactNode {
  const whole = PixelRatio.getFontScale() > MOST_GROWTH ? /\d [AP]M\b/g : TIME_IN_WORDS;
  return words.replace(whole, joined);
}
