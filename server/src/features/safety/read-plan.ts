import { DAY, later } from '@open-house/contract/core/time';
import type { OwnAlert } from '@open-house/contract/safety/alert';
import type { HostedEvent, SafetyPlan } from '@open-house/contract/safety/plan';
import { sql } from 'kysely';
import { canSend } from '../../senders/send-message';
import type { Context } from '../../services';
import { attendancesOf } from './engagements';
import { ALERT_ATTENDANCE, placeOf } from './places';
import { readPausedContacts } from './paused-contacts';
import { readContacts } from './read-contacts';
import { openTimers } from './watch';

/** How far ahead a phone knows the agent's events, should it have no signal from now on. */
const LOOK_AHEAD = 14 * DAY;
const MOST_EVENTS = 200;

function readAttendances({ db, now }: Context, agentId: string): Promise<HostedEvent[]> {
  return db
    .selectFrom(attendancesOf(agentId, now).as('attendance'))
    .leftJoin(openTimers(now), (join) =>
      join.onRef('timers.eventId', '=', 'attendance.eventId').on('timers.agentId', '=', agentId),
    )
    .select(['attendance.eventId as id', 'attendance.start', 'attendance.end'])
    .select(['isCutShort', 'isVisiting'])
    .select(['dueAt as timerDueAt', placeOf(sql.ref('attendance.eventId')).as('home')])
    .where('attendance.start', '<', later(now, LOOK_AHEAD))
    .orderBy('start')
    .limit(MOST_EVENTS)
    .execute();
}

/** The newest real alert that is open, and the newest test. */
function readOwnAlerts({ db, now }: Context, agentId: string): Promise<OwnAlert[]> {
  const isTest = sql`kind = 'test'`;
  const recipients = sql<OwnAlert['recipients']>`to_json(array(
    select json_build_object(
      'name', name,
      'phone', recipient.phone,
      'push', case push_status when 'pending' then 'sending' when 'accepted' then 'sent'
        when 'failed' then 'failed' else 'none' end,
      'text', case when texts.id is null then 'none' when outcome is null then 'sending'
        when outcome = 'accepted' then 'sent' when outcome = 'opted_out' then outcome
        else 'failed' end
    )
    from alert_recipients recipient
    left join notifications on notifications.id = notification_id
    left join alert_texts texts on texts.alert_id = recipient.alert_id
      and texts.phone = recipient.phone and not is_all_clear
    where recipient.alert_id = alerts.id order by slot
  ))`;
  return db
    .selectFrom('alerts')
    .distinctOn(isTest)
    .select(['alerts.id', 'kind', 'token', 'firedAt'])
    .select([placeOf(ALERT_ATTENDANCE).as('home'), recipients.as('recipients')])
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
  const [contacts, paused, events, alerts, timer] = await Promise.all([
    readContacts(context, agentId),
    readPausedContacts(context, agentId),
    readAttendances(context, agentId),
    readOwnAlerts(context, agentId),
    db.selectFrom('safetyTimers').select('since').where('agentId', '=', agentId).executeTakeFirst(),
  ]);
  return {
    asOf,
    contacts,
    // One who has been added again by hand is on.
    pausedContacts: paused.filter(({ phone }) => !contacts.some((kept) => kept.phone === phone)),
    sendsTexts: canSend(context, 'sms'),
    events,
    isTimerOn: timer !== undefined,
    alert: alerts.find(({ kind }) => kind !== 'test') ?? null,
    test: alerts.find(({ kind }) => kind === 'test') ?? null,
  };
}
