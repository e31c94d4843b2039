import { NOT_ALLOWED, refuse } from '@open-house/contract/core/errors';
import { verifiedAgent, type SignedIn } from '../../access/roles';
import { param, type AccessRequest } from '../../access/rule';

export interface ClientGrant extends SignedIn {
  client: { id: string; displayName: string };
}

/** The verified agent who is linked to this buyer now. */
export async function buyersAgent(request: AccessRequest): Promise<ClientGrant> {
  const { caller } = verifiedAgent(request);
  const client = await request.db
    .selectFrom('buyerProfiles')
    .innerJoin('users', 'users.id', 'buyerProfiles.userId')
    .select(['id', 'displayName'])
    .where('id', '=', param(request, 'buyerId'))
    .where('agentId', '=', caller.id)
    .executeTakeFirst();
  return { caller, client: client ?? refuse(NOT_ALLOWED) };
}
