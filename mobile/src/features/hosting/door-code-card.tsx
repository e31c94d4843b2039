import { light } from '@open-house/contract/core/theme';
import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Card } from '@/ui/card';
import { Column } from '@/ui/layout';
import { QrCode } from '@/ui/qr-code';
import { space, useIsCramped } from '@/ui/theme';

interface DoorCodeCardProps {
  checkInUrl: string;
  label?: string;
  children: ReactNode;
}

/** The door's QR code, with its white ground running to the card's edge, and words beside it. */
export function DoorCodeCard({
  checkInUrl,
  label = 'Check-in QR code',
  children,
}: DoorCodeCardProps): ReactElement {
  const size = Math.min(useWindowDimensions().width / 3 + space(8), space(44));
  return (
    <Card flush style={{ flexDirection: useIsCramped() ? 'column' : 'row', flexGrow: 1 }}>
      <Column justify="center" style={{ backgroundColor: light.surface }}>
        <QrCode value={checkInUrl} label={label} size={size} />
      </Column>
      <Column
        gap={2}
        justify="center"
        style={{
          flexGrow: 1,
          flexShrink: 1,
          paddingHorizontal: space(4),
          paddingVertical: space(3),
        }}
      >
        {children}
      </Column>
    </Card>
  );
}
