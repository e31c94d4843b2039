import { notificationsApi } from '@open-house/contract/notifications/endpoints';
import { router, usePathname } from 'expo-router';
import { useWrite } from '@/api/writes';
import type { PushTap } from '@/device/push';
import { ownRoute } from '@/shell/landing';

/** Gives a function that opens what a notification is about, and marks it as read. */
export function useOpenNotification(): (notification: PushTap) => void {
  const markRead = useWrite(notificationsApi.markRead);
  const openRoute = usePathname();
  return ({ id, route }) => {
    if (route !== openRoute) router.push(ownRoute(route) ?? '/activity');
    // With no signal it stays unread, which needs no message.
    markRead({ notificationId: id }).catch(() => {});
  };
}
