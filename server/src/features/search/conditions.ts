// What a search asks of a home, for the list, the map and saved searches alike.
// The home is the row named `home`, and the search is the row named `asked`.
import type { SearchFilters } from '@open-house/contract/search/filters';
import { sql, type RawBuilder } from 'kysely';
import { isOpenOn, type Weekend } from './weekend';

export type Condition = RawBuilder<boolean>;

export const PLACES_OF_HOME = sql`(with_state(home.town_key, home.state) || home.local_keys)`;

/** What was typed in the search box. */
const IS_AS_NAMED: Condition = sql`
  (asked.places is null or ${PLACES_OF_HOME} && asked.places)
  and (asked.zip is null or home.zip = asked.zip)
  and (asked.address_query is null or home.address_words @@ asked.address_query)`;

// prettier-ignore
const USUAL_FILTERS = ['minPrice', 'maxPrice', 'minBeds', 'minBaths', 'type', 'state', 'bounds'] as const;
// prettier-ignore
const OTHER_FILTERS = [
  'area', 'minSquareFeet', 'maxSquareFeet', 'maxMonthlyFees', 'minParking', 'maxDaysListed',
  'hasPriceCut', 'openThisWeekend',
] as const;
const ALL_FILTERS = [...USUAL_FILTERS, ...OTHER_FILTERS];

export type Filters = readonly (typeof ALL_FILTERS)[number][];

export const filtersGiven = (search: SearchFilters): Filters =>
  ALL_FILTERS.filter((name) => search[name] != null);

/** One of two lists that hold all those given, so that few statements serve every search. */
export const filtersCovering = (search: SearchFilters): Filters =>
  OTHER_FILTERS.some((name) => search[name] != null) ? ALL_FILTERS : USUAL_FILTERS;

/**
 * Each holds for every home when its filter is not given. The usual ones are ranges, which an index
 * can test. A fact that nobody has stated counts as 0.
 */
export function hasFacts(weekend: Weekend, filters: Filters = ALL_FILTERS): Condition {
  const conditions: Record<Filters[number], Condition> = {
    minPrice: sql`home.cents >= asked.min_cents`,
    maxPrice: sql`home.cents <= asked.max_cents`,
    minBeds: sql`home.bed_count >= coalesce(asked.min_beds, 0)`,
    minBaths: sql`home.bath_count >= coalesce(asked.min_baths, 0)`,
    type: sql`home.type between coalesce(asked.type, '') and coalesce(asked.type, '~')`,
    state: sql`home.state between coalesce(asked.state, '') and coalesce(asked.state, '~')`,
    bounds: sql`(asked.view is null or point(home.lng, home.lat) <@ asked.view)`,
    area: sql`(asked.outline is null or point(home.lng, home.lat) <@ asked.outline)`,
    minSquareFeet: sql`(asked.min_square_feet is null or coalesce(home.square_feet, 0) >= asked.min_square_feet)`,
    maxSquareFeet: sql`(asked.max_square_feet is null or coalesce(home.square_feet, 0) <= asked.max_square_feet)`,
    maxMonthlyFees: sql`(asked.max_monthly_fees is null or coalesce(home.monthly_fees, 0) <= asked.max_monthly_fees)`,
    minParking: sql`(asked.min_parking is null or coalesce(home.parking_spaces, 0) >= asked.min_parking)`,
    maxDaysListed: sql`(asked.max_days_listed is null
      or home.listed_at >= ${weekend.now}::timestamptz - asked.max_days_listed * interval '24 hours')`,
    hasPriceCut: sql`(asked.has_price_cut is not true or home.former_price * 100 > home.cents)`,
    openThisWeekend: sql`(asked.open_this_weekend is not true or ${isOpenOn(weekend)})`,
  };
  return sql.join([sql`true`, ...filters.map((name) => conditions[name])], sql` and `).$castTo();
}

export const isMatch = (weekend: Weekend, filters?: Filters): Condition =>
  sql`(home.in_search and ${hasFacts(weekend, filters)} and ${IS_AS_NAMED})`;
