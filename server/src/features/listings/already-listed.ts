import { refuseField } from '@open-house/contract/core/errors';
import { ALREADY_LISTED } from '@open-house/contract/listings/endpoints';
import type { Context } from '../../services';
import { IDENTITY, isSameHome, mightBeAmong, type Identity } from './identity';

export async function refuseIfAlreadyListed(
  { db }: Context,
  agentId: string,
  home: Identity,
): Promise<void> {
  const own = await db
    .selectFrom('listings')
    .select(IDENTITY)
    .where('agentId', '=', agentId)
    .where('status', '<>', 'closed')
    .where(mightBeAmong([home]))
    .execute();
  if (own.some((saved) => isSameHome(saved, home))) refuseField('address', ALREADY_LISTED);
}
