import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { ctx as routes } from 'expo-router/_ctx';
import type { ReactElement } from 'react';
import { InteractionManager, Platform } from 'react-native';
import { DeviceContext } from '@/device/device';
import { realDevice } from '@/device/real-device';
import { handleBackgroundFixes } from '@/features/safety/background-fixes';

const FRAME_MS = 16;

function App(): ReactElement {
  return (
    <DeviceContext value={realDevice}>
      <ExpoRoot context={routes} />
    </DeviceContext>
  );
}

handleBackgroundFixes(realDevice);

// Without a deadline, a list draws its next rows only when the browser is idle, which may be never.
if (Platform.OS === 'web') InteractionManager.setDeadline(FRAME_MS);

const start = (): void => registerRootComponent(App);
// React holds back whatever has suspended for 300 ms, so a browser fetches the root layout first.
if (Platform.OS === 'web') void Promise.resolve(routes('./_layout.tsx')).finally(start);
else start();
