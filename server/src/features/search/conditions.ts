// Conditions on a row of listings, for the search in the row named `asked`.
import { sql, type RawBuilder } from 'kysely';

export type Condition = RawBuilder<boolean>;

/** The narrowest place that a search names. It decides which indexes serve the search. */
export type Area = 'zip' | 'city' | 'state' | 'anywhere';

export type SortKey = 'listedAt' | 'price';

export function allOf(...parts: (RawBuilder<unknown> | false | undefined)[]): Condition {
  const given = parts.filter(Boolean);
  return given.length > 0 ? sql.join(given, sql` and `).$castTo() : sql`true`;
}

/** A row for each search in a JSON list. A filter that is not given becomes a range that holds all. */
export const askedFrom = (searches: string): RawBuilder<unknown> => sql`(
  select city_key(city), zip, type, state, "afterId" as after_id, "afterKey" as after_key,
    coalesce("minPrice", 0) as min_price, coalesce("maxPrice", 1e15) as max_price,
    coalesce("minBeds", 0) as min_beds, coalesce("minBaths", 0) as min_baths
  from json_to_recordset(${searches}) as search(
    city text, zip text, type text, state text, "afterId" uuid, "afterKey" text,
    "minPrice" numeric, "maxPrice" numeric, "minBeds" int, "minBaths" float8
  ) offset 0
)`;

export const IS_IN_SEARCH: Condition = sql`in_search`;

export const IS_IN_CITY: Condition = sql`city_key = asked.city_key`;

/** The same range, as the indexes of each order hold it. */
export const IS_IN_PRICE_RANGE: Record<SortKey, Condition> = {
  price: sql`price between min_price and max_price`,
  listedAt: sql`cents between (min_price * 100)::bigint and (max_price * 100)::bigint`,
};

/** A minimum of 0 asks for nothing, so it also finds a home whose rooms are unknown. */
export const HAS_FACTS: Condition = sql`bed_count >= min_beds and bath_count >= min_baths
  and type between coalesce(asked.type, '') and coalesce(asked.type, '~')
  and state between coalesce(asked.state, '') and coalesce(asked.state, '~')`;

export function matchesAll(area: Area, by: SortKey): Condition {
  return allOf(
    IS_IN_SEARCH,
    area === 'zip' &&
      sql`zip = asked.zip and (asked.city_key is null or (
      select ${IS_IN_CITY} from listings whole where whole.id = listings.id
    ))`,
    area === 'city' && IS_IN_CITY,
    IS_IN_PRICE_RANGE[by],
    HAS_FACTS,
  );
}
