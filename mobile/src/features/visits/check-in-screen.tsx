import type { Position } from '@open-house/contract/core/fields';
import {
  ALREADY_CHECKED_IN,
  distanceRefusal,
  statusRefusal,
} from '@open-house/contract/visits/check-in-rules';
import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useEffect, useState, type ReactElement } from 'react';
import { useUser } from '@/api/session';
import { useDevice } from '@/device/device';
import { Button } from '@/ui/button';
import { MessageScreen } from '@/ui/message-screen';
import { LoadedScreen, Screen } from '@/ui/screen';
import { Empty } from '@/ui/states';
import { messageOf } from '@/ui/use-action';
import { IdentityStep } from './identity-step';
import { locateVisitor } from './locate-visitor';
import { useArrival, type Arrival } from './use-arrival';

const TITLE = 'Check in';

function TurnedAway({ reason }: { reason: string }): ReactElement {
  return (
    <Screen
      title={TITLE}
      footer={
        <Button label="Scan or type the code" onPress={() => router.dismissTo('/buyer/scan')} />
      }
    >
      <Empty icon={DoorClosed} tone="warning" title="Not checked in" hint={reason} />
    </Screen>
  );
}

function AlreadyIn({ door }: Arrival): ReactElement {
  return (
    <Screen
      title={TITLE}
      footer={
        <Button
          label="Leave feedback"
          onPress={() => router.replace({ pathname: '/feedback', params: door })}
        />
      }
    >
      <Empty
        icon={CircleCheck}
        title={ALREADY_CHECKED_IN.message}
        hint="Once is enough. Enjoy the tour."
      />
    </Screen>
  );
}

/** With no scan and no code, the proof is being within reach of the home. */
function PositionStep(props: Arrival & { onConfirm: () => void }): ReactElement {
  const { location } = useDevice();
  const [found, setFound] = useState<{ position?: Position; problem?: string }>({});

  useEffect(() => {
    locateVisitor(location).then(
      (position) => setFound({ position }),
      (error: unknown) => setFound({ problem: messageOf(error) }),
    );
  }, [location]);

  const { position } = found;
  const home = props.doorstep?.event.listing;
  const problem = position && home ? distanceRefusal(position, home)?.message : found.problem;
  if (problem) return <TurnedAway reason={problem} />;
  if (position) return <IdentityStep {...props} position={position} />;
  return <MessageScreen title={TITLE} icon={MapPin} headline="Finding where you are…" />;
}

function Steps(arrival: Arrival): ReactElement {
  const { door, doorstep, isCurrent, unsent } = arrival;
  // The visit that this screen makes must not turn it into "Already checked in".
  const [hasConfirmed, setConfirmed] = useState(false);
  const isIn = Boolean(doorstep?.visit) || unsent.length > 0;
  const closed = isCurrent && doorstep ? statusRefusal(doorstep.event.status) : null;

  if (isIn && !hasConfirmed) return <AlreadyIn {...arrival} />;
  if (closed) return <TurnedAway reason={closed.message} />;
  const Step = 'eventId' in door && !door.qrToken ? PositionStep : IdentityStep;
  return <Step {...arrival} onConfirm={() => setConfirmed(true)} />;
}

export function CheckInScreen(): ReactElement {
  const arrival = useArrival();
  if (useUser().role === 'agent') {
    return (
      <MessageScreen
        title={TITLE}
        icon={DoorClosed}
        headline="Check-in is for buyers"
        hint="You're signed in as an agent. Ask the host to add you as a guest."
      />
    );
  }
  if (arrival.error) return <TurnedAway reason={messageOf(arrival.error)} />;
  return (
    <LoadedScreen title={TITLE} query={arrival}>
      {(loaded) => <Steps {...loaded} />}
    </LoadedScreen>
  );
}
