import { idsOf } from '../../db/any-of';
import type { Context } from '../../services';
import { dismissHosts } from '../events/set-host';
import { changeLeadAgent } from '../listings/change-lead-agent';
import { dropCoAgent } from '../parties/listing-parties';
import type { Departure } from '../teams/domain-events';

/** The team's listings and coming events stay with the team, and nothing is cancelled. */
export async function passToLead(
  context: Context,
  { teamId, userId, leadId }: Departure,
): Promise<void> {
  // Locked, so that nobody makes them a host meanwhile.
  const listings = await context.db
    .selectFrom('listings')
    .select(['id', 'agentId'])
    .where('teamId', '=', teamId)
    .forNoKeyUpdate()
    .execute();
  const led = listings.filter(({ agentId }) => agentId === userId);
  await changeLeadAgent(context, idsOf(led), leadId);
  await dropCoAgent(context, idsOf(listings), userId);
  await dismissHosts(context, [userId], { listingIds: idsOf(listings), heirId: leadId });
}
