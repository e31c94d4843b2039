import { withoutExtension } from '@open-house/contract/core/phone';
import { sql } from 'kysely';
import { preferIndexes } from '../../db/prefer-indexes';
import type { Context } from '../../services';
import { addressesOf, isSamePerson, toPerson, type Person } from './person';
import { sortNameOf } from './search-keys';
import type { ContactRow } from './tables';

const keysOf = (person: Person): string[] => [sortNameOf(person.name), ...addressesOf(person)];

class KnownPeople {
  private readonly byKey = new Map<string, Set<ContactRow>>();

  add(contact: ContactRow): void {
    for (const key of keysOf(toPerson(contact)))
      this.byKey.set(key, (this.byKey.get(key) ?? new Set<ContactRow>()).add(contact));
  }

  /** Those of the same name come first. */
  matching(person: Person): ContactRow[] {
    const near = new Set(keysOf(person).flatMap((key) => [...(this.byKey.get(key) ?? [])]));
    return [...near].filter((contact) => isSamePerson(toPerson(contact), person));
  }
}

/** Those of an agent's contacts who could be one of these people. */
export async function loadKnown(
  { db }: Context,
  agentId: string,
  people: Person[],
): Promise<KnownPeople> {
  // The planner takes a new agent's folder to be empty, so it would read all of it, for each person,
  // through any index that starts with the agent. Only the right one gives this range in order.
  await preferIndexes(db);
  const having = (column: string, valuesOf: (person: Person) => string[]) => sql`
    select found.* from unnest(${[...new Set(people.flatMap(valuesOf))]}::text[]) wanted, lateral (
      select * from contacts
      where agent_id = ${agentId} and ${sql.ref(column)} between wanted and wanted
      order by ${sql.ref(column)} limit 100
    ) found`;
  const { rows } = await sql<ContactRow>`
    ${having('phone', ({ phones }) => phones.map(withoutExtension))}
    union ${having('email', ({ emails }) => emails)}
    union ${having('sortName', ({ name }) => [sortNameOf(name)])}
    order by created_at, id
  `.execute(db);
  const known = new KnownPeople();
  for (const row of rows) known.add(row);
  return known;
}

/** The contacts with this name and one of these addresses. */
export async function findNamesakes(
  context: Context,
  agentId: string,
  person: Person,
): Promise<ContactRow[]> {
  const known = await loadKnown(context, agentId, [person]);
  return known.matching(person).filter(({ name }) => sortNameOf(name) === sortNameOf(person.name));
}
