import { light, QR_QUIET_ZONE } from '@open-house/contract/core/theme';
import { create } from 'qrcode';
import type { ReactElement } from 'react';
import QRCodeSvg from 'react-native-qrcode-svg';

const CORRECTION = 'M';

/** The largest code that leaves its quiet zone inside a square that is `room` wide. */
export function QrSymbol({ value, room }: { value: string; room: number }): ReactElement {
  const modules = create(value, { errorCorrectionLevel: CORRECTION }).modules.size;
  return (
    <QRCodeSvg
      value={value}
      ecl={CORRECTION}
      size={Math.floor((room * modules) / (modules + 2 * QR_QUIET_ZONE))}
      color={light.text}
      backgroundColor={light.surface}
    />
  );
}
