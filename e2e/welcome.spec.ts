import { STILL_ID } from '../build/welcome-page';
import { expect, shown, tap, test } from './support/fixtures';

const LOOKS = [
  { viewport: { width: 320, height: 568 }, colorScheme: 'light' },
  { viewport: { width: 390, height: 844 }, colorScheme: 'dark' },
  { viewport: { width: 1440, height: 900 }, colorScheme: 'light' },
];

async function lookOfButton(page, role) {
  const button = page.getByRole(role, { name: 'Create account' });
  const fill = await button.evaluate((element) => getComputedStyle(element).backgroundColor);
  return { fill, ...(await button.boundingBox()) };
}

test('before any script, the welcome looks as the app draws it, and its buttons work', async ({
  page,
  open,
  server,
}) => {
  await page.route('**/*.js', (script) => script.abort());
  await page.goto(server.url);
  const app = await open(null);

  for (const { viewport, colorScheme } of LOOKS) {
    for (const each of [page, app]) {
      await each.setViewportSize(viewport);
      await each.emulateMedia({ colorScheme });
      await expect(shown(each, 'Come on in.')).toHaveCount(1);
    }
    await expect.poll(() => lookOfButton(app, 'button')).toEqual(await lookOfButton(page, 'link'));
  }

  await tap(page, 'Sign in', 'link');
  await expect(page).toHaveURL(`${server.url}/sign-in`);
});

test('it is sent to nobody who is signed in, and at no other address', async ({ cast, server }) => {
  async function hasWelcome(path, headers) {
    return (await (await fetch(server.url + path, { headers })).text()).includes(STILL_ID);
  }
  const cookie = `session=${(await cast.buyer()).token}`;
  for (const path of ['/', '/welcome'])
    expect([await hasWelcome(path), await hasWelcome(path, { cookie })]).toEqual([true, false]);
  for (const path of ['/search', '/index.html', '/welcome?next=%2Factivity'])
    expect(await hasWelcome(path)).toBe(false);
  expect((await fetch(server.url)).headers.get('vary')).toContain('cookie');
});
