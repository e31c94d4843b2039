import { listingCard, type ListingCard } from '@open-house/contract/listings/listing';
import { SEARCH_PAGE_SIZE, type Search } from '@open-house/contract/search/endpoints';
import { sql } from 'kysely';
import { isPastCursor, readCursor } from '../../db/paging';
import { selectPageText, type SerializedPage } from '../../db/serialized-page';
import type { Context } from '../../services';
import { selectCards } from '../listings/card';
import { answerSearches } from './answer-searches';
import { matchingHomes, shapeOf, type Shape } from './matching-homes';

const BY_DATE = {
  shown: 'listings.listedAt',
  keyType: 'instant',
  indexed: 'listedAt',
  afterKey: sql`after_key::timestamptz`,
} as const;

const BY_PRICE = {
  shown: 'listings.price',
  keyType: 'money',
  indexed: 'cents',
  afterKey: sql`(after_key::numeric * 100)::bigint`,
} as const;

const ORDERS = {
  newest: { ...BY_DATE, direction: 'desc' },
  price_asc: { ...BY_PRICE, direction: 'asc' },
  price_desc: { ...BY_PRICE, direction: 'desc' },
} as const;

interface Kind extends Shape {
  sort: keyof typeof ORDERS;
  isFirstPage: boolean;
}

const finderOf = answerSearches<Kind, ListingCard>(
  ({ sort, isFirstPage, ...shape }, weekend, db) => {
    const { shown, indexed, direction, afterKey } = ORDERS[sort];
    const afterId = isFirstPage ? undefined : sql`after_id`;
    const onePage = sql`
    where ${isPastCursor({ by: indexed, id: 'id', direction, afterId, afterKey })}
    order by ${sql.ref(indexed)} ${sql.raw(direction)}, id ${sql.raw(direction)}
    limit ${sql.lit(SEARCH_PAGE_SIZE + 1)}`;
    const cards = selectCards({ db, now: weekend.now }).where(
      sql<boolean>`id = any(array(select id from ${matchingHomes(shape, weekend, onePage)} home))`,
    );
    const paging = { by: shown, id: 'id', direction, size: SEARCH_PAGE_SIZE };
    return selectPageText(cards, paging, listingCard);
  },
);

export function findListings(
  context: Context,
  search: Search,
  cursor: string | null | undefined,
): Promise<SerializedPage<ListingCard>> {
  const sort = search.sort ?? 'newest';
  const find = finderOf({ sort, isFirstPage: !cursor, ...shapeOf(search) });
  return find(context, Object.assign(readCursor(cursor, ORDERS[sort].keyType), search));
}
