import type { SearchFilters } from '@open-house/contract/search/filters';
import { sql, type RawBuilder } from 'kysely';

export type Condition = RawBuilder<boolean>;

export function allOf(
  ...parts: (RawBuilder<unknown> | false | 0 | '' | null | undefined)[]
): Condition {
  const given = parts.filter(Boolean);
  return given.length > 0 ? sql.join(given, sql` and `).$castTo() : sql`true`;
}

export const IS_ACTIVE: Condition = sql`status = 'active'`;

export function isInCity({ city }: SearchFilters): Condition {
  return allOf(city && sql`city_key = city_key(${city})`);
}

// These read the same whichever filters are given, so that searches share a few prepared plans.
export function isInPriceRange({ minPrice, maxPrice }: SearchFilters): Condition {
  return sql`price between coalesce(${minPrice}::numeric, 0) and coalesce(${maxPrice}::numeric, 'infinity')`;
}

/** A minimum of 0 asks for nothing, so it also finds a home whose rooms are unknown. */
export function hasFacts({ state, type, minBeds, minBaths }: SearchFilters): Condition {
  return sql`state = coalesce(${state}, state) and type = coalesce(${type}, type)
    and coalesce(beds, 0) >= coalesce(${minBeds}::int, 0)
    and coalesce(baths, 0) >= coalesce(${minBaths}::float8, 0)`;
}

export function matchesAll(filters: SearchFilters): Condition {
  const isInZip = filters.zip && sql`zip = ${filters.zip}`;
  return allOf(IS_ACTIVE, isInZip, isInCity(filters), isInPriceRange(filters), hasFacts(filters));
}
