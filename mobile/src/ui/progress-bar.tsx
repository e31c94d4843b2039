import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radius, space, useColors } from './theme';

/** `share` runs from 0 to 1. */
export function ProgressBar({ share, label }: { share: number; label: string }): ReactElement {
  const { line, action } = useColors();
  const percent = Math.round(share * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={{
        height: space(2),
        borderRadius: radius.pill,
        overflow: 'hidden',
        backgroundColor: line,
      }}
    >
      <View style={{ width: `${percent}%`, height: '100%', backgroundColor: action }} />
    </View>
  );
}
