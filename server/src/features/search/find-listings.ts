import { listingCard, type ListingCard } from '@open-house/contract/listings/listing';
import { SEARCH_PAGE_SIZE, type Search } from '@open-house/contract/search/endpoints';
import { sql } from 'kysely';
import { batchCalls } from '../../db/batch-calls';
import { readCursor, type Cursor } from '../../db/paging';
import { prepare } from '../../db/prepare';
import { selectPageText, SerializedPage } from '../../db/serialized-page';
import type { Context } from '../../services';
import { selectCards } from '../listings/card';
import { askedFrom, type Area } from './conditions';
import { shortlist, shortlistOpenOn, type SearchPaging } from './shortlist';
import { weekendOf, type Weekend } from './weekend';

const ORDERS = {
  newest: { by: 'listedAt', direction: 'desc', afterKey: sql`after_key::timestamptz` },
  price_asc: { by: 'price', direction: 'asc', afterKey: sql`after_key::numeric` },
  price_desc: { by: 'price', direction: 'desc', afterKey: sql`after_key::numeric` },
} as const;

/** Searches of one kind differ only in their values, so one statement answers many at once. */
interface Kind {
  area: Area;
  sort: keyof typeof ORDERS;
  isFirstPage: boolean;
  openThisWeekend: boolean;
}

type Finder = (context: Context, search: Search & Cursor) => Promise<SerializedPage<ListingCard>>;

function finderOf({ area, sort, isFirstPage, openThisWeekend }: Kind): Finder {
  const paging: SearchPaging = {
    ...ORDERS[sort],
    id: 'id',
    afterId: isFirstPage ? undefined : sql`after_id`,
    size: SEARCH_PAGE_SIZE,
  };
  const readPages = prepare(({ searches, ...weekend }: Weekend & { searches: string }, db) => {
    const rows = openThisWeekend ? shortlistOpenOn(area, paging, weekend) : shortlist(area, paging);
    const cards = selectCards({ db, now: weekend.now }).where(
      sql<boolean>`ctid = any(picked.rows)`,
    );
    const page = selectPageText(cards, { ...paging, by: `listings.${paging.by}` }, listingCard);
    return db
      .selectFrom(askedFrom(searches).as('asked'))
      .crossJoinLateral(sql`(select ${rows} as rows offset 0)`.as('picked'))
      .crossJoinLateral(page.as('found'))
      .selectAll('found');
  });

  return batchCalls(async ({ db, now }, searches) => {
    const weekend = openThisWeekend ? weekendOf(now) : { now };
    const pages = await readPages(db, { searches: JSON.stringify(searches), ...weekend });
    return pages.map((page) => new SerializedPage(page));
  });
}

const finders = new Map<string, Finder>();

export function findListings(
  context: Context,
  search: Search,
  cursor: string | null | undefined,
): Promise<SerializedPage<ListingCard>> {
  const kind: Kind = {
    area: (['zip', 'city', 'state'] as const).find((name) => search[name]) ?? 'anywhere',
    sort: search.sort ?? 'newest',
    isFirstPage: !cursor,
    openThisWeekend: search.openThisWeekend === true,
  };
  const key = Object.values(kind).join();
  const find = finders.get(key) ?? finderOf(kind);
  finders.set(key, find);
  const after = readCursor(cursor, ORDERS[kind.sort].by === 'price' ? 'money' : 'instant');
  return find(context, Object.assign(after, search));
}
