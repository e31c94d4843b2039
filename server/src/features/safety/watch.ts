// The three things during which an agent is watched over: a live event, a timer and an alert.
import { DAY, later, type Instant } from '@open-house/contract/core/time';
import { EVENT_GRACE } from '@open-house/contract/events/event';
import { TIMER_ALERTS_AFTER } from '@open-house/contract/safety/plan';
import { sql, type AliasedRawBuilder, type Expression, type RawBuilder } from 'kysely';

/** An event that ended longer ago than this is no longer timed. */
export const TIMER_LIFETIME = DAY;

type AgentId = string | Expression<unknown>;

export interface OpenTimer {
  agentId: string;
  eventId: string;
  listingId: string;
  eventStart: Instant;
  eventEnd: Instant;
  dueAt: Instant;
  remindedAt: Instant | null;
}

const interval = (milliseconds: number): RawBuilder<unknown> =>
  sql`interval ${sql.lit(`${milliseconds} milliseconds`)}`;

/** The timers still to be answered. They follow from the events, so a move or hand-over carries. */
export function openTimers(now: Instant): AliasedRawBuilder<OpenTimer, 'timers'> {
  return sql<OpenTimer>`(
    select timer.agent_id, timed.id as event_id, timed.listing_id, checked.reminded_at,
      timed.start as event_start, timed."end" as event_end,
      greatest(timed."end", timer.since) + ${interval(TIMER_ALERTS_AFTER)} as due_at
    from safety_timers timer
    join events timed on timed.host_id = timer.agent_id
    left join timer_checks checked on checked.agent_id = timer.agent_id
      and checked.event_id = timed.id and checked.event_end = timed."end"
    where timed.cancelled_at is null and checked.settled_at is null
      and timed."end" > ${later(now, -TIMER_LIFETIME)}
      and timed."end" + ${interval(EVENT_GRACE)} > timer.since
  )`.as('timers');
}

/** For a query on `alerts`: a real one that is neither cleared nor expired. */
export function isOpenAlert(now: Instant): RawBuilder<boolean> {
  return sql`(alerts.kind <> 'test' and alerts.cleared_at is null and alerts.expires_at > ${now})`;
}

export function isHosting(agentId: AgentId, now: Instant): RawBuilder<boolean> {
  return sql`exists (
    select from events where host_id = ${agentId} and cancelled_at is null
      and start <= ${now} and "end" > ${later(now, -EVENT_GRACE)}
  )`;
}

export function isWatched(agentId: AgentId, now: Instant): RawBuilder<boolean> {
  return sql`(
    ${isHosting(agentId, now)}
    or exists (
      select from ${openTimers(now)} where timers.agent_id = ${agentId} and event_start <= ${now}
    )
    or exists (select from alerts where alerts.agent_id = ${agentId} and ${isOpenAlert(now)})
  )`;
}
