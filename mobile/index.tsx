import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { ctx as routes } from 'expo-router/_ctx';
import type { ReactElement } from 'react';
import { DeviceContext } from '@/device/device';
import { realDevice } from '@/device/real-device';
import { handleBackgroundFixes } from '@/features/safety/background-fixes';

function App(): ReactElement {
  return (
    <DeviceContext value={realDevice}>
      <ExpoRoot context={routes} />
    </DeviceContext>
  );
}

handleBackgroundFixes(realDevice);
registerRootComponent(App);
