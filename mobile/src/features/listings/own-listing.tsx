import { NOT_ALLOWED } from '@open-house/contract/core/errors';
import { listingDetailsApi } from '@open-house/contract/listing-details/endpoints';
import type { ListingDetail } from '@open-house/contract/listing-details/listing-detail';
import { may, type Right } from '@open-house/contract/parties/parts';
import { useLocalSearchParams } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useRead } from '@/api/queries';
import { VerifiedOnly } from '@/features/agents/verified-only';
import { MessageScreen } from '@/ui/message-screen';
import { LoadedScreen } from '@/ui/screen';

interface OwnListingProps {
  title: string;
  rightFor: (listing: ListingDetail) => Right;
  children: (listing: ListingDetail) => ReactElement;
}

/** Wraps a screen that needs a right on the listing in the address. */
export function OwnListing({ title, rightFor, children }: OwnListingProps): ReactElement {
  const { listingId } = useLocalSearchParams<{ listingId: string }>();
  const query = useRead(listingDetailsApi.get, { listingId }, { keepOffline: true });
  return (
    <VerifiedOnly title={title} orAssistant>
      <LoadedScreen wide title={title} query={query}>
        {(listing) =>
          may(listing.yourPart, rightFor(listing)) ? (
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
