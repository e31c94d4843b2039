import { api } from '@open-house/contract/api';
import { browserAt } from '../server/src/features/notifications/web-push.test-data';
import { expect, sees, tap, test } from './support/fixtures';
import { openInstalled } from './support/steps';

/** Runs in the page. A real subscription needs the browser maker's service, and a person's yes. */
function standInForPushService(subscription) {
  let permission = 'default';
  Object.defineProperty(Notification, 'permission', { get: () => permission });
  Notification.requestPermission = async () => (permission = 'granted');
  PushManager.prototype.subscribe = async ({ applicationServerKey }) => {
    window.subscribedWith = applicationServerKey;
    return { toJSON: () => subscription };
  };
}

test('the installed web app subscribes, shows a push, and opens it on a tap', async ({
  server,
  cast,
  open,
}) => {
  const { agent, seller, listing } = await cast.openHouse();
  await agent.call(api.reports.send, { listingId: listing.id });
  const notice = (await seller.call(api.notifications.list)).items.find(
    ({ type }) => type === 'report_ready',
  );
  const { subscription } = browserAt(server.url);
  const page = await openInstalled(open, seller, '/settings/notifications');
  await page.addInitScript(standInForPushService, subscription);
  await page.reload();

  await tap(page, 'Turn on notifications');
  const devices = server.db
    .selectFrom('pushTokens')
    .select(['token', 'webKeys'])
    .where('userId', '=', seller.id);
  await expect
    .poll(() => devices.execute())
    .toEqual([{ token: subscription.endpoint, webKeys: subscription.keys }]);
  const { publicKey } = await seller.call(api.notifications.webPushKey);
  expect(await page.evaluate(() => window.subscribedWith)).toBe(publicKey);

  await page.context().grantPermissions(['notifications']);
  const devTools = await page.context().newCDPSession(page);
  const registered = new Promise((resolve) =>
    devTools.once('ServiceWorker.workerRegistrationUpdated', resolve),
  );
  await devTools.send('ServiceWorker.enable');
  const [{ registrationId }] = (await registered).registrations;
  const push = { origin: server.url, registrationId, data: JSON.stringify(notice) };
  const [worker] = page.context().serviceWorkers();
  await worker.evaluate(() => {
    const show = registration.showNotification.bind(registration);
    self.shown = new Promise((resolve) => {
      registration.showNotification = (...args) => show(...args).then(resolve);
    });
  });
  await devTools.send('ServiceWorker.deliverPushMessage', push);

  const tappedTitle = await worker.evaluate(async () => {
    await self.shown;
    const [notification] = await registration.getNotifications();
    // Only a real tap may keep the worker alive or focus a window.
    ExtendableEvent.prototype.waitUntil = WindowClient.prototype.focus = () => {};
    dispatchEvent(new NotificationEvent('notificationclick', { notification }));
    return notification.title;
  });
  expect(tappedTitle).toBe(notice.title);
  await expect(page).toHaveURL(notice.route);

  // With the app closed, a tap opens this address.
  await page.goto(`/?${new URLSearchParams({ tapped: notice.id, route: notice.route })}`);
  await expect(page).toHaveURL(notice.route);
  await sees(page, listing.address);
});
