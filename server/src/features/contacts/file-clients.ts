import type { Named } from '../../access/users';
import { anyOf } from '../../db/any-of';
import { announce } from '../../live/announce';
import type { Context } from '../../services';
import { changeFolder, deleteContact, filePerson, updateContact } from './change-folder';
import { findContactOfAccount } from './find-contact';
import { toColumns, toPerson } from './person';
import { LASTING_SOURCES } from './tables';

const CLIENT_TAG = 'Client';

/** By name alone, since a link shares no number and no email. */
export function fileClient(
  request: Context,
  { agentId, buyer }: { agentId: string; buyer: Named },
): Promise<void> {
  return changeFolder(request, agentId, async (context) => {
    const person = {
      name: buyer.displayName,
      phones: [],
      emails: [],
      tags: [CLIENT_TAG],
      notes: '',
    };
    const known = await findContactOfAccount(context, agentId, buyer.id);
    const { id } = await filePerson(context, { agentId, source: 'client' }, person, known);
    await updateContact(context, id, { accountId: buyer.id, clientId: buyer.id, hasAgent: false });
  });
}

export function unfileClients(
  request: Context,
  { agentId, buyerIds }: { agentId: string; buyerIds: string[] },
): Promise<void> {
  return changeFolder(request, agentId, async (context) => {
    const former = await context.db
      .selectFrom('contacts')
      .selectAll()
      .where('agentId', '=', agentId)
      .where('clientId', '=', anyOf(buyerIds))
      .execute();
    for (const contact of former) {
      const tags = contact.tags.filter((tag) => tag !== CLIENT_TAG);
      if (contact.source === 'client' && !contact.isEdited)
        await deleteContact(context, contact.id);
      else
        await updateContact(context, contact.id, {
          ...toColumns({ ...toPerson(contact), tags }),
          clientId: null,
        });
    }
  });
}

/** For a deleted account. A contact that the agent brought stays. */
export async function removeFiledContacts(
  context: Context,
  which: { accountId: string } | { id: string },
): Promise<void> {
  const gone = await context.db
    .deleteFrom('contacts')
    .where((eb) => eb.and(which))
    .where('source', 'not in', LASTING_SOURCES)
    .returning('agentId')
    .execute();
  const agentIds = gone.map(({ agentId }) => agentId);
  await announce(context, 'contacts', agentIds);
}
