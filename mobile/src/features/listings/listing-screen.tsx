import { listingDetailsApi } from '@open-house/contract/listing-details/endpoints';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useRead } from '@/api/queries';
import { PhotoViewer } from '@/features/photos/photo-viewer';
import { LoadedScreen } from '@/ui/screen';
import { ListingPage } from './listing-page';

/** With a photo's number in the address, it shows the photos alone. */
export function ListingScreen(): ReactElement {
  const { listingId, photo } = useLocalSearchParams<{ listingId: string; photo?: string }>();
  const query = useRead(listingDetailsApi.get, { listingId }, { keepOffline: true });
  const start = Number(photo) - 1;
  return (
    <LoadedScreen wide title="Listing" query={query}>
      {(listing) =>
        listing.photos[start] ? (
          <PhotoViewer title={listing.address} photoIds={listing.photos} start={start} />
        ) : (
          <ListingPage listing={listing} onRefresh={() => query.refetch()} />
        )
      }
    </LoadedScreen>
  );
}
