import { DAY, HOUR, MINUTE } from '@open-house/contract/core/time';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { property } from '../../../../dev/stand-ins/fake-feed';
import { medium, PHOTO, useFeedServer } from './feed.test-data';

const { server, connect, sync, wait, homes, inSearch, stateOf } = useFeedServer();

const sayNothing = (_, then) => then();
const sayHalf = (response, then) => response.write('{"value": [', () => setTimeout(then, 10));

/** Leaves these requests hanging, and then lets their deadline pass at once. */
function hangOn(feed, pattern, begin = sayNothing) {
  let deadline;
  const timeout = vi
    .spyOn(AbortSignal, 'timeout')
    .mockImplementation(() => (deadline = new AbortController()).signal);
  onTestFinished(() => timeout.mockRestore());
  feed.fault = ({ url }, response) => {
    if (pattern.test(url.href)) begin(response, () => deadline.abort());
    return pattern.test(url.href);
  };
}

async function connectWithPhotos(...names) {
  const feed = Object.assign(await connect('reso'), { photo: PHOTO });
  feed.put('Property', property(1, { Media: names.map((name) => medium(feed.origin, name)) }));
  // The newest record is read again at each sync, which would start its tries afresh.
  feed.put('Property', property(2));
  return feed;
}

async function photosAfter(milliseconds) {
  server.clock.advance(milliseconds);
  await sync();
  return (await homes())[0].photos;
}

describe.each([
  ['before its headers', sayNothing],
  ['in its body', sayHalf],
])('a reply that hangs %s', (_, begin) => {
  test.each([
    ['a page', /Property.*skip/, 2],
    ['a token', /connect\/token/, 0],
  ])('of %s is shown to the admin, and asked for again', async (_, pattern, homesMeanwhile) => {
    const feed = Object.assign(await connect('trestle', 3), { largestPage: 2 });
    hangOn(feed, pattern, begin);
    await sync();
    expect(await inSearch()).toHaveLength(homesMeanwhile);
    expect((await stateOf('Property')).lastError).toBe('The feed did not answer in time.');

    feed.fault = undefined;
    await wait(MINUTE);
    expect(await inSearch()).toHaveLength(3);
  });

  test('of a photo is shown to the admin, and costs the home no other photo', async () => {
    hangOn(await connectWithPhotos('front', 'back'), /media\/front/, begin);
    expect(await photosAfter(0)).toEqual([]);
    expect((await stateOf('Media')).lastError).toContain('photo');
    expect(await photosAfter(HOUR)).toHaveLength(1);
  });
});

test('a next link that always hangs is given up for a new start', async () => {
  const feed = Object.assign(await connect('trestle', 3), { largestPage: 2 });
  hangOn(feed, /Property.*skip/);
  await sync();
  hangOn(feed, new RegExp([...feed.walks.keys()][0]));
  for (let tries = 0; tries < 4; tries += 1) await wait(6 * MINUTE);
  expect(await inSearch()).toHaveLength(3);
});

test('photos come even when their host has hung for days', async () => {
  const feed = await connectWithPhotos('front');
  hangOn(feed, /media\//);
  for (let days = 0; days < 6; days += 1) await photosAfter(DAY);
  feed.fault = undefined;
  expect(await photosAfter(DAY)).toHaveLength(1);
});
