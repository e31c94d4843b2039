import { DIGEST_HOURS } from '@open-house/contract/saved-searches/saved-search';
import { sql, type RawBuilder } from 'kysely';
import { idsOf } from '../../db/any-of';
import { prepare } from '../../db/prepare';
import { preferIndexes } from '../../db/prefer-indexes';
import { fanOut } from '../../jobs/fan-out';
import { enqueueEach, type Job } from '../../jobs/job';
import { atomically, type Context } from '../../services';
import { BEHIND_OTHER_JOBS, sendDigests } from './digests';
import { isMatch } from './is-match';

const LISTINGS_PER_RUN = 50;

interface Candidates {
  listingIds: string[];
  searchIds: string[];
}

interface ChangedListings {
  listingIds: string[];
  /** Only the searches of these places can match them. */
  places: string[];
}

const homes = (listingIds: string[]): RawBuilder<unknown> => sql`
  select id, in_search, city_key, state, zip, price, beds, baths, type,
    (select edition from listing_editions where listing_id = listings.id)
  from listings where id = any(${listingIds})
`;

const QUIET_UNTIL = sql`last_notified_at + make_interval(hours => ${sql.lit(DIGEST_HOURS)})`;

/** Gives the searches that gained a match and may be told now. The others wait for their digest. */
const recordMatches = prepare(
  ({ searchIds, listingIds, now }: Candidates & { now: string }) => sql<{ id: string }>`
    with search as (
      select * from saved_searches where id = any(${searchIds}) order by id for no key update
    ), home as materialized (${homes(listingIds)}), found as (
      select search.id, home.id as listing_id, edition from search, home where ${isMatch}
    ), fresh as (
      insert into search_matches (search_id, listing_id, edition) select * from found
      on conflict (listing_id, search_id) do update set edition = excluded.edition, is_waiting = true
        where search_matches.edition < excluded.edition
      returning search_id
    ), held as (
      update saved_searches set digest_due_at = ${QUIET_UNTIL}
      where id = any(array(select search_id from fresh)) and ${QUIET_UNTIL} > ${now}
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
      await sendDigests(context, idsOf(await recordMatches(db, { now, ...candidates })));
    }),
};

/** One pass, with no lock, finds the searches that match. Only those cost anything more. */
export const searchMatching: Job<ChangedListings> = {
  name: 'search-matching',
  lane: 'bulk',
  run: (context, { listingIds, places }) =>
    fanOut(context, matchDelivery, {
      ids: sql`
        with home as materialized (${homes(listingIds)})
        select id from saved_searches search
        where place = any(${places}) and exists (select from home where ${isMatch})
      `,
      as: 'searchIds',
      alongWith: { listingIds },
      ...BEHIND_OTHER_JOBS,
    }),
};

/** Call it in the transaction of any write to listings, also one that takes them off the market. */
export async function matchListings(context: Context, listingIds: string[]): Promise<void> {
  const { rows } = await sql<ChangedListings>`
    with changed as (
      select id, in_search, price, city_key, state, zip, row_number() over () - 1 as turn
      from listings where id = any(${listingIds})
    ), editions as (
      insert into listing_editions as last (listing_id, asking_price)
      select id, case when in_search then price end from changed order by id
      on conflict (listing_id) do update
        set asking_price = excluded.asking_price, former_price = last.asking_price,
          edition = last.edition + 1
        where last.asking_price is distinct from excluded.asking_price
    )
    select array_agg(distinct id) as listing_ids, array_agg(distinct place) as places
    from changed, unnest(array[zip, city_key, state, '']) as named(place)
    -- Unlike exists, min() takes the index even when a few cities hold nearly every search.
    where in_search
      and place = (select min(place) from saved_searches where place >= named.place)
    group by turn / ${LISTINGS_PER_RUN}
  `.execute(context.db);
  await enqueueEach(context, searchMatching, rows, BEHIND_OTHER_JOBS);
}
