import { NOT_FOUND, refuse } from '@open-house/contract/core/errors';
import type { Updateable } from 'kysely';
import type { Tables } from '../../db/database';
import { lockName, lockRow } from '../../db/locks';
import { announce } from '../../live/announce';
import { atomically, type Context } from '../../services';
import { combine, toColumns, toPerson, type Person } from './person';
import type { ContactRow } from './tables';

/** Changes to one agent's folder take turns, so that nobody is filed twice. */
export function changeFolder<C extends Context, T>(
  request: C,
  agentId: string,
  change: (context: C) => Promise<T>,
): Promise<T> {
  return atomically(request, async (context) => {
    await lockName(context, `contacts:${agentId}`);
    await announce(context, 'contacts', [agentId]);
    return change(context);
  });
}

export async function loadContact(
  context: Context,
  agentId: string,
  id: string,
): Promise<ContactRow> {
  const contact = await lockRow(context, 'contacts', id);
  return contact?.agentId === agentId ? contact : refuse(NOT_FOUND);
}

/** The change gets the contact as it is once its turn has come. */
export function changeContact<C extends Context & { contact: ContactRow }, T>(
  request: C,
  change: (context: C) => Promise<T>,
): Promise<T> {
  const { id, agentId } = request.contact;
  return changeFolder(request, agentId, async (context) =>
    change({ ...context, contact: await loadContact(context, agentId, id) }),
  );
}

export function updateContact(
  { db }: Context,
  id: string,
  changes: Updateable<Tables['contacts']>,
): Promise<ContactRow> {
  return db
    .updateTable('contacts')
    .set(changes)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function deleteContact({ db }: Context, id: string): Promise<void> {
  await db.deleteFrom('contacts').where('id', '=', id).execute();
}

type Origin = Pick<ContactRow, 'agentId' | 'source'> & { id?: string };

/** Adds to the contact that is `known`, or else makes one. */
export function filePerson(
  context: Context,
  origin: Origin,
  person: Person,
  known?: ContactRow,
): Promise<ContactRow> {
  if (known)
    return updateContact(context, known.id, toColumns(combine(toPerson(known), person).person));
  return context.db
    .insertInto('contacts')
    .values({ ...origin, ...toColumns(person), createdAt: context.now })
    .returningAll()
    .executeTakeFirstOrThrow();
}
