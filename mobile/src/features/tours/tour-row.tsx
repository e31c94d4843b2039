import { formatMoment } from '@open-house/contract/core/time';
import { toursApi } from '@open-house/contract/tours/endpoints';
import { titleOf, type TourSummary } from '@open-house/contract/tours/tour';
import type { ReactElement } from 'react';
import { useRead } from '@/api/queries';
import { DateTile } from '@/features/events/date-tile';
import { Badge } from '@/ui/badge';
import { RouteRow } from '@/ui/route-row';
import { useNow } from '@/ui/use-now';

export function TourStatusBadge({ tour: { status } }: { tour: TourSummary }): ReactElement | null {
  return status === 'planned' ? null : <Badge label={status === 'draft' ? 'Draft' : 'Cancelled'} />;
}

/** Seeing a coming tour in a list is enough to have its itinerary with no signal. */
export function TourRow({ tour }: { tour: TourSummary }): ReactElement {
  const { id: tourId, start, until, timeZone, status } = tour;
  const isComing = useNow() < until && status === 'planned';
  useRead(toursApi.get, isComing ? { tourId } : null, { keepOffline: true });
  return (
    <RouteRow
      leading={
        <DateTile instant={start} timeZone={timeZone} tone={isComing ? 'positive' : 'neutral'} />
      }
      title={titleOf(tour)}
      detail={formatMoment(start, timeZone)}
      badge={status === 'planned' ? undefined : <TourStatusBadge tour={tour} />}
      route={`/tours/${tourId}`}
    />
  );
}
