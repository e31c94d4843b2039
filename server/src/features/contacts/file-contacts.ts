import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { MAX_NOTES_CHARACTERS, MAX_TAGS } from '@open-house/contract/contacts/contact';
import { countCharacters } from '@open-house/contract/core/fields';
import { sql } from 'kysely';
import { lockName } from '../../db/locks';
import { preferIndexes } from '../../db/prefer-indexes';
import { saveRows } from '../../db/save-rows';
import { announce } from '../../live/announce';
import { atomically, type Context } from '../../services';
import { KnownPeople, mergeDetails } from './merge';
import { sortNameOf, withSearchKeys } from './search-keys';
import type { ContactDetails, ContactRow } from './tables';

const CHANGING = ['name', 'phone', 'email', 'tags', 'notes', 'sortName', 'searchText'] as const;

type Origin = Pick<ContactRow, 'agentId' | 'source'> & { visitId?: string };

export interface Filing {
  contactId: string;
  /** `full` when the contact on file has no room for the new notes or tags. */
  outcome: 'created' | 'updated' | 'unchanged' | 'full';
}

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

async function loadKnown(
  { db }: Context,
  agentId: string,
  people: ContactDetails[],
): Promise<KnownPeople<ContactRow>> {
  // The planner takes a new agent's folder to be empty, so it would read all of it, for each person,
  // through any index that starts with the agent. Only the right one gives this range in order.
  await preferIndexes(db);
  const having = (column: string, values: (string | null)[]) => sql`
    select found.* from unnest(${values}::text[]) wanted, lateral (
      select * from contacts
      where agent_id = ${agentId} and ${sql.ref(column)} between wanted and wanted
      order by ${sql.ref(column)} limit 100
    ) found`;
  const bare = people.filter(({ phone, email }) => !phone && !email);
  const { rows } = await sql<ContactRow>`
    ${having(
      'phone',
      people.map(({ phone }) => phone),
    )}
    union ${having(
      'email',
      people.map(({ email }) => email),
    )}
    union ${having(
      'sortName',
      bare.map(({ name }) => sortNameOf(name)),
    )}
    order by created_at, id
  `.execute(db);
  const known = new KnownPeople<ContactRow>();
  for (const row of rows) known.add(row);
  return known;
}

async function fileEach(
  context: Context,
  origin: Origin,
  people: ContactDetails[],
): Promise<Filing[]> {
  const known = await loadKnown(context, origin.agentId, people);
  const changed = new Set<ContactRow>();

  function keep(contact: ContactRow, outcome: Filing['outcome']): Filing {
    known.add(contact);
    changed.add(contact);
    return { contactId: contact.id, outcome };
  }

  const filings = people.map((person): Filing => {
    const found = known.find(person);
    if (!found) {
      const fresh = { id: randomUUID(), visitId: null, createdAt: context.now, ...origin };
      return keep({ ...fresh, ...withSearchKeys(person) }, 'created');
    }
    // A visitor's name must go with their account, so it joins no contact that would outlast it.
    const added = origin.visitId ? { ...person, name: found.name } : person;
    const merged = { ...found, ...mergeDetails(found, added) };
    if (isDeepStrictEqual(merged, { ...found }))
      return { contactId: found.id, outcome: 'unchanged' };
    if (merged.tags.length > MAX_TAGS || countCharacters(merged.notes) > MAX_NOTES_CHARACTERS)
      return { contactId: found.id, outcome: 'full' };
    return keep(Object.assign(found, withSearchKeys(merged)), 'updated');
  });
  await saveRows(context, 'contacts', [...changed], { key: 'id', changing: CHANGING });
  return filings;
}

/** Adds each person to an agent's folder, or to the contact that they have there already. */
export function fileContacts(
  request: Context,
  origin: Origin,
  people: ContactDetails[],
): Promise<Filing[]> {
  return changeFolder(request, origin.agentId, (context) => fileEach(context, origin, people));
}
