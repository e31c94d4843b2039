// A search as the row named `asked`, with the columns that a saved search has.
import { valuesOf } from '@open-house/contract/core/words';
import type { SearchFilters } from '@open-house/contract/search/filters';
import { sql, type RawBuilder } from 'kysely';
import type { Cursor } from '../../db/paging';

export type Asked = SearchFilters & Cursor;

type Query = RawBuilder<unknown>;

// prettier-ignore
const TYPES: Record<keyof Asked, string> = {
  city: 'text', state: 'text', zip: 'text', address: 'text', bounds: 'box', area: 'polygon',
  type: 'text', minPrice: 'numeric', maxPrice: 'numeric', minBeds: 'int', minBaths: 'float8',
  minSquareFeet: 'int', maxSquareFeet: 'int', maxMonthlyFees: 'numeric', minParking: 'int',
  maxDaysListed: 'int', hasPriceCut: 'bool', openThisWeekend: 'bool',
  afterId: 'uuid', afterKey: 'text',
};

const eachField = (write: (name: keyof Asked, type: Query) => Query): Query =>
  sql.join(valuesOf(TYPES).map((name) => write(name, sql.raw(TYPES[name]))));

const COLUMNS = sql`
  place_keys(city) collate "C" as places, state, zip, address_query(address),
  bounds as view, area as outline, type,
  coalesce("minPrice" * 100, 0)::bigint as min_cents,
  coalesce("maxPrice" * 100, 1e17)::bigint as max_cents,
  "minBeds" as min_beds, "minBaths" as min_baths, "minSquareFeet" as min_square_feet,
  "maxSquareFeet" as max_square_feet, "maxMonthlyFees" as max_monthly_fees,
  "minParking" as min_parking, "maxDaysListed" as max_days_listed,
  "hasPriceCut" as has_price_cut, "openThisWeekend" as open_this_weekend,
  "afterId" as after_id, "afterKey" as after_key`;

/** A row for each search in a JSON list. */
export const askedFrom = (searches: string): Query => sql`(
  select ${COLUMNS} from json_to_recordset(${searches})
    as search(${eachField((name, type) => sql`"${sql.raw(name)}" ${type}`)})
  offset 0
)`;

/** One row, whose values the planner can see. */
export const askedAlone = (search: Asked): Query => sql`(
  select ${COLUMNS} from (
    select ${eachField((name, type) => sql`${search[name] ?? null}::${type} as "${sql.raw(name)}"`)}
  ) search
)`;
