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
import { Button, IconButton } from '@/ui/button';
import { IconLine } from '@/ui/icon-line';
import { Column } from '@/ui/layout';
import { useLiveRegion } from '@/ui/live-region';
import { Photo } from '@/ui/photo';
import { Empty } from '@/ui/states';
import { Text } from '@/ui/text';
import { radius, space, useIsWide } from '@/ui/theme';
import { DoorCodeCard } from './door-code-card';
import type { Kiosk } from './kiosk-context';
import { KioskFrame } from './kiosk-frame';
import { LeaveKioskSheet } from './leave-kiosk-sheet';
import { useKioskClosure } from './use-kiosk-closure';

function Invitation({
  event: { listing, hostName, listedBy, checkInUrl },
}: Pick<Kiosk, 'event'>): ReactElement {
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
        {hostName && <Text color="muted">Hosted by {hostName}</Text>}
        {listedBy && <Text color="muted">{creditTo(listedBy)}</Text>}
      </Column>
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
  /** A guest has just signed in. */
  isThanking: boolean;
  onStart: () => void;
}

export function KioskWelcome({ kiosk, isThanking, onStart }: KioskWelcomeProps): ReactElement {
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
    <Invitation event={kiosk.event} />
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
            hint="Enjoy the tour."
            // Not in the footer, where a second tap on "Sign in" would land.
            action={!closure && <Button label="Next guest" onPress={onStart} />}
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
