import { isDeepStrictEqual } from 'node:util';
import type { Input } from '@open-house/contract/core/endpoint';
import { refuse, refuseField } from '@open-house/contract/core/errors';
import { ALREADY_OVER } from '@open-house/contract/events/event-rules';
import type { Span } from '@open-house/contract/events/span';
import type { toursApi } from '@open-house/contract/tours/endpoints';
import { MAX_STOPS } from '@open-house/contract/tours/planner';
import { NO_OPEN_HOUSES, NOT_THAT_DAY } from '@open-house/contract/tours/refusals';
import { OPEN_HOUSE_STAY_MINUTES, wholeDayOf } from '@open-house/contract/tours/tour';
import { sql, type RawBuilder } from 'kysely';
import type { SignedIn } from '../../access/roles';
import { lockUser } from '../../access/users';
import { anyOf, idsOf } from '../../db/any-of';
import { nestedInstant } from '../../db/nested';
import type { Context } from '../../services';
import { overlapping } from '../events/schedule';
import { householdOf } from '../households/members';
import { EASTERN } from '../listings/time-zone';
import { maySeeActivity } from '../parties/selling-side';
import { lockTour, type StoredTour } from './load-tour';
import { updateStop } from './plan-showings';
import type { StopRow } from './tables';
import { announceTour } from './tell';

/** Each one that is kept costs every reader another round of planning. */
const OPENINGS_KEPT = 4;

function openHousesOn(day: Span, listingIdColumn: string): RawBuilder<Span[]> {
  return sql`to_jsonb(array(
    select json_build_object('start', ${nestedInstant('events.start')}, 'end', ${nestedInstant('events.end')})
    from events join listings on listings.id = events.listing_id
    where listings.id = ${sql.ref(listingIdColumn)} and is_public
      and events.type = 'open_house' and events.cancelled_at is null and ${overlapping(day)}
    order by events.start
  ))`;
}

/** Gives the starting point of the plans that go, for the new one to keep. */
async function dropPlans(
  context: Context & SignedIn,
  day: Span,
  replacesId: string | null,
): Promise<StoredTour['origin']> {
  const plans = await context.db
    .selectFrom('tours')
    .select(['id', 'origin'])
    .where((eb) => eb.and({ kind: 'open_houses', buyerId: context.caller.id }))
    .where(sql<boolean>`(id = ${replacesId} or start >= ${day.start} and start < ${day.end})`)
    .execute();
  for (const { id } of plans) await announceTour(context, id);
  await context.db
    .deleteFrom('tours')
    .where('id', '=', anyOf(idsOf(plans)))
    .execute();
  return plans[0]?.origin ?? null;
}

export async function planOpenHouses(
  context: Context & SignedIn,
  input: Input<typeof toursApi.planOpenHouses>,
): Promise<StoredTour> {
  const { db, now, caller } = context;
  const timeZone = input.timeZone ?? EASTERN;
  const day = wholeDayOf(input.start, timeZone);
  if (input.end <= now) refuseField('end', ALREADY_OVER);
  if (input.end > day.end) refuseField('end', NOT_THAT_DAY);

  const spans = openHousesOn(day, 'favorites.listingId');
  const homes = await db
    .selectFrom('favorites')
    .select(['listingId', spans.as('spans')])
    .where(sql<boolean>`buyer_id = any(${householdOf(caller.id)}) and ${spans} <> '[]'`)
    .where((eb) =>
      eb('buyerId', '=', caller.id).or(maySeeActivity(caller.id, sql.ref('favorites.listingId'))),
    )
    .groupBy('listingId')
    .orderBy(sql`min(created_at) desc, (select address from listings where id = listing_id)`)
    .limit(MAX_STOPS)
    .execute();
  if (homes.length === 0) refuse(NO_OPEN_HOUSES);

  await lockUser(context, caller.id);
  const origin = await dropPlans(context, day, input.replacesId ?? null);
  const { id: tourId } = await db
    .insertInto('tours')
    .values({
      kind: 'open_houses',
      buyerId: caller.id,
      start: input.start > now ? input.start : now,
      until: input.end,
      timeZone,
      origin,
      stayMinutes: input.stayMinutes ?? OPEN_HOUSE_STAY_MINUTES,
      sentAt: now,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  const stops = homes.map((home) => ({
    tourId,
    listingId: home.listingId,
    arrangement: 'open_house' as const,
    openings: JSON.stringify([{ at: now, spans: home.spans }]),
  }));
  await db.insertInto('tourStops').values(stops).execute();
  await announceTour(context, tourId);
  return lockTour(context, tourId);
}

export function noteOpening(
  context: Context,
  stop: Pick<StopRow, 'id' | 'openings'>,
  spans: Span[],
): Promise<void> {
  const openings = [...stop.openings.slice(0, OPENINGS_KEPT - 1), { at: context.now, spans }];
  return updateStop(context, stop, { openings: JSON.stringify(openings) });
}

/** Gives the stops whose open houses have changed. */
export async function followOpenHouses(context: Context, tour: StoredTour): Promise<string[]> {
  const day = wholeDayOf(tour.start, tour.timeZone);
  const stops = await context.db
    .selectFrom('tourStops')
    .select(['id', 'openings', openHousesOn(day, 'tourStops.listingId').as('spans')])
    .where((eb) => eb.and({ tourId: tour.id, removedAt: null }))
    .execute();
  const changed = stops.filter(
    ({ openings, spans }) => !isDeepStrictEqual(openings.at(-1)?.spans, spans),
  );
  const hasHistory = context.now > tour.start || tour.delays.length > 0;
  for (const { id, openings, spans } of changed)
    await noteOpening(context, { id, openings: hasHistory ? openings : [] }, spans);
  return idsOf(changed);
}
