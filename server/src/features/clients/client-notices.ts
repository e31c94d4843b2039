import { sql, type Expression } from 'kysely';
import type { Context } from '../../services';
import { withdrawNotices } from '../notifications/withdraw';
import { isOnSellingSide } from '../parties/selling-side';

const HOME = sql`(notifications.data ->> 'listingId')::uuid`;

/** What a former client addressed to this agent, about a home that the agent sells, stays. */
export function withdrawNoticesOfClients(
  context: Context,
  { agentId, buyerIds }: { agentId: string; buyerIds: string[] },
): Promise<void> {
  return withdrawNotices(
    context,
    [agentId],
    sql`about_user_id = any(${buyerIds}) and ${HOME} is not null
      and (type = 'client_checked_in' or not ${isOnSellingSide(agentId, HOME)})`,
  );
}

/** For agents who join a selling side, having heard of their clients' visits to that home. */
export function withdrawNoticesOfVisits(
  context: Context,
  agentIds: string[],
  listingId: string | Expression<unknown>,
): Promise<void> {
  return withdrawNotices(
    context,
    agentIds,
    sql`type = 'client_checked_in' and ${HOME} = ${listingId}`,
  );
}
