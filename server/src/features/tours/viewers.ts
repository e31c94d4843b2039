// Who may know of a tour. Each condition is about a row named `tours`.
import { sql, type RawBuilder } from 'kysely';
import type { SqlId } from '../../db/sql-id';
import type { Context } from '../../services';
import { householdOf } from '../households/members';
import { maySeeActivity } from '../parties/selling-side';

const HOUSEHOLD = householdOf(sql.ref('tours.buyerId'));
const BUYERS_AGENT = sql`(select agent_id from buyer_profiles where user_id = tours.buyer_id)`;

/** About a row named `tourStops` too. A stop is a secret from its home's selling side. */
export function maySeeStop(viewerId: SqlId): RawBuilder<boolean> {
  return sql`((${viewerId} in (tours.agent_id, tours.buyer_id)) is true
    or ${maySeeActivity(viewerId, sql.ref('tourStops.listingId'))})`;
}

/**
 * A buyer's plan is worked out for each reader from the stops that they may see. Booked times cannot
 * be, and leaving one out would show a gap, so an agent's tour is seen whole or not at all.
 */
export function maySeeTour(viewerId: SqlId): RawBuilder<boolean> {
  const hasStop = (that: RawBuilder<unknown>): RawBuilder<boolean> =>
    sql`exists (select from tour_stops where tour_id = tours.id and ${that})`;
  const isInHousehold = sql`${viewerId} = any(${HOUSEHOLD})`;
  return sql`case
    when tours.agent_id = ${viewerId} then tours.buyer_id is null or ${BUYERS_AGENT} = ${viewerId}
    when tours.sent_at is null then false
    when tours.buyer_id = ${viewerId} then true
    when tours.cancelled_at is not null then false
    when tours.kind = 'showings'
      then ${isInHousehold} and not ${hasStop(sql`not ${maySeeStop(viewerId)}`)}
    else (${isInHousehold} or ${BUYERS_AGENT} = ${viewerId}) and ${hasStop(maySeeStop(viewerId))}
  end`;
}

/** `maySeeTour`, narrowed first to what an index can find. */
export function toursSeenBy(viewerId: string, buyerId?: string | null): RawBuilder<boolean> {
  const isNear = buyerId
    ? sql`tours.buyer_id = any(${householdOf(buyerId)})`
    : sql`tours.agent_id = ${viewerId} or tours.buyer_id = any(${householdOf(viewerId)})`;
  return sql`((${isNear}) and ${maySeeTour(viewerId)})`;
}

/** Given stops, only those who may see one of them. */
export async function readViewers(
  { db }: Context,
  tourId: string,
  stopIds?: string[],
): Promise<string[]> {
  const viewer = sql.ref('viewer');
  const seesAStop = stopIds
    ? sql`exists (select from tour_stops where id = any(${stopIds}) and ${maySeeStop(viewer)})`
    : sql`true`;
  const { rows } = await sql<{ viewer: string }>`
    select distinct viewer
    from tours, unnest(${HOUSEHOLD} || tours.agent_id || ${BUYERS_AGENT}) viewer
    where tours.id = ${tourId} and ${maySeeTour(viewer)} and ${seesAStop}
  `.execute(db);
  return rows.map((row) => row.viewer);
}
