import type { Instant } from '@open-house/contract/core/time';
import type { ListingCard } from '@open-house/contract/listings/listing';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import type { Tables } from '../../db/database';
import { nestedInstant } from '../../db/nested';
import type { Context } from '../../services';

// prettier-ignore
const COLUMNS = [
  'listings.id', 'address', 'city', 'listings.state', 'zip', 'lat', 'lng', 'timeZone',
  'listings.status', 'coverPhotoId', 'beds', 'baths', 'squareFeet', 'listings.type', 'feedCredit',
] as const;

function nextOpenHouse(now: Instant): RawBuilder<ListingCard['nextOpenHouse']> {
  return sql`(
    select json_build_object('start', ${nestedInstant('coming.start')}, 'end', ${nestedInstant('coming.end')})
    from events coming
    where listings.open_until > ${now} and coming.listing_id = listings.id and coming.type = 'open_house'
      and coming.cancelled_at is null and coming."end" > ${now}
    order by coming.start limit 1
  )`;
}

/** Listings as cards, to narrow and page. */
export function selectCards({
  db,
  now,
}: Pick<Context, 'db' | 'now'>): SelectQueryBuilder<Tables, 'listings', ListingCard> {
  return db
    .selectFrom('listings')
    .select([
      ...COLUMNS,
      sql<string>`price::text`.as('price'),
      nextOpenHouse(now).as('nextOpenHouse'),
    ]);
}

/** The card of the home that a row points to, to select beside it. */
export function listingCardOf(listingIdColumn: string, now: Instant): RawBuilder<ListingCard> {
  // `wanted` reads the column before this query's own `listings` can hide an outer one.
  return sql`(
    select to_json(card) from (select ${sql.ref(listingIdColumn)} as id) wanted, lateral (
      select ${sql.join(COLUMNS.map((column) => sql.ref(column)))}, price::text,
        ${nextOpenHouse(now)} as next_open_house
      from listings where listings.id = wanted.id
    ) card
  )`;
}
