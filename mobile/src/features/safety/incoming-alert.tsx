import { safetyApi } from '@open-house/contract/safety/endpoints';
import { router, usePathname } from 'expo-router';
import { useEffect, useRef } from 'react';
import { useRead } from '@/api/queries';
import { useObserved, useUserIfAny } from '@/api/session';
import { useSafety } from './use-safety';

/**
 * Puts an open alert in front of its contact: as it arrives, and each time that they open the app.
 * A test does so only once.
 */
export function IncomingAlert(): null {
  const { alertId, isTest } = useRead(safetyApi.incoming, useUserIfAny() && {}).data ?? {};
  const { store } = useSafety();
  const stored = useObserved(store.stored);
  const isDue = !isTest || (stored !== undefined && stored.seenTestId !== alertId);
  const pathname = usePathname();
  const shown = useRef(new Set<string>());

  useEffect(() => {
    // The start screen is about to redirect, and would replace the alert.
    if (!alertId || !isDue || shown.current.has(alertId) || pathname === '/') return;
    shown.current.add(alertId);
    if (isTest) void store.change({ seenTestId: alertId });
    const route = `/alerts/${alertId}` as const;
    if (pathname !== route) router.push(route);
  }, [alertId, isDue, isTest, pathname, store]);
  return null;
}
