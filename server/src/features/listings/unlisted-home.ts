import { refuseField } from '@open-house/contract/core/errors';
import type { ListingInput } from '@open-house/contract/listings/listing-input';
import type { Context } from '../../services';
import type { ListingRow } from './tables';
import { timeZoneOf } from './time-zone';
import { zipMismatch } from './zip-mismatch';

/** A home that is only an address for a closing. As a draft with no parties, nobody can open it. */
export function addUnlistedHome(
  { db, now }: Context,
  home: Pick<ListingInput, 'address' | 'city' | 'state' | 'zip' | 'price'>,
): Promise<ListingRow> {
  const mismatch = zipMismatch(home);
  if (mismatch) refuseField('zip', mismatch);
  return db
    .insertInto('listings')
    .values({
      ...home,
      type: 'single',
      status: 'draft',
      timeZone: timeZoneOf(home),
      createdAt: now,
      updatedAt: now,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}
