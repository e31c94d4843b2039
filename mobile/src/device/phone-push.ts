import {
  APPROVE_SHOWING,
  type NotificationType,
} from '@open-house/contract/notifications/notification';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import type { PhonePush, PushTap } from './push';

const { AndroidImportance, PermissionStatus } = Notifications;

// The open app shows its own toast, so the system adds a banner and a sound only to these.
const LOUD_TYPES: unknown[] = ['panic', 'safety_reminder'] satisfies NotificationType[];

Notifications.setNotificationHandler({
  handleNotification({ request }) {
    const isLoud = LOUD_TYPES.includes(request.content.data?.type);
    return Promise.resolve({
      shouldShowBanner: isLoud,
      shouldPlaySound: isLoud,
      shouldShowList: true,
      shouldSetBadge: false,
    });
  },
});

/** Android asks for permission only once a channel exists. */
async function createChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync('default', {
    name: 'Activity',
    importance: AndroidImportance.DEFAULT,
  });
  await Notifications.setNotificationChannelAsync('panic', {
    name: 'Panic alerts',
    importance: AndroidImportance.MAX,
  });
}

/** The button opens the app, which can then say whether the time was still free. */
async function createButtons(): Promise<void> {
  await Notifications.setNotificationCategoryAsync(APPROVE_SHOWING, [
    {
      identifier: APPROVE_SHOWING,
      buttonTitle: 'Approve',
      options: { opensAppToForeground: true, isAuthenticationRequired: true },
    },
  ]);
}

function approvalIn(response: Notifications.NotificationResponse | null): PushTap['approval'] {
  if (response?.actionIdentifier !== APPROVE_SHOWING) return undefined;
  const { requestId, slot } = response.notification.request.content.data ?? {};
  return typeof requestId === 'string' && typeof slot === 'string'
    ? { requestId, slot }
    : undefined;
}

export const phonePush: PhonePush = {
  async permission() {
    const { granted, status, canAskAgain } = await Notifications.getPermissionsAsync();
    if (status === PermissionStatus.GRANTED) return 'granted';
    // Android can hold the permission while notifications are off, which only its settings can undo.
    return canAskAgain && !granted ? 'unasked' : 'denied';
  },

  async askPermission() {
    if ((await phonePush.permission()) === 'denied') return Linking.openSettings();
    await createChannels();
    await Notifications.requestPermissionsAsync();
  },

  async token() {
    await Promise.all([createChannels(), createButtons()]);
    return (await Notifications.getExpoPushTokenAsync()).data;
  },

  onTap(listener) {
    function hear(response: Notifications.NotificationResponse | null): void {
      const { id, route } = response?.notification.request.content.data ?? {};
      Notifications.clearLastNotificationResponse();
      if (typeof id === 'string' && typeof route === 'string')
        listener({ id, route, approval: approvalIn(response) });
    }
    hear(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(hear);
    return () => subscription.remove();
  },

  async forget() {
    await Promise.allSettled([
      Notifications.dismissAllNotificationsAsync(),
      // Otherwise the library would register the device again at the next start.
      Notifications.setAutoServerRegistrationEnabledAsync(false),
      Notifications.unregisterForNotificationsAsync(),
    ]);
  },
};
