import { DAY, later } from '@open-house/contract/core/time';
import type { OwnAlert } from '@open-house/contract/safety/alert';
import type { HostedEvent, SafetyPlan } from '@open-house/contract/safety/plan';
import { sql } from 'kysely';
import type { Context } from '../../services';
import { listingBriefOf } from '../listings/brief';
import { readContacts } from './emergency-contacts';
import { openTimers, TIMER_LIFETIME } from './watch';

/** How far ahead a phone knows the agent's events, should it have no signal from now on. */
const LOOK_AHEAD = 14 * DAY;
const MOST_EVENTS = 200;

function readHostedEvents({ db, now }: Context, agentId: string): Promise<HostedEvent[]> {
  return db
    .selectFrom('events')
    .leftJoin(openTimers(now), (join) =>
      join.onRef('timers.eventId', '=', 'events.id').on('timers.agentId', '=', agentId),
    )
    .select(['id', 'start', 'end', 'dueAt as timerDueAt'])
    .select(listingBriefOf('events.listingId').as('home'))
    .where('hostId', '=', agentId)
    .where('cancelledAt', 'is', null)
    .where('end', '>', later(now, -TIMER_LIFETIME))
    .where('start', '<', later(now, LOOK_AHEAD))
    .orderBy('start')
    .limit(MOST_EVENTS)
    .execute();
}

/** The newest real alert that is open, and the newest test. */
function readOwnAlerts({ db, now }: Context, agentId: string): Promise<OwnAlert[]> {
  const isTest = sql`kind = 'test'`;
  const recipients = sql<OwnAlert['recipients']>`to_json(array(
    select json_build_object('name', name, 'phone', phone, 'push', case push_status
      when 'pending' then 'sending' when 'accepted' then 'sent' when 'failed' then 'failed'
      else 'none' end)
    from alert_recipients left join notifications on notifications.id = notification_id
    where alert_id = alerts.id order by slot
  ))`;
  return db
    .selectFrom('alerts')
    .leftJoin('events', 'events.id', 'alerts.eventId')
    .distinctOn(isTest)
    .select(['alerts.id', 'kind', 'token', 'firedAt'])
    .select([listingBriefOf('events.listingId').as('home'), recipients.as('recipients')])
    .where('agentId', '=', agentId)
    .where('clearedAt', 'is', null)
    .where('expiresAt', '>', now)
    .orderBy(isTest)
    .orderBy('arrivalOrder', 'desc')
    .execute();
}

export async function readPlan(context: Context, agentId: string): Promise<SafetyPlan> {
  const { db, clock } = context;
  // Not the request's time, which is before its write: the phone orders replies by this.
  const asOf = clock.now();
  const [contacts, events, alerts, timer] = await Promise.all([
    readContacts(context, agentId),
    readHostedEvents(context, agentId),
    readOwnAlerts(context, agentId),
    db.selectFrom('safetyTimers').select('since').where('agentId', '=', agentId).executeTakeFirst(),
  ]);
  return {
    asOf,
    contacts,
    events,
    isTimerOn: timer !== undefined,
    alert: alerts.find(({ kind }) => kind !== 'test') ?? null,
    test: alerts.find(({ kind }) => kind === 'test') ?? null,
  };
}
