import { light } from '@open-house/contract/core/theme';
import { lazy, Suspense, type ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import { radius } from './theme';

// Kept out of everyone's first screen, and fetched as soon as a screen that shows a code is.
const loading = import('./qr-symbol');
const QrSymbol = lazy(async () => ({ default: (await loading).QrSymbol }));

/** Dark on white in both themes, since some scanners cannot read an inverted code. */
export function QrCode({
  value,
  label,
  size,
}: {
  value: string;
  label: string;
  /** With its blank margin. */
  size: number;
}): ReactElement {
  const frame: ViewStyle = {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: size,
    height: size,
    borderRadius: radius.control,
    backgroundColor: light.surface,
  };
  return (
    <Suspense fallback={<View style={frame} />}>
      <View accessible role="img" aria-label={label} style={frame}>
        <QrSymbol value={value} room={size} />
      </View>
    </Suspense>
  );
}
