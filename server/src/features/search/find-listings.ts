import type { Page } from '@open-house/contract/core/reply';
import type { ListingCard } from '@open-house/contract/listings/listing';
import { SEARCH_PAGE_SIZE, type Search } from '@open-house/contract/search/endpoints';
import { sql, type RawBuilder } from 'kysely';
import { readCursor, selectPage, toPage, type Place } from '../../db/paging';
import { prepare } from '../../db/prepare';
import type { Context } from '../../services';
import { selectCards } from '../listings/card';
import { allOf } from './conditions';
import { layoutsFor } from './layouts';
import { shortlist, shortlistInZip, shortlistWithEvent, type Wanted } from './shortlist';
import { hasEvent, isWeekendOpenHouse, weekendOf, type Weekend } from './weekend';

const ORDERS = {
  newest: { by: 'listedAt', direction: 'desc' },
  price_asc: { by: 'price', direction: 'asc' },
  price_desc: { by: 'price', direction: 'desc' },
} as const;

type Question = Search & Wanted & Place & Weekend;

const selectListings = prepare(
  (search: Question, db) => {
    const { sort, afterId, afterKey, now } = search;
    const paging = {
      ...ORDERS[sort ?? 'newest'],
      id: 'id',
      afterId,
      afterKey,
      size: SEARCH_PAGE_SIZE,
    };
    const openHouse = search.openThisWeekend && isWeekendOpenHouse(search);

    function candidates(): RawBuilder<string[]> {
      if (search.zip)
        return shortlistInZip(search, paging, allOf(openHouse && hasEvent(openHouse)));
      return openHouse ? shortlistWithEvent(search, paging, openHouse) : shortlist(search, paging);
    }
    return selectPage(
      selectCards({ db, now }).where(sql<boolean>`id = any(${candidates()})`),
      paging,
    );
  },
  ['sort'],
);

export async function findListings(
  { db, now }: Context,
  search: Search,
  cursor: string | null | undefined,
): Promise<Page<ListingCard>> {
  const weekend = search.openThisWeekend ? weekendOf(now) : { now };
  const question = { ...search, ...readCursor(cursor), ...weekend, layouts: layoutsFor(search) };
  return toPage<ListingCard>(await selectListings(db, question), SEARCH_PAGE_SIZE);
}
