import { randomUUID } from 'node:crypto';
import { formatTime, later, MINUTE, type Instant } from '@open-house/contract/core/time';
import type { HomePlace } from '@open-house/contract/listings/place';
import {
  reachesAnyone,
  TIMER_ALERTS_AFTER,
  TIMER_REMINDS_AFTER,
} from '@open-house/contract/safety/plan';
import { sql, type RawBuilder } from 'kysely';
import { randomToken } from '../../access/codes';
import { announce } from '../../live/announce';
import { canSend } from '../../senders/send-message';
import { atomically, type Context } from '../../services';
import { notifyEach } from '../notifications/notify';
import { ENGAGEMENT_LIFETIME, engagementsOf } from './engagements';
import { placeOf } from './places';
import { raiseAlert } from './raise-alert';
import { readContacts } from './read-contacts';
import { lockWatch, openTimers, type OpenTimer } from './watch';

/** However late a reminder goes out, as after an outage, the agent has this long to answer it. */
const LEAST_NOTICE = 10 * MINUTE;

export async function setTimer(
  { db, now }: Context,
  agentId: string,
  isOn: boolean,
): Promise<void> {
  const change = isOn
    ? db
        .insertInto('safetyTimers')
        .values({ agentId, since: now })
        .onConflict((conflict) => conflict.doNothing())
    : db.deleteFrom('safetyTimers').where('agentId', '=', agentId);
  await change.execute();
}

/** Stops for good the timers of the engagements that had ended by then, and of the event named. */
export async function settleTimers(
  { db, now }: Context,
  agentId: string,
  { endedBy, eventId = null }: { endedBy: Instant; eventId?: string | null },
): Promise<void> {
  await sql`
    insert into timer_checks (agent_id, engagement_id, settled_at)
    select ${agentId}, engagement_id, ${now} from ${engagementsOf(agentId, now)} engagement
    where start <= ${now} and ("end" <= ${endedBy} or event_id = ${eventId})
    on conflict (agent_id, engagement_id) do update set settled_at = excluded.settled_at
  `.execute(db);
}

export async function remindOverdueAgents(context: Context): Promise<void> {
  const { db, now } = context;
  const overdueSince = later(now, -TIMER_REMINDS_AFTER);
  // A void reminder is older than the wait, so a newer one was just sent by another process.
  const { rows } = await sql<OpenTimer & { home: HomePlace }>`
    with overdue as (
      select * from ${openTimers(now)}
      where reminded_at is null and due_at <= ${later(overdueSince, TIMER_ALERTS_AFTER)}
    ), reminded as (
      insert into timer_checks (agent_id, engagement_id, reminded_at)
      select agent_id, engagement_id, ${now} from overdue
      on conflict (agent_id, engagement_id) do update set reminded_at = excluded.reminded_at
        where timer_checks.settled_at is null and timer_checks.reminded_at < ${overdueSince}
      returning agent_id, engagement_id
    )
    select distinct on (overdue.agent_id) overdue.*, ${placeOf(sql`overdue.event_id`)} as home
    from reminded join overdue using (agent_id, engagement_id)
    order by overdue.agent_id, due_at
  `.execute(db);
  const earliest = later(now, LEAST_NOTICE);
  const deadline = (dueAt: Instant): Instant => (dueAt > earliest ? dueAt : earliest);
  await notifyEach(
    context,
    rows.map(({ agentId, listingId, eventId, home, dueAt }) => ({
      userId: agentId,
      type: 'safety_reminder',
      title: 'Are you safe?',
      body: `Your event at ${home.address} has ended. Tap "I'm safe" before your timer runs out at ${formatTime(deadline(dueAt), home.timeZone)}.`,
      route: '/safety',
      data: listingId ? { listingId, eventId } : {},
    })),
  );
}

const hasRunOut = (now: Instant): RawBuilder<boolean> =>
  sql`(due_at <= ${now} and reminded_at <= ${later(now, -LEAST_NOTICE)})`;

/** One silence is one alert, however many engagements it follows. It names the last of them. */
async function runOut(context: Context, agentId: string): Promise<void> {
  const { db, now } = context;
  await lockWatch(context, agentId);
  const unanswered = await db
    .selectFrom(openTimers(now))
    .select(['eventId', 'listingId', hasRunOut(now).as('hasRunOut')])
    .where('agentId', '=', agentId)
    .where('end', '<=', now)
    .orderBy('end', 'desc')
    .orderBy('start', 'desc')
    .execute();
  const [last] = unanswered;
  if (!last || !unanswered.some((timer) => timer.hasRunOut)) return;

  const { eventId, listingId } = last;
  await settleTimers(context, agentId, { endedBy: now });
  await raiseAlert(context, {
    id: randomUUID(),
    token: randomToken(),
    kind: 'timer',
    agentId,
    eventId,
    firedAt: now,
    clearedAt: null,
  });
  const contacts = await readContacts(context, agentId);
  await notifyEach(context, [
    {
      userId: agentId,
      type: 'safety_reminder',
      title: 'Your safety timer ran out',
      body: reachesAnyone({ contacts, sendsTexts: canSend(context, 'sms') })
        ? "An alert is going to your contacts. Send an all-clear if you're safe."
        : 'None of your emergency contacts can get a push, so none was sent. Text them if you need help.',
      route: '/safety',
      data: listingId ? { listingId, eventId } : {},
    },
  ]);
  await announce(context, 'safety', [agentId]);
}

export async function alertForSilentAgents(context: Context): Promise<void> {
  const { db, now } = context;
  const silent = await db
    .selectFrom(openTimers(now))
    .select('agentId')
    .distinct()
    .where(hasRunOut(now))
    .execute();
  // Each commits alone, so that the first alert does not wait for the last.
  for (const { agentId } of silent) await atomically(context, (own) => runOut(own, agentId));
}

export async function pruneTimerChecks({ db, now }: Context): Promise<void> {
  await sql`
    delete from timer_checks
    where greatest(reminded_at, settled_at) < ${later(now, -ENGAGEMENT_LIFETIME)}
      and engagement_id not in (
        select engagement_id from ${engagementsOf(sql`timer_checks.agent_id`, now)} engagement
      )
  `.execute(db);
}
