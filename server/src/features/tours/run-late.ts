import type { Input } from '@open-house/contract/core/endpoint';
import { refuse, TOO_MANY_TRIES } from '@open-house/contract/core/errors';
import { millisecondsBetween, MINUTE } from '@open-house/contract/core/time';
import { isMoving } from '@open-house/contract/showings/request-rules';
import type { toursApi } from '@open-house/contract/tours/endpoints';
import type { Timetable } from '@open-house/contract/tours/planner';
import { PLAN_CHANGED } from '@open-house/contract/tours/refusals';
import { shiftRest } from '@open-house/contract/tours/running-late';
import { stopsAhead } from '@open-house/contract/tours/tour';
import { announce } from '../../live/announce';
import { bookedEventOf } from '../showings/book';
import { sayLate } from '../showings/steps';
import { refuseIfEnded, updateTour, type LockedTour } from './change-tour';
import type { Stop } from './load-tour';
import { isBegun, planShowings, updateStop } from './plan-showings';
import { readStops } from './read-tour';
import { tell } from './tell';
import { readViewers } from './viewers';

const MAX_DELAYS = 12;

/** Each confirmed showing that the delay reaches tells its own agents and sellers by how much. */
async function delayShowings(
  context: LockedTour,
  stops: Stop[],
  delayed: Timetable,
): Promise<void> {
  for (const stop of stops) {
    const { id, request, begunAt, start } = stop;
    if (isBegun(context, context.tour, stop))
      await updateStop(context, stop, { begunAt: begunAt ?? start });
    const time = delayed.get(id);
    const booked = request && !isMoving(request) && !request.outcome && bookedEventOf(request);
    if (!request || !time || !booked || booked.end <= context.now) continue;
    const lateMinutes = Math.round(millisecondsBetween(booked.start, time.start) / MINUTE);
    await updateStop(context, stop, time);
    await sayLate(context, request, { lateMinutes });
  }
  const [first] = delayed.values();
  await planShowings(
    context,
    await updateTour(context, context.tour, { resumesAt: first?.start }),
    {
      delayed,
    },
  );
}

/** Someone whose own view of the day is over would learn from the news that it has another stop. */
async function whoIsDelayed(context: LockedTour): Promise<string[]> {
  const { now, tour } = context;
  const delayedIds: string[] = [];
  for (const viewerId of await readViewers(context, tour.id))
    if (stopsAhead(await readStops(context, tour, viewerId), now).length > 0)
      delayedIds.push(viewerId);
  return delayedIds;
}

/** It sends its own hints. */
export async function runLate(
  context: LockedTour,
  { lateMinutes, lateFor }: Input<typeof toursApi.sayLate>,
): Promise<void> {
  const { now, caller, tour } = context;
  refuseIfEnded(context);
  const ahead = stopsAhead(await readStops(context, tour, caller.id), now);
  if (!tour.sentAt || ahead[0]?.time.start !== lateFor) refuse(PLAN_CHANGED);
  const audience = await whoIsDelayed(context);
  if (tour.kind === 'showings') {
    await delayShowings(context, ahead, shiftRest(ahead, lateMinutes));
  } else {
    if (tour.delays.length >= MAX_DELAYS) refuse(TOO_MANY_TRIES);
    await updateTour(context, tour, {
      delays: JSON.stringify([...tour.delays, { at: now, lateMinutes }]),
    });
  }
  await tell(context, tour, `Your tour is running ${lateMinutes} minutes late`, audience);
  await announce(context, 'tours', audience);
}
