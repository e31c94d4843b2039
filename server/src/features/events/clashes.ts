import type { Clash } from '@open-house/contract/events/clash';
import type { Span } from '@open-house/contract/events/span';
import { sql } from 'kysely';
import type { Context } from '../../services';
import type { ListingGrant } from '../listings/access';
import { overlapping } from './schedule';

const MOST_SHOWN = 5;

export async function findClashes(
  { db, caller, listing }: Context & ListingGrant,
  { exceptEventId = null, ...span }: Span & { exceptEventId?: string | null },
): Promise<Clash[]> {
  const isInTheWay = sql`${overlapping(span)} and cancelled_at is null
    and events.id is distinct from ${exceptEventId}`;
  const { rows } = await sql<Clash>`
    select kind, start, "end", address from (
      select 'hosting' as kind, start, "end", listing_id from events
      where host_id = ${caller.id} and ${isInTheWay}
      union all
      select 'client', start, "end", events.listing_id from buyer_profiles
      join showing_requests on buyer_id = user_id join events on events.id = event_id
      where agent_id = ${caller.id} and host_id is distinct from agent_id and ${isInTheWay}
      union all
      select 'blocked', start, "end", listing_id from blocked_times
      where listing_id = ${listing.id} and ${overlapping(span)}
    ) clashes join listings on listings.id = listing_id
    order by start limit ${MOST_SHOWN}
  `.execute(db);
  return rows;
}
