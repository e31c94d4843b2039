import type { Position } from '@open-house/contract/core/fields';
import type { Instant } from '@open-house/contract/core/time';
import * as ExpoLocation from 'expo-location';

export interface Fix extends Position {
  accuracyMeters: number | null;
  takenAt: Instant;
}

export interface Location {
  /** Asks for permission if need be, and waits for a fresh fix. */
  current(): Promise<Fix | 'denied' | 'unavailable'>;
  /** Waits for a fresh fix, but shows no dialog of any kind. */
  withoutAsking(): Promise<Fix | null>;
  /** Never asks and never waits for a fix. */
  lastKnown(): Promise<Fix | null>;
}

const FIX_TIMEOUT_MS = 15_000;

// Without `maximumAge`, a browser answers with a position of any age.
const FRESH = { accuracy: ExpoLocation.Accuracy.High, maximumAge: 0 };

export function toFix({ coords, timestamp }: ExpoLocation.LocationObject): Fix {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyMeters: coords.accuracy,
    takenAt: new Date(timestamp).toISOString(),
  };
}

/** Whether a position can be had without asking. */
export const isPermitted = (): Promise<boolean> =>
  ExpoLocation.getForegroundPermissionsAsync().then(
    ({ granted }) => granted,
    () => false,
  );

function freshFix(options?: ExpoLocation.LocationOptions): Promise<Fix | null> {
  const fix = ExpoLocation.getCurrentPositionAsync({ ...FRESH, ...options }).then(toFix);
  const tooSlow = new Promise<null>((resolve) => setTimeout(resolve, FIX_TIMEOUT_MS, null));
  return Promise.race([fix.catch(() => null), tooSlow]);
}

export const location: Location = {
  async current() {
    try {
      if (!(await ExpoLocation.requestForegroundPermissionsAsync()).granted) return 'denied';
      return (await freshFix()) ?? 'unavailable';
    } catch {
      return 'unavailable';
    }
  },

  async withoutAsking() {
    return (await isPermitted()) ? freshFix({ mayShowUserSettingsDialog: false }) : null;
  },

  async lastKnown() {
    const known = await ExpoLocation.getLastKnownPositionAsync().catch(() => null);
    return known && toFix(known);
  },
};
