import { DIGEST_HOURS } from '@open-house/contract/saved-searches/saved-search';
import { sql } from 'kysely';
import { idsOf } from '../../db/any-of';
import { batchesOf } from '../../jobs/batches';
import { enqueue, enqueueEach, type Job } from '../../jobs/job';
import { atomically, type Context } from '../../services';
import { BEHIND_OTHER_JOBS, SEARCHES_PER_RUN, sendDigests } from './digests';
import { isMatch } from './is-match';

const LISTINGS_PER_RUN = 50;

interface Slice {
  place: string;
  listingIds: string[];
  afterSearchId?: string;
}

/** Gives the searches that gained a match and may be told now. The others wait for their digest. */
async function recordMatches(
  { db, now }: Context,
  searchIds: string[],
  listingIds: string[],
): Promise<string[]> {
  const quietUntil = sql`last_notified_at + make_interval(hours => ${DIGEST_HOURS})`;
  const { rows } = await sql<{ id: string }>`
    with found as (
      select search.id, listing_id, edition
      from saved_searches search, listings home join listing_editions on listing_id = home.id
      where search.id = any(${searchIds}) and home.id = any(${listingIds}) and ${isMatch}
      order by search.id for no key update of search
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
  run: (job, { place, listingIds, afterSearchId }) =>
    atomically(job, async (context) => {
      const here = context.db.selectFrom('savedSearches').select('id').where('place', '=', place);
      const searches = await (afterSearchId ? here.where('id', '>', afterSearchId) : here)
        .orderBy('id')
        .limit(SEARCHES_PER_RUN)
        .execute();
      const searchIds = idsOf(searches);
      await sendDigests(context, await recordMatches(context, searchIds, listingIds));
      if (searchIds.length < SEARCHES_PER_RUN) return;
      const rest = { place, listingIds, afterSearchId: searchIds.at(-1) };
      await enqueue(context, searchMatching, rest, BEHIND_OTHER_JOBS);
    }),
};

/** Call it in the transaction of any write to listings, also one that takes them off the market. */
export async function matchListings(context: Context, listingIds: string[]): Promise<void> {
  const { rows: places } = await sql<Slice>`
    with changed as (
      select id, status, price, city_key, state, zip from listings where id = any(${listingIds})
    ), editions as (
      insert into listing_editions as last (listing_id, asking_price)
      select id, case when status = 'active' then price end from changed order by id
      on conflict (listing_id) do update
        set asking_price = excluded.asking_price, former_price = last.asking_price,
          edition = last.edition + 1
        where last.asking_price is distinct from excluded.asking_price
    )
    select place, array_agg(id) as listing_ids
    from changed, unnest(array[zip, city_key, state, '']) as named(place)
    where status = 'active'
    group by place
    -- Unlike exists, min() takes the index even when a few cities hold nearly every search.
    having place = (select min(place) from saved_searches where place >= named.place)
  `.execute(context.db);
  const slices = places.flatMap(({ place, listingIds: all }) =>
    batchesOf(all, LISTINGS_PER_RUN).map((batch) => ({ place, listingIds: batch })),
  );
  await enqueueEach(context, searchMatching, slices, BEHIND_OTHER_JOBS);
}
