import type { Named } from '../../access/users';
import { emit } from '../../domain-events';
import type { Context } from '../../services';
import { agentRetired } from './domain-events';

/** Winds up what others rely on an agent for, before their account or their role goes. */
export async function retireAgent(context: Context, agent: Named): Promise<void> {
  await context.db
    .updateTable('agentProfiles')
    .set({ status: 'pending', rejectionReason: null })
    .where('userId', '=', agent.id)
    .execute();
  await emit(context, agentRetired, { agent });
}
