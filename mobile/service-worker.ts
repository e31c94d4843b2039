/// <reference lib="webworker" />
import { links } from '@open-house/contract/core/links';
import type { Notification } from '@open-house/contract/notifications/notification';
import { clientsClaim } from 'workbox-core';
import { createHandlerBoundToURL, precacheAndRoute, type PrecacheEntry } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';
import type { PushTap } from './src/device/push';
import { queryOfTap, TAKE_OVER } from './src/device/service-worker-messages';

declare const self: ServiceWorkerGlobalScope;

/** Every file of the exported app. The build fills it in. */
declare const APP_FILES: PrecacheEntry[];

const serverPages = Object.values(links).map(
  (link) => new RegExp(`^/${link('', 'small').split('/')[1]}([/?]|$)`),
);

// A new release waits for the old one's tabs to close, since they may still ask for its screens.
clientsClaim();
precacheAndRoute(APP_FILES);
registerRoute(
  new NavigationRoute(createHandlerBoundToURL('/index.html'), { denylist: serverPages }),
);

self.addEventListener('message', ({ data }) => {
  if (data === TAKE_OVER) void self.skipWaiting();
});

// Also while the app is open: Safari ends a subscription whose pushes show nothing.
self.addEventListener('push', (event) => {
  const { id, type, title, body, route } = event.data?.json() as Notification;
  const data: PushTap = { id, route };
  const look = { icon: '/icon-192.png', tag: id, requireInteraction: type === 'panic' };
  event.waitUntil(self.registration.showNotification(title, { ...look, body, data }));
});

async function openApp(query: string): Promise<void> {
  const windows = await self.clients.matchAll({ type: 'window' });
  const app = windows.find(
    ({ url }) => !serverPages.some((page) => page.test(new URL(url).pathname)),
  );
  app?.postMessage(query);
  await (app ? app.focus() : self.clients.openWindow(`/${query}`));
}

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(openApp(queryOfTap(event.notification.data as PushTap)));
});
