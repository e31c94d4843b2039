import { DIGEST_HOURS } from '@open-house/contract/saved-searches/saved-search';
import { sql } from 'kysely';
import { idsOf } from '../../db/any-of';
import { enqueue, enqueueEach, type Job } from '../../jobs/job';
import { atomically, type Context } from '../../services';
import { BEHIND_OTHER_JOBS, SEARCHES_PER_RUN, sendDigests } from './digests';
import { isMatch } from './is-match';

const LISTINGS_PER_RUN = 50;

const BEFORE_ANY_ID = '00000000-0000-0000-0000-000000000000';

/** The listings are still to be tried against the searches of these places, in this order. */
interface Slice {
  listingIds: string[];
  places: string[];
  /** How far the first place has got. */
  afterSearchId?: string;
}

async function nextSearches(
  { db }: Context,
  { places, afterSearchId = BEFORE_ANY_ID }: Slice,
): Promise<{ id: string; place: string }[]> {
  const { rows } = await sql<{ id: string; place: string }>`
    select id, place from unnest(${places}::text[]) with ordinality as wanted(place, turn), lateral (
      select id from saved_searches
      where place = wanted.place
        and id > case turn when 1 then ${afterSearchId}::uuid else ${BEFORE_ANY_ID} end
      order by id limit ${SEARCHES_PER_RUN}
    ) search
    order by turn, id limit ${SEARCHES_PER_RUN}
  `.execute(db);
  return rows;
}

/** Gives the searches that gained a match and may be told now. The others wait for their digest. */
async function recordMatches(
  { db, now }: Context,
  searchIds: string[],
  listingIds: string[],
): Promise<string[]> {
  const quietUntil = sql`last_notified_at + make_interval(hours => ${DIGEST_HOURS})`;
  const { rows } = await sql<{ id: string }>`
    with search as (
      select * from saved_searches where id = any(${searchIds}) order by id for no key update
    ), home as materialized (
      select id, status, city_key, state, zip, price, beds, baths, type,
        (select edition from listing_editions where listing_id = listings.id)
      from listings where id = any(${listingIds})
    ), found as (
      select search.id, home.id as listing_id, edition from search, home where ${isMatch}
    ), fresh as (
      insert into search_matches (search_id, listing_id, edition) select * from found
      on conflict (listing_id, search_id) do update set edition = excluded.edition, is_waiting = true
        where search_matches.edition < excluded.edition
      returning search_id
    ), held as (
      update saved_searches set digest_due_at = ${quietUntil}
      where id = any(array(select search_id from fresh)) and ${quietUntil} > ${now}
      returning id
    )
    select search_id as id from fresh except select id from held
  `.execute(db);
  return idsOf(rows);
}

/** One short slice a run, so that a city's worth of searches never holds a worker or a lock long. */
export const searchMatching: Job<Slice> = {
  name: 'search-matching',
  lane: 'bulk',
  run: (job, slice) =>
    atomically(job, async (context) => {
      const { listingIds, places } = slice;
      const searches = await nextSearches(context, slice);
      await sendDigests(context, await recordMatches(context, idsOf(searches), listingIds));
      const last = searches[SEARCHES_PER_RUN - 1];
      if (!last) return;
      const rest = { places: places.slice(places.indexOf(last.place)), afterSearchId: last.id };
      await enqueue(context, searchMatching, { listingIds, ...rest }, BEHIND_OTHER_JOBS);
    }),
};

/** Call it in the transaction of any write to listings, also one that takes them off the market. */
export async function matchListings(context: Context, listingIds: string[]): Promise<void> {
  const { rows: slices } = await sql<Slice>`
    with changed as (
      select id, status, price, city_key, state, zip, row_number() over () - 1 as turn
      from listings where id = any(${listingIds})
    ), editions as (
      insert into listing_editions as last (listing_id, asking_price)
      select id, case when status = 'active' then price end from changed order by id
      on conflict (listing_id) do update
        set asking_price = excluded.asking_price, former_price = last.asking_price,
          edition = last.edition + 1
        where last.asking_price is distinct from excluded.asking_price
    )
    select array_agg(distinct id) as listing_ids, array_agg(distinct place) as places
    from changed, unnest(array[zip, city_key, state, '']) as named(place)
    -- Unlike exists, min() takes the index even when a few cities hold nearly every search.
    where status = 'active'
      and place = (select min(place) from saved_searches where place >= named.place)
    group by turn / ${LISTINGS_PER_RUN}
  `.execute(context.db);
  await enqueueEach(context, searchMatching, slices, BEHIND_OTHER_JOBS);
}
