import { mayTrack } from '@open-house/contract/safety/plan';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useConnection, useObserved } from '@/api/session';
import { useDevice } from '@/device/device';
import { reportFix } from './points';
import { useSafety, useWatch } from './use-safety';

const ALERT_FIX_EVERY_MS = 30_000;

/** Also stops a task that an earlier run or an earlier account left going. */
export function useBackgroundTracking(): void {
  const { tracking } = useDevice();
  const { stored, trackingProblem } = useSafety().store;
  const isChosen = useObserved(stored)?.tracksLocation;
  const isExpired = useObserved(useConnection().isExpired);
  const watch = useWatch();
  const isHosting = watch !== undefined && mayTrack(watch.plan.events, watch.now);
  const shouldRun = isChosen && isHosting && !isExpired;

  useEffect(() => {
    if (shouldRun === false) void tracking.stop().then(() => trackingProblem.set(null));
    if (!shouldRun) return;
    async function start(): Promise<void> {
      const outcome = await tracking.start();
      trackingProblem.set(outcome === 'started' ? null : outcome);
    }
    void start();
    // Android starts its service only while the app is in front.
    const returns = AppState.addEventListener('change', (to) => to === 'active' && void start());
    return () => returns.remove();
  }, [shouldRun, tracking, trackingProblem]);
}

/** Keeps an open alert's position fresh, but not from the laptop that was left at the office. */
export function useAlertFixes(): void {
  const { location } = useDevice();
  const { call } = useConnection();
  const stored = useObserved(useSafety().store.stored);
  const alertId = stored?.plan?.alert?.id;
  const isWithAgent = stored?.tracksLocation || stored?.firedAlertId === alertId;

  useEffect(() => {
    if (!alertId || !isWithAgent) return;
    async function report(): Promise<void> {
      // A dialog now would cover the composer.
      const fix = await location.withoutAsking();
      // A fix that is lost or late is made good by the next.
      if (fix) await reportFix(call, fix).catch(() => {});
    }
    void report();
    const repeating = setInterval(() => void report(), ALERT_FIX_EVERY_MS);
    return () => clearInterval(repeating);
  }, [alertId, isWithAgent, call, location]);
}
