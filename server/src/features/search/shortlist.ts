import type { SearchFilters } from '@open-house/contract/search/filters';
import { sql, type RawBuilder } from 'kysely';
import { isPastCursor, type Paging, type Place } from '../../db/paging';
import {
  allOf,
  hasFacts,
  IS_ACTIVE,
  isInCity,
  isInPriceRange,
  matchesAll,
  type Condition,
} from './conditions';
import { hasEvent } from './weekend';

/** How many homes a search looks at in order before it treats its matches as rare. */
export const LONGEST_WALK = 5000;
const WALK = sql.lit(LONGEST_WALK);

export type Wanted = SearchFilters & { layouts: string };

type SearchPaging = Paging & Place & { by: 'listedAt' | 'price'; size: number };

function orderOf({ by, direction }: SearchPaging): RawBuilder<unknown> {
  return sql`order by ${sql.ref(by)} ${sql.raw(direction)}, id ${sql.raw(direction)}`;
}

// Spelled as its index is, and so that no other index can serve it.
function hasWantedLayout({ city, state }: SearchFilters): Condition {
  if (city) return sql`city_key || layout = city_key(${city}) || wanted`;
  return state ? sql`state || layout = ${state} || wanted` : sql`layout = wanted`;
}

/**
 * The ids that one page is among, found with about the same work however many listings there are.
 *
 * Most searches fill their page within a short walk down the sort order. One that does not would
 * walk the whole table, and the planner cannot tell the two apart: cheap homes are common and so
 * are large ones, but not both at once. So the walk is cut short, and a search that is still
 * unfilled looks its few matches up by layout and price. `offset 0` keeps a step as it is written.
 */
export function shortlist(
  filters: Wanted,
  paging: SearchPaging,
  lastCheck: Condition = sql`true`,
): RawBuilder<string[]> {
  const inOrder = orderOf(paging);
  const enough = sql.lit(paging.size + 1);
  const isByPrice = paging.by === 'price';
  const remains = allOf(IS_ACTIVE, isPastCursor(paging));
  const matches = allOf(isInPriceRange(filters), hasFacts(filters));
  return sql`array(
    with walked as materialized (
      select id, price, beds, baths, type, state from listings
      where ${allOf(remains, isInCity(filters), isByPrice && isInPriceRange(filters))}
      ${inOrder} limit ${WALK}
    ), found as (
      select id from walked listings where ${matches} and ${lastCheck} limit ${enough}
    ), rare as (
      select id from string_to_table(${filters.layouts}, ',') wanted, lateral (
        select id, price, listed_at from listings
        where ${allOf(remains, hasWantedLayout(filters), matches)}
        ${isByPrice ? sql`and ${lastCheck} ${inOrder} limit ${enough}` : sql`offset 0`}
      ) listings
      ${inOrder} offset 0
    )
    select id from found
    union all (
      select id from rare listings
      where (select count(*) from found) < ${enough} and (select count(*) from walked) = ${WALK}
        and ${lastCheck}
      limit ${enough}
    )
  )`;
}

/** The same, of homes with such an event. While those events are few, it starts from them. */
export function shortlistWithEvent(
  filters: Wanted,
  paging: SearchPaging,
  isWanted: Condition,
): RawBuilder<string[]> {
  return sql`case
    when exists (select from events where ${isWanted} order by start offset ${WALK})
    then ${shortlist(filters, paging, hasEvent(isWanted))}
    else array(
      select home.id from events, lateral (
        select id from listings where id = listing_id and ${matchesAll(filters)} offset 0
      ) home where ${isWanted}
    )
  end`;
}

/** A ZIP holds few enough homes to walk them all. */
export function shortlistInZip(
  filters: SearchFilters,
  paging: SearchPaging,
  lastCheck: Condition,
): RawBuilder<string[]> {
  return sql`array(
    select id from listings where ${allOf(matchesAll(filters), isPastCursor(paging), lastCheck)}
    ${orderOf(paging)} limit ${sql.lit(paging.size + 1)}
  )`;
}
