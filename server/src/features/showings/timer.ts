import { later, MINUTE, type Instant } from '@open-house/contract/core/time';
import { sql, type RawBuilder } from 'kysely';
import { drain } from '../../jobs/drain';
import type { Job } from '../../jobs/job';
import {
  ANSWERED,
  changeAll,
  NO_SUGGESTION,
  NOT_WITH_SELLERS,
  type Changes,
} from './change-request';
import type { ShowingChange } from './domain-events';

const BATCH_SIZE = 200;

/** Time for a visitor to say that they have left, before the sellers are told anyway. */
const WRAP_UP_AFTER = 15 * MINUTE;

const hasEnded = (now: Instant): RawBuilder<boolean> => sql`
  status = 'confirmed' and outcome is null and (
    select "end" + coalesce(late_minutes, 0) * interval '1 minute' from events where id = event_id
  ) <= ${later(now, -WRAP_UP_AFTER)}`;

/** A visitor who was to let themselves in has neither signed in nor opened the entry code. */
const IS_UNSEEN = sql`
  not is_under_way and num_nonnulls(agent_id, send_to) > 0
  and exists (
    select from showing_rules where listing_id = due.listing_id and encrypted_entry_code is not null
  )
  and not (select host_attends from events where id = event_id)
  and not exists (select from visits where visits.event_id = due.event_id)`;

function changesDueAt(now: Instant): [ShowingChange, RawBuilder<boolean>, Changes][] {
  return [
    [
      'expired',
      sql`expires_at <= ${now} and status = 'requested'`,
      { ...ANSWERED, status: 'declined', endedAs: 'expired' },
    ],
    ['move_declined', sql`expires_at <= ${now} and status = 'confirmed'`, ANSWERED],
    ['returned', sql`suggested_end <= ${now}`, NO_SUGGESTION],
    ['passed_to_agent', sql`sellers_until <= ${now}`, NOT_WITH_SELLERS],
    ['reminded', sql`remind_at <= ${now}`, { remindAt: null }],
    ['unseen', sql`${hasEnded(now)} and ${IS_UNSEEN}`, { outcome: 'unseen' }],
    ['over', sql`${hasEnded(now)} and not (${IS_UNSEEN})`, { outcome: 'over' }],
  ];
}

export const showingTimer: Job<unknown> = {
  name: 'showing-timer',
  schedule: '* * * * *',
  async run(job) {
    for (const [change, isDue, changes] of changesDueAt(job.now)) {
      const batch = sql<boolean>`id = any(array(
        select id from showing_requests due where ${isDue}
        limit ${BATCH_SIZE} for no key update skip locked
      ))`;
      await drain(job, (context) => changeAll(context, batch, changes, change));
    }
  },
};
