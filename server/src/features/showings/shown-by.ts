import type { Instant } from '@open-house/contract/core/time';
import { sql } from 'kysely';
import type { Context } from '../../services';
import { isOnSellingSide } from '../parties/selling-side';
import { findRequests, type GuardedRequest } from './read-requests';

/**
 * One showing for each agent from outside who has shown this home, or is booked to. One on the app
 * has an `agentId`; `tellAgentsByLink` reaches the others.
 */
export async function showingAgents(
  context: Context,
  listingId: string,
  { since, until }: Record<'since' | 'until', Instant> = { since: '-infinity', until: 'infinity' },
): Promise<GuardedRequest[]> {
  const showings = await findRequests(
    context,
    sql`request.listing_id = ${listingId} and request.status = 'confirmed' and request.kind = 'showing'
      and events.start between ${since} and ${until} and outcome is distinct from 'no_show'
      and (send_to is not null or request.agent_id is not null
        and not ${isOnSellingSide(sql.ref('request.agentId'), listingId)})`,
  );
  return [
    ...new Map(showings.map((showing) => [showing.agentId ?? showing.sendTo, showing])).values(),
  ];
}
