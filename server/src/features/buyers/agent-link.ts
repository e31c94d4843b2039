import type { Caller } from '../../access/sessions';
import { announce } from '../../live/announce';
import { atomically, type Context } from '../../services';
import { notify } from '../notifications/notify';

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

/** The buyer or their agent ends the link, and the other is told. Anyone else ends nothing. */
export function endAgentLink(request: Context, buyerId: string, endedBy: Caller): Promise<void> {
  return atomically(request, async (context) => {
    const agentId = await lockLink(context, buyerId);
    if (!agentId || ![buyerId, agentId].includes(endedBy.id)) return;
    await context.db
      .updateTable('buyerProfiles')
      .set({ agentId: null })
      .where('userId', '=', buyerId)
      .execute();
    const isByBuyer = endedBy.id === buyerId;
    await notify(context, [isByBuyer ? agentId : buyerId], {
      type: 'agent_link_changed',
      title: `${endedBy.displayName} is no longer your ${isByBuyer ? 'client' : 'agent'}`,
      body: isByBuyer
        ? 'They ended the link, so you no longer see their activity.'
        : 'They ended the link, and no longer see your activity.',
      route: isByBuyer ? '/agent/clients' : '/buyer-profile',
      data: {},
    });
    await announce(context, 'accounts', [buyerId]);
    await announce(context, 'clients', [agentId]);
  });
}
