import type { ListingBrief } from '@open-house/contract/listings/listing';
import { sql, type RawBuilder } from 'kysely';
import { nestedRow } from '../../db/nested';

/** The home that a row points to, to select beside it. */
export function listingBriefOf(listingIdColumn: string): RawBuilder<ListingBrief> {
  return nestedRow(sql`
    select id, address, city, state, zip, lat, lng, time_zone, price::text, status, cover_photo_id
    from listings home where home.id = ${sql.ref(listingIdColumn)}
  `);
}
