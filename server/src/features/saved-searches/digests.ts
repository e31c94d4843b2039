import { formatMoney } from '@open-house/contract/core/money';
import { formatSpan } from '@open-house/contract/core/time';
import { countOf, dotted } from '@open-house/contract/core/words';
import type { Span } from '@open-house/contract/events/span';
import {
  describeFilters,
  searchRoute,
  type SearchFilters,
} from '@open-house/contract/search/filters';
import { sql } from 'kysely';
import { idsOf } from '../../db/any-of';
import { nestedInstant } from '../../db/nested';
import { prepare } from '../../db/prepare';
import { preferIndexes } from '../../db/prefer-indexes';
import { IDS_PER_JOB } from '../../jobs/fan-out';
import { enqueue, type Job } from '../../jobs/job';
import { atomically, type Context } from '../../services';
import { householdOf } from '../households/members';
import { notifyEach, type Notice } from '../notifications/notify';
import { isMatch } from '../search/conditions';
import { isWeekendOpenHouse, weekendOf, type Weekend } from '../search/weekend';
import { addressMatches, type Matches } from './households';
import { keepUnheard } from './unheard';

export const BEHIND_OTHER_JOBS = { priority: 1000 };
const HOMES_NAMED = 3;

interface Home {
  id: string;
  address: string;
  city: string;
  price: string;
  formerPrice: string | null;
  timeZone: string;
  /** Only for a search that asks for one. */
  openHouse: Span | null;
}

type Digest = SearchFilters & Matches & { count: number; newest: [Home, ...Home[]] };

function toNotice({ count, newest, ...search }: Digest): Notice {
  const [{ id: listingId, address, city, price, formerPrice, openHouse, timeZone }] = newest;
  const change = formerPrice ? 'New price' : 'New match';
  const news = openHouse ? `Open ${formatSpan(openHouse, timeZone)}` : change;
  const was = formerPrice ? `, was ${formatMoney(formerPrice)}` : '';
  const unnamed = count > newest.length ? ` and ${count - newest.length} more` : '';
  const words =
    count === 1
      ? {
          title: `${news}: ${address}, ${city}`,
          body: `${formatMoney(price)}${was}. Matches your search: ${describeFilters(search)}`,
          route: `/listings/${listingId}`,
        }
      : {
          title: `${countOf(count, 'home')} match: ${describeFilters(search)}`,
          body: dotted(...newest.map((home) => home.address)) + unnamed,
          route: searchRoute(search),
        };
  return { type: 'saved_search_match', data: { listingId }, ...words };
}

/** A home that has left the market or the search while it waited is passed over, as never told. */
const takeDigests = prepare(
  ({ searchIds, ...weekend }: Weekend & { searchIds: string[] }) => sql<Digest>`
    with settled as (
      update search_matches set is_waiting = false, edition = case when (
        select ${isMatch(weekend)} from saved_searches asked, listings home
        where asked.id = search_id and home.id = listing_id
      ) then edition else 0 end
      where search_id = any(${searchIds}) and is_waiting
      returning *
    ), digests as (
      select search_id, count(*), array_agg(listing_id) as listing_ids, max(weekend) as weekend,
        (array_agg(to_json(home) order by updated_at desc))[:${sql.lit(HOMES_NAMED)}] as newest
      from settled, lateral (
        select id, address, city, price::text, listing_editions.former_price::text, updated_at,
          time_zone, (
            select json_build_object('start', ${nestedInstant('start')}, 'end', ${nestedInstant('end')})
            from events
            where weekend is not null and listing_id = listings.id and ${isWeekendOpenHouse(weekend)}
            order by start limit 1
          ) as open_house
        from listings left join listing_editions on listing_id = id
        where id = settled.listing_id offset 0
      ) home
      where edition > 0 group by search_id
    ), searches as (
      update saved_searches set digest_due_at = null, last_notified_at =
        case when id in (select search_id from digests) then ${weekend.now} else last_notified_at end
      where id = any(${searchIds})
      returning *
    )
    select search_id, searches.*, count, weekend,
      to_json(newest) as newest, listing_ids, ${householdOf(sql.ref('searches.buyerId'))} as member_ids
    from searches join digests on search_id = id
  `,
);

/** The caller's transaction must hold the searches' locks, and have called `preferIndexes`. */
export async function sendDigests(context: Context, searchIds: string[]): Promise<void> {
  if (searchIds.length === 0) return;
  const digests = await takeDigests(context.db, { searchIds, ...weekendOf(context.now) });
  const addressed = await keepUnheard(context, await addressMatches(context, digests));
  await notifyEach(
    context,
    addressed.map(({ userId, digest }) => ({ userId, ...toNotice(digest) })),
  );
}

/** Sends a batch of the digests that are due, and gives its size. */
async function sendDueDigests(context: Context): Promise<number> {
  await preferIndexes(context.db);
  const due = await context.db
    .selectFrom('savedSearches')
    .select('id')
    .where('digestDueAt', '<=', context.now)
    .limit(IDS_PER_JOB)
    .forNoKeyUpdate()
    .skipLocked()
    .execute();
  await sendDigests(context, idsOf(due));
  return due.length;
}

export const digestSweep: Job<object> = {
  name: 'digest-sweep',
  schedule: '* * * * *',
  lane: 'bulk',
  async run(context) {
    if ((await atomically(context, sendDueDigests)) === IDS_PER_JOB)
      await enqueue(context, digestSweep, {}, BEHIND_OTHER_JOBS);
  },
};
