import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useConnection } from '@/api/session';
import { useDevice } from '@/device/device';
import { Panic } from './panic';
import { SafetyStore } from './safety-store';
import { useAlertFixes, useBackgroundTracking } from './use-location-duties';
import { SafetyContext, usePlanRead, useSafety, type Safety } from './use-safety';

/** What must go on whatever is on screen. */
function Duties(): null {
  const { store } = useSafety();
  const { data: plan } = usePlanRead();
  useEffect(() => {
    if (plan) void store.keepPlan(plan);
  }, [plan, store]);
  useBackgroundTracking();
  useAlertFixes();
  return null;
}

export function SafetyProvider({ children }: { children: ReactNode }): ReactElement {
  const device = useDevice();
  const connection = useConnection();
  const [safety] = useState((): Safety => {
    const store = new SafetyStore(device, connection);
    return { store, panic: new Panic(device, connection, store) };
  });
  useEffect(() => safety.store.start(), [safety]);
  return (
    <SafetyContext value={safety}>
      <Duties />
      {children}
    </SafetyContext>
  );
}
