import type { Clash } from '@open-house/contract/events/clash';
import type { Span } from '@open-house/contract/events/span';
import { sql, type RawBuilder } from 'kysely';
import type { Context } from '../../services';
import type { ListingGrant } from '../listings/access';
import { takesPart } from '../parties/parties';
import { overlapping } from './schedule';

const MOST_SHOWN = 5;

type Question = Span & { exceptEventId?: string | null; hostId?: string | null };

/** True of a row named `request` that this agent attends, or that a client of theirs made. */
export function isRequestOf(agentId: string): RawBuilder<boolean> {
  return sql`(
    request.agent_id = ${agentId} and request.buyer_id is null
    or request.buyer_id = any(array(select user_id from buyer_profiles where agent_id = ${agentId}))
  )`;
}

/** Of another host's day, the caller learns only what they could see anyway. */
export async function findClashes(
  { db, caller, listing }: Context & ListingGrant,
  { exceptEventId = null, ...span }: Question,
): Promise<Clash[]> {
  const hostId = span.hostId ?? caller.id;
  const isOwnDay = hostId === caller.id;
  const isInTheWay = sql`${overlapping(span)} and cancelled_at is null
    and events.id is distinct from ${exceptEventId}`;
  const { rows } = await sql<Clash>`
    select kind, start, "end", address from (
      select 'hosting' as kind, start, "end", listing_id from events
      where host_id = ${hostId} and host_attends and ${isInTheWay}
        and (${isOwnDay} or ${takesPart(caller.id, 'events.listingId')})
      union all
      select 'client', start, "end", events.listing_id from showing_requests request
      join events on events.id = event_id
      where ${isOwnDay} and ${isRequestOf(caller.id)} and ${isInTheWay}
        and (host_id is distinct from ${caller.id} or not host_attends)
      union all
      select 'blocked', start, "end", listing_id from blocked_times
      where listing_id = ${listing.id} and ${overlapping(span)}
    ) clashes join listings on listings.id = listing_id
    order by start limit ${MOST_SHOWN}
  `.execute(db);
  return rows;
}
