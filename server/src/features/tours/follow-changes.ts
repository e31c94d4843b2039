// A job, so that a listing's side never waits on a tour, or takes the locks of its other homes.
import { isSameSpan } from '@open-house/contract/events/span';
import { sql } from 'kysely';
import { anyOf, idsOf } from '../../db/any-of';
import { enqueueEach, enqueueRows, type Job } from '../../jobs/job';
import { atomically, type Context } from '../../services';
import type { GuardedRequest } from '../showings/read-requests';
import { heldTimeOf } from './held-time';
import { lockIfThere } from './load-tour';
import { followOpenHouses } from './plan-open-houses';
import { planShowings } from './plan-showings';
import type { TourRow } from './tables';
import { announceTour, tell } from './tell';
import { readViewers } from './viewers';

export const replanTour: Job<{ tourId: string }> = {
  name: 'replan-tour',
  run: (job, { tourId }) =>
    atomically(job, async (context) => {
      const tour = await lockIfThere(context, tourId);
      if (!tour || tour.cancelledAt || tour.until <= context.now) return;
      if (tour.kind === 'showings') {
        if (await planShowings(context, tour))
          await tell(context, tour, 'Your tour was planned again');
        return announceTour(context, tourId);
      }
      const stopIds = await followOpenHouses(context, tour);
      const viewerIds = await readViewers(context, tourId, stopIds);
      await tell(context, tour, 'An open house on your tour has changed', viewerIds);
      await announceTour(context, tourId, stopIds);
    }),
};

export async function followRequests(context: Context, requests: GuardedRequest[]): Promise<void> {
  const stops = await context.db
    .selectFrom('tourStops')
    .select(['tourId', 'requestId', 'start', 'end'])
    .where('requestId', '=', anyOf(idsOf(requests)))
    .execute();
  const heldTimes = new Map(requests.map((request) => [request.id, heldTimeOf(request)]));
  const outOfStep = stops.filter(({ requestId, start, end }) => {
    const held = requestId && heldTimes.get(requestId);
    return !(held && start && end && isSameSpan(held, { start, end }));
  });
  await enqueueEach(
    context,
    replanTour,
    outOfStep.map(({ tourId }) => ({ tourId })),
  );
  for (const { tourId } of stops) await announceTour(context, tourId);
}

export function followHomes(
  context: Context,
  kind: TourRow['kind'],
  listingIds: string[],
): Promise<void> {
  const tours = sql`
    select json_build_object('tourId', id) as payload, 0 as priority from tours
    where id in (select tour_id from tour_stops where listing_id = ${anyOf(listingIds)})
      and kind = ${kind} and until > ${context.now} and cancelled_at is null
  `;
  return enqueueRows(context, replanTour, tours);
}
