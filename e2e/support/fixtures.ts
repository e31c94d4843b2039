import { test as base, expect } from '@playwright/test';
import { WEB_EXPORT } from '../../build/web-app';
import { STILL_ID } from '../../build/welcome-page';
import { exportedWebApp } from '../../server/src/http/web-app';
import { castOf } from '../../server/test/cast';
import { insertAccount } from '../../server/test/insert-account';
import { createTestDatabase, serveTestDatabase } from '../../server/test/test-database';
import { catchOutgoingLinks, keepMouseOffToasts, visitSignedIn } from './browser-session';
import { launchWithCamera } from './camera';
import { PHONE } from './chromium';

export { expect };
export { expectAccessible } from './accessibility';

// Chromium logs each refused or cut request, and tests cause those on purpose.
const NETWORK_NOISE = /^Failed to load resource|^WebSocket connection to/;

// Each lane of jobs listens to the process, and `testAlone` starts a second server in it.
process.setMaxListeners(20);

async function serveEmptyDatabase({}, use) {
  const server = await serveTestDatabase(await createTestDatabase(), {
    runsJobs: true,
    webApp: exportedWebApp(WEB_EXPORT),
  });
  await use(Object.assign(server, { cast: castOf(server, insertAccount) }));
  await server.close();
}

export const test = base.extend({
  /** A worker's tests share it, so each makes its own people and homes. */
  sharedServer: [serveEmptyDatabase, { scope: 'worker' }],

  server: ({ sharedServer }, use) => use(sharedServer),

  cast: ({ server }, use) => use(server.cast),

  /**
   * `open(person, path, options)` gives a page in a browser context of that person's own; null is
   * someone signed out. Options are Playwright's, and `camera`: a picture for the camera to see.
   */
  open: async ({ browser, server }, use, testInfo) => {
    const toClose = [];
    const faults = [];

    await use(async (person, path = '/', { camera, ...options } = {}) => {
      const ownBrowser =
        camera &&
        (await launchWithCamera(camera, testInfo.outputPath(`camera-${toClose.length}.y4m`)));
      const context = await (ownBrowser ?? browser).newContext({
        ...PHONE,
        reducedMotion: 'reduce',
        baseURL: server.url,
        permissions: [camera && 'camera', options.geolocation && 'geolocation'].filter(Boolean),
        ...options,
      });
      toClose.push(ownBrowser ?? context);
      context.on('weberror', (fault) => faults.push(fault.error().message));
      context.on(
        'console',
        (line) =>
          line.type() === 'error' && !NETWORK_NOISE.test(line.text()) && faults.push(line.text()),
      );
      context.on(
        'request',
        (request) =>
          /^http/.test(request.url()) &&
          !request.url().startsWith(server.url) &&
          faults.push(`Reached for ${request.url()}`),
      );
      await context.addInitScript(catchOutgoingLinks);
      await context.addInitScript(keepMouseOffToasts);
      const page = Object.assign(await context.newPage(), { faults });
      await (person ? visitSignedIn(page, server.url, person, path) : page.goto(path));
      await page.locator(`#${STILL_ID}`).waitFor({ state: 'detached' });
      return page;
    });

    await Promise.all(toClose.map((opened) => opened.close()));
    expect(faults, 'console errors, crashes and outside requests').toEqual([]);
  },
});

/** For a test that needs a database which no other has used. */
export const testAlone = test.extend({ server: serveEmptyDatabase });

/** Presses a control by its exact name. */
export const tap = (within, name, role = 'button') =>
  within.getByRole(role, { name, exact: true }).click();

/** Rows and option cards say more than their title, so they are found by a part of their name. */
export const follow = (within, name, role = 'link') => within.getByRole(role, { name }).click();

/** Picks one option of a labeled group of choices. */
export const choose = (within, group, option) =>
  tap(within.getByRole('radiogroup', { name: group, exact: true }), option, 'radio');

export const type = (within, label, text) =>
  within.getByLabel(label, { exact: true }).filter({ visible: true }).fill(text);

/** Earlier screens stay in the page, hidden, so text is looked for among what shows. */
export const shown = (within, text) => within.getByText(text).filter({ visible: true });

/** Not `toBeVisible`, which describes the whole page each time that it looks too early. */
export const sees = (within, text) => shown(within, text).first().waitFor();

/** The `sms:`, `tel:` and outside links that the page has tried to open. */
export const outgoingLinks = (page) => page.evaluate(() => window.outgoingLinks);
