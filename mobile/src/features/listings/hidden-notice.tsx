import type { ListingDetail } from '@open-house/contract/listing-details/listing-detail';
import { isOnMarket } from '@open-house/contract/listings/listing';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { useOpenLegalPage } from '@/features/legal/legal-pages';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';

const KEPT_OUT = {
  twin: {
    title: 'This home was already listed',
    text: 'Search shows the first listing while it is active. Your links, signs and open houses still work. If the other is yours from the listing service, claim it under Import listings.',
  },
  feed: {
    title: 'The listing service hides this home',
    text: "Buyers can't find or open it until its internet display is allowed there.",
  },
};

export function HiddenNotice({
  listing,
}: {
  listing: Pick<ListingDetail, 'isPublic' | 'status' | 'keptOutBy'>;
}): ReactElement | null {
  const open = useOpenLegalPage();
  if (listing.keptOutBy)
    return <Notice tone="warning" icon={EyeOff} {...KEPT_OUT[listing.keptOutBy]} />;
  if (listing.isPublic || !isOnMarket(listing.status)) return null;
  return (
    <Notice
      tone="warning"
      icon={EyeOff}
      title="An admin has hidden this listing"
      text="It was reported, and buyers can't find or open it. Put it right, then ask for it to be restored."
      action={<Button compact label="Contact support" onPress={() => open('support')} />}
    />
  );
}
