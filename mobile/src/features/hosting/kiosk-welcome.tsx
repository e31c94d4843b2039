import { formatMoney } from '@open-house/contract/core/money';
import { countOf, dotted } from '@open-house/contract/core/words';
import { formatPlace } from '@open-house/contract/listings/listing';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactElement } from 'react';
import { useConnection, useObserved } from '@/api/session';
import { Button, IconButton } from '@/ui/button';
import { Card } from '@/ui/card';
import { IconLine } from '@/ui/icon-line';
import { Column, Row } from '@/ui/layout';
import { Photo } from '@/ui/photo';
import { QrCode } from '@/ui/qr-code';
import { Screen, TabHeaderContext } from '@/ui/screen';
import { Empty } from '@/ui/states';
import { Text } from '@/ui/text';
import { radius, space } from '@/ui/theme';
import type { Kiosk } from './kiosk-context';
import { LeaveKioskSheet } from './leave-kiosk-sheet';

function Invitation({
  event: { listing, hostName, checkInUrl },
}: Pick<Kiosk, 'event'>): ReactElement {
  return (
    <>
      <Photo
        photoId={listing.coverPhotoId}
        size="large"
        style={{ flexGrow: 1, minHeight: space(30), borderRadius: radius.card }}
      />
      <Column gap={1}>
        <Text size="title" heading={2}>
          {listing.address}
        </Text>
        <Text color="muted">{dotted(formatPlace(listing), formatMoney(listing.price))}</Text>
        {hostName && <Text color="muted">Hosted by {hostName}</Text>}
      </Column>
      {checkInUrl && (
        <Card style={{ padding: space(2) }}>
          <Row gap={2}>
            <QrCode value={checkInUrl} label="Check-in QR code" size={space(26)} />
            <Column gap={1} grow>
              <Text bold>Prefer your own phone?</Text>
              <Text size="small" color="muted">
                Scan this instead, and leave feedback after your tour.
              </Text>
            </Column>
          </Row>
        </Card>
      )}
    </>
  );
}

/** A count for the host's peace of mind, and no names. */
function UnsentCount(): ReactElement | null {
  const { length } = useObserved(useConnection().outbox.entries);
  if (length === 0) return null;
  return <IconLine icon={CloudOff} text={`${countOf(length, 'sign-in')} saved on this device`} />;
}

interface KioskWelcomeProps {
  kiosk: Kiosk;
  /** A guest has just signed in. */
  isThanking: boolean;
  onStart: () => void;
}

export function KioskWelcome({ kiosk, isThanking, onStart }: KioskWelcomeProps): ReactElement {
  const [isLeaving, setLeaving] = useState(false);
  const accessory = (
    <IconButton label="Leave kiosk" icon={Lock} color="muted" onPress={() => setLeaving(true)} />
  );
  return (
    <TabHeaderContext value={{ accessory }}>
      <Screen
        title={isThanking ? 'Thank you' : 'Welcome'}
        footer={<Button label={isThanking ? 'Next guest' : 'Sign in here'} onPress={onStart} />}
      >
        {isThanking ? (
          <Column grow justify="center" role="status">
            <Empty icon={CircleCheck} title="You're signed in" hint="Enjoy the tour." />
          </Column>
        ) : (
          <Invitation event={kiosk.event} />
        )}
        <UnsentCount />
        {isLeaving && <LeaveKioskSheet kiosk={kiosk} onClose={() => setLeaving(false)} />}
      </Screen>
    </TabHeaderContext>
  );
}
