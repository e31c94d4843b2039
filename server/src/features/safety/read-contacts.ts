import type { EmergencyContact } from '@open-house/contract/safety/plan';
import type { Context } from '../../services';
import { hasDevice } from '../notifications/push-tokens';

export interface ReachableContact extends EmergencyContact {
  slot: number;
  /** The account that has proved this number. The agent never learns of it. */
  userId: string | null;
}

export function readContacts(
  { db, pushSender }: Context,
  agentId: string,
): Promise<ReachableContact[]> {
  return db
    .selectFrom('emergencyContacts as contact')
    .leftJoin('users', (join) =>
      // A push to the agent's own phone would make a sound.
      join.onRef('users.phone', '=', 'contact.phone').on('users.id', '<>', agentId),
    )
    .select(['contact.id', 'slot', 'name', 'contact.phone', 'users.id as userId'])
    .select(hasDevice(pushSender !== undefined).as('getsPush'))
    .where('contact.agentId', '=', agentId)
    .orderBy('slot')
    .execute();
}
