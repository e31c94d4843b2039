import * as ExpoLocation from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';
import { isPermitted, toFix, type Fix } from './location';

export type TrackingProblem = 'denied' | 'unavailable';

export interface Tracking {
  isSupported: boolean;
  /** Call it at the top level of the entry file: the system may wake the app with no screen. */
  onFix(listener: (fix: Fix) => Promise<void>): void;
  /** Whether a position can be had without asking. */
  isPermitted(): Promise<boolean>;
  askPermission(): Promise<'granted' | TrackingProblem>;
  /** Never asks. Tracking outlives the app's process, until it is stopped. */
  start(): Promise<'started' | TrackingProblem>;
  stop(): Promise<void>;
}

const TASK = 'hosting-location';
const FIX_EVERY_MS = 60_000;

const OPTIONS: ExpoLocation.LocationTaskOptions = {
  accuracy: ExpoLocation.Accuracy.High,
  timeInterval: FIX_EVERY_MS,
  // Shorter, or Android would hold back a fix that came a moment early until the next one.
  deferredUpdatesInterval: FIX_EVERY_MS * 0.8,
  // A phone that lies still must get fixes too, since a fix is its chance to notice the event's end.
  distanceInterval: 0,
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
  foregroundService: {
    notificationTitle: 'Location is on while you host',
    notificationBody: 'Your emergency contacts see it only in an alert.',
  },
};

// A browser reports the background permission as granted, and then throws.
const IS_SUPPORTED = Platform.OS !== 'web';

async function askPermission(): Promise<'granted' | 'denied'> {
  if (!(await ExpoLocation.requestForegroundPermissionsAsync()).granted) return 'denied';
  // "Always" lets the system revive the task. It runs without that too, so a no is not a failure.
  await ExpoLocation.requestBackgroundPermissionsAsync();
  return 'granted';
}

async function start(): Promise<'started' | TrackingProblem> {
  if (!(await isPermitted())) return 'denied';
  // Android would start all the same, get no fix, and so never notice the event's end.
  if (!(await ExpoLocation.hasServicesEnabledAsync())) return 'unavailable';
  await ExpoLocation.startLocationUpdatesAsync(TASK, OPTIONS);
  return 'started';
}

async function stop(): Promise<void> {
  if (await ExpoLocation.hasStartedLocationUpdatesAsync(TASK))
    await ExpoLocation.stopLocationUpdatesAsync(TASK);
}

let lastStep: Promise<unknown> = Promise.resolve();

/** Steps take turns, so that a slow start cannot land after the stop that followed it. */
function inTurn<T>(step: () => Promise<T>): Promise<T | 'unavailable'> {
  if (!IS_SUPPORTED) return Promise.resolve('unavailable');
  const outcome = lastStep.then(step).catch(() => 'unavailable' as const);
  lastStep = outcome;
  return outcome;
}

export const tracking: Tracking = {
  isSupported: IS_SUPPORTED,
  onFix(listener) {
    let heardAt = 0;
    defineTask<{ locations?: ExpoLocation.LocationObject[] } | null>(TASK, async ({ data }) => {
      const latest = data?.locations?.at(-1);
      // iOS ignores both intervals while the app is in front.
      if (!latest || Math.abs(Date.now() - heardAt) < FIX_EVERY_MS / 2) return;
      heardAt = Date.now();
      await listener(toFix(latest));
    });
  },
  isPermitted,
  askPermission: () => inTurn(askPermission),
  start: () => inTurn(start),
  stop: async () => void (await inTurn(stop)),
};
