import { refuse } from '@open-house/contract/core/errors';
import { DAY } from '@open-house/contract/core/time';
import { CONTACTS_FULL, TOO_MANY_NUMBERS } from '@open-house/contract/safety/endpoints';
import { MAX_EMERGENCY_CONTACTS, type EmergencyContact } from '@open-house/contract/safety/plan';
import { sql } from 'kysely';
import { isWithinLimit, type RateLimit } from '../../access/rate-limit';
import type { SignedIn } from '../../access/roles';
import { lockOwnAccount } from '../../access/users';
import { announce } from '../../live/announce';
import { atomically, type Context } from '../../services';
import { withdrawPushes } from '../notifications/urgent-push';
import { readContacts, type ReachableContact } from './read-contacts';
import { findOpenAlert } from './shared-alert';
import { alertContacts } from './tell-contacts';
import { lockWatch } from './watch';

// Adding a number tells whether it can get a push, so nobody may try many.
const NEW_NUMBERS: RateLimit = { name: 'emergency-contact', tries: 12, per: 7 * DAY };

const SLOTS = Array.from({ length: MAX_EMERGENCY_CONTACTS }, (_, index) => index + 1);

function slotFor(phone: string, contacts: ReachableContact[]): number {
  return (
    contacts.find((contact) => contact.phone === phone)?.slot ??
    SLOTS.find((slot) => contacts.every((contact) => contact.slot !== slot)) ??
    refuse(CONTACTS_FULL)
  );
}

async function alertNewContacts(context: Context, agentId: string): Promise<void> {
  const alert = await findOpenAlert(context, agentId);
  if (!alert) return;
  const told = await context.db
    .selectFrom('alertRecipients')
    .select('phone')
    .where('alertId', '=', alert.id)
    .execute();
  const contacts = await readContacts(context, agentId);
  const untold = contacts.filter((contact) => told.every(({ phone }) => phone !== contact.phone));
  await alertContacts(context, alert, untold);
}

export type NewContact = Pick<EmergencyContact, 'name' | 'phone'>;

/** Call it in a transaction. */
export async function storeContact(
  context: Context,
  agentId: string,
  { name, phone }: NewContact,
): Promise<void> {
  await lockWatch(context, agentId);
  await context.db
    .insertInto('emergencyContacts')
    .values({ agentId, name, phone, slot: slotFor(phone, await readContacts(context, agentId)) })
    .onConflict((conflict) => conflict.columns(['agentId', 'phone']).doUpdateSet({ name }))
    .execute();
  await alertNewContacts(context, agentId);
}

export async function addContact(request: Context & SignedIn, contact: NewContact): Promise<void> {
  if (!(await isWithinLimit(request, NEW_NUMBERS, request.caller.id))) refuse(TOO_MANY_NUMBERS);
  await atomically(request, async (context) => {
    const { id } = await lockOwnAccount(context);
    await storeContact(context, id, contact);
  });
}

/** They also lose the alerts that they were sent, and hear no more of them. */
export function removeContact(request: Context, agentId: string, contactId: string): Promise<void> {
  return atomically(request, async (context) => {
    await lockWatch(context, agentId);
    const { rows: lost } = await sql<{ userId: string | null; notificationId: string | null }>`
      with removed as (delete from emergency_contacts where id = ${contactId} returning phone)
      delete from alert_recipients using removed, alerts
      where alerts.id = alert_id and agent_id = ${agentId} and alert_recipients.phone = removed.phone
      returning user_id, notification_id
    `.execute(context.db);
    await withdrawPushes(
      context,
      lost.map(({ notificationId }) => notificationId),
    );
    await announce(
      context,
      'safety',
      lost.map(({ userId }) => userId),
    );
  });
}
