import { toursApi } from '@open-house/contract/tours/endpoints';
import type { Tour, TourStop } from '@open-house/contract/tours/tour';
import { useLocalSearchParams } from 'expo-router';
import { useRead } from '@/api/queries';
import { useConnection, useObserved } from '@/api/session';
import type { OutboxEntry } from '@/outbox/outbox';
import type { Loadable } from '@/ui/states';

function withUnsent(stop: TourStop, { args, refusal }: OutboxEntry): TourStop {
  const isAboutIt =
    'stopId' in args
      ? args.stopId === stop.id
      : 'listingId' in args && args.listingId === stop.home.id;
  if (refusal || !isAboutIt) return stop;
  if ('reaction' in args) return { ...stop, reaction: args.reaction ?? null };
  return 'note' in args ? { ...stop, note: args.note ?? null } : stop;
}

/** The route's tour, kept for use with no signal, with the votes and notes that wait to be sent. */
export function useTour(): Loadable<Tour> {
  const { tourId } = useLocalSearchParams<{ tourId: string }>();
  const unsent = useObserved(useConnection().outbox.entries);
  const { data, error, refetch } = useRead(toursApi.get, { tourId }, { keepOffline: true });
  return {
    error,
    refetch,
    data: data && { ...data, stops: data.stops.map((stop) => unsent.reduce(withUnsent, stop)) },
  };
}
