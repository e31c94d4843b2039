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

export function isInPriceRange({ minPrice, maxPrice }: SearchFilters): Condition {
  return allOf(minPrice && sql`price >= ${minPrice}`, maxPrice && sql`price <= ${maxPrice}`);
}

/** A minimum of 0 asks for nothing, so it also finds a home whose rooms are unknown. */
export function hasFacts({ state, type, minBeds, minBaths }: SearchFilters): Condition {
  return allOf(
    state && sql`state = ${state}`,
    type && sql`type = ${type}`,
    minBeds && sql`beds >= ${minBeds}`,
    minBaths && sql`baths >= ${minBaths}`,
  );
}

export function matchesAll(filters: SearchFilters): Condition {
  const isInZip = filters.zip && sql`zip = ${filters.zip}`;
  return allOf(IS_ACTIVE, isInZip, isInCity(filters), isInPriceRange(filters), hasFacts(filters));
}
