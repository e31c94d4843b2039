import { announce } from '../../live/announce';
import { atomically, type Context } from '../../services';
import { announceToAdmins } from '../admin/admins';
import { findAgentProfile } from '../agents/profiles';
import { retireAgent } from '../agents/retire-agent';
import { findBuyerProfile } from '../buyers/profiles';
import { unfileVisitors } from '../contacts/file-visitors';
import { notify } from '../notifications/notify';
import { withdrawRequestsOf } from '../showings/withdraw-for-buyer';
import { untieVisits } from '../visits/owners';
import type { Named } from './users';

/** Only of named visits: a hint about an anonymous one would tie it to this deletion. */
async function announceLostName(context: Context, buyerId: string): Promise<void> {
  const watchers = await context.db
    .selectFrom('visits')
    .innerJoin('events', 'events.id', 'visits.eventId')
    .innerJoin('listings', 'listings.id', 'visits.listingId')
    .select(['hostId', 'agentId', 'sellerId'])
    .where('visits.buyerId', '=', buyerId)
    .execute();
  const audience = watchers.flatMap((sellingSide) => Object.values(sellingSide));
  for (const topic of ['visits', 'reports', 'contacts'] as const)
    await announce(context, topic, audience);
}

async function leaveAsBuyer(context: Context, buyerId: string): Promise<void> {
  await announceLostName(context, buyerId);
  await unfileVisitors(context, await untieVisits(context, buyerId));
  await withdrawRequestsOf(context, buyerId);

  const agentId = (await findBuyerProfile(context, buyerId))?.agentId;
  await notify(context, [agentId], {
    type: 'agent_link_changed',
    title: 'A client deleted their account',
    body: 'They no longer show among your clients.',
    route: '/agent/clients',
    data: {},
  });
  await announce(context, 'clients', [agentId]);
}

async function leaveAsSeller(context: Context, sellerId: string): Promise<void> {
  const listings = await context.db
    .selectFrom('listings')
    .select('agentId')
    .where('sellerId', '=', sellerId)
    .execute();
  const agentIds = listings.map(({ agentId }) => agentId);
  for (const topic of ['listings', 'requests'] as const) await announce(context, topic, agentIds);
}

async function leaveAsAgent(context: Context, agent: Named): Promise<void> {
  const profile = await findAgentProfile(context, agent.id);
  if (!profile) return;
  await retireAgent(context, agent);
  // The next pruning takes their portrait, unless a listing shows it too.
  await context.db
    .updateTable('photos')
    .set({ reviewAt: context.now })
    .where('id', '=', profile.photoId)
    .execute();
}

/**
 * Every part runs for every account, since its role may have changed. The schema's `on delete`
 * rules remove or unlink all the rest.
 */
export function deleteAccount(request: Context, userId: string): Promise<void> {
  return atomically(request, async (context) => {
    const { db } = context;
    // The full lock holds off new rows that refer to the account, such as a check-in under way.
    const user = await db
      .selectFrom('users')
      .select(['id', 'displayName'])
      .where('id', '=', userId)
      .forUpdate()
      .executeTakeFirst();
    if (!user) return;
    await leaveAsBuyer(context, userId);
    await leaveAsSeller(context, userId);
    await leaveAsAgent(context, user);
    await db.deleteFrom('users').where('id', '=', userId).execute();
    await announce(context, 'accounts', [userId]);
    await announceToAdmins(context);
  });
}
