import { sql, type RawBuilder } from 'kysely';
import { isPastCursor, type Paging, type Cursor } from '../../db/paging';
import {
  allOf,
  HAS_FACTS,
  IS_IN_SEARCH,
  IS_IN_CITY,
  IS_IN_PRICE_RANGE,
  matchesAll,
  type Area,
  type Condition,
  type SortKey,
} from './conditions';
import { isOpenOn, isWeekendOpenHouse, type Weekend } from './weekend';

/** About how many homes a search looks at in order before it treats its matches as rare. */
export const WALK = { city: 2_500, state: 20_000, anywhere: 20_000 };
/** Few homes pass a last check, so a search with one walks this many times as far. */
const FARTHER = 3;
export const MANY_MATCHES = 5_000;
const HOMES_PER_LANDMARK = 256;
const FEW_EVENTS = 5_000;

export type SearchPaging = Paging & Cursor & { by: SortKey; size: number };

// Each is spelled as its index is, and so that no other index can serve it.
const HAS_WANTED_LAYOUT = {
  city: sql`city_key || layout = asked.city_key || wanted`,
  state: sql`state || layout = asked.state || wanted`,
  anywhere: sql`layout = wanted`,
};

// For steps that turn many homes down. Naming `ctid` there would fetch each one's row.
const ROW_BY_ID = sql`(select ctid from listings whole where whole.id = listings.id)`;

/**
 * The rows that one page is among, found with about the same work however many listings there are.
 *
 * Most searches fill their page within a short walk down the sort order. One that does not would
 * walk the whole table, and the planner cannot tell the two apart: cheap homes are common and so
 * are large ones, but not both at once. So the walk is cut short, and a search that is still
 * unfilled looks its few matches up by layout and price. If they prove many, a run of like homes
 * was in the way, as after a large import, and the walk goes on. `offset 0` keeps a step as written.
 */
export function shortlist(
  area: Area,
  paging: SearchPaging,
  lastCheck?: Condition,
): RawBuilder<string[]> {
  const { by } = paging;
  const [key, direction, enough] = [
    sql.ref(by),
    sql.raw(paging.direction),
    sql.lit(paging.size + 1),
  ];
  const inOrder = sql`order by ${key} ${direction}, id ${direction}`;
  const remains = allOf(IS_IN_SEARCH, isPastCursor(paging));
  const walk = (isOnWalk?: Condition): RawBuilder<unknown> => sql`
    select ${lastCheck ? ROW_BY_ID : sql`ctid`} as row from listings
    where ${allOf(remains, matchesAll(area, by), isOnWalk, lastCheck)}
    ${inOrder} limit ${enough}`;
  // A ZIP holds few enough homes to walk them all.
  if (area === 'zip') return sql`array(${walk()})`;

  const landmarks = Math.round((WALK[area] * (lastCheck ? FARTHER : 1)) / HOMES_PER_LANDMARK);
  const isOnWalk: Condition =
    paging.direction === 'asc'
      ? sql`${key} <= coalesce((table walk_end), 'infinity')`
      : sql`${key} >= coalesce((table walk_end), '-infinity')`;
  const isUnfilled: Condition = sql`(select count(*) from found) < ${enough} and exists (table walk_end)`;
  // By price, each layout gives one page at most, so there are never too many.
  const tooMany = sql.lit(by === 'price' ? null : MANY_MATCHES * (lastCheck ? FARTHER ** 2 : 1));
  const isCommon: Condition = sql`((select count(*) from matches) = ${tooMany}) is true`;
  return sql`array(
    with walk_end as (
      select ${key} from listings
      where ${allOf(remains, area === 'city' && IS_IN_CITY, by === 'price' && IS_IN_PRICE_RANGE.price)}
        and is_landmark(id)
      ${inOrder} offset ${sql.lit(landmarks)} limit 1
    ), found as (${walk(isOnWalk)}), matches as materialized (
      select listings.* from layouts_from(asked.type, min_beds, min_baths) wanted, lateral (
        select id, price, listed_at, open_until from listings
        where ${allOf(remains, HAS_WANTED_LAYOUT[area], IS_IN_PRICE_RANGE.price, HAS_FACTS)}
        ${by === 'price' ? sql`and ${allOf(lastCheck)} ${inOrder} limit ${enough}` : sql`offset 0`}
      ) listings
      limit ${tooMany}
    )
    table found
    union all (
      select ${ROW_BY_ID} from (table matches ${inOrder} offset 0) listings
      where ${allOf(isUnfilled, sql`not ${isCommon}`, lastCheck)}
      limit ${enough}
    )
    union all (${walk(allOf(isUnfilled, isCommon, sql`not ${isOnWalk}`))})
  )`;
}

/** The same, of homes that are open that weekend. While its open houses are few, it starts from them. */
export function shortlistOpenOn(
  area: Area,
  paging: SearchPaging,
  weekend: Weekend,
): RawBuilder<string[]> {
  const byWalking = shortlist(area, paging, isOpenOn(weekend));
  if (area === 'zip') return byWalking;
  const isWanted = isWeekendOpenHouse(weekend);
  return sql`case
    when exists (select from events where ${isWanted} order by start offset ${sql.lit(FEW_EVENTS)})
    then ${byWalking}
    else array(
      select ctid from (select listing_id from events where ${isWanted}) open,
        lateral (select ctid, * from listings where id = listing_id offset 0) listings
      where ${matchesAll(area, paging.by)}
    )
  end`;
}
