import { formatAddress } from '@open-house/contract/listings/listing';
import type { HomePlace } from '@open-house/contract/listings/place';
import { useDevice } from '@/device/device';
import { leaveFor } from '@/ui/leave-for';

export function useDirections(): (home: HomePlace) => Promise<unknown> {
  const { otherApps } = useDevice();
  return (home) => leaveFor(otherApps.directions(formatAddress(home)));
}
