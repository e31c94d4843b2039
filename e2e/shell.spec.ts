import { DAY, later } from '@open-house/contract/core/time';
import { showingsApi } from '@open-house/contract/showings/endpoints';
import { expect, expectAccessible, sees, shown, tap, test } from './support/fixtures';

/** What a 375 by 667 phone has left under its status bar and above its keyboard. */
const ABOVE_KEYBOARD = { width: 375, height: 387 };
const DESK = { width: 1280, height: 800 };

/** Runs in the page. */
const showsBones = () =>
  document.elementFromPoint(innerWidth / 2, 120).closest('[data-testid=bones]') !== null;

/** Gives the tab that was left open. */
async function signOutInAnotherTab(open, buyer) {
  const forgotten = await open(buyer, '/buyer/account');
  await sees(forgotten, 'Bea Buyer');
  const other = await forgotten.context().newPage();
  await other.goto('/buyer/account');
  await tap(other, 'Sign out');
  await sees(other, 'Come on in.');
  return forgotten;
}

test('a tab left open does not store again someone who signed out in another', async ({
  cast,
  open,
}) => {
  const buyer = await cast.buyer();
  const forgotten = await signOutInAnotherTab(open, buyer);
  await expect(async () => {
    await forgotten.evaluate(() => dispatchEvent(new Event('online')));
    await expect(shown(forgotten, 'Session ended')).toBeVisible({ timeout: 1000 });
  }).toPass();
  expect(await forgotten.evaluate(() => JSON.stringify(localStorage))).not.toContain(buyer.email);
});

test('a tab left open stops showing someone who signed out in another', async ({ cast, open }) => {
  const forgotten = await signOutInAnotherTab(open, await cast.buyer());
  // Playwright keeps every tab visible, so coming back to one has to be announced.
  await forgotten.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await sees(forgotten, 'Come on in.');
  await expect(shown(forgotten, 'Bea Buyer')).toHaveCount(0);
});

test("at a desk, a skeleton stands in for a screen's script, beside the tabs @variant", async ({
  cast,
  open,
}) => {
  const desk = await open(await cast.buyer(), '/buyer/account', { viewport: DESK });
  const slowScript = new Promise((hold) => desk.route('**/activity-*.js', hold));
  await tap(desk, 'Activity');
  const script = await slowScript;
  await expect.poll(() => desk.evaluate(showsBones)).toBe(true);
  await script.continue();
  await sees(desk, 'Nothing yet');
  expect(await desk.evaluate(showsBones)).toBe(false);
  await tap(desk, 'History', 'tab');
  await expect(desk).toHaveURL('/buyer/history');
});

test("an agent's tabs count what waits, and a desk's side bar adds their tools", async ({
  cast,
  open,
}) => {
  const { agent, listing, event } = await cast.openHouse();
  const page = await open(agent, '/agent/listings');
  await expect(page.getByRole('tab')).toHaveText([
    'Today',
    'Requests',
    'Listings',
    'Clients',
    'More',
  ]);
  await sees(page, '0 visits · Listed today');
  await cast.addGuest(agent, event);
  await sees(page, '1 visit · Listed today');

  const slots = [later(new Date().toISOString(), DAY)];
  await (await cast.buyer()).call(showingsApi.request, { listingId: listing.id, slots });
  await tap(page, 'Requests, 1 waiting', 'tab');
  await sees(page, 'Bea Buyer');

  await page.setViewportSize(DESK);
  for (const name of ['Calendar', 'Messages', 'Closings', 'Client folder']) {
    await tap(page, name, 'tab');
    await expect(page.getByRole('heading', { name, level: 1 })).toBeVisible();
    await expect(page.getByRole('button', { name: 'Back' })).toHaveCount(0);
  }
  await sees(page, 'Add contact');
  await expectAccessible(page);
});

test('the sign-in gate remembers the screen that was asked for', async ({ cast, open }) => {
  const { listing } = await cast.openHouse();
  const phone = await open(null, `/listings/${listing.id}`);
  await tap(phone, 'Request showing');
  await expect(phone).toHaveURL(/welcome\?next=.*request-showing$/);
});

test('each icon that the manifest names is served', async ({ server, request }) => {
  const { icons } = await (await request.get(`${server.url}/manifest.json`)).json();
  const replies = await Promise.all(icons.map(({ src }) => request.get(server.url + src)));
  expect(replies.map((reply) => reply.headers()['content-type'])).toEqual([
    'image/png',
    'image/png',
  ]);
});

test('with the keyboard up, the field, Submit and the panic button all fit, in a sheet too', async ({
  cast,
  open,
}) => {
  const { agent, event } = await cast.openHouse();
  const host = await open(agent, `/events/${event.id}/console`, { viewport: ABOVE_KEYBOARD });

  async function expectInReach(within, label, submit) {
    await tap(within, submit);
    await sees(within, 'Check the fields marked above.');
    const field = within.getByLabel(label, { exact: true });
    await field.evaluate((input) => input.scrollIntoView({ block: 'center' }));
    const buttons = [submit, /^Panic button/].map((name) => within.getByRole('button', { name }));
    for (const control of [field, ...buttons]) await expect(control).toBeInViewport({ ratio: 1 });
  }

  await tap(host, 'Kiosk');
  await expectInReach(host.getByRole('dialog'), 'Choose a PIN', 'Start kiosk');
  await tap(host, 'Close');
  await tap(host, 'Add guest');
  await host.getByRole('radio', { name: /With .*name/ }).click();
  await expectInReach(host, 'Name', 'Sign in guest');
});
