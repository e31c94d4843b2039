import { notificationsApi } from '@open-house/contract/notifications/endpoints';
import { router, usePathname } from 'expo-router';
import { useWrite } from '@/api/writes';
import type { PushTap } from '@/device/push';
import { useKnownRoute } from '@/shell/use-known-route';

/** Gives a function that opens what a notification is about, and marks it as read. */
export function useOpenNotification(): (notification: PushTap) => void {
  const markRead = useWrite(notificationsApi.markRead);
  const openRoute = usePathname();
  const knownRoute = useKnownRoute();
  return ({ id, route }) => {
    const destination = knownRoute(route) ?? '/activity';
    if (destination !== openRoute) router.push(destination);
    // With no signal it stays unread, which needs no message.
    markRead({ notificationId: id }).catch(() => {});
  };
}
