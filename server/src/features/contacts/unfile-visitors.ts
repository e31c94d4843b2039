import { withoutExtension } from '@open-house/contract/core/phone';
import { anyOf } from '../../db/any-of';
import type { Context } from '../../services';
import { selectLeads } from '../leads/visitor-leads';
import { lockVisit } from '../visits/lock-visit';
import { changeFolder, deleteContact, updateContact } from './change-folder';
import { fileVisitor } from './file-visitors';
import { findContactOfVisit } from './find-contact';
import { addressesGiven, addressesOf, toColumns, toPerson } from './person';
import type { ContactRow } from './tables';

/** Takes from a contact the addresses that only this visit gave. */
async function unlink(context: Context, contact: ContactRow, visitId: string): Promise<void> {
  const { db } = context;
  const { brought } = await db
    .deleteFrom('contactVisits')
    .where('visitId', '=', visitId)
    .returning('brought')
    .executeTakeFirstOrThrow();
  const others = await db
    .selectFrom('contactVisits')
    .innerJoin('visits', 'visits.id', 'visitId')
    .select(['visitId', 'brought', 'phone', 'email'])
    .where('contactId', '=', contact.id)
    .execute();
  const lost = new Set(brought);
  for (const other of others) {
    const inherited = addressesOf(addressesGiven(other)).filter((address) => lost.delete(address));
    await db
      .updateTable('contactVisits')
      .set({ brought: [...other.brought, ...inherited] })
      .where('visitId', '=', other.visitId)
      .execute();
  }
  const person = toPerson(contact);
  const phones = person.phones.filter((phone) => !lost.has(withoutExtension(phone)));
  const emails = person.emails.filter((email) => !lost.has(email));
  await updateContact(context, contact.id, toColumns({ ...person, phones, emails }));
}

async function changeContactOf(
  request: Context,
  visitId: string,
  change: (contact: ContactRow) => Promise<unknown>,
): Promise<void> {
  const seen = await findContactOfVisit(request, visitId);
  if (!seen) return;
  await changeFolder(request, seen.agentId, async (context) => {
    const contact = await findContactOfVisit(context, visitId);
    if (contact) await change(contact);
  });
}

/** Whether these visits are the only reason that the contact is in its folder. */
async function restsOn({ db }: Context, contact: ContactRow, visitIds: string[]): Promise<boolean> {
  if (contact.source !== 'visit' || contact.clientId) return false;
  const own = db.selectFrom('contactVisits').select('visitId').where('contactId', '=', contact.id);
  return (await own.execute()).every(({ visitId }) => visitIds.includes(visitId));
}

/** For a mistaken or junk entry. A contact that its agent has worked on stays. */
export function unfileVisit(
  context: Context,
  visitId: string,
  how: 'removed' | 'left_out',
): Promise<void> {
  return changeContactOf(context, visitId, async (contact) => {
    if (!(await restsOn(context, contact, [visitId]))) await unlink(context, contact, visitId);
    else if (!contact.isEdited) await deleteContact(context, contact.id);
    else if (how === 'removed') await updateContact(context, contact.id, { source: 'manual' });
  });
}

/** For a deleted account, whose visits stay: all that was filed from them goes. */
export async function forgetVisits(context: Context, visitIds: string[]): Promise<void> {
  for (const visitId of visitIds) {
    await changeContactOf(context, visitId, (contact) =>
      contact.source === 'visit'
        ? deleteContact(context, contact.id)
        : unlink(context, contact, visitId),
    );
  }
}

/** What was filed from a lead goes with it, notes and all. A contact that the agent brought stays. */
export function moveFiledVisitors(
  request: Context,
  { visitIds, toId }: { visitIds: string[]; toId: string },
): Promise<void> {
  return changeFolder(request, toId, async (context) => {
    for (const visitId of visitIds) {
      await lockVisit(context, visitId);
      await changeContactOf(context, visitId, async (contact) =>
        (await restsOn(context, contact, visitIds))
          ? updateContact(context, contact.id, { agentId: toId })
          : unlink(context, contact, visitId),
      );
    }
    const moved = selectLeads(context, toId).selectAll().where('id', '=', anyOf(visitIds));
    for (const lead of await moved.execute()) await fileVisitor(context, lead);
  });
}
