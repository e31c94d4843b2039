import { isRefusal } from '@open-house/contract/core/errors';
import type { Position } from '@open-house/contract/core/fields';
import { links } from '@open-house/contract/core/links';
import { anonymousLabel } from '@open-house/contract/visits/attendee';
import {
  ALREADY_CHECKED_IN,
  distanceRefusal,
  OWN_HOME,
  statusRefusal,
  WRONG_CODE,
} from '@open-house/contract/visits/check-in-rules';
import { router, useLocalSearchParams } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useEffect, useState, type ReactElement } from 'react';
import { useUser } from '@/api/session';
import { useDevice } from '@/device/device';
import { Button } from '@/ui/button';
import { leaveFor } from '@/ui/leave-for';
import { MessageScreen } from '@/ui/message-screen';
import { LoadedScreen, Screen } from '@/ui/screen';
import { Empty } from '@/ui/states';
import { messageOf, type Action } from '@/ui/use-action';
import { EventHome } from './event-home';
import { IdentityStep } from './identity-step';
import { locateVisitor } from './locate-visitor';
import { MistypedCode, TurnedAway } from './turned-away';
import { useArrival, type Arrival } from './use-arrival';

const TITLE = 'Check in';

function AlreadyIn({ door, doorstep }: Arrival): ReactElement {
  const anonCode = doorstep?.visit?.anonCode;
  const { serverUrl, otherApps } = useDevice();
  const doorPage =
    'eventId' in door && door.qrToken && links.doorForAnother(door.eventId, door.qrToken);
  return (
    <Screen
      title={TITLE}
      footer={
        <Button
          label={doorstep?.feedback ? 'Edit feedback' : 'Leave feedback'}
          onPress={() => router.replace({ pathname: '/feedback', params: door })}
        />
      }
    >
      {doorstep && <EventHome event={doorstep.event} />}
      <Empty
        icon={CircleCheck}
        title={ALREADY_CHECKED_IN.message}
        hint={anonCode ? `You're here as ${anonymousLabel(anonCode)}.` : 'Enjoy the tour.'}
        action={
          doorPage ? (
            <Button
              kind="secondary"
              label="Sign in someone else"
              onPress={() => leaveFor(otherApps.browse(serverUrl + doorPage))}
            />
          ) : null
        }
      />
    </Screen>
  );
}

/** With no scan and no code, the proof is being within reach of the home. */
function PositionStep(props: Arrival & { onConfirm: () => void }): ReactElement {
  const { location } = useDevice();
  const [found, setFound] = useState<{ position?: Position; problem?: string }>();

  useEffect(() => {
    if (found) return;
    locateVisitor(location).then(
      (position) => setFound({ position }),
      (error: unknown) => setFound({ problem: messageOf(error) }),
    );
  }, [location, found]);

  const position = found?.position;
  const home = props.doorstep?.event.listing;
  const problem = position && home ? distanceRefusal(position, home)?.message : found?.problem;
  if (problem) return <TurnedAway reason={problem} onRetry={() => setFound(undefined)} />;
  if (position) return <IdentityStep {...props} position={position} />;
  return <MessageScreen title={TITLE} icon={MapPin} headline="Finding where you are…" />;
}

function Steps({ onRetry, ...arrival }: Arrival & { onRetry: Action }): ReactElement {
  const { door, doorstep, isCurrent, unsent } = arrival;
  // The visit that this screen makes must not turn it into "Already checked in".
  const [hasConfirmed, setConfirmed] = useState(false);
  const isIn = Boolean(doorstep?.visit) || unsent.length > 0;
  const closed = isCurrent && doorstep ? statusRefusal(doorstep.event.status) : null;

  if (isIn && !hasConfirmed) return <AlreadyIn {...arrival} />;
  if (doorstep?.event.viewerPart === 'seller')
    return <TurnedAway reason={OWN_HOME.message} event={doorstep.event} />;
  if (closed) {
    const isEarly = doorstep?.event.status === 'scheduled';
    return (
      <TurnedAway
        reason={closed.message}
        event={doorstep?.event}
        onRetry={isEarly ? onRetry : undefined}
      />
    );
  }
  const Step = 'eventId' in door && !door.qrToken ? PositionStep : IdentityStep;
  return <Step {...arrival} onConfirm={() => setConfirmed(true)} />;
}

export function CheckInScreen(): ReactElement {
  const arrival = useArrival();
  const { checkInCode } = useLocalSearchParams<{ checkInCode?: string }>();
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
  if (checkInCode && isRefusal(arrival.error, WRONG_CODE))
    return <MistypedCode code={checkInCode} reason={WRONG_CODE.message} />;
  if (arrival.error) return <TurnedAway reason={messageOf(arrival.error)} />;
  return (
    <LoadedScreen title={TITLE} query={arrival}>
      {(loaded) => <Steps {...loaded} onRetry={() => arrival.refetch()} />}
    </LoadedScreen>
  );
}
