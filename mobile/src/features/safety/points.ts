import type { Call } from '@open-house/contract/core/client';
import { safetyApi } from '@open-house/contract/safety/endpoints';
import type { Point } from '@open-house/contract/safety/whereabouts';
import type { Fix, Location } from '@/device/location';

/** Past this, as with an "approximate" permission, the property's own position says more. */
const COARSEST_METERS = 500;
const LAST_KNOWN_PATIENCE_MS = 250;

function toPoint({ accuracyMeters, ...point }: Fix): Point | null {
  return (accuracyMeters ?? 0) <= COARSEST_METERS ? point : null;
}

/** Answers at once, even if the phone's location service hangs. */
export async function lastKnownPoint(location: Location): Promise<Point | null> {
  const tooSlow = new Promise<null>((resolve) => setTimeout(resolve, LAST_KNOWN_PATIENCE_MS, null));
  const fix = await Promise.race([location.lastKnown(), tooSlow]);
  return fix && toPoint(fix);
}

/** Null when the fix is too coarse to be worth sending. */
export async function reportFix(call: Call, fix: Fix): Promise<{ isHosting: boolean } | null> {
  const point = toPoint(fix);
  return point && call(safetyApi.reportPoint, { ...point, sentAt: new Date().toISOString() });
}
