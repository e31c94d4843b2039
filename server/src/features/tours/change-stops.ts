import { NOT_FOUND, refuse, refuseField } from '@open-house/contract/core/errors';
import type { Instant } from '@open-house/contract/core/time';
import { ALREADY_OVER, OFF_THE_MARKET } from '@open-house/contract/events/event-rules';
import { isOnMarket } from '@open-house/contract/listings/listing';
import type { HomePlace } from '@open-house/contract/listings/place';
import { showingSpan } from '@open-house/contract/showing-rules/slots';
import { MAX_STOPS } from '@open-house/contract/tours/planner';
import {
  BOOKED_HERE,
  NOT_THAT_DAY,
  STOP_BEGUN,
  TOO_MANY_STOPS,
} from '@open-house/contract/tours/refusals';
import { sql, type Insertable } from 'kysely';
import type { Tables } from '../../db/database';
import { loadListing } from '../listings/load-listing';
import { whyNobodyAnswers } from '../listings/takes-requests';
import { findRequests } from '../showings/read-requests';
import { refuseIfEnded, updateTour, type LockedTour } from './change-tour';
import { loadStops, type Stop, type StoredTour } from './load-tour';
import { noteOpening } from './plan-open-houses';
import { isBegun, isOnDayOf, planShowings, releaseStop, updateStop } from './plan-showings';

type NewStop = Omit<Insertable<Tables['tourStops']>, 'tourId'>;

const identityOf = ({ id, address, city, state }: HomePlace): string =>
  id ?? [address, city, state].join().toLowerCase();

/** A home that is already on the tour stays as it is. */
async function addStop(context: LockedTour, home: HomePlace, stop: NewStop): Promise<void> {
  const { db, tour } = context;
  refuseIfEnded(context);
  const stops = await loadStops(context, tour.id);
  if (stops.some((other) => identityOf(other.home) === identityOf(home))) return;
  if (stops.length >= MAX_STOPS) refuse(TOO_MANY_STOPS);
  await db
    .insertInto('tourStops')
    .values({ ...stop, tourId: tour.id })
    .execute();
  await planShowings(context, tour);
}

export const addAddress = (context: LockedTour, place: HomePlace): Promise<void> =>
  addStop(context, place, { place, arrangement: 'by_hand' });

/** A showing that the client already has there that day joins the tour, in place of a second one. */
export async function addListing(context: LockedTour, listingId: string): Promise<void> {
  const { tour, now } = context;
  const listing = await loadListing(context, listingId);
  if (!listing.isPublic) refuse(NOT_FOUND);
  if (!isOnMarket(listing.status)) refuse(OFF_THE_MARKET);
  const booked = await findRequests(
    context,
    sql`request.listing_id = ${listingId} and request.buyer_id = ${tour.buyerId}
      and request.status = 'confirmed' and events.start > ${now}`,
  );
  await addStop(context, listing, {
    listingId,
    arrangement: whyNobodyAnswers(listing) ? 'by_hand' : 'request',
    requestId: booked.find(({ showing }) => showing && isOnDayOf(tour, showing.start))?.id,
  });
}

async function loadStop(context: LockedTour, stopId: string): Promise<Stop> {
  const { tour } = context;
  const stop = (await loadStops(context, tour.id)).find(({ id }) => id === stopId);
  if (!stop) refuse(NOT_FOUND);
  refuseIfEnded(context);
  return stop;
}

/** A visit that has begun stays, since the agent's panic button names its address. */
export async function removeStop(context: LockedTour, stopId: string): Promise<void> {
  const { db, now, tour } = context;
  const stop = await loadStop(context, stopId);
  if (isBegun(context, tour, stop)) refuse(STOP_BEGUN);
  await releaseStop(context, tour, stop);
  await (tour.sentAt
    ? updateStop(context, stop, { removedAt: now })
    : db.deleteFrom('tourStops').where('id', '=', stopId).execute());
  await (tour.kind === 'showings' ? planShowings(context, tour) : noteOpening(context, stop, []));
}

export async function agreeTime(
  context: LockedTour,
  stopId: string,
  start?: Instant | null,
): Promise<void> {
  const { now, tour } = context;
  const stop = await loadStop(context, stopId);
  if (stop.arrangement === 'request') refuse(BOOKED_HERE);
  const time = start ? showingSpan(start, tour.stayMinutes) : null;
  if (time && !isOnDayOf(tour, time.start)) refuseField('start', NOT_THAT_DAY);
  if (time && time.end <= now) refuseField('start', ALREADY_OVER);
  await updateStop(context, stop, { ...time, arrangement: time ? 'agreed' : 'by_hand' });
  await planShowings(context, tour);
}

export async function setOrigin(context: LockedTour, origin: StoredTour['origin']): Promise<void> {
  refuseIfEnded(context);
  const tour = await updateTour(context, context.tour, { origin });
  if (tour.kind === 'showings') await planShowings(context, tour);
}
