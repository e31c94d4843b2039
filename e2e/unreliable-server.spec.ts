import { closingsApi } from '@open-house/contract/closings/endpoints';
import { dayInWords } from '@open-house/contract/core/days';
import { SERVER_FAULT } from '@open-house/contract/core/errors';
import { favoritesApi } from '@open-house/contract/favorites/endpoints';
import { acceptOffer } from '../server/src/features/closings/closing.test-data';
import { expect, expectAccessible, sees, shown, tap, test } from './support/fixtures';

const OUT_OF_DATE = 'This screen may be out of date';

const fail = (request) => request.fulfill({ status: 500, json: SERVER_FAULT });

/** Gives a list of the requests to these addresses, each left waiting for the test to answer. */
async function holdRequests(page, addresses) {
  const held = [];
  await page.route(addresses, (route) =>
    route.request().method() === 'GET' ? route.fallback() : held.push(route),
  );
  return held;
}

const asBuyer = (pathIn) => async (cast) => [await cast.buyer(), pathIn(await cast.openHouse())];
const atHome = asBuyer(({ listing }) => `/listings/${listing.id}`);
const atEvent = asBuyer(({ event }) => `/events/${event.id}`);
const inSettings = async (cast) => [await cast.buyer(), '/settings/notifications'];

async function inClosing(cast, server) {
  const sold = await cast.openHouse();
  return [sold.agent, `/closings/${await acceptOffer(server, sold)}`];
}

for (const [control, scene, role, name, tag] of [
  ['a heart', atHome, 'checkbox', /^Favorite/],
  ['a switch', inSettings, 'switch', /^Offer alerts/],
  ['a like', atHome, 'checkbox', /^Like/, '@variant'],
  ["an RSVP on a home's page", atHome, 'button', /^RSVP/, '@variant'],
  ["an RSVP on an event's page", atEvent, 'button', /^RSVP/, '@variant'],
  ['a tick', inClosing, 'checkbox', /^Home inspection/, '@variant'],
]) {
  test(
    `${control} shows at once, and goes back if refused`,
    { tag },
    async ({ server, cast, open }) => {
      const page = await open(...(await scene(cast, server)));
      const held = await holdRequests(page, /\/(favorite|reaction|rsvp|done|[\w-]+-preferences)$/);
      const changed =
        role === 'button'
          ? shown(page, "You're going")
          : page.getByRole(role, { name, checked: role === 'checkbox' });

      await page.getByRole(role, { name }).click();
      await expect(changed).toBeVisible();
      await expect.poll(() => held.length).toBe(1);
      await fail(held[0]);
      await sees(page, SERVER_FAULT.message);
      await expect(changed).toBeHidden();
    },
  );
}

test('a change of mind shows at once too, and is saved after the first @variant', async ({
  cast,
  open,
}) => {
  const { id: listingId } = await cast.listing(await cast.agent());
  const buyer = await cast.buyer();
  const page = await open(buyer, `/listings/${listingId}`);
  const held = await holdRequests(page, '**/reaction');

  await tap(page, 'Like', 'checkbox');
  await tap(page, 'Dislike', 'checkbox');
  await expect(page.getByRole('checkbox', { name: 'Dislike' })).toBeChecked();
  for (const [index, reaction] of ['like', 'dislike'].entries()) {
    await expect.poll(() => held.length).toBe(index + 1);
    await held[index].continue();
    await expect
      .poll(() => buyer.call(favoritesApi.thoughts, { listingId }))
      .toMatchObject({ reaction });
    await expect(page.getByRole('checkbox', { name: 'Dislike' })).toBeChecked();
  }
});

test('a screen that could not be refreshed says so, keeps what was saved, and catches up', async ({
  server,
  cast,
  open,
}) => {
  const house = await cast.openHouse();
  const closingId = await acceptOffer(server, house);
  const { milestones } = await house.agent.call(closingsApi.get, { closingId });
  const [{ id: milestoneId, title }, { due }] = [milestones[0], milestones.at(-2)];
  const page = await open(house.agent, `/closings/${closingId}`);
  const step = page.getByRole('group', { name: title, exact: true });
  await expect(step).toBeVisible();

  await page.route(`**/api/closings/${closingId}`, fail);
  await tap(page, title, 'checkbox');
  await sees(page, OUT_OF_DATE);
  await house.agent.call(closingsApi.editStep, { closingId, milestoneId, title, due });
  await expectAccessible(page);
  await expect(step).toContainText('Done');
  await expect(step).not.toContainText(dayInWords(due));

  await page.unrouteAll();
  await expect(step).toContainText(dayInWords(due));
  await expect(shown(page, OUT_OF_DATE)).toBeHidden();
});

test("a newer server's notification shows plainly, and opens only a screen that exists", async ({
  cast,
  open,
}) => {
  const news = (title, route) => ({
    id: crypto.randomUUID(),
    type: 'not_invented_yet',
    title,
    body: 'From a later version.',
    route,
    data: {},
    createdAt: new Date().toISOString(),
    readAt: null,
  });
  const items = [
    news('Somewhere new', '/not-built-yet/7'),
    news('Somewhere old', '/settings/notifications'),
  ];
  const page = await open(await cast.buyer(), '/buyer/history');
  await page.route('**/api/notifications', (request) =>
    request.fulfill({ json: { items, nextCursor: null } }),
  );
  await page.route('**/notification-preferences', (request) =>
    request.fulfill({ json: { silenced: ['not_invented_yet', 'offers'] } }),
  );
  let socket;
  await page.routeWebSocket('**/api/live', (opened) => (socket = opened));
  await page.reload();
  await expect(page.getByRole('tab', { name: 'History' })).toBeVisible();

  socket.send(JSON.stringify({ type: 'notification', notification: items[0] }));
  await sees(page, 'From a later version.');
  await tap(page, 'Show me');
  await expect(page).toHaveURL('/activity');
  await page.getByRole('link', { name: 'Somewhere old' }).click();
  await expect(page.getByRole('switch', { checked: false })).toHaveText([/^Offer alerts/]);
});

test('an account whose deletion got no reply is said to be gone only once it is', async ({
  cast,
  open,
}) => {
  const phone = await open(await cast.buyer(), '/delete-account');
  let reachesServer = false;
  await phone.route('**/api/me', async (route) => {
    if (route.request().method() !== 'DELETE') return route.fallback();
    if (reachesServer) await route.fetch();
    await route.abort();
  });
  for (const outcome of ['No answer came', 'Your account has been deleted.']) {
    await tap(phone, 'Delete my account');
    await tap(phone, 'Delete for good');
    await sees(phone, outcome);
    reachesServer = true;
  }
  await sees(phone, 'Come on in.');
});

test('a deletion whose reply was lost with the signal is reported at the next start @variant', async ({
  cast,
  open,
}) => {
  const phone = await open(await cast.buyer(), '/delete-account');
  await tap(phone, 'Delete my account');
  await phone.route('**/api/**', async (route) => {
    if (route.request().method() === 'DELETE') await route.fetch();
    await route.abort();
  });
  await tap(phone, 'Delete for good');
  await sees(phone, 'No answer came');
  await phone.goto('about:blank');
  await phone.unrouteAll();
  await phone.goto('/');
  await sees(phone, 'Your account has been deleted.');
  await sees(phone, 'Come on in.');
});
