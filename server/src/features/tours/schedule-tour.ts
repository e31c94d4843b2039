// An agent's tour as a whole: drafted, sent and moved.
import type { Input } from '@open-house/contract/core/endpoint';
import { NOT_ALLOWED, refuse, refuseField } from '@open-house/contract/core/errors';
import type { Instant } from '@open-house/contract/core/time';
import { ALREADY_OVER } from '@open-house/contract/events/event-rules';
import { SHOWING_MINUTES } from '@open-house/contract/showing-rules/rules';
import type { toursApi } from '@open-house/contract/tours/endpoints';
import { NO_STOPS, TOUR_BEGUN } from '@open-house/contract/tours/refusals';
import { timedStops, wholeDayOf } from '@open-house/contract/tours/tour';
import { hasBegun } from '@open-house/contract/showings/request-rules';
import { rateLimit } from '../../access/rate-limit';
import type { SignedIn } from '../../access/roles';
import { findCreated } from '../../db/find-created';
import type { Context } from '../../services';
import { findBuyerProfile } from '../buyers/profiles';
import { EASTERN } from '../listings/time-zone';
import { REQUESTS, requestShowing, type Asker } from '../showings/request-showing';
import { refuseIfEnded, updateTour, type LockedTour } from './change-tour';
import { heldTimeOf } from './held-time';
import { loadStops, lockTour, type StoredTour } from './load-tour';
import { isBegun, planShowings, updateStop } from './plan-showings';
import { announceTour, tell } from './tell';

function hoursFrom(
  { now }: Context,
  start: Instant,
  timeZone: string,
): Pick<StoredTour, 'start' | 'until'> {
  const until = wholeDayOf(start, timeZone).end;
  return until > now ? { start, until } : refuseField('start', ALREADY_OVER);
}

export async function draftTour(
  context: Context & SignedIn,
  { id, buyerId, clientName, start, ...input }: Input<typeof toursApi.create>,
): Promise<StoredTour> {
  const agentId = context.caller.id;
  const timeZone = input.timeZone ?? EASTERN;
  if (buyerId && (await findBuyerProfile(context, buyerId))?.agentId !== agentId)
    refuse(NOT_ALLOWED);
  const tour =
    (await findCreated(context, 'tours', id, { agentId })) ??
    (await context.db
      .insertInto('tours')
      .values({
        id,
        kind: 'showings',
        agentId,
        ...(buyerId ? { buyerId } : { clientName }),
        ...hoursFrom(context, start, timeZone),
        timeZone,
        stayMinutes: SHOWING_MINUTES,
      })
      .returning('id')
      .executeTakeFirstOrThrow());
  await announceTour(context, tour.id);
  return lockTour(context, tour.id);
}

/** All or nothing. It plans once more first, since a free time may have gone. */
export async function sendTour(context: LockedTour): Promise<void> {
  const { now, caller, tour } = context;
  refuseIfEnded(context);
  await planShowings(context, tour);
  const stops = timedStops(await loadStops(context, tour.id));
  if (stops.length === 0) refuse(NO_STOPS);
  const asker: Asker = tour.buyerId
    ? { askedBy: 'agent', buyerId: tour.buyerId }
    : { askedBy: 'agent', agentId: caller.id, clientName: tour.clientName };
  for (const { id, listingId, arrangement, request, time } of stops) {
    if (!listingId || arrangement !== 'request' || request || time.start <= now) continue;
    await rateLimit(context, REQUESTS, caller.id);
    const asked = await requestShowing(context, listingId, asker, { slots: [time.start] });
    await updateStop(context, { id }, { requestId: asked.id });
  }
  if (!tour.sentAt)
    await tell(
      context,
      await updateTour(context, tour, { sentAt: now }),
      'Your agent planned a tour',
    );
}

/** Refused homes and agreed times start afresh. Showings that stand are asked to move. */
export async function moveTour(context: LockedTour, start: Instant): Promise<void> {
  const before = context.tour;
  const isSent = before.status === 'planned';
  if (isSent && start === before.start) return;
  const stops = await loadStops(context, before.id);
  if (stops.some((stop) => isBegun(context, before, stop))) refuse(TOUR_BEGUN);
  for (const { id, request, arrangement } of stops) {
    const stands = isSent && request && heldTimeOf(request) && !hasBegun(request, context.now);
    await updateStop(
      context,
      { id },
      {
        requestId: stands ? request.id : null,
        arrangement: arrangement === 'agreed' ? 'by_hand' : arrangement,
      },
    );
  }
  const tour = await updateTour(context, before, {
    ...hoursFrom(context, start, before.timeZone),
    resumesAt: null,
    ...(!isSent && { sentAt: null, cancelledAt: null }),
  });
  await planShowings(context, tour, { isMoved: true });
  await tell(context, tour, 'Your tour has a new time');
}
