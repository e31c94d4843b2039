import type { ListingDetail } from '@open-house/contract/listing-details/listing-detail';
import { offersApi } from '@open-house/contract/offers/endpoints';
import type { Offer } from '@open-house/contract/offers/offer';
import { may } from '@open-house/contract/parties/parts';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useRead } from '@/api/queries';
import { RouteListing } from '@/features/listings/route-listing';
import { LoadedScreen } from '@/ui/screen';
import type { Action } from '@/ui/use-action';

export interface HomesOffers {
  listing: ListingDetail;
  offers: Offer[];
  /** Otherwise a seller is looking. */
  isAgent: boolean;
  onRefresh: Action;
}

/** Loads the home in the address and all its offers, for its sellers and agents. */
export function RouteOffers({
  title,
  children,
}: {
  title: string;
  children: (loaded: HomesOffers) => ReactElement;
}): ReactElement {
  const { listingId } = useLocalSearchParams<{ listingId: string }>();
  const query = useRead(offersApi.list, { listingId });
  return (
    <RouteListing title={title}>
      {(listing) => (
        <LoadedScreen title={title} wide query={query}>
          {({ items }) =>
            children({
              listing,
              offers: items,
              isAgent: may(listing.yourPart, 'manage'),
              onRefresh: () => query.refetch(),
            })
          }
        </LoadedScreen>
      )}
    </RouteListing>
  );
}
