import { parseDoorLink } from '@open-house/contract/core/links';
import { dark } from '@open-house/contract/core/theme';
import { stampStandingCode } from '@open-house/contract/standing-codes/stamped-code';
import { Suspense, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDevice } from '@/device/device';
import type { ViewfinderProps } from '@/device/scanner';
import { LiveText } from '@/ui/live-text';
import { space } from '@/ui/theme';
import type { Door } from './use-arrival';

interface DoorScannerProps extends Pick<ViewfinderProps, 'onBlocked'> {
  onDoor: (door: Door) => void;
}

/** Reports one door each time that it is mounted, however often the camera sees the code. */
export function DoorScanner({ onDoor, onBlocked }: DoorScannerProps): ReactElement {
  const { scanner, haptics } = useDevice();
  const hasReported = useRef(false);
  const [sawOtherCode, setSawOtherCode] = useState(false);

  function read(scanned: string): void {
    const checkInCode = stampStandingCode(scanned, new Date().toISOString());
    const door = checkInCode ? { checkInCode } : parseDoorLink(scanned);
    setSawOtherCode(!door);
    if (!door || hasReported.current) return;
    hasReported.current = true;
    haptics.confirm();
    onDoor(door);
  }

  return (
    <>
      <View style={styles.window}>
        <Suspense>
          <scanner.Viewfinder onScan={read} onBlocked={onBlocked} />
        </Suspense>
        <View style={styles.target} />
      </View>
      <LiveText center color={sawOtherCode ? 'warning' : 'muted'}>
        {sawOtherCode
          ? "That isn't an Open House check-in code."
          : 'Point the camera at the QR code.'}
      </LiveText>
    </>
  );
}

const styles = StyleSheet.create({
  window: {
    flexGrow: 1,
    minHeight: space(56),
    maxHeight: space(136),
    borderRadius: space(6),
    overflow: 'hidden',
    backgroundColor: dark.sunken,
    alignItems: 'center',
    justifyContent: 'center',
  },
  target: {
    width: space(48),
    height: space(48),
    borderRadius: space(6),
    borderWidth: 3,
    borderColor: dark.text,
  },
});
