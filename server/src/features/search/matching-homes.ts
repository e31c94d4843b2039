import { readBounds } from '@open-house/contract/map/geometry';
import type { SearchFilters } from '@open-house/contract/search/filters';
import { sql, type RawBuilder } from 'kysely';
import {
  filtersCovering,
  filtersGiven,
  hasFacts,
  isMatch,
  type Condition,
  type Filters,
} from './conditions';
import type { Weekend } from './weekend';

/** The narrowest thing that a search names, which decides the index that it starts from. */
type Start = 'address' | 'place' | 'position' | 'everywhere';

/** All that a search's SQL depends on. */
export interface Shape {
  start: Start;
  filters: Filters;
}

type Query = RawBuilder<unknown>;

/** In square degrees. A wider view holds so many homes that it narrows nothing. */
const WIDEST_VIEW = 4;

function startOf({ address, city, zip, area, bounds }: SearchFilters): Start {
  if (address) return 'address';
  if (city || zip) return 'place';
  if (area) return 'position';
  if (!bounds) return 'everywhere';
  const [west, south, east, north] = readBounds(bounds);
  return (east - west) * (north - south) <= WIDEST_VIEW ? 'position' : 'everywhere';
}

export function shapeOf(search: SearchFilters): Shape {
  const start = startOf(search);
  return {
    start,
    filters: start === 'everywhere' ? filtersGiven(search) : filtersCovering(search),
  };
}

const FOUND = sql`id, listed_at, cents, lat, lng`;

const inOrder = (narrowing: Query): Query =>
  sql`select * from listings where in_search and ${narrowing}`;

/** `offset 0` keeps the planner to the index that serves this one condition. */
const lookedUp = (narrowing: Query): Query => sql`${inOrder(narrowing)} offset 0`;

const AROUND = sql`(coalesce(box(asked.outline), asked.view))`;
const [SOUTH_WEST, NORTH_EAST] = [sql`(${AROUND}[1])`, sql`(${AROUND}[0])`];

/** A point is `[lng, lat]`. The order keeps the planner to the index of strips, at any size. */
const inStrips = (condition: Condition): Query => sql`
  select ${FOUND} from listings home
  where in_search and lng between ${SOUTH_WEST}[0] and ${NORTH_EAST}[0] and ${condition}
    and strip_of(lat) = any(array(
      select generate_series(strip_of(${SOUTH_WEST}[1]), strip_of(${NORTH_EAST}[1]))
    ))
  order by strip_of(lat) offset 0`;

/**
 * The homes that the row named `asked` finds. `firstFew` is an order and a limit, at which an
 * index that is in that order can stop.
 */
export function matchingHomes(
  { start, filters }: Shape,
  weekend: Weekend,
  firstFew: Query = sql``,
): Query {
  const among = (homes: Query, condition: Condition): Query => sql`(
    select * from (select ${FOUND} from (${homes}) home where ${condition}) home
    ${firstFew}
  )`;
  const [matches, fits] = [isMatch(weekend, filters), hasFacts(weekend, filters)];

  switch (start) {
    case 'address':
      return among(lookedUp(sql`address_words @@ asked.address_query`), matches);
    case 'place':
      return sql`(
        select distinct home.*
        from unnest(case when asked.zip is null then asked.places else array[asked.zip] end) place,
        lateral (
          ${among(inOrder(sql`town_key = split_part(place, ',', 1)`), matches)}
          union all ${among(lookedUp(sql`local_keys @> array[place]`), matches)}
        ) home
      )`;
    case 'position':
      return among(inStrips(fits), sql`true`);
    case 'everywhere':
      return among(inOrder(sql`true`), fits);
  }
}
