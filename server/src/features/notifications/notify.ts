import { KIND_OF } from '@open-house/contract/notifications/kinds';
import type { Notification } from '@open-house/contract/notifications/notification';
import { sql } from 'kysely';
import { prepare } from '../../db/prepare';
import { distinctUsers, sendEnvelopes, type Audience, type Envelope } from '../../live/announce';
import type { Context } from '../../services';
import { abridge } from './abridge';
import { enqueuePushes, type PushOptions } from './push';
import type { NotificationRow } from './tables';

export interface Notice extends Pick<Notification, 'type' | 'title' | 'body' | 'route' | 'data'> {
  /** Someone else whom it names. It goes when their account does. */
  aboutUserId?: string;
}

export type AddressedNotice = Notice & { userId: string };

// The lock passes over an account that is being deleted, which would fail the whole insert.
const insertNotices = prepare(
  ({
    records,
    now,
    canPush,
  }: {
    records: string;
    now: string;
    canPush: boolean;
  }) => sql<NotificationRow>`
    insert into notifications
      (user_id, about_user_id, type, title, body, route, data, created_at, push_status)
    select users.id, "aboutUserId", type, title, body, route, data, ${now}, case
      when exists (select from silenced_kinds where user_id = users.id and kind = notice.kind)
        then 'silenced'
      when ${canPush} and exists (select from push_tokens where user_id = users.id)
        then 'pending'
      else 'no_device' end
    from jsonb_to_recordset(${records}) as notice(
      "userId" uuid, "aboutUserId" uuid, kind text,
      type text, title text, body text, route text, data jsonb
    )
    cross join lateral (select id from users where id = notice."userId" for key share) users
    returning *
  `,
);

function store(
  { db, now, pushSender }: Context,
  notices: AddressedNotice[],
): Promise<NotificationRow[]> {
  const records = notices.map((notice) => ({ ...notice, kind: KIND_OF[notice.type] }));
  return insertNotices(db, {
    records: JSON.stringify(records),
    now,
    canPush: pushSender !== undefined,
  });
}

function envelopeOf(stored: NotificationRow): Envelope {
  return {
    userIds: [stored.userId],
    message:
      stored.pushStatus === 'silenced'
        ? { type: 'changed', topic: 'notifications' }
        : { type: 'notification', notification: abridge(stored) },
  };
}

/** `notify` for many different notices at once, at the cost of one. */
export async function notifyEach(
  context: Context,
  notices: AddressedNotice[],
  options: PushOptions = {},
): Promise<NotificationRow[]> {
  if (notices.length === 0) return [];
  const stored = await store(context, notices);
  await sendEnvelopes(context, stored.map(envelopeOf));
  await enqueuePushes(context, stored, options);
  return stored;
}

/** Tells each person once. Call it in the transaction of the write that it is about. */
export function notify(
  context: Context,
  audience: Audience,
  notice: Notice,
  options?: PushOptions,
): Promise<NotificationRow[]> {
  const notices = distinctUsers(audience).map((userId) => ({ ...notice, userId }));
  return notifyEach(context, notices, options);
}
