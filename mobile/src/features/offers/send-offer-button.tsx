import type { ListingDetail } from '@open-house/contract/listing-details/listing-detail';
import { may } from '@open-house/contract/parties/parts';
import { router } from 'expo-router';
import Handshake from 'lucide-react-native/icons/handshake';
import type { ReactElement } from 'react';
import { useUserIfAny } from '@/api/session';
import { isVerified } from '@/features/agents/agent-status';
import { Button } from '@/ui/button';

/** On a home's page, for a buyer's agent. */
export function SendOfferButton({
  listing: { id, takesRequests, yourPart },
}: {
  listing: ListingDetail;
}): ReactElement | null {
  const user = useUserIfAny();
  if (!user || !isVerified(user) || !takesRequests || may(yourPart, 'manage')) return null;
  return (
    <Button
      kind="secondary"
      icon={Handshake}
      label="Send an offer"
      onPress={() => router.push(`/listings/${id}/offers/new`)}
    />
  );
}
