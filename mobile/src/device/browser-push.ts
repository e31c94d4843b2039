import type { WebPushSubscription } from '@open-house/contract/notifications/web-push';
import type { BrowserPush } from './push';
import { tapInQuery } from './service-worker-messages';

const PERMISSIONS = { default: 'unasked', granted: 'granted', denied: 'denied' } as const;

/** None in development, and none on an iPhone until the app is on its Home Screen. */
async function findRegistration(): Promise<ServiceWorkerRegistration | undefined> {
  return 'PushManager' in window ? navigator.serviceWorker?.getRegistration() : undefined;
}

async function unsubscribe({ pushManager }: ServiceWorkerRegistration): Promise<void> {
  await (await pushManager.getSubscription())?.unsubscribe();
}

async function subscribe(applicationServerKey: string): Promise<WebPushSubscription> {
  const registration = await navigator.serviceWorker.ready;
  const ask = (): Promise<PushSubscription> =>
    registration.pushManager.subscribe({ userVisibleOnly: true, applicationServerKey });
  const subscription = await ask().catch((error: Error) => {
    // The browser holds one for an earlier key of the server's.
    if (error.name !== 'InvalidStateError') throw error;
    return unsubscribe(registration).then(ask);
  });
  return subscription.toJSON() as WebPushSubscription;
}

/** Call it at start-up, before the router replaces the address that a tap opened. */
export function browserPush(): BrowserPush {
  let openingTap = tapInQuery(window.location.search);
  return {
    subscribe,
    permission: async () =>
      (await findRegistration()) ? PERMISSIONS[Notification.permission] : 'unavailable',
    askPermission: async () => void (await Notification.requestPermission()),

    onTap(listener) {
      if (openingTap) listener(openingTap);
      openingTap = null;
      function hear({ data }: MessageEvent<string>): void {
        const tap = tapInQuery(data);
        if (tap) listener(tap);
      }
      navigator.serviceWorker?.addEventListener('message', hear);
      return () => navigator.serviceWorker?.removeEventListener('message', hear);
    },

    async forget() {
      const registration = await findRegistration();
      if (!registration) return;
      for (const shown of await registration.getNotifications()) shown.close();
      await unsubscribe(registration);
    },
  };
}
