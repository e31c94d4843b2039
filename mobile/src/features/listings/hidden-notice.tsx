import { isOnMarket, type Listing } from '@open-house/contract/listings/listing';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { useOpenLegalPage } from '@/features/legal/legal-pages';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';

export function HiddenNotice({
  listing,
}: {
  listing: Pick<Listing, 'isPublic' | 'status'>;
}): ReactElement | null {
  const open = useOpenLegalPage();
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
