import type { Notification } from '@open-house/contract/notifications/notification';
import { sql } from 'kysely';
import { announce, distinctUsers, type Audience } from '../../live/announce';
import type { Context } from '../../services';

export type Notice = Pick<Notification, 'type' | 'title' | 'body' | 'route' | 'data'>;

/** Tells each person once. Call it in the transaction of the write that it is about. */
export async function notify(context: Context, audience: Audience, notice: Notice): Promise<void> {
  const { type, title, body, route, data } = notice;
  await sql`
    insert into notifications (user_id, type, title, body, route, data, created_at)
    select id, ${type}, ${title}, ${body}, ${route}, ${data}, ${context.now}
    from users where id = any(${distinctUsers(audience)})
  `.execute(context.db);
  await announce(context, 'notifications', audience);
}
