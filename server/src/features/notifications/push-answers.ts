import { sql } from 'kysely';
import type { Context } from '../../services';
import type { PushAnswer } from './push-sender';

/** One notification, sent to one device. */
interface SentPush {
  notificationId: string;
  sessionId: string;
  registrationId: string;
}

export type Ticket = SentPush & { receiptId: string };
export type AnsweredPush = SentPush & PushAnswer;

export const isTicket = (push: AnsweredPush): push is AnsweredPush & Ticket =>
  push.receiptId !== undefined;

/** Stores what the push service said, at once or in a receipt, and logs why any push failed. */
export async function recordAnswers({ db, log }: Context, pushes: AnsweredPush[]): Promise<void> {
  if (pushes.length === 0) return;
  // After a failure only a receipt mends the status, or bad credentials would make it flicker.
  await sql`
    with answers as (
      select * from jsonb_to_recordset(${JSON.stringify(pushes)}) as answer(
        "notificationId" uuid, "sessionId" uuid, "registrationId" uuid, outcome text, "receiptId" text
      )
    ), dropped as (
      delete from push_tokens where registration_id = any(
        array(select "registrationId" from answers where outcome = 'unregistered')
      )
    ), answered as (
      select "notificationId" as id, array_agg("sessionId") as tried,
        array_agg("sessionId") filter (where outcome = 'accepted') as reached,
        bool_or(outcome = 'accepted' and "receiptId" is null) as is_sure
      from answers group by 1
    )
    update notifications set (pushed_to, push_status) = (
      select sessions, case when sessions = '{}' or push_status = 'failed' and not is_sure
        then 'failed' else 'accepted' end
      from (select array(select unnest(pushed_to) except select unnest(tried)) || reached) kept (sessions)
    )
    from answered
    where notifications.id = answered.id and notifications.id = any(array(select id from answered))
  `.execute(db);

  const failed = pushes.filter(({ outcome }) => outcome === 'failed');
  const reasons = [...new Set(failed.map(({ reason }) => reason))];
  if (failed.length > 0) log.error({ count: failed.length, reasons }, 'pushes failed');
}
