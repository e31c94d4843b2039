import { createClient } from '@open-house/contract/core/client';
import { monitoringApi, type AppPlatform } from '@open-house/contract/monitoring/endpoints';
import { useSegments } from 'expo-router';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AppState, Platform } from 'react-native';
import { useDevice, type Device } from '@/device/device';
import { AppLog } from './app-log';
import { CrashBoundary } from './crash-boundary';
import { watchUncaughtErrors } from './uncaught-errors';

const FLUSH_EVERY_MS = 60_000;

function openLog({ storage, serverUrl }: Device): AppLog {
  // A client of its own, with no credentials, so that a batch belongs to no account.
  const call = createClient({ serverUrl });
  const platform = Platform.OS as AppPlatform;
  return new AppLog(storage, (entries) => call(monitoringApi.record, { platform, entries }));
}

/** Logs screen views and errors, and shows a recovery screen in place of children that crash. */
export function Monitored({ children }: { children: ReactNode }): ReactElement {
  const device = useDevice();
  const [log] = useState(() => openLog(device));
  // Segments are the route's file names, such as "[listingId]", and never their values.
  const route = `/${useSegments().join('/')}`;

  useEffect(() => void log.view(route), [log, route]);

  useEffect(() => {
    const flushing = setInterval(() => void log.flush(), FLUSH_EVERY_MS);
    const leaving = AppState.addEventListener('change', () => void log.flush());
    const stopWatching = watchUncaughtErrors((error) => log.error(error));
    return () => {
      clearInterval(flushing);
      leaving.remove();
      stopWatching();
    };
  }, [log]);

  return (
    <CrashBoundary onCrash={(error) => void log.error(error).then(() => log.flush())}>
      {children}
    </CrashBoundary>
  );
}
