// Gives each stop of an agent's tour its time, and keeps the showing requests in step.
import { dayOf, formatMoment, later, type Instant } from '@open-house/contract/core/time';
import { OFF_THE_MARKET } from '@open-house/contract/events/event-rules';
import { isSameSpan, type Span } from '@open-house/contract/events/span';
import { isOnMarket } from '@open-house/contract/listings/listing';
import { bookingRefusal, freeTimesOn } from '@open-house/contract/showing-rules/free-times';
import { hasBegun } from '@open-house/contract/showings/request-rules';
import {
  clipSpans,
  planTour,
  type Timetable,
  type WantedStop,
} from '@open-house/contract/tours/planner';
import type { Updateable } from 'kysely';
import type { Tables } from '../../db/database';
import type { Context } from '../../services';
import { lockListing, type GuardedListing } from '../listings/load-listing';
import { whyNobodyAnswers } from '../listings/takes-requests';
import { readHomeSchedule } from '../showing-rules/free-times';
import { move, withdraw } from '../showings/steps';
import { heldTimeOf } from './held-time';
import { loadStops, type Stop, type StoredTour } from './load-tour';

interface Replanning {
  /** The tour has a new start, so confirmed showings move too. */
  isMoved?: boolean;
  /** The soonest that a late tour can reach these stops. */
  delayed?: Timetable;
}

type Wish = Omit<WantedStop, 'id' | 'home'> & { whyLeftOut?: string | null };

type WishedStop = Stop & Wish & { isFree: boolean };

const heldAt = (fixed: Span): Wish => ({ minutes: 0, open: [], fixed });
const leftOut = (whyLeftOut: string | null): Wish => ({ minutes: 0, open: [], whyLeftOut });

export const isOnDayOf = ({ start, timeZone }: StoredTour, instant: Instant): boolean =>
  dayOf(instant, timeZone) === dayOf(start, timeZone);

export const isBegun = (
  { now }: Context,
  { sentAt }: StoredTour,
  { time, begunAt }: Stop,
): boolean => sentAt !== null && time !== null && (begunAt ?? time.start) <= now;

export async function updateStop(
  { db }: Context,
  { id }: { id: string },
  changes: Updateable<Tables['tourStops']>,
): Promise<void> {
  await db.updateTable('tourStops').set(changes).where('id', '=', id).execute();
}

/** Takes the stop's time away, and withdraws its request if the tour made or shared it. */
export async function releaseStop(context: Context, tour: StoredTour, stop: Stop): Promise<void> {
  const { request } = stop;
  await updateStop(context, stop, { requestId: null, start: null, end: null });
  if (tour.sentAt && request && heldTimeOf(request) && !hasBegun(request, context.now))
    await withdraw(context, request);
}

/** Its stops, with their homes' schedules held still. Homes are locked in one order, by id. */
async function lockStops(
  context: Context,
  tourId: string,
): Promise<{ stops: Stop[]; listings: Map<string | null, GuardedListing> }> {
  const listings = new Map<string | null, GuardedListing>();
  const listingIds = (await loadStops(context, tourId)).flatMap(({ listingId }) => listingId ?? []);
  for (const id of listingIds.sort()) listings.set(id, await lockListing(context, id));
  return { stops: await loadStops(context, tourId), listings };
}

/** For a stop whose time is not the planner's to choose. */
function settledWish(
  context: Context,
  tour: StoredTour,
  stop: Stop,
  { isMoved, delayed }: Replanning,
): Wish | undefined {
  const { request, time, arrangement } = stop;
  const shifted = delayed?.get(stop.id);
  const held = request && heldTimeOf(request);
  if (held && !isMoved) {
    if (!isOnDayOf(tour, held.start))
      return leftOut(`Its showing is now ${formatMoment(held.start, stop.home.timeZone)}.`);
    const waitsAsAsked = request.status === 'requested' && !request.suggestion;
    if (!(waitsAsAsked && time && isSameSpan(held, time))) return heldAt(held);
  }
  if (shifted) return arrangement === 'request' ? undefined : heldAt(shifted);
  if (time && isBegun(context, tour, stop)) return heldAt(time);
  if (request && !held) return leftOut(request.declineReason);
  if (stop.listing && !isOnMarket(stop.listing.status)) return leftOut(OFF_THE_MARKET.message);
  return time && arrangement === 'agreed' ? heldAt(time) : undefined;
}

async function freeWish(
  context: Context,
  tour: StoredTour,
  { arrangement, request }: Stop,
  { listing, hours }: { listing?: GuardedListing; hours: Span },
): Promise<Wish> {
  const whyLeftOut = 'There is no room for it between the other stops.';
  if (!listing || arrangement !== 'request')
    return { minutes: tour.stayMinutes, open: clipSpans([hours], hours), whyLeftOut };
  const refusal = isOnMarket(listing.status) ? whyNobodyAnswers(listing) : OFF_THE_MARKET;
  if (refusal) return leftOut(refusal.message);

  const home = await readHomeSchedule(context, listing, { exceptEventId: request?.eventId });
  const { free, minutes } = freeTimesOn(home, [dayOf(tour.start, listing.timeZone)], context.now);
  // A time that is already asked for stays good, though the notice for a new one has run out.
  const held = request && heldTimeOf(request);
  const open = clipSpans(held && !bookingRefusal(home, held) ? [...free, held] : free, hours);
  if (open.length === 0) return leftOut('It has no free time left that day.');
  return { minutes: request?.minutes ?? minutes, open, whyLeftOut };
}

async function retime(
  context: Context,
  tour: StoredTour,
  stop: WishedStop,
  time: Span | undefined,
): Promise<void> {
  const { request, isFree, whyLeftOut } = stop;
  await updateStop(
    context,
    stop,
    time ? { ...time, whyLeftOut: null } : { start: null, end: null, whyLeftOut },
  );
  const held = request && heldTimeOf(request);
  if (!held || !isFree || time?.start === held.start) return;
  await (time ? move(context, request, { slots: [time.start] }) : releaseStop(context, tour, stop));
}

/** Call it under the tour's lock. It asks for no new showing. Says whether any time changed. */
export async function planShowings(
  context: Context,
  tour: StoredTour,
  replanning: Replanning = {},
): Promise<boolean> {
  const { stops, listings } = await lockStops(context, tour.id);
  const wanted: WishedStop[] = [];
  for (const stop of stops) {
    const start = [
      tour.start,
      tour.resumesAt,
      replanning.delayed?.get(stop.id)?.start,
    ].reduce<Instant>(
      (latest, bound) => (bound && bound > latest ? bound : latest),
      later(context.now, 1),
    );
    const hours = { start, end: tour.until };
    const settled = settledWish(context, tour, stop, replanning);
    const wish =
      settled ??
      (await freeWish(context, tour, stop, { listing: listings.get(stop.listingId), hours }));
    wanted.push({ ...stop, ...wish, isFree: !settled });
  }
  const timetable = planTour({ ...tour, stops: wanted });
  for (const stop of wanted) await retime(context, tour, stop, timetable.get(stop.id));
  return stops.some(({ id, time }) => time?.start !== timetable.get(id)?.start);
}
