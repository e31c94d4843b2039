import { formatMoney } from '@open-house/contract/core/money';
import { countOf, dotted } from '@open-house/contract/core/words';
import {
  describeFilters,
  searchRoute,
  type SearchFilters,
} from '@open-house/contract/search/filters';
import { sql } from 'kysely';
import { idsOf } from '../../db/any-of';
import { enqueue, type Job } from '../../jobs/job';
import { atomically, type Context } from '../../services';
import { notifyEach, type AddressedNotice } from '../notifications/notify';
import { isMatch } from './is-match';

export const SEARCHES_PER_RUN = 100;
export const BEHIND_OTHER_JOBS = { priority: 10 };
const HOMES_NAMED = 3;

interface Home {
  id: string;
  address: string;
  city: string;
  price: string;
  formerPrice: string | null;
}

type Digest = SearchFilters & { buyerId: string; count: number; newest: [Home, ...Home[]] };

function toNotice({ count, newest, ...search }: Digest): AddressedNotice {
  const [{ id: listingId, address, city, price, formerPrice }] = newest;
  const was = formerPrice ? `, was ${formatMoney(formerPrice)}` : '';
  const unnamed = count > newest.length ? ` and ${count - newest.length} more` : '';
  const words =
    count === 1
      ? {
          title: `${formerPrice ? 'New price' : 'New match'}: ${address}, ${city}`,
          body: `${formatMoney(price)}${was}. Matches your search: ${describeFilters(search)}`,
          route: `/listings/${listingId}`,
        }
      : {
          title: `${countOf(count, 'home')} match: ${describeFilters(search)}`,
          body: dotted(...newest.map((home) => home.address)) + unnamed,
          route: searchRoute(search),
        };
  return { userId: search.buyerId, type: 'saved_search_match', data: { listingId }, ...words };
}

/** A home that has left the market or the search while it waited is passed over, as never told. */
async function takeDigests({ db, now }: Context, searchIds: string[]): Promise<Digest[]> {
  const { rows } = await sql<Digest>`
    with waiting as (
      select search_id, listing_id, home.updated_at, ${isMatch} is true as still_matches,
        json_build_object(
          'id', home.id, 'address', home.address, 'city', home.city,
          'price', home.price::text, 'former_price', former_price::text
        ) as summary
      from search_matches
      join saved_searches search on search.id = search_id
      join listing_editions using (listing_id)
      join listings home on home.id = listing_id
      where search_id = any(${searchIds}) and search.id = any(${searchIds}) and is_waiting
    ), settled as (
      update search_matches told
      set is_waiting = false, edition = case when still_matches then edition else 0 end
      from waiting where (told.listing_id, told.search_id) = (waiting.listing_id, waiting.search_id)
    ), digests as (
      select search_id, count(*),
        (array_agg(summary order by updated_at desc))[:${sql.lit(HOMES_NAMED)}] as newest
      from waiting where still_matches group by search_id
    ), searches as (
      update saved_searches set digest_due_at = null, last_notified_at =
        case when id in (select search_id from digests) then ${now} else last_notified_at end
      where id = any(${searchIds})
      returning *
    )
    select buyer_id, city, state, zip, min_price, max_price, min_beds, min_baths, type, count, newest
    from searches join digests on search_id = id
  `.execute(db);
  return rows;
}

/** The caller's transaction must hold the searches' locks. */
export async function sendDigests(context: Context, searchIds: string[]): Promise<void> {
  if (searchIds.length === 0) return;
  await notifyEach(context, (await takeDigests(context, searchIds)).map(toNotice));
}

/** Sends a batch of the digests that are due, and gives its size. */
async function sendDueDigests(context: Context): Promise<number> {
  const due = await context.db
    .selectFrom('savedSearches')
    .select('id')
    .where('digestDueAt', '<=', context.now)
    .limit(SEARCHES_PER_RUN)
    .forNoKeyUpdate()
    .skipLocked()
    .execute();
  await sendDigests(context, idsOf(due));
  return due.length;
}

export const digestSweep: Job<object> = {
  name: 'digest-sweep',
  schedule: '* * * * *',
  isBulk: true,
  async run(context) {
    if ((await atomically(context, sendDueDigests)) === SEARCHES_PER_RUN)
      await enqueue(context, digestSweep, {}, BEHIND_OTHER_JOBS);
  },
};
