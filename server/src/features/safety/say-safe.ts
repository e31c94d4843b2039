import type { Instant } from '@open-house/contract/core/time';
import { sql } from 'kysely';
import type { SignedIn } from '../../access/roles';
import { idsOf } from '../../db/any-of';
import { atomically, type Context } from '../../services';
import { resumePushes } from '../notifications/push-pauses';
import { engagementsOf } from './engagements';
import { ALERT_ATTENDANCE } from './places';
import { sendAllClear } from './tell-contacts';
import { settleTimers } from './timer';
import { isOpenAlert, lockWatch } from './watch';

interface Saying {
  saidAt: Instant;
  /** The alert that was on screen. It is cleared whatever the two clocks say. */
  alertId?: string | null;
  /** An event that the agent is leaving before its end. */
  eventId?: string | null;
}

async function clearAlerts(
  { db, now, caller }: Context & SignedIn,
  { saidAt, alertId = null, eventId = null }: Saying,
): Promise<string[]> {
  const { rows: cleared } = await sql<{ id: string }>`
    update alerts set cleared_at = ${now}
    where agent_id = ${caller.id} and ${isOpenAlert(now)} and (
      id = ${alertId} or fired_at <= ${saidAt}
      or kind = 'timer' and ${ALERT_ATTENDANCE} in (
        select event_id from ${engagementsOf(caller.id, saidAt)} engagement
        where event_id = ${eventId} or "end" <= ${saidAt}
      )
    )
    returning id
  `.execute(db);
  return idsOf(cleared);
}

/**
 * "I'm safe" speaks for the moment when it was said. If it waited for a signal, it still ends the
 * timer alert that its absence caused, and never a panic that came after it.
 */
export function saySafe(request: Context & SignedIn, saying: Saying): Promise<void> {
  return atomically(request, async (context) => {
    const { caller } = context;
    await lockWatch(context, caller.id);
    await settleTimers(context, caller.id, { endedBy: saying.saidAt, eventId: saying.eventId });
    const cleared = await clearAlerts(context, saying);
    await resumePushes(context, cleared);
    await sendAllClear(context, caller, cleared);
  });
}
