import { formatAddress, type ListingBrief } from '@open-house/contract/listings/listing';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactElement } from 'react';
import { useDevice } from '@/device/device';
import { Button } from '@/ui/button';
import { leaveFor } from '@/ui/leave-for';

export function DirectionsButton({
  home,
  grow,
}: {
  home: ListingBrief;
  grow?: boolean;
}): ReactElement {
  const { otherApps } = useDevice();
  return (
    <Button
      kind="quiet"
      compact
      grow={grow}
      icon={Navigation}
      label="Directions"
      onPress={() => leaveFor(otherApps.directions(formatAddress(home)))}
    />
  );
}
