import type { Notification } from '@open-house/contract/notifications/notification';
import { usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useConnection, useUserIfAny } from '@/api/session';
import { useDevice } from '@/device/device';
import type { PushTap } from '@/device/push';
import { useApprove } from '@/features/showing-approvals/use-approve';
import { toast } from '@/ui/toast';
import { messageOf } from '@/ui/use-action';
import { useOpenNotification } from './use-open-notification';
import { usePushRegistration } from './use-push';

export function NotificationListener(): null {
  const { push } = useDevice();
  const { latestNotification } = useConnection();
  const open = useOpenNotification();
  const approve = useApprove();
  const isSignedIn = useUserIfAny() !== null;
  const openRoute = usePathname();
  // The start screen's redirect would replace whatever a tap had opened before it.
  const hasLanded = openRoute !== '/';
  usePushRegistration();

  const onTap = useEffectEvent((tap: PushTap) => {
    open(tap);
    if (tap.approval)
      approve(tap.approval).catch((error: unknown) =>
        toast.error(`Not approved. ${messageOf(error)}`),
      );
  });
  useEffect(
    () => (isSignedIn && hasLanded ? push.onTap((tap) => onTap(tap)) : undefined),
    [push, isSignedIn, hasLanded],
  );

  const onArrival = useEffectEvent((notification: Notification | null) => {
    // A panic alert takes the whole screen instead.
    if (!notification || notification.type === 'panic') return;
    // Its thread, or the inbox, already shows it.
    if (notification.type === 'message_received' && notification.route.startsWith(openRoute))
      return;
    const showMe = { label: 'Show me', onClick: () => open(notification) };
    toast(notification.title, {
      description: notification.body,
      action: notification.route === openRoute ? undefined : showMe,
    });
  });
  useEffect(
    () => latestNotification.subscribe((notification) => onArrival(notification)),
    [latestNotification],
  );

  return null;
}
