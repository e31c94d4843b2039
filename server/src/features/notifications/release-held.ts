import { sql, type RawBuilder } from 'kysely';
import type { Job } from '../../jobs/job';
import { atomically, type Context } from '../../services';
import { NOTICES_BY_SENDER } from './notice-limit';
import { deliver, type StoredNotice } from './notify';
import { firstPushStatus } from './push-status';

/** A later notice on the same subject outdates an earlier one. */
function subjectOf(table: string): RawBuilder<string> {
  const notice = sql.table(table);
  return sql`case when ${notice}.about_user_id is null and not ${notice}.data ? 'eventId'
    then ${notice}.route else concat(${notice}.about_user_id, ${notice}.data) end`;
}

async function releaseDue(context: Context): Promise<void> {
  const { db, now, pushSender } = context;
  const { rows } = await sql<StoredNotice>`
    with due as (
      delete from held_notices where release_at <= ${now} returning *
    ), latest as (
      select distinct on (limit_key, subject) limit_key, position, notice.*, ${subjectOf('notice')} as subject
      from due join notifications notice on notice.id = notification_id
      order by limit_key, subject, position desc
    ), last_words as (
      select id, row_number() over (partition by limit_key order by position desc) as age from latest
      where read_at is null and not exists (
        select from notifications newer where newer.user_id = latest.user_id
          and newer.created_at > latest.created_at and ${subjectOf('newer')} = subject
      )
    )
    update notifications set push_status = ${firstPushStatus(now, pushSender !== undefined)}
    from last_words, users
    where notifications.id = last_words.id and users.id = notifications.user_id
      and age <= ${NOTICES_BY_SENDER.tries}
    returning notifications.*
  `.execute(db);
  await deliver(context, rows);
}

export const releaseHeldNotices: Job<unknown> = {
  name: 'release-held-notices',
  schedule: '* * * * *',
  run: (context) => atomically(context, releaseDue),
};
