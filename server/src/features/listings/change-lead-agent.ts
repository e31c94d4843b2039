import { sql } from 'kysely';
import { anyOf } from '../../db/any-of';
import type { Context } from '../../services';
import { notifyEach } from '../notifications/notify';
import { announceParties } from '../parties/listing-parties';
import { partiesOf, whoMay } from '../parties/parties';
import { teamOfAgent } from '../teams/members';
import { AGENT_LOCKED_OUT, setHidden } from './set-hidden';

/**
 * The only way that listings change hands. Call it in a transaction. The former lead keeps no part,
 * but still hosts what they did. A listing stays its team's only if the new lead is in that team.
 */
export async function changeLeadAgent(
  context: Context,
  listingIds: string[],
  agentId: string,
): Promise<void> {
  const teamId = await teamOfAgent(context, agentId);
  await announceParties(context, listingIds, [agentId]);
  await context.db
    .updateTable('listings')
    .set({
      agentId,
      teamId: sql`case when team_id = ${teamId} then team_id end`,
      // An import knows an agent's listing by its number, so the one that they had keeps it.
      mlsNumber: sql`nullif(mls_number, (
        select own.mls_number from listings own
        where own.agent_id = ${agentId} and own.mls_number = listings.mls_number
      ))`,
      updatedAt: context.now,
    })
    .where('id', '=', anyOf(listingIds))
    .where('agentId', 'is distinct from', agentId)
    .execute();
  for (const reason of AGENT_LOCKED_OUT) await setHidden(context, listingIds, reason, false);
}

export const IS_LEAD_NOW = 'is the lead agent now';

/** For homes that changed hands together. Their new lead is not told of each. */
export async function tellOfNewLead(context: Context, listingIds: string[]): Promise<void> {
  const listings = await context.db
    .selectFrom('listings')
    .innerJoin('users as lead', 'lead.id', 'listings.agentId')
    .select(['listings.id', 'address', 'lead.id as leadId', 'displayName'])
    .select(partiesOf('listings.id').as('parties'))
    .where('listings.id', '=', anyOf(listingIds))
    .execute();
  const notices = listings.flatMap(({ id, address, leadId, displayName, ...listing }) =>
    whoMay(listing, 'follow')
      .filter((userId) => userId !== leadId)
      .map((userId) => ({
        userId,
        type: 'listing_people_changed' as const,
        title: `${displayName} ${IS_LEAD_NOW}`,
        body: address,
        route: `/listings/${id}/people`,
        data: { listingId: id },
        aboutUserId: leadId,
      })),
  );
  await notifyEach(context, notices);
}
