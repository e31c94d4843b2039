// An attendance's id is that of an event, or of a tour's stop, which may be at any address.
import type { HomePlace } from '@open-house/contract/listings/place';
import { sql, type Expression, type RawBuilder } from 'kysely';
import { listingBriefOf } from '../listings/brief';

/** For a query on `alerts`. */
export const ALERT_ATTENDANCE = sql<string | null>`coalesce(alerts.event_id, alerts.stop_id)`;

export function placeOf(attendanceId: Expression<unknown>): RawBuilder<HomePlace> {
  return sql`(
    select coalesce(${listingBriefOf('spot.listingId')}, place::json) from (
      select listing_id, null::jsonb as place from events where id = ${attendanceId}
      union all select listing_id, place from tour_stops where id = ${attendanceId}
    ) spot
  )`;
}

/** An alert's two columns, of which the id fills the one that it belongs in. */
export function alertColumnsFor(
  attendanceId: string | null,
): Record<'eventId' | 'stopId', RawBuilder<string | null>> {
  return {
    eventId: sql`(select id from events where id = ${attendanceId})`,
    stopId: sql`(select id from tour_stops where id = ${attendanceId} for key share skip locked)`,
  };
}
