import { TOO_FULL_TO_MERGE } from '@open-house/contract/contacts/contact';
import { dateInWords } from '@open-house/contract/core/days';
import { NOT_FOUND, refuse } from '@open-house/contract/core/errors';
import { sql } from 'kysely';
import { emit } from '../../domain-events';
import type { Context } from '../../services';
import { deleteContact, updateContact } from './change-folder';
import { contactsMerged } from './domain-events';
import { addressesOf, combine, hasSameName, isNameless, toColumns, toPerson } from './person';
import { LASTING_SOURCES, type ContactRow } from './tables';

const isLasting = ({ source }: ContactRow): boolean => LASTING_SOURCES.includes(source);

/** A visitor's name is not noted, since it must go with their account. */
function otherNameNote(kept: ContactRow, dropped: ContactRow): string | false {
  const people = [toPerson(kept), toPerson(dropped)] as const;
  const isNews = isLasting(dropped) && !people.some(isNameless) && !hasSameName(...people);
  return isNews && `Other name: ${dropped.name}`;
}

async function moveHistory(context: Context, kept: ContactRow, dropped: ContactRow): Promise<void> {
  const { db } = context;
  const brought = sql<string[]>`array(
    select unnest(brought) except select unnest(${addressesOf(toPerson(kept))}::text[])
  )`;
  await db
    .updateTable('contactVisits')
    .set({ contactId: kept.id, brought })
    .where('contactId', '=', dropped.id)
    .execute();
  await db
    .updateTable('contactEntries')
    .set({ contactId: kept.id })
    .where('contactId', '=', dropped.id)
    .execute();
  await emit(context, contactsMerged, { keptId: kept.id, droppedId: dropped.id });
}

/** The first stays, unless only the other would outlast a visitor's account. */
export async function mergeContacts(
  context: Context,
  first: ContactRow,
  other: ContactRow,
): Promise<ContactRow> {
  if (first.id === other.id) refuse(NOT_FOUND);
  const [kept, dropped] = isLasting(other) && !isLasting(first) ? [other, first] : [first, other];
  const isDroppedSooner = (dropped.nextStepOn ?? 'never') < (kept.nextStepOn ?? 'never');
  const [sooner, later] = isDroppedSooner ? [dropped, kept] : [kept, dropped];
  const notes = [
    otherNameNote(kept, dropped),
    dropped.notes,
    later.nextStepOn && `Planned for ${dateInWords(later.nextStepOn)}: ${later.nextStep}`,
  ];
  const added = { ...toPerson(dropped), notes: notes.filter(Boolean).join('\n') };
  const { person, isWhole } = combine(toPerson(kept), added);
  if (!isWhole) refuse(TOO_FULL_TO_MERGE);

  await moveHistory(context, kept, dropped);
  await deleteContact(context, dropped.id);
  return updateContact(context, kept.id, {
    ...toColumns(person),
    nextStep: sooner.nextStep,
    nextStepOn: sooner.nextStepOn,
    hasAgent: kept.hasAgent || dropped.hasAgent,
    accountId: kept.accountId ?? dropped.accountId,
    clientId: kept.clientId ?? dropped.clientId,
    isEdited: true,
  });
}
