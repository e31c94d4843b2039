import { light } from '@open-house/contract/core/theme';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import QRCodeSvg from 'react-native-qrcode-svg';
import { radius, space } from './theme';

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
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={{
        alignSelf: 'center',
        padding: space(4),
        borderRadius: radius.control,
        backgroundColor: light.surface,
      }}
    >
      <QRCodeSvg value={value} size={size} color={light.text} backgroundColor={light.surface} />
    </View>
  );
}
