import { NOT_FOUND, refuse } from '@open-house/contract/core/errors';
import { verifiedAgent, type SignedIn } from '../../access/roles';
import { param, type AccessRequest } from '../../access/rule';
import type { ContactRow } from './tables';

export async function contactOwner(
  request: AccessRequest,
): Promise<SignedIn & { contact: ContactRow }> {
  const { caller } = verifiedAgent(request);
  const contact = await request.db
    .selectFrom('contacts')
    .selectAll()
    .where('id', '=', param(request, 'contactId'))
    .executeTakeFirst();
  return contact?.agentId === caller.id ? { caller, contact } : refuse(NOT_FOUND);
}
