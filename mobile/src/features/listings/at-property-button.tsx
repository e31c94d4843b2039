import type { Position } from '@open-house/contract/core/fields';
import { CHECK_IN_RADIUS_METERS } from '@open-house/contract/visits/check-in-rules';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactElement } from 'react';
import { useDevice } from '@/device/device';
import { Button } from '@/ui/button';
import { toast } from '@/ui/toast';

const WHY_NOT_PINNED = {
  denied: 'Location access is off, so the home was not pinned.',
  unavailable: "Your phone couldn't find where you are. Step outside and try again.",
  approximate: 'Your location is too rough to pin the home. Turn on precise location.',
};

/** Pins the home where the agent stands. */
export function AtPropertyButton({ onPin }: { onPin: (here: Position) => unknown }): ReactElement {
  const { location } = useDevice();

  async function pin(): Promise<unknown> {
    const fix = await location.current();
    if (typeof fix === 'string') return toast.error(WHY_NOT_PINNED[fix]);
    const isRough = (fix.accuracyMeters ?? 0) > CHECK_IN_RADIUS_METERS / 2;
    return isRough
      ? toast.error(WHY_NOT_PINNED.approximate)
      : onPin({ lat: fix.lat, lng: fix.lng });
  }

  return (
    <Button kind="secondary" compact icon={LocateFixed} label="I'm at the property" onPress={pin} />
  );
}
