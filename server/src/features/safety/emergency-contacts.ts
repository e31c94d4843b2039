import { isRefusal, refuse, TOO_MANY_TRIES } from '@open-house/contract/core/errors';
import { DAY } from '@open-house/contract/core/time';
import { CONTACTS_FULL, TOO_MANY_NUMBERS } from '@open-house/contract/safety/endpoints';
import { MAX_EMERGENCY_CONTACTS, type EmergencyContact } from '@open-house/contract/safety/plan';
import { sql } from 'kysely';
import { rateLimit, type RateLimit } from '../../access/rate-limit';
import { lockUser } from '../../access/users';
import { atomically, type Context } from '../../services';

// Adding a number tells whether it can get a push, so nobody may try many.
const NEW_NUMBERS: RateLimit = { name: 'emergency-contact', tries: 12, per: 7 * DAY };

const SLOTS = Array.from({ length: MAX_EMERGENCY_CONTACTS }, (_, index) => index + 1);

export interface ReachableContact extends EmergencyContact {
  slot: number;
  /** The account that has proved this number. The agent never learns of it. */
  userId: string | null;
}

export function readContacts(
  { db, pushSender }: Context,
  agentId: string,
): Promise<ReachableContact[]> {
  const hasDevice = sql`exists (select from push_tokens where user_id = users.id)`;
  return db
    .selectFrom('emergencyContacts as contact')
    .leftJoin('users', (join) =>
      // A push to the agent's own phone would make a sound.
      join.onRef('users.phone', '=', 'contact.phone').on('users.id', '<>', agentId),
    )
    .select(['contact.id', 'slot', 'name', 'contact.phone', 'users.id as userId'])
    .select(sql<boolean>`${pushSender !== undefined} and ${hasDevice}`.as('getsPush'))
    .where('contact.agentId', '=', agentId)
    .orderBy('slot')
    .execute();
}

function slotFor(phone: string, contacts: ReachableContact[]): number {
  return (
    contacts.find((contact) => contact.phone === phone)?.slot ??
    SLOTS.find((slot) => contacts.every((contact) => contact.slot !== slot)) ??
    refuse(CONTACTS_FULL)
  );
}

export async function addContact(
  request: Context,
  agentId: string,
  { name, phone }: Pick<EmergencyContact, 'name' | 'phone'>,
): Promise<void> {
  await rateLimit(request, NEW_NUMBERS, agentId).catch((error: unknown) => {
    if (isRefusal(error, TOO_MANY_TRIES)) refuse(TOO_MANY_NUMBERS);
    throw error;
  });
  await atomically(request, async (context) => {
    const { db } = context;
    await lockUser(context, agentId);
    await db
      .insertInto('emergencyContacts')
      .values({ agentId, name, phone, slot: slotFor(phone, await readContacts(context, agentId)) })
      .onConflict((conflict) => conflict.columns(['agentId', 'phone']).doUpdateSet({ name }))
      .execute();
  });
}
