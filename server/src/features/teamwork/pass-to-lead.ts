import { anyOf, idsOf } from '../../db/any-of';
import type { Context } from '../../services';
import { dismissHosts } from '../events/set-host';
import { cancelInvitations } from '../invitations/invitations';
import { changeLeadAgent, tellOfNewLead } from '../listings/change-lead-agent';
import { dropCoAgent } from '../parties/listing-parties';
import type { Departure } from '../teams/domain-events';

/** Whoever made these codes could come back in by one. */
async function cancelInvitationsTo(context: Context, listingIds: string[]): Promise<void> {
  const open = await context.db
    .selectFrom('invitations')
    .select(['id', 'subjectId'])
    .where('subjectId', '=', anyOf(listingIds))
    .execute();
  for (const invitation of open) await cancelInvitations(context, invitation);
}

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
  await cancelInvitationsTo(context, idsOf(led));
  await dropCoAgent(context, idsOf(listings), userId);
  await tellOfNewLead(context, idsOf(led));
  await dismissHosts(context, [userId], { listingIds: idsOf(listings), heirId: leadId });
}
