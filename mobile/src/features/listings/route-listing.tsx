import { listingDetailsApi } from '@open-house/contract/listing-details/endpoints';
import type { ListingDetail } from '@open-house/contract/listing-details/listing-detail';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useRead } from '@/api/queries';
import { LoadedScreen } from '@/ui/screen';

interface RouteListingProps {
  title: string;
  children: (listing: ListingDetail) => ReactNode;
}

/** Loads the home that the route names, then draws its screen. */
export function RouteListing(screen: RouteListingProps): ReactElement {
  const { listingId } = useLocalSearchParams<{ listingId: string }>();
  return <LoadedScreen {...screen} query={useRead(listingDetailsApi.get, { listingId })} />;
}
