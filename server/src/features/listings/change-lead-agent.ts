import { sql } from 'kysely';
import { anyOf } from '../../db/any-of';
import type { Context } from '../../services';
import { announceParties } from '../parties/listing-parties';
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
