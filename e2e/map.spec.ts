import { listingDetailsApi } from '@open-house/contract/listing-details/endpoints';
import {
  choose,
  expect,
  expectAccessible,
  follow,
  sees,
  tap,
  test,
  type,
} from './support/fixtures';

const DESK = { viewport: { width: 1440, height: 900 }, isMobile: false, hasTouch: false };
// Chromium draws the map with no graphics card here.
const FIRST_DRAWING = { timeout: 60_000 };

const pin = (page, name) => page.getByRole('button', { name, exact: true });
const listed = (page) => page.getByRole('article').filter({ visible: true });

async function centerOf(locator) {
  await locator.hover();
  const { x, y, width, height } = await locator.boundingBox();
  return [x + width / 2, y + height / 2];
}

async function drag(page, [x, y], ...legs) {
  await page.mouse.move(x, y);
  await page.mouse.down();
  for (const [across, down] of legs) await page.mouse.move(x + across, y + down, { steps: 4 });
  await page.mouse.up();
}

test('a buyer searches two towns, opens the map, draws an area and hears of a home in it', async ({
  cast,
  open,
}) => {
  const agent = await cast.agent();
  const camden = { city: 'Camden', state: 'ME', zip: '04843', lat: 44.21, lng: -69.07 };
  const rockland = { city: 'Rockland', state: 'ME', zip: '04841', lat: 44.1, lng: -69.11 };
  await cast.listing(agent, {
    ...camden,
    address: '1 Bay View St',
    price: '689000',
    parkingSpaces: 2,
  });
  await cast.listing(agent, { ...rockland, address: '2 Lime St', price: '310000' });
  await cast.listing(agent, { ...rockland, address: '30 Lime St', price: '325000', lng: -69.109 });

  const phone = await open(await cast.buyer(), '/buyer');
  await type(phone, 'Place or address', '1 bay vi');
  await sees(phone, /^1 Bay View St$/);
  await type(phone, 'Place or address', 'Camd');
  await tap(phone, 'Save search');
  await sees(phone, "We don't know “Camd”.");
  await type(phone, 'Place or address', 'Camden, ME, rockla');
  await follow(phone, 'Rockland, ME With Camden, ME');
  await expect(listed(phone)).toHaveCount(3);
  const fetched = () =>
    phone.evaluate(() => JSON.stringify(performance.getEntriesByType('resource')));
  expect(await fetched()).not.toContain('map-canvas');

  await tap(phone, 'Map');
  await pin(phone, 'Home at $689,000').click(FIRST_DRAWING);
  await expect(phone.getByRole('region', { name: 'At this pin' })).toContainText('1 Bay View St');
  await expectAccessible(phone);
  await tap(phone, 'Close');
  await tap(phone, '2 homes from $310,000');
  const [x, y] = await centerOf(pin(phone, 'Home at $325,000'));
  await tap(phone, 'Draw', 'checkbox');
  await drag(phone, [x - 40, y - 40], [80, 0], [80, 80], [0, 80]);
  await expect(pin(phone, 'Home at $310,000')).toBeHidden();
  await tap(phone, 'Save search');
  await sees(phone, 'Search saved');
  await tap(phone, 'List');
  await expect(listed(phone)).toHaveText([/30 Lime St/]);

  await cast.listing(agent, { ...rockland, address: '32 Lime St', lng: -69.10901 });
  await sees(phone, 'New match: 32 Lime St');
});

test('at a desk, with no account, the list beside the map follows it and its filters @variant', async ({
  cast,
  open,
}) => {
  const agent = await cast.agent();
  const keene = { city: 'Keene', state: 'NH', zip: '03431', lat: 42.93 };
  await cast.listing(agent, { ...keene, address: '4 West St', price: '410000', lng: -72.32 });
  await cast.listing(agent, { ...keene, address: '5 Main St', lng: -72.28, parkingSpaces: 2 });
  await cast.listing(agent, { ...keene, address: '6 East St', price: '430000', lng: -72.24 });
  await cast.listing(agent, { ...keene, address: '7 Lost Lane', lat: null, lng: null });

  const desk = await open(null, '/search?city=Keene', DESK);
  await expect(listed(desk)).toHaveCount(4);
  await expect(pin(desk, 'Home at $410,000')).toBeVisible(FIRST_DRAWING);
  const [x, y] = await centerOf(pin(desk, 'Home at $410,000'));
  await drag(desk, [x, y + 100], [160, 0], [150, 0]);
  await expect(listed(desk)).toHaveCount(2);

  await tap(desk, 'Filters');
  await choose(desk, 'Parking spaces', '2+');
  await tap(desk, 'Show homes');
  await expect(listed(desk)).toHaveText([/5 Main St/]);
  await expect(pin(desk, 'Home at $410,000')).toBeHidden();
});

test('an agent drags a wrong pin', async ({ cast, open }) => {
  const agent = await cast.agent();
  const { id: listingId, lat, lng } = await cast.listing(agent, { address: '8 Stray Pin Road' });
  const phone = await open(agent, `/listings/${listingId}`);
  await tap(phone, 'Check the pin on the map');
  const home = phone.getByRole('img', { name: 'This home' });
  await expect(home).toBeVisible(FIRST_DRAWING);
  await home.evaluate((pin) => pin.scrollIntoView({ block: 'center' }));
  await drag(phone, await centerOf(home), [60, 40]);
  await tap(phone, 'Save pin');
  await sees(phone, 'The pin has moved.');
  const moved = await agent.call(listingDetailsApi.get, { listingId });
  expect(moved.lng).toBeGreaterThan(lng);
  expect(moved.lat).toBeLessThan(lat);
});

test('in a browser that cannot draw a map, the list stands alone @variant', async ({
  cast,
  open,
}) => {
  await cast.listing(await cast.agent(), { address: '9 Plain St', city: 'Hull', zip: '02045' });
  const phone = await open(null, '/search?zip=02045');
  await phone.evaluate(() => void (HTMLCanvasElement.prototype.getContext = () => null));
  await tap(phone, 'Map');
  await sees(phone, "The map can't be shown right now.");
  await expect(listed(phone)).toHaveText([/9 Plain St/]);
});
