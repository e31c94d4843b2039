import { notificationsApi } from '@open-house/contract/notifications/endpoints';

/** What has come to a person's activity list, of one type, since this was last called. */
export async function takeNotices(person, type) {
  const { items } = await person.call(notificationsApi.list);
  await person.call(notificationsApi.markAllRead);
  return items.filter((notice) => notice.type === type && !notice.readAt);
}

/** Gives the person a device, whose token is their id unless another is named. */
export const registerDevice = (person, token = person.id) =>
  person.call(notificationsApi.registerPushToken, { token });

export const pushesTo = (server, token, type) =>
  server.pushSender.attempts.filter(
    ({ deviceToken, notification }) => deviceToken === token && notification.type === type,
  );
