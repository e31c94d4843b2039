import type { OutsideAgent } from '@open-house/contract/buyers/endpoints';
import type { Named } from '../../access/users';
import { emit } from '../../domain-events';
import { announce } from '../../live/announce';
import { atomically, type Context } from '../../services';
import { notify } from '../notifications/notify';
import { agentLinked, agentLinksEnded } from './domain-events';
import { updateBuyerProfile } from './profiles';

/** Changes to one buyer's link take turns from here on. Gives the agent who is linked now. */
async function lockLink({ db }: Context, buyerId: string): Promise<string | null> {
  const profile = await db
    .selectFrom('buyerProfiles')
    .select('agentId')
    .where('userId', '=', buyerId)
    .forNoKeyUpdate()
    .executeTakeFirst();
  return profile?.agentId ?? null;
}

async function unlink(context: Context, buyerId: string, agentId: string): Promise<void> {
  await updateBuyerProfile(context, buyerId, { agentId: null });
  await emit(context, agentLinksEnded, { agentId, buyerIds: [buyerId] });
  await announce(context, 'clients', [agentId]);
}

/** Sends no notice, since most such links are back within a minute. Gives the agent, if any. */
export async function pauseAgentLink(context: Context, buyerId: string): Promise<string | null> {
  const agentId = await lockLink(context, buyerId);
  if (agentId) await unlink(context, buyerId, agentId);
  return agentId;
}

/** The buyer or their agent ends the link, and the other is told. Anyone else ends nothing. */
export function endAgentLink(request: Context, buyerId: string, endedBy: Named): Promise<void> {
  return atomically(request, async (context) => {
    const agentId = await lockLink(context, buyerId);
    if (!agentId || ![buyerId, agentId].includes(endedBy.id)) return;
    await unlink(context, buyerId, agentId);
    const isByBuyer = endedBy.id === buyerId;
    await notify(context, [isByBuyer ? agentId : buyerId], {
      type: 'agent_link_changed',
      title: `${endedBy.displayName} is no longer your ${isByBuyer ? 'client' : 'agent'}`,
      body: isByBuyer
        ? 'The link has ended, so you no longer see their activity.'
        : 'They ended the link, and no longer see your activity.',
      route: isByBuyer ? '/agent/clients' : '/link-agent',
      data: {},
      aboutUserId: endedBy.id,
    });
  });
}

/** Takes the place of any agent on the app. Null clears only the outside agent. */
export async function nameOutsideAgent(
  context: Context,
  buyer: Named,
  agent: OutsideAgent | null,
): Promise<void> {
  if (agent) await endAgentLink(context, buyer.id, buyer);
  await updateBuyerProfile(context, buyer.id, {
    outsideAgentName: agent?.name ?? null,
    outsideAgentPhone: agent?.phone ?? null,
  });
}

/** Takes the place of any other agent. */
export async function linkAgent(context: Context, buyer: Named, agentId: string): Promise<void> {
  if ((await lockLink(context, buyer.id)) === agentId) return;
  await endAgentLink(context, buyer.id, buyer);
  await updateBuyerProfile(context, buyer.id, {
    agentId,
    outsideAgentName: null,
    outsideAgentPhone: null,
  });
  await context.db
    .insertInto('agentsEverLinked')
    .values({ buyerId: buyer.id, agentId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await emit(context, agentLinked, { agentId, buyer });
  await notify(context, [agentId], {
    type: 'agent_link_changed',
    title: `${buyer.displayName} is now your client`,
    body: 'They linked you with your agent code.',
    route: `/clients/${buyer.id}`,
    data: {},
    aboutUserId: buyer.id,
  });
  await announce(context, 'clients', [agentId]);
}

export async function releaseClients(context: Context, agent: Named): Promise<void> {
  const clients = await context.db
    .updateTable('buyerProfiles')
    .set({ agentId: null })
    .where('agentId', '=', agent.id)
    .returning('userId')
    .execute();
  const clientIds = clients.map(({ userId }) => userId);
  await emit(context, agentLinksEnded, { agentId: agent.id, buyerIds: clientIds });
  await notify(context, clientIds, {
    type: 'agent_link_changed',
    title: `${agent.displayName} is no longer an agent on Open House`,
    body: 'Your link has ended. Hosts see that you have no agent until you name one.',
    route: '/link-agent',
    data: {},
  });
  await announce(context, 'accounts', clientIds);
}

/** Names nobody, since the account is about to go. */
export async function tellAgentOfDeletion(context: Context, buyerId: string): Promise<void> {
  const agentId = await lockLink(context, buyerId);
  await notify(context, [agentId], {
    type: 'agent_link_changed',
    title: 'A client deleted their account',
    body: 'They no longer show among your clients.',
    route: '/agent/clients',
    data: {},
  });
  await announce(context, 'clients', [agentId]);
}
