import { NOT_FOUND, refuse } from '@open-house/contract/core/errors';
import { consumer, type SignedIn } from '../../access/roles';
import { param, type AccessRequest } from '../../access/rule';

export async function searchOwner(request: AccessRequest): Promise<SignedIn> {
  const { caller } = consumer(request);
  const search = await request.db
    .selectFrom('savedSearches')
    .select('buyerId')
    .where('id', '=', param(request, 'searchId'))
    .executeTakeFirst();
  return search?.buyerId === caller.id ? { caller } : refuse(NOT_FOUND);
}
