import { formatMoment } from '@open-house/contract/core/time';
import type { Event } from '@open-house/contract/events/event';
import Maximize from 'lucide-react-native/icons/maximize-2';
import { useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Column, Row } from '@/ui/layout';
import { QrCode } from '@/ui/qr-code';
import { Sheet } from '@/ui/sheet';
import { ShortCode } from '@/ui/short-code';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';

export function QrCard({ event }: { event: Event }): ReactElement | null {
  const { checkInUrl, checkInCode, status, start, listing } = event;
  const [isEnlarged, setEnlarged] = useState(false);
  const { width, height } = useWindowDimensions();
  if (!checkInUrl || !checkInCode) return null;

  return (
    <Card style={{ padding: space(2) }}>
      <Row gap={2}>
        <QrCode
          value={checkInUrl}
          label="Check-in QR code"
          size={Math.min(width * 0.35, space(38))}
        />
        <Column gap={2} align="flex-start" style={{ flexShrink: 1, paddingRight: space(2) }}>
          <Text size="small" color="muted">
            {status === 'live'
              ? 'Scan or type to sign in'
              : `Opens ${formatMoment(start, listing.timeZone)}`}
          </Text>
          <ShortCode code={checkInCode} />
          <Button
            kind="secondary"
            compact
            icon={Maximize}
            label="Enlarge"
            onPress={() => setEnlarged(true)}
          />
        </Column>
      </Row>
      {isEnlarged && (
        <Sheet title="Scan to sign in" onClose={() => setEnlarged(false)}>
          {/* On a phone it covers the attendees, since a visitor is looking at it. */}
          <Column justify="center" style={{ minHeight: height * 0.8 }}>
            <QrCode
              value={checkInUrl}
              label="Enlarged QR code"
              size={Math.min(width - space(16), height / 2)}
            />
            <ShortCode large code={checkInCode} />
            <Text color="muted" center>
              Use your phone's camera. You need no app, and you can stay anonymous.
            </Text>
          </Column>
        </Sheet>
      )}
    </Card>
  );
}
