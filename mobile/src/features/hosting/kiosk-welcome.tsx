import type { Brand } from '@open-house/contract/brands/brand';
import { formatMoney } from '@open-house/contract/core/money';
import { countOf, dotted } from '@open-house/contract/core/words';
import { creditTo, formatPlace } from '@open-house/contract/listings/listing';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useConnection, useObserved } from '@/api/session';
import { Letterhead } from '@/features/brands/letterhead';
import { Button, IconButton } from '@/ui/button';
import { IconLine } from '@/ui/icon-line';
import { Column } from '@/ui/layout';
import { useLiveRegion } from '@/ui/live-region';
import { Photo } from '@/ui/photo';
import { Empty } from '@/ui/states';
import { Text } from '@/ui/text';
import { radius, space, useIsWide } from '@/ui/theme';
import type { Action } from '@/ui/use-action';
import { DoorCodeCard } from './door-code-card';
import type { Kiosk } from './kiosk-context';
import { KioskFrame } from './kiosk-frame';
import { LeaveKioskSheet } from './leave-kiosk-sheet';
import { useKioskClosure } from './use-kiosk-closure';

function Invitation({
  event: { listing, hostName, listedBy, checkInUrl },
  brand,
}: Pick<Kiosk, 'event'> & { brand: Brand }): ReactElement {
  const isWide = useIsWide();
  return (
    <Column gap={4} justify="center" style={{ flexGrow: 1 }}>
      {!isWide && listing.coverPhotoId && (
        <Photo
          photoId={listing.coverPhotoId}
          size="large"
          style={{ flexGrow: 1, minHeight: space(18), borderRadius: radius.card }}
        />
      )}
      <Column gap={1}>
        <Text size={isWide ? 'display' : 'title'} heading={2}>
          {listing.address}
        </Text>
        <Text color="muted">{dotted(formatPlace(listing), formatMoney(listing.price))}</Text>
        {listedBy && <Text color="muted">{creditTo(listedBy)}</Text>}
      </Column>
      {hostName && <Letterhead name={hostName} detail="Your host" {...brand} />}
      {checkInUrl && (
        <View>
          <DoorCodeCard checkInUrl={checkInUrl}>
            <Text bold>Prefer your phone?</Text>
            <Text size="small" color="muted">
              Scan to sign in and leave feedback.
            </Text>
          </DoorCodeCard>
        </View>
      )}
    </Column>
  );
}

/** A count for the host's peace of mind, and no names. */
function UnsentCount(): ReactElement | null {
  const { length } = useObserved(useConnection().outbox.entries);
  if (length === 0) return null;
  return <IconLine icon={CloudOff} text={`${countOf(length, 'sign-in')} saved on this device`} />;
}

const SIGNED_IN = "You're signed in";

interface KioskWelcomeProps {
  kiosk: Kiosk;
  brand: Brand;
  /** For a guest who has just signed in. */
  thanks?: string;
  onStart: () => void;
  /** Absent with no signal. */
  onTakePage?: Action;
}

export function KioskWelcome({
  kiosk,
  brand,
  thanks,
  onStart,
  onTakePage,
}: KioskWelcomeProps): ReactElement {
  const isThanking = thanks !== undefined;
  const [isLeaving, setLeaving] = useState(false);
  const liveRegion = useLiveRegion(isThanking && SIGNED_IN);
  const accessory = (
    <IconButton label="Leave kiosk" icon={Lock} color="muted" onPress={() => setLeaving(true)} />
  );
  const closure = useKioskClosure(kiosk.event);
  const waiting = closure ? (
    <Column grow justify="center">
      <Empty icon={DoorClosed} title="Please ask the host" hint={closure} />
    </Column>
  ) : (
    <Invitation event={kiosk.event} brand={brand} />
  );
  return (
    <KioskFrame
      event={kiosk.event}
      accessory={accessory}
      title={isThanking ? 'Thank you' : 'Welcome'}
      footer={!isThanking && !closure && <Button label="Sign in here" onPress={onStart} />}
    >
      {isThanking ? (
        <Column grow justify="center" {...liveRegion}>
          <Empty
            icon={CircleCheck}
            title={SIGNED_IN}
            hint={thanks}
            // Not in the footer, where a second tap on "Sign in" would land.
            action={
              <Column gap={2}>
                {onTakePage && <Button label="Get photos and details" onPress={onTakePage} />}
                {!closure && (
                  <Button
                    kind={onTakePage ? 'secondary' : 'primary'}
                    label="Next guest"
                    onPress={onStart}
                  />
                )}
              </Column>
            }
          />
        </Column>
      ) : (
        waiting
      )}
      <UnsentCount />
      {isLeaving && <LeaveKioskSheet kiosk={kiosk} onClose={() => setLeaving(false)} />}
    </KioskFrame>
  );
}
