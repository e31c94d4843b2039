import type { Position } from '@open-house/contract/core/fields';
import type { Instant } from '@open-house/contract/core/time';
import * as ExpoLocation from 'expo-location';

export interface Fix extends Position {
  accuracyMetres: number | null;
  takenAt: Instant;
}

export interface Location {
  /** Asks for permission if need be, and waits for a fresh fix. */
  current(): Promise<Fix | 'denied' | 'unavailable'>;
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
    accuracyMetres: coords.accuracy,
    takenAt: new Date(timestamp).toISOString(),
  };
}

export const location: Location = {
  async current() {
    try {
      if (!(await ExpoLocation.requestForegroundPermissionsAsync()).granted) return 'denied';
      const tooSlow = new Promise<'unavailable'>((resolve) =>
        setTimeout(() => resolve('unavailable'), FIX_TIMEOUT_MS),
      );
      return await Promise.race([ExpoLocation.getCurrentPositionAsync(FRESH).then(toFix), tooSlow]);
    } catch {
      return 'unavailable';
    }
  },

  async lastKnown() {
    const known = await ExpoLocation.getLastKnownPositionAsync().catch(() => null);
    return known && toFix(known);
  },
};
