import { listingDetailsApi } from '@open-house/contract/listing-details/endpoints';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useRead } from '@/api/queries';
import { HomeHeading } from '@/features/listings/home-heading';
import { LoadedScreen, Screen } from '@/ui/screen';
import { ListingPeople } from './listing-people';

export function PeopleScreen({ title }: { title: string }): ReactElement {
  const { listingId } = useLocalSearchParams<{ listingId: string }>();
  const query = useRead(listingDetailsApi.get, { listingId }, { keepOffline: true });
  return (
    <LoadedScreen title={title} query={query}>
      {(listing) => (
        <Screen title={title}>
          <HomeHeading home={listing} />
          <ListingPeople listing={listing} />
        </Screen>
      )}
    </LoadedScreen>
  );
}
