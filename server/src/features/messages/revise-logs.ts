import { sql } from 'kysely';
import { anyOf } from '../../db/any-of';
import { announce } from '../../live/announce';
import type { Context } from '../../services';
import { withdrawNotices } from '../notifications/withdraw';
import { routeOf } from './conversation';
import { accountsOf } from './tell-readers';

/** For messages that are being hidden or erased: phones drop their copies, and notices that quote them go. */
export async function reviseLogs(context: Context, messageIds: string[]): Promise<void> {
  const { rows } = await sql<{ threadId: string; personId: string; visitId: string | null }>`
    update thread_readers set revision = revision + 1
    where (thread_id, person_id) in (
      select thread_id, person_id from thread_logs where message_id = ${anyOf(messageIds)}
    )
    returning thread_id, person_id, case when user_id is null then person_id end as visit_id
  `.execute(context.db);
  const accountIds: string[] = [];
  for (const reader of rows)
    accountIds.push(...(await accountsOf(context, reader, [reader.personId])));
  const routes = rows.map(({ threadId }) => routeOf(threadId));
  await withdrawNotices(context, accountIds, sql`route = ${anyOf(routes)}`);
  await announce(context, 'messages', accountIds);
}
