import type { Closing } from '@open-house/contract/closings/closing';
import { closingsApi } from '@open-house/contract/closings/endpoints';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useRead } from '@/api/queries';
import { LoadedScreen } from '@/ui/screen';
import type { Action } from '@/ui/use-action';

interface RouteClosingProps {
  title: string;
  children: (closing: Closing, refresh: Action) => ReactNode;
}

/** Loads the closing that the route names. */
export function RouteClosing({ title, children }: RouteClosingProps): ReactElement {
  const { closingId } = useLocalSearchParams<{ closingId: string }>();
  const query = useRead(closingsApi.get, { closingId }, { keepOffline: true });
  return (
    <LoadedScreen title={title} query={query}>
      {(closing) => children(closing, () => query.refetch())}
    </LoadedScreen>
  );
}
