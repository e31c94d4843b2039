import { readFileSync } from 'node:fs';
import { listingDetailsApi } from '@open-house/contract/listing-details/endpoints';
import { listingsApi } from '@open-house/contract/listings/endpoints';
import { photosApi } from '@open-house/contract/photos/endpoints';
import sharp from 'sharp';
import { plainPicture } from '../server/src/features/photos/pictures.test-data';
import {
  choose,
  expect,
  expectAccessible,
  follow,
  outgoingLinks,
  sees,
  shown,
  tap,
  test,
  testAlone,
  type,
} from './support/fixtures';
import { pickFiles, typeHome } from './support/steps';

const HEIC = new URL(
  '../server/src/features/photos/sky-over-grass.test-data.heic',
  import.meta.url,
);

const card = (page, address) => page.getByRole('article', { name: address, exact: true });

testAlone(
  'acceptance 1: a listing at $500,000 in ZIP 02139 is found by that ZIP under $600,000',
  async ({ cast, open, server }) => {
    expect(await server.db.selectFrom('users').select('id').execute()).toEqual([]);
    const agent = await cast.agent();

    const desk = await open(agent, '/agent/listings');
    await sees(desk, 'No listings yet');
    await tap(desk, 'New listing');
    await type(desk, 'Street address', '31 Juniper Street');
    await type(desk, 'City', 'Cambridge');
    await type(desk, 'ZIP', '2139');
    await type(desk, 'Price', '$500,000');
    await type(desk, 'Beds', '3');
    await type(desk, 'Baths', '2');
    await tap(desk, 'Save draft');
    await sees(desk, 'ZIP must be 5 digits.');
    await type(desk, 'ZIP', '02139');
    await tap(desk, 'Save draft');
    await sees(desk, "Buyers can't see this draft");
    await tap(desk, 'Publish listing');
    await sees(desk, 'Schedule an event');

    await cast.listing(agent, { address: '1 Costly Court', price: '600001' });
    await cast.listing(agent, { address: '2 Faraway Lane', zip: '02140' });
    const phone = await open(await cast.buyer());
    await expect(shown(phone, /Costly Court|Faraway Lane/)).toHaveCount(2);
    await type(phone, 'Place or address', '02139');
    await tap(phone, 'Filters');
    await type(phone, 'Maximum price', '$600,000');
    await expectAccessible(phone);
    await tap(phone, 'Show homes');
    await expect(phone).toHaveURL(/zip=02139.*maxPrice=600000/);
    await expect(card(phone, '31 Juniper Street')).toContainText(
      /\$500,000.*3 bd · 2 ba.*MA 02139/,
    );
    await expect(shown(phone, /Costly Court|Faraway Lane/)).toHaveCount(0);

    const stored = server.db.selectFrom('listings').select(['zip', 'price']);
    expect(await stored.where('address', '=', '31 Juniper Street').execute()).toEqual([
      { zip: '02139', price: '500000' },
    ]);
  },
);

test('a large photo is shrunk before it is sent, and stays upright and unblackened', async ({
  cast,
  open,
}) => {
  const agent = await cast.agent();
  const { id: listingId } = await cast.listing(agent);
  const desk = await open(agent, `/listings/${listingId}/edit`);
  const sideways = await plainPicture('red', 4000, 3000)
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  const tooLargeToSend = Buffer.concat([sideways, Buffer.alloc(10 * 1024 * 1024)]);
  const transparent = await plainPicture('black', 3000, 1500).ensureAlpha(0).png().toBuffer();
  await pickFiles(desk, 'Choose photos', [
    { name: 'porch.jpg', mimeType: 'image/jpeg', buffer: tooLargeToSend },
    { name: 'plan.png', mimeType: 'image/png', buffer: transparent },
  ]);
  await sees(desk, '2 of 20 photos');
  await tap(desk, 'Save changes');
  await sees(desk, 'Changes saved.');

  const { photos } = await agent.call(listingDetailsApi.get, { listingId });
  const [porch, plan] = await Promise.all(
    photos.map(async (photoId) =>
      sharp((await agent.call(photosApi.get, { photoId, size: 'large' })).bytes),
    ),
  );
  expect(await porch.metadata()).toMatchObject({ width: 1350, height: 1800 });
  expect((await plan.stats()).channels[0].min).toBeGreaterThan(250);
});

test('photos are added, refused with a reason, reordered and shown in the gallery', async ({
  cast,
  open,
  server,
}) => {
  const agent = await cast.agent();
  const { id: listingId } = await cast.listing(agent);
  const desk = await open(agent, `/listings/${listingId}/manage`);
  await tap(desk, 'Edit details and photos', 'link');
  await type(desk, 'Description', 'Bright & <b>airy</b>');
  await agent.call(listingsApi.update, { listingId, price: '480000' });

  const file = (name, buffer) => ({ name, mimeType: 'image/jpeg', buffer });
  const picture = async (color) =>
    file(`${color}.jpg`, await plainPicture(color).jpeg().toBuffer());
  await pickFiles(desk, 'Choose photos', [
    await picture('red'),
    file('notes.jpg', Buffer.from('Call the plumber.')),
    await picture('lime'),
    file('huge.jpg', Buffer.alloc(10 * 1024 * 1024 + 1)),
    await picture('blue'),
    { name: 'IMG_0042.HEIC', mimeType: 'application/octet-stream', buffer: readFileSync(HEIC) },
  ]);
  await sees(desk, '4 of 20 photos');
  await sees(desk, "That file isn't a picture");
  await sees(desk, 'That file is over 10 MB.');

  await tap(desk, 'Photo 3');
  await choose(desk, 'Move it to', 'Cover');
  await tap(desk, 'Photo 2');
  await expectAccessible(desk);
  await tap(desk, 'Remove photo');
  await tap(desk, 'Save changes');
  await sees(desk, "We couldn't add notes.jpg and huge.jpg.");
  await tap(desk, 'Save anyway');
  await sees(desk, 'Changes saved.');

  const visitor = await open(null, `/listings/${listingId}`);
  await sees(visitor, 'Bright & <b>airy</b>');
  await sees(visitor, '$480,000');
  async function colorOf(name) {
    const source = await visitor.getByRole('img', { name }).getAttribute('src');
    const bytes = await (await fetch(new URL(source, server.url))).arrayBuffer();
    const { dominant } = await sharp(bytes).stats();
    return Object.keys(dominant).find((channel) => dominant[channel] > 200);
  }
  expect([await colorOf('Photo 1 of 3'), await colorOf('Photo 2 of 3')]).toEqual(['b', 'g']);
  await tap(visitor, 'Photo 1 of 3', 'link');
  await tap(visitor, 'Next photo');
  await sees(visitor, '2 of 3');
  await tap(visitor, 'Back');
  await tap(visitor, 'Directions');
  expect(await outgoingLinks(visitor)).toEqual([expect.stringContaining('12%20Elm%20Street')]);
});

test('the agent pins the home, links its seller and withdraws it', async ({ cast, open }) => {
  const agent = await cast.agent();
  const { id: listingId } = await cast.listing(agent, { lat: null, lng: null });
  const desk = await open(agent, `/listings/${listingId}/manage`, {
    geolocation: { latitude: 42.1, longitude: -71.2 },
  });
  await tap(desk, "I'm at the property");
  await expect(shown(desk, 'Not on the map yet')).toHaveCount(0);

  await tap(desk, 'Invite a seller');
  const code = await shown(desk, /^[A-Z\d]{8}$/).textContent();
  const phone = await open(
    await cast.signUp('seller', 'Helen Walsh'),
    `/seller-invite?code=${code}`,
  );
  await sees(phone, 'Follow your sale');
  await tap(phone, 'Link my home');
  await expect(phone).toHaveURL(/\/seller$/);
  await sees(desk, /^Helen Walsh$/);

  await follow(desk, /^Status/);
  await choose(desk, 'Status', 'Withdrawn');
  await sees(desk, 'Coming events and open requests are cancelled');
  await tap(desk, 'Withdraw it');
  await expect(shown(desk, 'Schedule an event')).toHaveCount(0);
  expect(await agent.call(listingDetailsApi.get, { listingId })).toMatchObject({
    lat: 42.1,
    status: 'withdrawn',
  });
});

test('Save draft, after Publish lost its reply, leaves one listing with the last changes @variant', async ({
  cast,
  open,
}) => {
  const agent = await cast.agent();
  const desk = await open(agent, '/listings/new');
  await typeHome(desk, '4 Lost Lane');
  await desk.route('**/api/listings', (request) => request.fetch().then(() => request.abort()), {
    times: 1,
  });
  await tap(desk, 'Publish listing');
  await expect(desk.getByRole('alert')).toBeVisible();
  await type(desk, 'Price', '$510,000');
  await tap(desk, 'Save draft');
  await sees(desk, 'It had already been published');
  expect((await agent.call(listingsApi.mine)).items).toMatchObject([
    { status: 'active', price: '510000' },
  ]);
});

test('search suggests a city, sorts, pages as it scrolls and keeps its results with no signal', async ({
  cast,
  open,
}) => {
  const agent = await cast.agent();
  const stowe = { city: 'Stowe', state: 'VT', zip: '05672' };
  await Promise.all(
    Array.from({ length: 23 }, (_, n) =>
      cast.listing(agent, { ...stowe, address: `${n + 1} Notch Road`, price: `${300 + n}k` }),
    ),
  );
  const phone = await open(await cast.buyer(), '/buyer?zip=05672&minBeds=9');
  // A busy browser is never idle, and the list must grow all the same.
  await phone.addInitScript(() => (window.requestIdleCallback = () => 1));
  await phone.reload();
  await sees(phone, 'No homes match; widen your filters.');
  await tap(phone, 'Show all homes');
  await type(phone, 'Place or address', '5672');
  await phone.keyboard.press('Enter');
  await sees(phone, 'ZIP must be 5 digits.');
  await type(phone, 'Place or address', 'sTOw');
  await sees(phone, /^Stowe, VT$/);
  await phone.keyboard.press('Enter');
  await sees(phone, 'No homes match');
  await tap(phone, 'Stowe, VT', 'link');
  await tap(phone, 'Sort: Newest');
  await choose(phone, 'Sort by', 'Lowest price');
  await expect(card(phone, '1 Notch Road')).toBeInViewport();
  await phone.mouse.move(200, 500);
  await expect(async () => {
    await phone.mouse.wheel(0, 4000);
    await expect(card(phone, '23 Notch Road')).toBeVisible({ timeout: 300 });
  }).toPass({ intervals: [0] });
  await phone.waitForFunction(() => JSON.stringify(localStorage).match(/price_asc/g)?.length > 1);

  await phone.route('**/api/**', (request) => request.abort());
  await phone.goto('/');
  await sees(phone, 'Offline');
  await expect(card(phone, '1 Notch Road')).toBeInViewport();
  await tap(phone, 'Open this weekend', 'checkbox');
  await sees(phone, 'These are the results of your last one: Stowe, VT.');
  await expect(card(phone, '1 Notch Road')).toBeVisible();
});
