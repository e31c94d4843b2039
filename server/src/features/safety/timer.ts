import { randomUUID } from 'node:crypto';
import { formatTime, later, MINUTE, type Instant } from '@open-house/contract/core/time';
import { TIMER_ALERTS_AFTER, TIMER_REMINDS_AFTER } from '@open-house/contract/safety/plan';
import { sql } from 'kysely';
import { randomToken } from '../../access/codes';
import { announce } from '../../live/announce';
import { atomically, type Context } from '../../services';
import { notifyEach } from '../notifications/notify';
import { raiseAlert } from './raise-alert';
import { openTimers, type OpenTimer } from './watch';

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

export async function remindOverdueAgents(context: Context): Promise<void> {
  const { db, now } = context;
  const { rows } = await sql<OpenTimer & { address: string; timeZone: string }>`
    with overdue as (
      select * from ${openTimers(now)}
      where reminded_at is null and event_end <= ${later(now, -TIMER_REMINDS_AFTER)}
        and due_at <= ${later(now, TIMER_ALERTS_AFTER - TIMER_REMINDS_AFTER)}
    ), reminded as (
      insert into timer_checks (agent_id, event_id, event_end, reminded_at)
      select agent_id, event_id, event_end, ${now} from overdue
      on conflict do nothing
      returning event_id
    )
    select overdue.*, address, time_zone
    from reminded join overdue using (event_id) join listings on listings.id = listing_id
  `.execute(db);
  const earliest = later(now, LEAST_NOTICE);
  const deadline = (dueAt: Instant): Instant => (dueAt > earliest ? dueAt : earliest);
  await notifyEach(
    context,
    rows.map(({ agentId, listingId, eventId, address, timeZone, dueAt }) => ({
      userId: agentId,
      type: 'safety_reminder',
      title: 'Are you safe?',
      body: `Your event at ${address} has ended. Tap "I'm safe" before your timer runs out at ${formatTime(deadline(dueAt), timeZone)}.`,
      route: '/safety',
      data: { listingId, eventId },
    })),
  );
}

async function runOut(context: Context, timer: OpenTimer): Promise<void> {
  const { agentId, eventId, eventEnd, listingId } = timer;
  const claimed = await context.db
    .updateTable('timerChecks')
    .set({ settledAt: context.now })
    .where((eb) => eb.and({ agentId, eventId, eventEnd }))
    .where('settledAt', 'is', null)
    .returning('eventId')
    .executeTakeFirst();
  if (!claimed) return;

  const contacts = await raiseAlert(context, {
    id: randomUUID(),
    token: randomToken(),
    kind: 'timer',
    agentId,
    eventId,
    firedAt: context.now,
    clearedAt: null,
  });
  await notifyEach(context, [
    {
      userId: agentId,
      type: 'safety_reminder',
      title: 'Your safety timer ran out',
      body: contacts.some(({ getsPush }) => getsPush)
        ? "An alert is going to your contacts who can get a push. Send an all-clear if you're safe."
        : 'None of your emergency contacts can get a push, so none was sent. Text them if you need help.',
      route: '/safety',
      data: { listingId, eventId },
    },
  ]);
  await announce(context, 'safety', [agentId]);
}

export async function alertForSilentAgents(context: Context): Promise<void> {
  const { db, now } = context;
  const silent = await db
    .selectFrom(openTimers(now))
    .selectAll()
    .where('eventEnd', '<=', later(now, -TIMER_ALERTS_AFTER))
    .where('dueAt', '<=', now)
    .where('remindedAt', '<=', later(now, -LEAST_NOTICE))
    .execute();
  // Each commits alone, so that the first alert does not wait for the last.
  for (const timer of silent) await atomically(context, (own) => runOut(own, timer));
}
