import { announce } from '../../live/announce';
import type { Context } from '../../services';
import type { Named } from '../accounts/users';
import { isComing } from '../events/read-events';
import { withdrawListingsOf } from '../listings/status';
import { notify } from '../notifications/notify';

async function releaseClients(context: Context, agent: Named): Promise<void> {
  const clients = await context.db
    .updateTable('buyerProfiles')
    .set({ agentId: null })
    .where('agentId', '=', agent.id)
    .returning('userId')
    .execute();
  const clientIds = clients.map(({ userId }) => userId);
  await notify(context, clientIds, {
    type: 'agent_link_changed',
    title: `${agent.displayName} is no longer an agent on Open House`,
    body: 'Your link has ended. Hosts see that you have no agent until you name one.',
    route: '/link-agent',
    data: {},
  });
  await announce(context, 'accounts', clientIds);
}

/** What other agents handed over goes back to them, and goes ahead. */
async function handBackEvents(context: Context, agent: Named): Promise<void> {
  const events = await context.db
    .updateTable('events')
    .from('listings')
    .set((eb) => ({ hostId: eb.ref('listings.agentId') }))
    .whereRef('listings.id', '=', 'events.listingId')
    .where('events.hostId', '=', agent.id)
    .where('listings.agentId', '<>', agent.id)
    .where(isComing(context.now))
    .returning(['events.id', 'listings.agentId'])
    .execute();
  if (events.length === 0) return;
  await context.db
    .insertInto('formerHosts')
    .values(events.map(({ id }) => ({ eventId: id, hostId: agent.id })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const listingAgentIds = events.map(({ agentId }) => agentId);
  await notify(context, listingAgentIds, {
    type: 'event_handed_over',
    title: `${agent.displayName} can no longer host for you`,
    body: 'You are the host again of each event that you handed to them.',
    route: '/agent',
    data: {},
  });
  await announce(context, 'events', listingAgentIds);
}

/** Winds up what others rely on an agent for, before their account or their role goes. */
export async function retireAgent(context: Context, agent: Named): Promise<void> {
  await context.db
    .updateTable('agentProfiles')
    .set({ status: 'pending', rejectionReason: null })
    .where('userId', '=', agent.id)
    .execute();
  await withdrawListingsOf(context, agent.id);
  await handBackEvents(context, agent);
  await releaseClients(context, agent);
}
