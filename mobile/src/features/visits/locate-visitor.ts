import { refuse } from '@open-house/contract/core/errors';
import type { Position } from '@open-house/contract/core/fields';
import { CHECK_IN_RADIUS_METERS, PROOF_NEEDED } from '@open-house/contract/visits/check-in-rules';
import type { Location } from '@/device/location';

const WHY_NO_POSITION = {
  denied: 'Location access is off.',
  unavailable: "Your phone couldn't find where you are.",
  approximate: 'Your location is only approximate.',
};

function giveUp(reason: keyof typeof WHY_NO_POSITION): never {
  refuse({
    ...PROOF_NEEDED,
    message: `${WHY_NO_POSITION[reason]} Scan or type the code at the door instead.`,
  });
}

/** A position exact enough for the 200 m rule. Rejects with what to do instead. */
export async function locateVisitor(location: Location): Promise<Position> {
  const fix = await location.current();
  if (typeof fix === 'string') giveUp(fix);
  if ((fix.accuracyMeters ?? 0) > 2 * CHECK_IN_RADIUS_METERS) giveUp('approximate');
  return { lat: fix.lat, lng: fix.lng };
}
