import { randomUUID } from 'node:crypto';
import type { Notification } from '@open-house/contract/notifications/notification';
import { sql } from 'kysely';
import { prepare } from '../../db/prepare';
import { distinctUsers, sendEnvelopes, type Audience, type Envelope } from '../../live/announce';
import type { Context } from '../../services';
import { abridge } from './abridge';
import { findOverLimit, holdNotices } from './notice-limit';
import { enqueuePushes, type PushOptions } from './push';
import { firstPushStatus } from './push-status';
import type { NotificationRow } from './tables';

export interface Notice extends Pick<Notification, 'type' | 'title' | 'body' | 'route' | 'data'> {
  /** Someone else whom it names. It goes when their account does. */
  aboutUserId?: string;
}

export type AddressedNotice = Notice & { userId: string };

export type StoredNotice = Notification & Pick<NotificationRow, 'userId' | 'pushStatus'>;

// The lock passes over an account that is being deleted, which would fail the whole insert.
const insertNotices = prepare(
  ({
    records,
    now,
    hasPushSender,
  }: {
    records: string;
    now: string;
    hasPushSender: boolean;
  }) => sql<Pick<NotificationRow, 'id' | 'pushStatus'>>`
    insert into notifications
      (id, user_id, about_user_id, type, title, body, route, data, created_at, push_status)
    select notice.id, users.id, "aboutUserId", type, title, body, route, data, ${now},
      case when "isHeld" then 'silenced' else ${firstPushStatus(now, hasPushSender)} end
    from jsonb_to_recordset(${records}) as notice(
      id uuid, "userId" uuid, "aboutUserId" uuid, "isHeld" boolean,
      type text, title text, body text, route text, data jsonb
    )
    cross join lateral (select id, is_suspended from users where id = notice."userId" for key share) users
    returning id, push_status
  `,
);

async function store(context: Context, notices: AddressedNotice[]): Promise<StoredNotice[]> {
  const { db, now, pushSender } = context;
  const records = notices.map((notice) => ({ id: randomUUID(), ...notice }));
  const overLimit = await findOverLimit(context, records);
  const rows = await insertNotices(db, {
    records: JSON.stringify(
      records.map((record) => ({ isHeld: overLimit.has(record.id), ...record })),
    ),
    now,
    hasPushSender: pushSender !== undefined,
  });
  await holdNotices(context, overLimit);
  const statusById = new Map(rows.map(({ id, pushStatus }) => [id, pushStatus]));
  return records.flatMap((record) => {
    const pushStatus = statusById.get(record.id);
    return pushStatus ? { pushStatus, createdAt: now, readAt: null, ...record } : [];
  });
}

function envelopeOf(stored: StoredNotice): Envelope {
  return {
    userIds: [stored.userId],
    message:
      stored.pushStatus === 'silenced'
        ? { type: 'changed', topic: 'notifications' }
        : { type: 'notification', notification: abridge(stored) },
  };
}

/** To their readers' open apps, and to their devices. */
export async function deliver(
  context: Context,
  stored: StoredNotice[],
  options: PushOptions = {},
): Promise<void> {
  await sendEnvelopes(context, stored.map(envelopeOf));
  await enqueuePushes(context, stored, options);
}

/** `notify` for many different notices at once, at the cost of one. */
export async function notifyEach(
  context: Context,
  notices: AddressedNotice[],
  options?: PushOptions,
): Promise<StoredNotice[]> {
  if (notices.length === 0) return [];
  const stored = await store(context, notices);
  await deliver(context, stored, options);
  return stored;
}

/** Tells each person once. Call it in the transaction of the write that it is about. */
export function notify(
  context: Context,
  audience: Audience,
  notice: Notice,
  options?: PushOptions,
): Promise<StoredNotice[]> {
  const notices = distinctUsers(audience).map((userId) => ({ userId, ...notice }));
  return notifyEach(context, notices, options);
}
