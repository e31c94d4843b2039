import { refuse } from '@open-house/contract/core/errors';
import type { Position } from '@open-house/contract/core/fields';
import { later } from '@open-house/contract/core/time';
import { EVENT_GRACE } from '@open-house/contract/events/event';
import {
  distanceRefusal,
  metersBetween,
  TOO_FAR,
} from '@open-house/contract/visits/check-in-rules';
import { sql } from 'kysely';
import type { Context } from '../../services';

/** About 400 m, and then 2 km: far enough to tell someone down the street how far they have to go. */
const SEARCH_DEGREES = [0.005, 0.025];

const NONE_NEARBY = { ...TOO_FAR, message: `No open house is live near you. ${TOO_FAR.message}` };

async function nearestWithin(
  { db, now }: Context,
  buyerId: string,
  here: Position,
  degrees: number,
): Promise<(Position & { eventId: string }) | undefined> {
  const doors = await db
    .selectFrom('listings')
    .innerJoin('events', 'events.listingId', 'listings.id')
    .select(['events.id as eventId', 'lat', 'lng'])
    .where(sql<boolean>`point(lng, lat) <@ circle(point(${here.lng}, ${here.lat}), ${degrees})`)
    .where('start', '<=', now)
    .where('end', '>', later(now, -EVENT_GRACE))
    .where('cancelledAt', 'is', null)
    .where(
      sql<boolean>`(events.type = 'open_house' and is_public
        or exists (select from rsvps where event_id = events.id and buyer_id = ${buyerId}))`,
    )
    .orderBy('start', 'desc')
    .$narrowType<Position>()
    .execute();
  return doors.sort((a, b) => metersBetween(here, a) - metersBetween(here, b))[0];
}

export async function findNearestDoor(
  context: Context,
  buyerId: string,
  here: Position,
): Promise<{ eventId: string }> {
  for (const degrees of SEARCH_DEGREES) {
    const nearest = await nearestWithin(context, buyerId, here, degrees);
    if (!nearest) continue;
    const tooFar = distanceRefusal(here, nearest);
    return tooFar ? refuse(tooFar) : nearest;
  }
  refuse(NONE_NEARBY);
}
