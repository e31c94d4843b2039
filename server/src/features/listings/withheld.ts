// The feed can forbid showing a home. What people did there stays, but no longer says where it is.
import { WITHHELD_ADDRESS } from '@open-house/contract/listings/withheld';
import { sql, type RawBuilder } from 'kysely';
import type { SqlId } from '../../db/sql-id';
import { isOnSellingSide } from '../parties/selling-side';
import type { ListingRow } from './tables';

export const WITHHELD = { address: WITHHELD_ADDRESS, lat: null, lng: null };

export const isForDisplay = ({ hiddenFor }: Pick<ListingRow, 'hiddenFor'>): boolean =>
  !hiddenFor.includes('not_for_display');

/** Of the home that a row points to. */
export function isWithheld(listingIdColumn: string): RawBuilder<boolean> {
  return sql`(
    select 'not_for_display' = any(hidden_for) from listings home where home.id = ${sql.ref(listingIdColumn)}
  ) is true`;
}

export function isWithheldFrom(readerId: SqlId, listingIdColumn: string): RawBuilder<boolean> {
  return sql`(${isWithheld(listingIdColumn)} and not ${isOnSellingSide(readerId, sql.ref(listingIdColumn))})`;
}

export function withheldIf<Home extends { address: string }>(applies: boolean, home: Home): Home {
  return applies ? { ...home, ...WITHHELD, coverPhotoId: null } : home;
}
