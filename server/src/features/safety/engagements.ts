// Where an agent is expected to be. The panic button and the timer follow from this alone.
import { DAY, later, type Instant } from '@open-house/contract/core/time';
import { sql, type RawBuilder } from 'kysely';
import type { SqlId } from '../../db/sql-id';
import type { Context } from '../../services';

/** An event that ended longer ago than this no longer counts. */
export const ENGAGEMENT_LIFETIME = DAY;

/** An agent's time at one event, or at one stop of a tour. */
export interface Attendance {
  /** Attendances that share it are one engagement. */
  engagementId: string;
  /** For a stop that has no event, the stop's own id. */
  eventId: string;
  listingId: string | null;
  start: Instant;
  end: Instant;
  isCutShort: boolean;
  isVisiting: boolean;
}

/** The timer asks once, after its end. Its event is the last one that it holds. */
export type Engagement = Omit<Attendance, 'isCutShort' | 'isVisiting'>;

/** An event that is cancelled or taken away after its start ends then: its host is still there. */
export function attendancesOf(agentId: SqlId, now: Instant): RawBuilder<Attendance> {
  const since = later(now, -ENGAGEMENT_LIFETIME);
  return sql`(
    with stops as (
      select coalesce(request.event_id, stop.id) as id, request.event_id, tour_id, stop.listing_id,
        coalesce(begun_at, stop.start) as due_at, stop."end" as leaves_at, late_minutes
      from tours join tour_stops stop on tour_id = tours.id
      left join showing_requests request on request.id = request_id
      where tours.agent_id = ${agentId} and until > ${since} and sent_at is not null
        and stop.start is not null
    )
    select coalesce(tour_id, id) as engagement_id, id as event_id, attended.listing_id,
      case when late_minutes is null then start else due_at end as start,
      least("end", cut_at) as "end", cut_at is not null as is_cut_short, is_visiting
    from (
      select id, listing_id, start, "end", cancelled_at as cut_at, false as is_visiting
      from events where (host_id = ${agentId} or former_host_id = ${agentId}) and host_attends
      union all
      select id, listing_id, start, "end", least(cancelled_at, relieved_at), false
      from relieved_hosts join events on events.id = event_id
      where relieved_hosts.agent_id = ${agentId}
      union all
      select events.id, events.listing_id, start,
        "end" + coalesce(late_minutes, 0) * interval '1 minute', cancelled_at, true
      from showing_requests join events on events.id = event_id
      where showing_requests.agent_id = ${agentId}
        and not (host_attends and host_id is not distinct from showing_requests.agent_id)
      union all
      select id, listing_id, due_at, leaves_at, null, true from stops where event_id is null
    ) attended left join stops using (id)
    where "end" > ${since} and (cut_at is null or cut_at >= start)
  )`;
}

export function engagementsOf(agentId: SqlId, now: Instant): RawBuilder<Engagement> {
  return sql`(
    select distinct on (engagement_id) engagement_id, event_id, listing_id, "end",
      min(start) over (partition by engagement_id) as start
    from ${attendancesOf(agentId, now)} attendances
    order by engagement_id, "end" desc
  )`;
}

/** A host who gives an event away is done with it. Nobody else can say that for them. */
export async function relieveHost(
  { db, now, caller }: Context,
  { eventId, hostId }: { eventId: string; hostId: string },
): Promise<void> {
  await sql`
    insert into relieved_hosts (agent_id, event_id, relieved_at)
    select host_id, id, ${now} from events
    where id = ${eventId} and start <= ${now} and host_attends
      and host_id is not null and host_id is distinct from ${caller?.id ?? null}
    on conflict do nothing
  `.execute(db);
  await db
    .deleteFrom('relievedHosts')
    .where((eb) => eb.and({ eventId, agentId: hostId }))
    .execute();
}
