import type { Instant } from '@open-house/contract/core/time';
import { alertWords } from '@open-house/contract/safety/alert';
import { sql } from 'kysely';
import type { SignedIn } from '../../access/roles';
import { anyOf, idsOf } from '../../db/any-of';
import { announce } from '../../live/announce';
import { atomically, type Context } from '../../services';
import { notifyEach } from '../notifications/notify';
import { resumePushes } from '../notifications/push-pauses';
import { isOpenAlert, openTimers } from './watch';

interface Saying {
  saidAt: Instant;
  /** The alert that was on screen. It is cleared whatever the two clocks say. */
  alertId?: string | null;
  /** An event that the agent is leaving before its end. */
  eventId?: string | null;
}

async function answerTimers(
  { db, now, caller }: Context & SignedIn,
  { saidAt, eventId = null }: Saying,
): Promise<void> {
  // The update waits for a sweep that holds the row, so the alert that it raises is cleared next.
  await sql`
    insert into timer_checks (agent_id, event_id, event_end, settled_at)
    select agent_id, event_id, event_end, ${now} from ${openTimers(now)}
    where agent_id = ${caller.id} and event_start <= ${now}
      and (event_end <= ${saidAt} or event_id = ${eventId})
    on conflict (agent_id, event_id, event_end) do update set settled_at = excluded.settled_at
  `.execute(db);
}

/** Gives each account that was alerted, with the newest alert that it got. */
async function clearAlerts(
  context: Context & SignedIn,
  { saidAt, alertId = null, eventId = null }: Saying,
): Promise<{ userId: string; alertId: string }[]> {
  const { db, now, caller } = context;
  const { rows: cleared } = await sql<{ id: string }>`
    update alerts set cleared_at = ${now}
    where agent_id = ${caller.id} and ${isOpenAlert(now)} and (
      id = ${alertId} or fired_at <= ${saidAt}
      or kind = 'timer' and (
        event_id = ${eventId} or (select "end" from events where id = event_id) <= ${saidAt}
      )
    )
    returning id
  `.execute(db);
  await resumePushes(context, idsOf(cleared));
  const { rows } = await sql<{ userId: string; alertId: string }>`
    select distinct on (user_id) user_id, alert_id
    from alerts join alert_recipients on alert_id = alerts.id
    where alerts.id = ${anyOf(idsOf(cleared))} and user_id is not null order by user_id, fired_at desc
  `.execute(db);
  return rows;
}

/**
 * "I'm safe" speaks for the moment when it was said. If it waited for a signal, it still ends the
 * timer alert that its absence caused, and never a panic that came after it.
 */
export function saySafe(request: Context & SignedIn, saying: Saying): Promise<void> {
  return atomically(request, async (context) => {
    await answerTimers(context, saying);
    const alerted = await clearAlerts(context, saying);
    const { headline, advice } = alertWords({
      kind: 'panic',
      agentName: context.caller.displayName,
      clearedAt: context.now,
    });
    await notifyEach(
      context,
      alerted.map(({ userId, alertId }) => ({
        userId,
        type: 'panic_cleared',
        title: headline,
        body: advice,
        route: `/alerts/${alertId}`,
        data: {},
      })),
    );
    const audience = alerted.map(({ userId }) => userId);
    await announce(context, 'safety', audience);
  });
}
