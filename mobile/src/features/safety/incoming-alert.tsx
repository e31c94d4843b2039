import { safetyApi } from '@open-house/contract/safety/endpoints';
import { router, usePathname } from 'expo-router';
import { useEffect, useRef } from 'react';
import { useRead } from '@/api/queries';
import { useUserIfAny } from '@/api/session';

/** Puts an open alert in front of its contact: as it arrives, or as soon as they open the app. */
export function IncomingAlert(): null {
  const alertId = useRead(safetyApi.incoming, useUserIfAny() && {}).data?.alertId;
  const pathname = usePathname();
  const shown = useRef(new Set<string>());

  useEffect(() => {
    // The start screen is about to redirect, and would replace the alert.
    if (!alertId || shown.current.has(alertId) || pathname === '/') return;
    shown.current.add(alertId);
    const route = `/alerts/${alertId}` as const;
    if (pathname !== route) router.push(route);
  }, [alertId, pathname]);
  return null;
}
