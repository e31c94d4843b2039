import { DIGEST_HOURS } from '@open-house/contract/saved-searches/saved-search';
import { sql, type RawBuilder } from 'kysely';
import { idsOf } from '../../db/any-of';
import { findsAny } from '../../db/finds-any';
import { prepare } from '../../db/prepare';
import { preferIndexes } from '../../db/prefer-indexes';
import { fanOut } from '../../jobs/fan-out';
import { enqueueEach, type Job } from '../../jobs/job';
import { atomically, type Context } from '../../services';
import { isMatch, PLACES_OF_HOME, type Condition } from '../search/conditions';
import { isOpenOn, isWeekendOpenHouse, weekendOf, type Weekend } from '../search/weekend';
import { BEHIND_OTHER_JOBS, sendDigests } from './digests';

const LISTINGS_PER_RUN = 50;

interface Candidates {
  listingIds: string[];
  searchIds: string[];
}

interface ChangedListings {
  listingIds: string[];
  /** Only the searches of these places can match them. */
  places: string[];
  /** The homes are as they were, so this is news only to a search that asks for an open house. */
  isAboutOpenHouses?: boolean;
}

const homes = (listingIds: string[]): RawBuilder<unknown> => sql`
  select *, coalesce((select edition from listing_editions where listing_id = listings.id), 1) as edition
  from listings where id = any(${listingIds})
`;

const cares = (isAboutOpenHouses = false): Condition =>
  isAboutOpenHouses ? sql`asked.open_this_weekend` : sql`true`;

const QUIET_UNTIL = sql`last_notified_at + make_interval(hours => ${sql.lit(DIGEST_HOURS)})`;
const TIME_TO_GET_THERE = sql`interval '3 hours'`;

/**
 * Gives the searches that gained a match and may be told now. The others wait for their digest,
 * but never so long that an open house which they ask for would be missed.
 */
const recordMatches = prepare(
  ({ searchIds, listingIds, ...weekend }: Candidates & Weekend) => sql<{ id: string }>`
    with asked as (
      select * from saved_searches where id = any(${searchIds}) order by id for no key update
    ), home as materialized (${homes(listingIds)}), fresh as (
      insert into search_matches as last (search_id, listing_id, edition, weekend)
      select asked.id, home.id, edition,
        case when asked.open_this_weekend then ${weekend.saturday}::timestamptz end
      from asked, home where ${isMatch(weekend)}
      on conflict (listing_id, search_id) do update
        set edition = excluded.edition, weekend = excluded.weekend, is_waiting = true
        where last.edition < excluded.edition or last.weekend < excluded.weekend
      returning search_id, listing_id, weekend
    ), due as (
      select search_id, min(least(${QUIET_UNTIL}, digest_due_at, (
        select min(start) - ${TIME_TO_GET_THERE} from events
        where weekend is not null and listing_id = fresh.listing_id and ${isWeekendOpenHouse(weekend)}
      ))) as at
      from fresh join asked on asked.id = search_id
      where last_notified_at is not null group by search_id
    ), held as (
      update saved_searches set digest_due_at = (select at from due where search_id = id)
      where id = any(array(select search_id from due where at > ${weekend.now}))
      returning id
    )
    select search_id as id from fresh except select id from held
  `,
);

export const matchDelivery: Job<Candidates> = {
  name: 'search-matching-delivery',
  lane: 'bulk',
  run: (job, candidates) =>
    atomically(job, async (context) => {
      const { db, now } = context;
      await preferIndexes(db);
      const ready = await recordMatches(db, { ...weekendOf(now), ...candidates });
      await sendDigests(context, idsOf(ready));
    }),
};

/** One pass, with no lock, finds the searches that match. Only those cost anything more. */
export const searchMatching: Job<ChangedListings> = {
  name: 'search-matching',
  lane: 'bulk',
  run: (context, { listingIds, places, isAboutOpenHouses }) =>
    fanOut(context, matchDelivery, {
      ids: sql`
        with home as materialized (${homes(listingIds)})
        select id from saved_searches asked
        where watched && ${places} and ${cares(isAboutOpenHouses)}
          and exists (select from home where ${isMatch(weekendOf(context.now))})
      `,
      as: 'searchIds',
      alongWith: { listingIds },
      ...BEHIND_OTHER_JOBS,
    }),
};

/** Queues nothing for a home whose places nobody watches. */
async function matchLater(
  context: Context,
  isChanged: Condition,
  isAboutOpenHouses?: boolean,
): Promise<void> {
  const watchers = sql`
    select from saved_searches asked where watched @> array[place] and ${cares(isAboutOpenHouses)}`;
  const { rows } = await sql<ChangedListings>`
    with changed as (
      select id, ${PLACES_OF_HOME} || array[state, ''] as places, row_number() over () - 1 as turn
      from listings home where in_search and ${isChanged}
    ), of_interest as materialized (
      select place from (select distinct unnest(places) as place from changed offset 0) named
      where ${findsAny(watchers)}
    )
    select array_agg(distinct id) as listing_ids, array_agg(distinct place) as places
    from changed cross join unnest(places) as named(place) join of_interest using (place)
    group by turn / ${LISTINGS_PER_RUN}
  `.execute(context.db);
  const runs = rows.map((run) => ({ ...run, isAboutOpenHouses }));
  await enqueueEach(context, searchMatching, runs, BEHIND_OTHER_JOBS);
}

/** Call it in the transaction of any write to listings, also one that takes them off the market. */
export async function matchListings(context: Context, listingIds: string[]): Promise<void> {
  await sql`
    insert into listing_editions as last (listing_id, asking_price)
    select id, case when in_search then price end from listings where id = any(${listingIds}) order by id
    on conflict (listing_id) do update
      set asking_price = excluded.asking_price, former_price = last.asking_price,
        edition = last.edition + 1
      where last.asking_price is distinct from excluded.asking_price
  `.execute(context.db);
  await matchLater(context, sql`id = any(${listingIds})`);
}

export const matchOpenHouses = (context: Context, listingIds: string[]): Promise<void> =>
  matchLater(context, sql`id = any(${listingIds}) and ${isOpenOn(weekendOf(context.now))}`, true);

/** An open house that was planned far ahead comes to be "this weekend" with no write at all. */
export const weekendSweep: Job<object> = {
  name: 'weekend-sweep',
  schedule: '0 13 * * *',
  lane: 'bulk',
  run: (context) => matchLater(context, isOpenOn(weekendOf(context.now)), true),
};
