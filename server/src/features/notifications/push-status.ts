import { KIND_OF } from '@open-house/contract/notifications/kinds';
import { sql, type RawBuilder } from 'kysely';
import { hasDevice } from './push-tokens';
import type { NotificationRow } from './tables';

const KIND = sql`(${sql.lit(JSON.stringify(KIND_OF))}::jsonb ->> type)`;

/** What becomes of a push of this `type` to the row named `users`. */
export function firstPushStatus(
  now: string,
  hasPushSender: boolean,
): RawBuilder<NotificationRow['pushStatus']> {
  return sql`case
    when (select true from silenced_kinds where user_id = users.id and kind = ${KIND})
      or users.is_suspended and ${KIND} is not null
      or type <> 'panic' and exists (select from push_pauses where user_id = users.id and until > ${now})
      then 'silenced'
    when ${hasDevice(hasPushSender)} then 'pending'
    else 'no_device' end`;
}
