import type { Notification } from '@open-house/contract/notifications/notification';

function cut(text: string, mostCharacters: number): string {
  if (text.length <= mostCharacters) return text;
  const characters = [...text];
  return characters.length > mostCharacters
    ? `${characters.slice(0, mostCharacters - 1).join('')}…`
    : text;
}

/** What travels to a device: a push holds 4,096 bytes. The activity list has the whole text. */
export function abridge(notification: Notification): Notification {
  const { id, type, title, body, route, data, createdAt, readAt } = notification;
  return { id, type, title: cut(title, 120), body: cut(body, 500), route, data, createdAt, readAt };
}
