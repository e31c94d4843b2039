import { light } from '@open-house/contract/core/theme';
import { lazy, Suspense, type ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import { radius, space } from './theme';

// Kept out of everyone's first screen, and fetched as soon as a screen that shows a code is.
const encoder = import('react-native-qrcode-svg');
const QRCodeSvg = lazy(() => encoder);

const QUIET_ZONE = space(4);

/** Dark on white in both themes, since some scanners cannot read an inverted code. */
export function QrCode({
  value,
  label,
  size = 200,
}: {
  value: string;
  label: string;
  size?: number;
}): ReactElement {
  const frame: ViewStyle = {
    alignSelf: 'center',
    width: size + 2 * QUIET_ZONE,
    height: size + 2 * QUIET_ZONE,
    padding: QUIET_ZONE,
    borderRadius: radius.control,
    backgroundColor: light.surface,
  };
  return (
    <Suspense fallback={<View style={frame} />}>
      <View accessible role="img" aria-label={label} style={frame}>
        <QRCodeSvg value={value} size={size} color={light.text} backgroundColor={light.surface} />
      </View>
    </Suspense>
  );
}
