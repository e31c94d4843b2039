import { randomUUID } from 'node:crypto';
import { crc32 } from 'node:zlib';
import { INVALID, TOO_LARGE } from '@open-house/contract/core/errors';
import { links } from '@open-house/contract/core/links';
import { DAY } from '@open-house/contract/core/time';
import { listingsApi } from '@open-house/contract/listings/endpoints';
import { NOT_A_PICTURE, PHOTO_GONE, TOO_MANY_PIXELS } from '@open-house/contract/photos/endpoints';
import sharp from 'sharp';
import { beforeAll, expect, test } from 'vitest';
import { expectRefusal, useTestServer } from '../../../test/test-server';
import { plainPicture, readHeic, uploadPhoto } from './pictures.test-data';
import { prunePhotos } from './prune';

const { server, cast } = useTestServer();
const MEGABYTE = 1024 * 1024;

let agent;
beforeAll(async () => {
  agent = await cast.agent();
});

const download = (photoId, size = 'large') => fetch(server.url + links.photo(photoId, size));

async function look(photoId, size) {
  const picture = sharp(await (await download(photoId, size)).arrayBuffer());
  const { format, width, height, exif } = await picture.metadata();
  const pixels = await picture.raw().toBuffer();
  const colorAt = (row) => {
    const [, green, blue] = pixels.subarray(row * width * 3);
    return blue > green ? 'sky' : 'grass';
  };
  return { format, width, height, exif, top: colorAt(0), bottom: colorAt(height - 1) };
}

const UPRIGHT_AND_BARE = { format: 'jpeg', exif: undefined, top: 'sky', bottom: 'grass' };

test('a sideways JPEG with GPS tags comes out upright and bare, in two immutable sizes', async () => {
  const sideways = await plainPicture('blue', 1500, 2000)
    .extend({ right: 1500, background: 'lime' })
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '42/1 21/1 56/1' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  const id = await uploadPhoto(agent, sideways);
  expect(await look(id, 'large')).toEqual({ ...UPRIGHT_AND_BARE, width: 1200, height: 1800 });
  expect(await look(id, 'small')).toEqual({ ...UPRIGHT_AND_BARE, width: 600, height: 900 });
  expect((await download(id)).headers.get('cache-control')).toContain('immutable');

  const unknownSize = await download(id, 'original');
  expect([unknownSize.status, unknownSize.headers.get('cache-control')]).toEqual([404, 'no-store']);
});

test('a HEIC named .jpg is read by its content', async () => {
  const id = await uploadPhoto(agent, await readHeic());
  expect(await look(id)).toEqual({ ...UPRIGHT_AND_BARE, width: 128, height: 192 });
});

test('what is not a whole picture is refused', async () => {
  const jpeg = await plainPicture().jpeg().toBuffer();
  const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
  for (const bytes of [
    '',
    '%PDF-1.7',
    svg,
    jpeg.subarray(0, 400),
    (await readHeic()).subarray(0, 200),
    (await readHeic()).subarray(0, -30),
    (await readHeic()).subarray(0, -1),
    (await readHeic()).subarray(0, (await readHeic()).indexOf('mdat')),
  ])
    await expectRefusal(uploadPhoto(agent, Buffer.from(bytes)), NOT_A_PICTURE);
});

test('10 MB is taken, and one byte more is not', async () => {
  const padded = async (length) => Buffer.concat([await plainPicture().jpeg().toBuffer()], length);
  await uploadPhoto(agent, await padded(10 * MEGABYTE));
  await expectRefusal(uploadPhoto(agent, await padded(10 * MEGABYTE + 1)), TOO_LARGE);
});

test('an upload that does not state its length is taken, unless it is cut off', async () => {
  const form = new FormData();
  form.set('file', new File([await plainPicture().jpeg().toBuffer(), 'x'.repeat(200)], 'a.jpg'));
  const whole = new Response(form);
  const type = whole.headers.get('content-type');
  const bytes = await whole.blob();
  const stream = (blob) =>
    fetch(`${server.url}/api/photos`, {
      method: 'POST',
      headers: { 'content-type': type, authorization: `Bearer ${agent.token}` },
      body: blob.stream(),
      duplex: 'half',
    });
  expect((await stream(bytes)).status).toBe(200);
  expect((await stream(bytes.slice(0, -100))).status).toBe(INVALID.status);
});

test('enormous dimensions are refused from the header alone', async () => {
  const png = await plainPicture().png().toBuffer();
  png.writeUInt32BE(60_000, 16);
  png.writeUInt32BE(60_000, 20);
  png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
  await expectRefusal(uploadPhoto(agent, png), TOO_MANY_PIXELS);
});

test('a listing keeps up to 20 stored photos in order, and the first is its cover', async () => {
  const photos = await Promise.all(Array.from({ length: 21 }, () => uploadPhoto(agent)));
  await expect(cast.listing(agent, { photos })).rejects.toMatchObject({
    fields: { photos: 'Use at most 20 photos.' },
  });
  await expectRefusal(cast.listing(agent, { photos: [randomUUID()] }), PHOTO_GONE);

  const { id: listingId } = await cast.listing(agent, { photos: photos.slice(1) });
  const reordered = [photos[5], photos[1]];
  expect(await agent.call(listingsApi.update, { listingId, photos: reordered })).toMatchObject({
    photos: reordered,
    coverPhotoId: photos[5],
  });
});

test('pruning takes only the photos that no listing and no agent shows', async () => {
  const photos = {};
  for (const name of ['unused', 'listed', 'removed', 'portrait'])
    photos[name] = await uploadPhoto(agent);
  const listing = await cast.listing(agent, { photos: [photos.removed, photos.listed] });
  await server.db.updateTable('agentProfiles').set({ photoId: photos.portrait }).execute();

  async function keptAfter(milliseconds) {
    server.clock.advance(milliseconds);
    await server.runJob(prunePhotos);
    const replies = await Promise.all(Object.values(photos).map((id) => download(id)));
    return Object.keys(photos).filter((_, index) => replies[index].ok);
  }
  expect(await keptAfter(2 * DAY - 1)).toHaveLength(4);
  expect(await keptAfter(1)).toEqual(['listed', 'removed', 'portrait']);
  await agent.call(listingsApi.update, { listingId: listing.id, photos: [photos.listed] });
  expect(await keptAfter(30 * DAY)).toEqual(['listed', 'portrait']);
});
