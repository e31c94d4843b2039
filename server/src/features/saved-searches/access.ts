import { NOT_FOUND, refuse } from '@open-house/contract/core/errors';
import { sql, type RawBuilder } from 'kysely';
import { consumer, type SignedIn } from '../../access/roles';
import { param, type AccessRequest } from '../../access/rule';
import { householdOf } from '../households/members';

export const isOfHousehold = (buyerId: string): RawBuilder<boolean> =>
  sql`buyer_id = any(${householdOf(buyerId)})`;

/** Anyone in the household of the one who saved it. */
export async function searchOwner(request: AccessRequest): Promise<SignedIn> {
  const { caller } = consumer(request);
  const search = await request.db
    .selectFrom('savedSearches')
    .select('id')
    .where('id', '=', param(request, 'searchId'))
    .where(isOfHousehold(caller.id))
    .executeTakeFirst();
  return search ? { caller } : refuse(NOT_FOUND);
}
