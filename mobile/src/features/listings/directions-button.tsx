import { formatAddress, type ListingBrief } from '@open-house/contract/listings/listing';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactElement } from 'react';
import { useDevice } from '@/device/device';
import { Button } from '@/ui/button';
import { toast } from '@/ui/toast';

export function DirectionsButton({
  home,
  grow,
}: {
  home: ListingBrief;
  grow?: boolean;
}): ReactElement {
  const { otherApps } = useDevice();

  async function open(): Promise<void> {
    if ((await otherApps.directions(formatAddress(home))) === 'unavailable')
      toast.error('This device has no maps app.');
  }

  return (
    <Button kind="quiet" compact grow={grow} icon={Navigation} label="Directions" onPress={open} />
  );
}
