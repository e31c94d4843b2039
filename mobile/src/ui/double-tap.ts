import type { PointerEvent } from 'react';
import { Platform, type GestureResponderEvent } from 'react-native';
import { MIN_TARGET } from './theme';

const DOUBLE_TAP_MS = 400;

// Shared by every control, since a first tap often puts another control under the finger.
let lastTap = { at: -Infinity, x: 0, y: 0 };
let isMouse = false;

/** For the web's `pointerdown`, which tells a mouse from a finger. */
export function notePointer({ pointerType }: PointerEvent): void {
  isMouse = pointerType === 'mouse';
}

/** Notes a press, and says whether it only repeats the last: in the same spot, a moment later. */
export function isSecondTap({ nativeEvent, timeStamp }: GestureResponderEvent): boolean {
  const { pageX: x, pageY: y, timestamp: at = timeStamp } = nativeEvent;
  // A browser counts a mouse's clicks by the person's own setting, and a key press as none.
  const { detail: clicks } = nativeEvent as { detail?: number };
  const standsAlone = Platform.OS === 'web' && (!clicks || (isMouse && clicks === 1));
  const isNear = Math.hypot(x - lastTap.x, y - lastTap.y) < MIN_TARGET / 2;
  if (!standsAlone && isNear && at - lastTap.at < DOUBLE_TAP_MS) return true;
  lastTap = { at, x, y };
  return false;
}
