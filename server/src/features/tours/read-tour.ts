import type { Instant } from '@open-house/contract/core/time';
import { displayStatusAt } from '@open-house/contract/showings/display-status';
import { isMoving } from '@open-house/contract/showings/request-rules';
import { driveMinutes } from '@open-house/contract/tours/drives';
import { timedStops, type StopStatus, type Tour } from '@open-house/contract/tours/tour';
import { idsOf } from '../../db/any-of';
import type { Context } from '../../services';
import { withheldIf } from '../listings/withheld';
import type { TourGrant } from './access';
import { loadEveryStop, summaryFor, type Stop, type StoredTour } from './load-tour';
import { describeOpening, timeOpenHouses } from './open-house-times';
import { readThoughts } from './thoughts';

/** Whoever still has an appointment must be able to find the home. */
function asShown(stop: Stop, now: Instant): Stop {
  const { request, arrangement, time } = stop;
  const isExpected = request
    ? !request.isWithheld
    : arrangement === 'agreed' && time !== null && time.end > now;
  const listing = stop.listing && withheldIf(stop.isWithheld && !isExpected, stop.listing);
  return { ...stop, listing: stop.isTakenDown ? null : listing, home: listing ?? stop.home };
}

/** Each tour's stops that this reader may see, at the times that they may see. */
export async function readStopsOfEach(
  context: Context,
  tours: StoredTour[],
  readerId: string,
): Promise<(tour: StoredTour) => Stop[]> {
  const all = tours.length > 0 ? await loadEveryStop(context, idsOf(tours), readerId) : [];
  return (tour) => {
    const stops = all.filter(({ tourId }) => tourId === tour.id);
    const timed = tour.kind === 'showings' ? stops : timeOpenHouses(tour, stops);
    return timed.filter(({ removedAt }) => !removedAt).map((stop) => asShown(stop, context.now));
  };
}

export async function readStops(
  context: Context,
  tour: StoredTour,
  readerId: string,
): Promise<Stop[]> {
  return (await readStopsOfEach(context, [tour], readerId))(tour);
}

function statusOf({ request, arrangement, time }: Stop, now: Instant): StopStatus {
  if (request) return isMoving(request) ? 'moving' : displayStatusAt(request, now);
  if (!time) return 'left_out';
  return arrangement === 'request' ? 'unasked' : arrangement;
}

export async function readTour(context: Context & TourGrant): Promise<Tour> {
  const { now, caller, tour } = context;
  const summary = summaryFor(caller, tour);
  const stops = await readStops(context, tour, caller.id);
  const thoughts = await readThoughts(context);
  const inOrder = [...timedStops(stops), ...stops.filter(({ time }) => !time)];
  return {
    ...summary,
    stayMinutes: tour.stayMinutes,
    // A buyer sets out from where they live.
    origin: summary.mayChange || tour.kind === 'showings' ? tour.origin : null,
    stops: inOrder.flatMap((stop, index) => {
      const from = inOrder[index - 1]?.home ?? tour.origin;
      const thought = thoughts.get(stop.id);
      if (!thought) return [];
      return {
        ...stop,
        ...thought,
        status: statusOf(stop, now),
        isArrangedByHand: stop.arrangement === 'by_hand' || stop.arrangement === 'agreed',
        driveMinutes: stop.time && from && driveMinutes(from, stop.home),
        remark: tour.kind === 'showings' ? stop.whyLeftOut : describeOpening(tour, stop),
        requestId: [tour.agentId, tour.buyerId].includes(caller.id) ? stop.requestId : null,
      };
    }),
  };
}
