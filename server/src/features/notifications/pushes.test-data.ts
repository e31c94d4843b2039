import { notificationsApi } from '@open-house/contract/notifications/endpoints';

/** Gives the person a device, whose token is their id unless another is named. */
export const registerDevice = (person, token = person.id) =>
  person.call(notificationsApi.registerPushToken, { token });

export const pushesTo = (server, token, type) =>
  server.pushSender.attempts.filter(
    ({ deviceToken, notification }) => deviceToken === token && notification.type === type,
  );
