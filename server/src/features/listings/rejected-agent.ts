import { idsOf } from '../../db/any-of';
import { emit, on } from '../../domain-events';
import type { Context } from '../../services';
import { suspensionChanged } from '../accounts/domain-events';
import { agentRejected, agentVerified } from '../agents/domain-events';
import { listingsUnattended } from './domain-events';
import { setHidden } from './set-hidden';

async function listingsLedBy({ db }: Context, agentId: string): Promise<string[]> {
  return idsOf(
    await db.selectFrom('listings').select('id').where('agentId', '=', agentId).execute(),
  );
}

/** A team or a co-agent hears first, so these are the homes that nobody took over. */
export const followVerification = [
  on(agentRejected, async (context, { agent }) => {
    const listingIds = await listingsLedBy(context, agent.id);
    await setHidden(context, listingIds, 'agent_rejected', true);
    await emit(context, listingsUnattended, { listingIds });
  }),
  on(agentVerified, async (context, { agent }) =>
    setHidden(context, await listingsLedBy(context, agent.id), 'agent_rejected', false),
  ),
];

/** Unlike a rejection it cancels nothing, so that lifting it puts everything back. */
export const followSuspension = on(suspensionChanged, async (context, { userId, isSuspended }) =>
  setHidden(context, await listingsLedBy(context, userId), 'agent_suspended', isSuspended),
);
