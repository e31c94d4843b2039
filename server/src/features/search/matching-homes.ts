import { readBounds } from '@open-house/contract/map/geometry';
import type { SearchFilters } from '@open-house/contract/search/filters';
import { sql, type RawBuilder } from 'kysely';
import { hasFacts, isMatch, type Condition } from './conditions';
import type { Weekend } from './weekend';

/** The narrowest thing that a search names, which decides the index that it starts from. */
export type Start = 'address' | 'place' | 'position' | 'everywhere';

type Query = RawBuilder<unknown>;

/** In square degrees. A wider view holds so many homes that it narrows nothing. */
const WIDEST_VIEW = 4;

export function startOf({ address, city, zip, area, bounds }: SearchFilters): Start {
  if (address) return 'address';
  if (city || zip) return 'place';
  if (area) return 'position';
  if (!bounds) return 'everywhere';
  const [west, south, east, north] = readBounds(bounds);
  return (east - west) * (north - south) <= WIDEST_VIEW ? 'position' : 'everywhere';
}

const homesWhere = (condition: Condition): Query =>
  sql`select id, listed_at, cents, lat, lng from listings home where ${condition}`;

/**
 * The homes that the row named `asked` finds. `firstFew` is an order and a limit, which an index
 * that is in that order can stop at. `offset 0` keeps the planner to the index that is meant.
 */
export function matchingHomes(start: Start, weekend: Weekend, firstFew: Query = sql``): Query {
  const inOrder = (condition: Condition): Query =>
    sql`(select * from (${homesWhere(condition)}) home ${firstFew})`;
  const lookedUp = (condition: Condition): Query =>
    sql`(select * from (${homesWhere(condition)} offset 0) home ${firstFew})`;

  switch (start) {
    case 'address':
      return lookedUp(sql`home.address_words @@ asked.address_query and ${isMatch(weekend)}`);
    case 'place':
      return sql`(
        select distinct home.*
        from unnest(case when asked.zip is null then asked.places else array[asked.zip] end) place,
        lateral (
          ${inOrder(sql`home.town_key = split_part(place, ',', 1) and ${isMatch(weekend)}`)}
          union all ${lookedUp(sql`home.local_keys @> array[place] and ${isMatch(weekend)}`)}
        ) home
      )`;
    case 'position':
      return lookedUp(
        sql`point(home.lng, home.lat) <@ coalesce(box(asked.outline), asked.view) and ${hasFacts(weekend)}`,
      );
    case 'everywhere':
      return inOrder(hasFacts(weekend));
  }
}
