import { sql } from 'kysely';
import { announce } from '../../live/announce';
import type { Context } from '../../services';
import { visitorNumbers } from '../visits/attendees';
import { VISITED, VISITOR_TAG } from './file-visitors';

/** Before a visit is removed: a contact that its agent has written in becomes their own. */
export async function keepEditedContacts(context: Context, visitId: string): Promise<void> {
  const { db } = context;
  const filed = await db
    .selectFrom('contacts')
    .select('agentId')
    .where('visitId', '=', visitId)
    .execute();
  const isAsFiled = sql<boolean>`exists (
    select from ${visitorNumbers} visit where visit.id = ${visitId}
      and visit.name = contacts.name and visit.phone = contacts.phone and contacts.email is null
      and contacts.notes = ${VISITED} || visit.address and contacts.tags = ${[VISITOR_TAG]}
  )`;
  await db
    .updateTable('contacts')
    .set({ source: 'manual', visitId: null })
    .where('visitId', '=', visitId)
    .where((eb) => eb.not(isAsFiled))
    .execute();
  const agentIds = filed.map(({ agentId }) => agentId);
  await announce(context, 'contacts', agentIds);
}
