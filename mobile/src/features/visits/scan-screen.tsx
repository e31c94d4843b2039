import { visitsApi } from '@open-house/contract/visits/endpoints';
import { router, useIsFocused } from 'expo-router';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Keyboard from 'lucide-react-native/icons/keyboard';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactElement } from 'react';
import { useConnection } from '@/api/session';
import { useDevice } from '@/device/device';
import { Button } from '@/ui/button';
import { Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { messageOf } from '@/ui/use-action';
import { CodeEntry, CodeSheet } from './code-entry';
import { DoorScanner } from './door-scanner';
import { locateVisitor } from './locate-visitor';
import type { Door } from './use-arrival';

const WHY_NO_CAMERA = {
  denied: 'Camera access is off, so type the code instead.',
  unavailable: "The camera isn't available, so type the code instead.",
};

export function ScanScreen(): ReactElement {
  const { call } = useConnection();
  const { location } = useDevice();
  const isFocused = useIsFocused();
  const [cameraBlock, setCameraBlock] = useState<keyof typeof WHY_NO_CAMERA>();
  const [isTyping, setTyping] = useState(false);
  const [problem, setProblem] = useState<string>();

  function enter(door: Door): void {
    setTyping(false);
    setProblem(undefined);
    router.push({ pathname: '/check-in', params: door });
  }

  async function enterNearest(): Promise<void> {
    try {
      enter(await call(visitsApi.nearestDoor, await locateVisitor(location)));
    } catch (error) {
      setProblem(messageOf(error));
    }
  }

  const otherWays = (
    <>
      {problem && <Notice tone="danger" text={problem} />}
      <Row gap={2} wrap>
        {!cameraBlock && (
          <Button
            grow
            compact
            kind="secondary"
            icon={Keyboard}
            label="Type the code"
            onPress={() => setTyping(true)}
          />
        )}
        <Button
          grow
          compact
          kind="secondary"
          icon={MapPin}
          label="I'm here"
          onPress={enterNearest}
        />
      </Row>
    </>
  );

  return (
    <Screen title="Check in" footer={otherWays}>
      {cameraBlock ? (
        <>
          <Notice icon={CameraOff} text={WHY_NO_CAMERA[cameraBlock]} />
          <CodeEntry onCode={(checkInCode) => enter({ checkInCode })} />
          <Button
            kind="quiet"
            label="Try the camera again"
            onPress={() => setCameraBlock(undefined)}
          />
        </>
      ) : (
        isFocused && <DoorScanner onDoor={enter} onBlocked={setCameraBlock} />
      )}
      {isTyping && (
        <CodeSheet
          onCode={(checkInCode) => enter({ checkInCode })}
          onClose={() => setTyping(false)}
        />
      )}
    </Screen>
  );
}
