import { isOnMarket, type ListingBrief } from '@open-house/contract/listings/listing';
import { router } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { Button } from '@/ui/button';

interface RequestShowingProps {
  buyerId: string;
  listing: ListingBrief;
}

export function RequestShowingButton({
  buyerId,
  listing,
}: RequestShowingProps): ReactElement | null {
  if (!isOnMarket(listing.status)) return null;
  return (
    <Button
      kind="secondary"
      compact
      icon={KeyRound}
      label="Request showing"
      onPress={() => router.push(`/listings/${listing.id}/request-showing?buyerId=${buyerId}`)}
    />
  );
}
