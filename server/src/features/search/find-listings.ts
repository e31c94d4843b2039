import type { Page } from '@open-house/contract/core/reply';
import type { ListingCard } from '@open-house/contract/listings/listing';
import { SEARCH_PAGE_SIZE, type Search } from '@open-house/contract/search/endpoints';
import { sql, type RawBuilder } from 'kysely';
import { readPage } from '../../db/paging';
import type { Context } from '../../services';
import { selectCards } from '../listings/card';
import { allOf } from './conditions';
import { shortlist, shortlistInZip, shortlistWithEvent } from './shortlist';
import { hasEvent, isWeekendOpenHouse } from './weekend';

const ORDERS = {
  newest: { by: 'listedAt', direction: 'desc' },
  price_asc: { by: 'price', direction: 'asc' },
  price_desc: { by: 'price', direction: 'desc' },
} as const;

export function findListings(
  context: Context,
  search: Search,
  cursor: string | null | undefined,
): Promise<Page<ListingCard>> {
  const paging = { ...ORDERS[search.sort ?? 'newest'], id: 'id', cursor, size: SEARCH_PAGE_SIZE };
  const openHouse = search.openThisWeekend && isWeekendOpenHouse(context.now);

  function candidates(): RawBuilder<string[]> {
    if (search.zip) return shortlistInZip(search, paging, allOf(openHouse && hasEvent(openHouse)));
    return openHouse ? shortlistWithEvent(search, paging, openHouse) : shortlist(search, paging);
  }
  return readPage(selectCards(context).where(sql<boolean>`id = any(${candidates()})`), paging);
}
