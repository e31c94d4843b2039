import { HOUR, MINUTE } from '@open-house/contract/core/time';
import { listingFeedApi } from '@open-house/contract/listing-feed/endpoints';
import { expect, test } from 'vitest';
import { property } from '../../../../dev/stand-ins/fake-feed';
import { loopbackSite } from '../../outbound/loopback-site.test-data';
import { guardedRequests } from '../../outbound/send-request';
import { medium, openHouseAt, PHOTO, useFeedServer } from './feed.test-data';

const { server, cast, connect, sync, wait, homes, inSearch, pageOf, stateOf } = useFeedServer();
const elsewhere = await loopbackSite();

const isLaterPage = ({ url }) => url.pathname.includes('Property') && /skip/.test(url.search);
const isSweep = ({ url }) => url.pathname.includes('Property') && url.searchParams.has('$select');
const downloads = (feed) =>
  feed.requests.flatMap(({ url }) => url.pathname.split('/media/')[1] ?? []);

test.each(['reso', 'mlsgrid', 'bridge', 'trestle'])(
  '%s: homes, public photos and open houses arrive, change and go',
  async (kind) => {
    const feed = Object.assign(await connect(kind, 4), { largestPage: 2, photo: PHOTO });
    const Media = [
      medium(feed.origin, 'back', { Order: 2, Permission: ['Public'] }),
      medium(feed.origin, 'front', { Order: 1 }),
      medium(feed.origin, 'safe', { Order: 3, Permission: ['Agent Only'] }),
      medium(feed.origin, 'deed', { Order: 4, MediaCategory: 'Document' }),
    ];
    feed.put('Property', property(1, { Media }));
    feed.put('OpenHouse', openHouseAt(1, '08'));
    feed.put('OpenHouse', openHouseAt(2, '08', { OpenHouseType: 'Broker' }));
    await sync();
    expect(await inSearch()).toEqual(['MLS1', 'MLS2', 'MLS3', 'MLS4']);
    const [first, second] = await homes();
    expect(first.photos).toHaveLength(2);
    expect((await pageOf(first)).events).toMatchObject([
      { start: '2037-03-08T17:00:00.000Z', hostName: null },
    ]);
    expect((await pageOf(second)).events).toEqual([]);

    feed.put('Property', property(1, { ListPrice: 575_000, Media: Media.slice(0, 1) }));
    if (kind === 'mlsgrid') feed.put('Property', { ListingKey: 'K3', MlgCanView: false });
    else feed.records.Property.delete('K3');
    await sync();
    expect((await homes())[0]).toMatchObject({
      id: first.id,
      price: '575000',
      photos: [first.photos[1]],
    });
    expect(downloads(feed)).toEqual(['front', 'back']);
    expect((await inSearch()).includes('MLS3')).toBe(kind !== 'mlsgrid');

    server.clock.advance(9 * HOUR);
    await sync();
    expect((await homes()).map(({ status }) => status)).toEqual([
      'active',
      'active',
      'withdrawn',
      'active',
    ]);
    expect(await stateOf('Property')).toMatchObject({
      isWorking: false,
      lastError: null,
      sweptAt: server.clock.now(),
    });
    expect(feed.issuedTokens.size).toBe(kind === 'trestle' ? 2 : 1);
  },
);

test.each([
  ['an error', (response) => response.writeHead(503).end()],
  ['a cut connection', (response) => response.destroy()],
  ['half a page', (response) => response.end('{"value": [{"ListingKey"')],
])('after %s it goes on from the page that it had reached', async (_, fail) => {
  const feed = Object.assign(await connect('reso', 3), { largestPage: 2 });
  feed.fault = (request, response) => isLaterPage(request) && fail(response);
  await sync();
  expect(await inSearch()).toHaveLength(2);
  expect((await stateOf('Property')).lastError).toBeTruthy();

  feed.fault = undefined;
  feed.requests.length = 0;
  await wait(MINUTE);
  expect(isLaterPage(feed.requests[0])).toBe(true);
  expect(await inSearch()).toHaveLength(3);
});

test('a stale link loses nothing, even where pages come in no order of time', async () => {
  const feed = Object.assign(await connect('bridge', 4), { largestPage: 2 });
  feed.put('Property', property(1));
  feed.fault = () => feed.walks.clear();
  await sync();
  feed.fault = undefined;
  await wait(MINUTE);
  expect(await inSearch()).toHaveLength(4);
});

test('nothing is asked until Retry-After has passed, whoever presses', async () => {
  const feed = await connect('mlsgrid', 1);
  feed.fault = (_, response) => response.writeHead(429, { 'retry-after': '600' }).end();
  await sync();
  feed.fault = undefined;
  await (await cast.admin()).call(listingFeedApi.sync, {});
  await wait(9 * MINUTE);
  expect(feed.requests).toHaveLength(1);
  await wait(MINUTE);
  expect(await inSearch()).toEqual(['MLS1']);
});

test('a token that Trestle has dropped is fetched again', async () => {
  const feed = await connect('trestle');
  await sync();
  feed.issuedTokens.clear();
  feed.put('Property', property(1, { StandardStatus: 'ActiveUnderContract' }));
  await sync();
  await wait(MINUTE);
  expect(await homes()).toMatchObject([{ status: 'under_offer' }]);
});

test('a resource that the license lacks holds up no other', async () => {
  const feed = await connect('reso', 1);
  feed.fault = ({ url }, response) =>
    url.pathname.endsWith('Member') && response.writeHead(403).end();
  await sync();
  expect(await inSearch()).toEqual(['MLS1']);
});

test('a next link to another site is not followed', async () => {
  const feed = await connect('reso', 1);
  feed.fault = (_, response) =>
    response.end(JSON.stringify({ value: [], '@odata.nextLink': elsewhere.url }));
  await sync();
  expect(elsewhere.requests).toEqual([]);
  expect((await stateOf('Property')).lastError).toContain('another site');
});

test("a photo's other host never sees the token, and is not reached if it is private", async () => {
  const feed = await connect('mlsgrid');
  elsewhere.answer = (response) => response.end(PHOTO);
  feed.fault = ({ url }, response) =>
    url.pathname.startsWith('/media') && response.writeHead(302, { location: elsewhere.url }).end();
  feed.put('Property', property(1, { Media: [medium(feed.origin, 'a')] }));
  await sync();
  expect(elsewhere.requests).toHaveLength(1);
  expect(JSON.stringify(elsewhere.requests)).not.toContain('feed-token');

  const { sendRequest } = server;
  server.sendRequest = guardedRequests();
  feed.put(
    'Property',
    property(2, { Media: [medium(feed.origin, 'b'), medium(elsewhere.url, 'c')] }),
  );
  await sync().finally(() => Object.assign(server, { sendRequest }));
  expect(elsewhere.requests).toHaveLength(1);
  expect((await homes()).map(({ photos }) => photos.length)).toEqual([1, 0]);
});

test('a photo that fails is tried again, by a newly signed address', async () => {
  const feed = Object.assign(await connect('mlsgrid'), { photo: PHOTO });
  feed.fault = ({ url }, response) =>
    url.pathname === '/media/old' && response.writeHead(403).end();
  feed.put('Property', property(1, { Media: [medium(feed.origin, 'old')] }));
  await sync();
  feed.records.Property.get('K1').Media[0].MediaURL = `${feed.origin}/media/new`;
  server.clock.advance(HOUR);
  await sync();
  expect((await homes())[0].photos).toHaveLength(1);
});

test('a sweep that is cut short withdraws nothing, and one that skips a row does not withdraw it', async () => {
  const feed = Object.assign(await connect('reso', 5), { largestPage: 2 });
  await sync();
  feed.records.Property.delete('K5');
  feed.fault = (request, response) =>
    isSweep(request) && isLaterPage(request) && response.writeHead(500).end();
  await sync({ sweeps: true });
  expect(await inSearch()).toHaveLength(5);

  // The rows shift, so the second page now starts after K3.
  feed.records.Property.delete('K1');
  feed.fault = undefined;
  await wait(MINUTE);
  expect(await inSearch()).toEqual(['MLS1', 'MLS2', 'MLS3', 'MLS4']);
});

test('a sweep finds a change that came with an old timestamp', async () => {
  const feed = await connect('reso', 2);
  await sync();
  feed.put('Property', property(3, { ModificationTimestamp: '2025-06-01T00:00:00Z' }));
  await sync({ sweeps: true });
  expect(await inSearch()).toHaveLength(3);
});

test('a feed that has lost most of its homes waits for an admin', async () => {
  const feed = await connect('reso', 30);
  await sync();
  for (let n = 2; n <= 30; n += 1) feed.records.Property.delete(`K${n}`);
  await sync({ sweeps: true });
  expect(await inSearch()).toHaveLength(30);
  expect(await stateOf('Property')).toMatchObject({ heldRemovals: 29 });

  await (await cast.admin()).call(listingFeedApi.sync, { allowsRemovals: true });
  await wait(0);
  expect(await inSearch()).toEqual(['MLS1']);
  expect(await homes()).toHaveLength(30);
});

test('changes still come while every sweep fails', async () => {
  const feed = await connect('reso', 1);
  feed.fault = (request, response) => isSweep(request) && response.writeHead(400).end();
  await sync();
  feed.put('Property', property(2));
  for (let tries = 0; tries < 4; tries += 1) await wait(6 * MINUTE);
  expect(await inSearch()).toHaveLength(2);
});
