import { object } from 'yup';
import { defineEndpoints } from '../core/endpoint';
import { choice, CHOOSE_ONE, REQUIRED, text, yesNo } from '../core/fields';
import { pageInput, reply } from '../core/reply';
import { valuesOf } from '../core/words';
import { NOTIFICATION_KINDS } from './kinds';
import { notification } from './notification';
import { webPushSubscription } from './web-push';

/** The count stops here, where the badge says "99+". */
export const MOST_UNREAD_COUNTED = 100;

const KINDS = valuesOf(NOTIFICATION_KINDS);

const CHANNELS = ['push', 'sms', 'email'] as const;
export type Channel = (typeof CHANNELS)[number];

export const notificationsApi = defineEndpoints({
  channels: {
    method: 'GET',
    path: '/channels',
    summary: 'The ways in which this server can reach people, one-time codes aside',
    access: 'anyone',
    output: object({ channels: reply.list(reply.oneOf(CHANNELS)) }),
  },
  list: {
    method: 'GET',
    path: '/notifications',
    summary: 'Your activity list, newest first',
    access: 'signedIn',
    input: pageInput,
    output: reply.page(notification),
    topics: ['notifications'],
  },
  unread: {
    method: 'GET',
    path: '/notifications/unread',
    summary: `How many you have not read, up to ${MOST_UNREAD_COUNTED}`,
    access: 'signedIn',
    output: object({ count: reply.number }),
    topics: ['notifications'],
  },
  markRead: {
    method: 'POST',
    path: '/notifications/:notificationId/read',
    summary: 'Mark one as read',
    access: 'recipient',
    topics: ['notifications'],
  },
  markAllRead: {
    method: 'POST',
    path: '/notifications/read',
    summary: 'Mark all as read',
    access: 'signedIn',
    topics: ['notifications'],
  },
  preferences: {
    method: 'GET',
    path: '/me/notification-preferences',
    summary: 'The kinds of push that you have silenced',
    access: 'signedIn',
    output: object({ silenced: reply.list(reply.oneOf(KINDS)) }),
    topics: ['notifications'],
  },
  setPreference: {
    method: 'PUT',
    path: '/me/notification-preferences',
    summary: 'Turn the push for one kind on or off. The activity list gets it regardless.',
    access: 'signedIn',
    input: object({ kind: choice(KINDS).required(CHOOSE_ONE), push: yesNo.required(CHOOSE_ONE) }),
    topics: ['notifications'],
  },
  registerPushToken: {
    method: 'PUT',
    path: '/me/push-token',
    summary: 'Send your pushes to this device, until this session ends',
    access: 'signedIn',
    isEssential: true,
    input: object({ token: text(400).required(REQUIRED) }),
  },
  webPushKey: {
    method: 'GET',
    path: '/web-push-key',
    summary: 'The key with which a browser subscribes to pushes from this server',
    access: 'anyone',
    isEssential: true,
    output: object({ publicKey: reply.text }),
  },
  registerWebPush: {
    method: 'PUT',
    path: '/me/web-push-subscription',
    summary: 'Send your pushes to this browser, until this session ends',
    access: 'signedIn',
    isEssential: true,
    input: webPushSubscription,
  },
});
