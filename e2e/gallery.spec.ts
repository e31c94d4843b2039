import { plainPicture, uploadPhoto } from '../server/src/features/photos/pictures.test-data';
import { guardedOpenHouse, raise } from '../server/src/features/safety/safety.test-data';
import { expect, expectAccessible, sees, tap, test } from './support/fixtures';
import { slideFingers } from './support/touch';

const LEFTWARD = { from: [140, 0], to: [-140, 0] };

async function hostedHomeWithPhotos(cast) {
  const scene = await guardedOpenHouse(cast);
  const photos = await Promise.all(
    ['red', 'green', 'blue'].map(async (color) =>
      uploadPhoto(scene.agent, await plainPicture(color, 900, 600).jpeg().toBuffer()),
    ),
  );
  const { id } = await cast.listing(scene.agent, { address: '7 Quay Lane', photos });
  return { ...scene, address: `/listings/${id}` };
}

const photo = (page, number) => page.getByRole('img', { name: `Photo ${number} of 3` });

test('photos turn by a swipe, open whole and zoom by a pinch, with the panic button in reach', async ({
  cast,
  open,
}) => {
  const { agent, address } = await hostedHomeWithPhotos(cast);
  const host = await open(agent, address, { hasTouch: true });
  await slideFingers(photo(host, 1), LEFTWARD);
  await sees(host, /^2 of 3/);
  await expectAccessible(host);

  await tap(host, 'Photo 2 of 3', 'link');
  await expect(host).toHaveURL(/photo=2/);
  await slideFingers(photo(host, 2), LEFTWARD);
  await sees(host, /^3 of 3/);
  const spread = [-1, 1].map((side) => ({ from: [30 * side, 0], to: [120 * side, 0] }));
  await slideFingers(photo(host, 3), ...spread);
  await expect.poll(async () => (await photo(host, 3).boundingBox()).width).toBeGreaterThan(780);

  await tap(host, 'Show photo 1');
  await expect(photo(host, 1)).toBeInViewport({ ratio: 1 });
  await host.getByRole('button', { name: /^Panic button/ }).click({ trial: true });
  await expectAccessible(host);
});

test('a safety alert opens on top of the gallery', async ({ cast, open }) => {
  const { agent, event, dana, address } = await hostedHomeWithPhotos(cast);
  const contact = await open(dana, `${address}?photo=1`);
  await tap(contact, 'Next photo');

  await raise(agent, event);
  await sees(contact, 'Alex Agent needs help');
  await tap(contact, 'Call 911');
  await tap(contact, 'Back');
  await expect(photo(contact, 2)).toBeInViewport({ ratio: 1 });
});
