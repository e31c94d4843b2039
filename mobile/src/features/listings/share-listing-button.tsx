import { links } from '@open-house/contract/core/links';
import type { Listing } from '@open-house/contract/listings/listing';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useDevice } from '@/device/device';
import { IconButton } from '@/ui/button';
import { useShare } from '@/ui/use-share';

export function ShareListingButton({ listing }: { listing: Listing }): ReactElement | null {
  const { serverUrl } = useDevice();
  const share = useShare();
  if (!listing.isPublic) return null;
  const link = serverUrl + links.sharedListing(listing.id);
  return <IconButton label="Share" icon={Share} onPress={() => share(link)} />;
}
