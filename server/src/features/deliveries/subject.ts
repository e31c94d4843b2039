import type { Selectable } from 'kysely';
import type { Tables } from '../../db/database';
import type { Context } from '../../services';
import { findAgent, type FoundAgent } from '../agents/find-agent';
import { findContactOfVisit } from '../contacts/find-contact';
import type { ContactRow } from '../contacts/tables';
import { findLead, type VisitorLead } from '../leads/visitor-leads';
import type { DeliveryRow } from './tables';

interface Origin {
  contact: ContactRow;
  /** It has this or `entry`. */
  visit?: VisitorLead;
  entry?: Selectable<Tables['contactEntries']>;
}

export interface DeliverySubject extends Origin {
  delivery: DeliveryRow;
  agent: FoundAgent;
}

export interface Skip {
  state: 'skipped';
  reason: string;
}

export const NOW_REPRESENTED = 'They have an agent now.';

export const skip = (reason: string): Skip => ({ state: 'skipped', reason });

async function findOrigin(
  context: Context,
  { agentId, visitId, entryId }: DeliveryRow,
): Promise<Origin | undefined> {
  const { db } = context;
  if (visitId) {
    const visit = await findLead(context, agentId, visitId);
    const contact = await findContactOfVisit(context, visitId);
    return visit && contact && { visit, contact };
  }
  const entry = await db
    .selectFrom('contactEntries')
    .selectAll()
    .where('id', '=', entryId)
    .executeTakeFirstOrThrow();
  const contact = await db
    .selectFrom('contacts')
    .selectAll()
    .where((eb) => eb.and({ id: entry.contactId, agentId }))
    .executeTakeFirst();
  return contact && { entry, contact };
}

async function isRepresented({ db }: Context, { contact, visit }: Origin): Promise<boolean> {
  if (contact.hasAgent || visit?.hasOtherAgent || visit?.isClient) return true;
  const profile = await db
    .selectFrom('buyerProfiles')
    .select(['agentId', 'outsideAgentName'])
    .where('userId', '=', contact.accountId)
    .executeTakeFirst();
  return Boolean(profile?.agentId ?? profile?.outsideAgentName);
}

async function findActiveAgent(context: Context, agentId: string): Promise<FoundAgent | null> {
  const active = await context.db
    .selectFrom('agentProfiles')
    .innerJoin('users', 'users.id', 'userId')
    .select('id')
    .where((eb) => eb.and({ id: agentId, status: 'verified', isSuspended: false }))
    .executeTakeFirst();
  return findAgent(context, active?.id ?? null);
}

/** Whom a delivery is about, as they stand now, or why it must not go after all. */
export async function readSubject(
  context: Context,
  delivery: DeliveryRow,
): Promise<DeliverySubject | Skip> {
  const agent = await findActiveAgent(context, delivery.agentId);
  if (!agent) return skip('Your account could not send at the time.');
  const origin = await findOrigin(context, delivery);
  if (!origin) return skip('They were no longer your lead.');
  return (await isRepresented(context, origin))
    ? skip(NOW_REPRESENTED)
    : { ...origin, delivery, agent };
}
