/// <reference lib="webworker" />
import { links } from '@open-house/contract/core/links';
import { clientsClaim } from 'workbox-core';
import { createHandlerBoundToURL, precacheAndRoute, type PrecacheEntry } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';
import { TAKE_OVER } from './src/device/service-worker-messages';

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
