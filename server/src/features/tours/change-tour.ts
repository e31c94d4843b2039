import { refuse } from '@open-house/contract/core/errors';
import { HOUR } from '@open-house/contract/core/time';
import { TOUR_CANCELLED, TOUR_OVER } from '@open-house/contract/tours/refusals';
import type { Updateable } from 'kysely';
import { rateLimit, type RateLimit } from '../../access/rate-limit';
import type { Tables } from '../../db/database';
import { announce } from '../../live/announce';
import { atomically, type Context } from '../../services';
import type { TourGrant } from './access';
import { lockTour, type StoredTour } from './load-tour';
import { readViewers } from './viewers';

export const TOUR_CHANGES: RateLimit = { name: 'tour-change', tries: 300, per: HOUR };

/** A transaction that holds its tour's lock, with the tour as it is now. */
export type LockedTour = Context & TourGrant;

/** Hints to all who saw the tour before or see it after. Given stops, only to those who see one. */
export async function changeTour(
  request: LockedTour,
  work: (context: LockedTour) => Promise<unknown>,
  stopIds?: string[],
): Promise<void> {
  const { id } = request.tour;
  await rateLimit(request, TOUR_CHANGES, request.caller.id);
  await atomically(request, async (context) => {
    const tour = await lockTour(context, id);
    const before = await readViewers(context, id, stopIds);
    await work({ ...context, tour });
    await announce(context, 'tours', [...before, ...(await readViewers(context, id, stopIds))]);
  });
}

export function refuseIfEnded({ now, tour }: LockedTour): void {
  if (tour.cancelledAt) refuse(TOUR_CANCELLED);
  if (tour.until <= now) refuse(TOUR_OVER);
}

export async function updateTour(
  context: Context,
  { id }: StoredTour,
  changes: Updateable<Tables['tours']>,
): Promise<StoredTour> {
  await context.db.updateTable('tours').set(changes).where('id', '=', id).execute();
  return lockTour(context, id);
}
