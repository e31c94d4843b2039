import type { CSSProperties } from 'react';
import { Platform } from 'react-native';

/** CSS that only a browser knows. On a phone it is no style at all. */
export const webStyle = (css: CSSProperties): object => (Platform.OS === 'web' ? css : {});
