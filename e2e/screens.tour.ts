import { readdirSync } from 'node:fs';
import { WEB_EXPORT } from '../build/web-app';
import { exportedWebApp } from '../server/src/http/web-app';
import { createTestDatabase, serveTestDatabase } from '../server/test/test-database';
import { test as base, expect, expectAccessible, sees, shown } from './support/fixtures';
import { addressOf, FAILED_STATE, personOf, sceneAt, TOUR } from './support/tour';

const test = base.extend({
  sharedServer: [
    async ({}, use) => {
      const copy = await createTestDatabase(process.env.TOUR_TEMPLATE_URL);
      const server = await serveTestDatabase(copy, { webApp: exportedWebApp(WEB_EXPORT) });
      await use(server);
      await server.close();
    },
    { scope: 'worker' },
  ],
  scene: ({ server }, use) => use(sceneAt(server.url)),
});

/** Moves as the browser's history does, which spares a start of the app for each screen. */
function goInApp(address) {
  history.pushState(null, '', address);
  dispatchEvent(new PopStateEvent('popstate'));
}

test('the tour takes in every route', () => {
  const routes = readdirSync(new URL('../mobile/src/app', import.meta.url), { recursive: true })
    .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
    .map((file) => `/${file.replaceAll('\\', '/').replace(/(\/?index)?\.tsx$/, '')}`);
  const toured = Object.values(TOUR).flatMap(Object.keys);
  expect(new Set(toured.map((route) => route.split('?')[0]))).toEqual(new Set(routes));
});

for (const [name, stops] of Object.entries(TOUR)) {
  test(`each screen of the ${name} loads and is accessible`, async ({ open, scene }) => {
    test.slow();
    const [start] = Object.keys(stops);
    const page = await open(personOf(name, scene), addressOf(start, scene));
    page.on('response', (reply) => reply.status() >= 500 && page.faults.push(reply.url()));
    for (const [route, words] of Object.entries(stops)) {
      await test.step(route, async () => {
        if (route !== start) await page.evaluate(goInApp, addressOf(route, scene));
        await sees(page, words);
        await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
        await expect(shown(page, FAILED_STATE)).toHaveCount(0);
        await expectAccessible(page);
      });
    }
  });
}

test('the same check finds a nameless button and faint text', async ({ page }) => {
  await page.setContent('<button></button><p style="color: #ddd">Faint words</p>');
  await expect(expectAccessible(page)).rejects.toThrow(/button-name[^]*color-contrast/);
});
