import {
  MOST_UNREAD_COUNTED,
  notificationsApi,
} from '@open-house/contract/notifications/endpoints';
import { anyone, signedIn, type SignedIn } from '../../access/roles';
import { readPage } from '../../db/paging';
import { defineFeature } from '../../http/feature';
import { announce } from '../../live/announce';
import { atomically, type Context } from '../../services';
import { recipient } from './access';
import { pruneNotifications } from './prune';
import { pushDelivery } from './push';
import { pushReceipts } from './push-receipts';
import { registerPushToken } from './push-tokens';
import { releaseHeldNotices } from './release-held';
import { urgentPushDelivery } from './urgent-push';
import { vapidKeysOf } from './web-push';

function markRead(request: Context & SignedIn, onlyId?: string): Promise<void> {
  return atomically(request, async (context) => {
    const { db, now, caller } = context;
    const unread = db
      .updateTable('notifications')
      .set({ readAt: now })
      .where('userId', '=', caller.id)
      .where('readAt', 'is', null);
    await (onlyId ? unread.where('id', '=', onlyId) : unread).execute();
    await announce(context, 'notifications', [caller.id]);
  });
}

export const notifications = defineFeature(notificationsApi, {
  access: { anyone, signedIn, recipient },
  handlers: {
    channels: ({ pushSender, messageSender }) => ({
      channels: [...(pushSender ? (['push'] as const) : []), ...(messageSender?.channels ?? [])],
    }),

    list: ({ db, caller, input: { cursor } }) =>
      readPage(db.selectFrom('notifications').selectAll().where('userId', '=', caller.id), {
        by: 'createdAt',
        id: 'id',
        direction: 'desc',
        cursor,
      }),

    async unread({ db, caller }) {
      const unread = await db
        .selectFrom('notifications')
        .select('userId')
        .where('userId', '=', caller.id)
        .where('readAt', 'is', null)
        .limit(MOST_UNREAD_COUNTED)
        .execute();
      return { count: unread.length };
    },

    markRead: (context) => markRead(context, context.params.notificationId),
    markAllRead: (context) => markRead(context),

    async preferences({ db, caller }) {
      const silenced = await db
        .selectFrom('silencedKinds')
        .select('kind')
        .where('userId', '=', caller.id)
        .execute();
      return { silenced: silenced.map(({ kind }) => kind) };
    },

    async setPreference({ db, caller, input: { kind, push } }) {
      const change = push
        ? db.deleteFrom('silencedKinds').where('userId', '=', caller.id).where('kind', '=', kind)
        : db
            .insertInto('silencedKinds')
            .values({ userId: caller.id, kind })
            .onConflict((conflict) => conflict.doNothing());
      await change.execute();
    },

    registerPushToken: (context) => registerPushToken(context, context.input.token),
    webPushKey: (context) => ({ publicKey: vapidKeysOf(context).publicKey }),
    registerWebPush: (context) =>
      registerPushToken(context, context.input.endpoint, context.input.keys),
  },
  jobs: [pushDelivery, urgentPushDelivery, pushReceipts, releaseHeldNotices, pruneNotifications],
});
