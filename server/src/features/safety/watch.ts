// The three things during which an agent is watched over: a live event, a timer and an alert.
import { later, type Instant } from '@open-house/contract/core/time';
import { EVENT_GRACE } from '@open-house/contract/events/event';
import { TIMER_ALERTS_AFTER } from '@open-house/contract/safety/plan';
import { sql, type AliasedRawBuilder, type RawBuilder } from 'kysely';
import { lockName } from '../../db/locks';
import type { SqlId } from '../../db/sql-id';
import type { Context } from '../../services';
import { engagementsOf, type Engagement } from './engagements';

export interface OpenTimer extends Engagement {
  agentId: string;
  dueAt: Instant;
  remindedAt: Instant | null;
}

const interval = (milliseconds: number): RawBuilder<unknown> =>
  sql`interval ${sql.lit(`${milliseconds} milliseconds`)}`;

/** One agent's alerts, all-clears and changes of contact take turns. Nothing else holds this lock. */
export function lockWatch(context: Context, agentId: string): Promise<void> {
  return lockName(context, `safety:${agentId}`);
}

/** The timers still to be answered. A reminder from before the engagement's present end is void. */
export function openTimers(now: Instant): AliasedRawBuilder<OpenTimer, 'timers'> {
  const runsFrom = sql`greatest(engagement."end", timer.since)`;
  return sql<OpenTimer>`(
    select timer.agent_id, engagement.*, ${runsFrom} + ${interval(TIMER_ALERTS_AFTER)} as due_at,
      case when checked.reminded_at >= ${runsFrom} then checked.reminded_at end as reminded_at
    from safety_timers timer
    cross join lateral ${engagementsOf(sql`timer.agent_id`, now)} engagement
    left join timer_checks checked
      on checked.agent_id = timer.agent_id and checked.engagement_id = engagement.engagement_id
    where checked.settled_at is null and engagement."end" + ${interval(EVENT_GRACE)} > timer.since
  )`.as('timers');
}

/** For a query on `alerts`: a real one that is neither cleared nor expired. */
export function isOpenAlert(now: Instant): RawBuilder<boolean> {
  return sql`(alerts.kind <> 'test' and alerts.cleared_at is null and alerts.expires_at > ${now})`;
}

export function isHosting(agentId: SqlId, now: Instant): RawBuilder<boolean> {
  return sql`exists (
    select from events where host_id = ${agentId} and host_attends and cancelled_at is null
      and start <= ${now} and "end" > ${later(now, -EVENT_GRACE)}
  )`;
}

export function isWatched(agentId: SqlId, now: Instant): RawBuilder<boolean> {
  return sql`(
    ${isHosting(agentId, now)}
    or exists (
      select from ${openTimers(now)} where timers.agent_id = ${agentId} and timers.start <= ${now}
    )
    or exists (select from alerts where alerts.agent_id = ${agentId} and ${isOpenAlert(now)})
  )`;
}
