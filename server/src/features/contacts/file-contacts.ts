import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { saveRows } from '../../db/save-rows';
import type { Context } from '../../services';
import { changeFolder } from './change-folder';
import { loadKnown } from './known-people';
import { combine, toColumns, toPerson, type Person } from './person';
import type { ContactRow } from './tables';

// prettier-ignore
const CHANGING = [
  'name', 'phone', 'extension', 'otherPhones', 'email', 'otherEmails', 'tags', 'notes',
  'sortName', 'searchText', 'isEdited',
] as const;

const IMPORTED = {
  source: 'import',
  nextStep: null,
  nextStepOn: null,
  hasAgent: false,
  isEdited: false,
  accountId: null,
  clientId: null,
} as const;

export interface Filing {
  outcome: 'created' | 'updated' | 'unchanged';
  /** False when the contact on file had no room for the new notes or tags. */
  isWhole: boolean;
}

/** Adds each of a file's people to an agent's folder, or to the contact that they have there already. */
export function fileContacts(
  request: Context,
  agentId: string,
  people: Person[],
): Promise<Filing[]> {
  return changeFolder(request, agentId, async (context) => {
    const known = await loadKnown(context, agentId, people);
    const changed = new Set<ContactRow>();

    function keep(contact: ContactRow): void {
      known.add(contact);
      changed.add(contact);
    }

    const filings = people.map((added): Filing => {
      const [found] = known.matching(added);
      if (!found) {
        keep({
          id: randomUUID(),
          agentId,
          createdAt: context.now,
          ...IMPORTED,
          ...toColumns(added),
        });
        return { outcome: 'created', isWhole: true };
      }
      const { person, isWhole } = combine(toPerson(found), added);
      if (isDeepStrictEqual(person, toPerson(found))) return { outcome: 'unchanged', isWhole };
      keep(Object.assign(found, toColumns(person), { isEdited: true }));
      return { outcome: 'updated', isWhole };
    });
    await saveRows(context, 'contacts', [...changed], { key: 'id', changing: CHANGING });
    return filings;
  });
}
