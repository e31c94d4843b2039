import { links } from '@open-house/contract/core/links';
import type { Event } from '@open-house/contract/events/event';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useDevice } from '@/device/device';
import { Column } from '@/ui/layout';
import { QrCode } from '@/ui/qr-code';
import { Sheet } from '@/ui/sheet';
import { ShortCode } from '@/ui/short-code';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';

interface DoorCodeSheetProps {
  event: Event;
  onClose: () => void;
}

/** What the host holds out to a visitor. */
export function DoorCodeSheet({ event, onClose }: DoorCodeSheetProps): ReactElement | null {
  const { checkInUrl, checkInCode } = event;
  const { width, height } = useWindowDimensions();
  const { host } = new URL(useDevice().serverUrl);
  if (!checkInUrl || !checkInCode) return null;
  return (
    <Sheet title="Scan to sign in" onClose={onClose}>
      <Text color="muted">You need no app, and you can stay anonymous.</Text>
      <QrCode
        value={checkInUrl}
        label="Enlarged QR code"
        size={Math.min(width - space(8), height * 0.42)}
      />
      <Column gap={0}>
        <Text size="small" color="muted" center>
          Or type this at {host + links.doorCode()}
        </Text>
        <ShortCode large code={checkInCode} />
      </Column>
    </Sheet>
  );
}
