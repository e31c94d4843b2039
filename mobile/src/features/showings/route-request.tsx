import { showingsApi } from '@open-house/contract/showings/endpoints';
import type { ShowingRequest } from '@open-house/contract/showings/showing-request';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useRead } from '@/api/queries';
import { LoadedScreen } from '@/ui/screen';

interface RouteRequestProps {
  title: string;
  children: (request: ShowingRequest) => ReactNode;
}

/** Loads the request that the route names, then draws its screen. */
export function RouteRequest(screen: RouteRequestProps): ReactElement {
  const { requestId } = useLocalSearchParams<{ requestId: string }>();
  return <LoadedScreen wide {...screen} query={useRead(showingsApi.get, { requestId })} />;
}
