import { NOT_ALLOWED } from '@open-house/contract/core/errors';
import { listingDetailsApi } from '@open-house/contract/listing-details/endpoints';
import type { ListingDetail } from '@open-house/contract/listing-details/listing-detail';
import { useLocalSearchParams } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useRead } from '@/api/queries';
import { useUser } from '@/api/session';
import { VerifiedOnly } from '@/features/agents/verified-only';
import { MessageScreen } from '@/ui/message-screen';
import { LoadedScreen } from '@/ui/screen';

interface OwnListingProps {
  title: string;
  children: (listing: ListingDetail) => ReactElement;
}

/** Wraps a screen that is for the verified agent of the listing in the address. */
export function OwnListing({ title, children }: OwnListingProps): ReactElement {
  const { listingId } = useLocalSearchParams<{ listingId: string }>();
  const query = useRead(listingDetailsApi.get, { listingId }, { keepOffline: true });
  const user = useUser();
  return (
    <VerifiedOnly title={title}>
      <LoadedScreen wide title={title} query={query}>
        {(listing) =>
          listing.agentId === user.id ? (
            children(listing)
          ) : (
            <MessageScreen
              title={title}
              icon={Lock}
              headline={NOT_ALLOWED.message}
              hint="This is another agent's listing."
            />
          )
        }
      </LoadedScreen>
    </VerifiedOnly>
  );
}
