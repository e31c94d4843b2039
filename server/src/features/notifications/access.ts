import { NOT_FOUND, refuse } from '@open-house/contract/core/errors';
import { signedIn, type SignedIn } from '../../access/roles';
import { param, type AccessRequest } from '../../access/rule';

export async function recipient(request: AccessRequest): Promise<SignedIn> {
  const { caller } = signedIn(request);
  const own = await request.db
    .selectFrom('notifications')
    .select('id')
    .where('id', '=', param(request, 'notificationId'))
    .where('userId', '=', caller.id)
    .executeTakeFirst();
  return own ? { caller } : refuse(NOT_FOUND);
}
