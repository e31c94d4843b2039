import { sql } from 'kysely';
import type { Context } from '../../services';
import { selectLeads, type VisitorLead } from '../leads/visitor-leads';
import type { ContactRow } from './tables';

export function findContactOfVisit(
  { db }: Context,
  visitId: string,
): Promise<ContactRow | undefined> {
  return db
    .selectFrom('contactVisits')
    .innerJoin('contacts', 'contacts.id', 'contactId')
    .selectAll('contacts')
    .where('visitId', '=', visitId)
    .executeTakeFirst();
}

/** Only by what the account did under its own name. */
export async function findContactOfAccount(
  { db }: Context,
  agentId: string,
  accountId?: string | null,
): Promise<ContactRow | undefined> {
  if (!accountId) return undefined;
  const theirs = sql<string>`any(array(
    select id from contacts where account_id = ${accountId}
    union select contact_id from contact_visits join visits on visits.id = visit_id
    where buyer_id = ${accountId}
  ))`;
  return db
    .selectFrom('contacts')
    .selectAll()
    .where('id', '=', theirs)
    .where('agentId', '=', agentId)
    .orderBy('createdAt')
    .executeTakeFirst();
}

/** Finds someone who signs in as they did before, though their contact was renamed or merged. */
export async function findContactOfEarlierVisit(
  context: Context,
  { agentId, name, phone, email }: VisitorLead,
): Promise<ContactRow | undefined> {
  const earlier = await selectLeads(context, agentId)
    .innerJoin('contactVisits', 'visitId', 'id')
    .select('id')
    .where(sql<boolean>`lower(name) = lower(${name}) and (phone = ${phone} or email = ${email})`)
    .executeTakeFirst();
  return earlier && findContactOfVisit(context, earlier.id);
}
