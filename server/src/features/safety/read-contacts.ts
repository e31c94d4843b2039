import type { EmergencyContact } from '@open-house/contract/safety/plan';
import { sql } from 'kysely';
import type { Context } from '../../services';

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
