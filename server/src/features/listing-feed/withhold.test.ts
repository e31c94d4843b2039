import { calendarApi } from '@open-house/contract/calendar/endpoints';
import { DAY, HOUR, later } from '@open-house/contract/core/time';
import { favoritesApi } from '@open-house/contract/favorites/endpoints';
import { listingFeedApi } from '@open-house/contract/listing-feed/endpoints';
import { messagesApi } from '@open-house/contract/messages/endpoints';
import { rsvpsApi } from '@open-house/contract/rsvps/endpoints';
import { savedSearchesApi } from '@open-house/contract/saved-searches/endpoints';
import { showingsApi } from '@open-house/contract/showings/endpoints';
import { toursApi } from '@open-house/contract/tours/endpoints';
import { expect, test } from 'vitest';
import { property } from '../../../../dev/stand-ins/fake-feed';
import { isRefused } from '../../../test/simulation/town';
import { TEST_START } from '../../../test/test-server';
import { FEATURES, paramsOf } from '../../../test/world';
import { browserOf } from '../door/browser.test-data';
import { useFeedServer } from './feed.test-data';

const { server, cast, connect, sync, wait, homes } = useFeedServer();

const HOME = { UnparsedAddress: '7 Zebra Way', Latitude: 42.51234 };
const WHEREABOUTS = /Zebra|42\.51234/;
const READS = FEATURES.flatMap(({ endpoints }) => endpoints).filter(
  ({ method, download }) => method === 'GET' && !download,
);

/** Of all the reads that these ids open, the paths that tell this person where the home is. */
async function tellingReads(person, ids) {
  const paths = [];
  for (const read of READS.filter(({ path }) => paramsOf(path).every((name) => ids[name]))) {
    const args = Object.fromEntries(paramsOf(read.path).map((name) => [name, ids[name]]));
    const reply = await person
      .call(read, read.path === calendarApi.entries.path ? { from: '2037-03-01' } : args)
      .catch((error) => isRefused(error) || Promise.reject(error));
    if (WHEREABOUTS.test(JSON.stringify(reply))) paths.push(read.path);
  }
  return paths;
}

test('a claimed home that the feed hides is placed only for its own side, and for appointments to come', async () => {
  const feed = await connect('reso');
  await sync();
  const [lister, agent] = [await cast.agent({ memberId: 'BB100' }), await cast.agent()];
  const buyer = await cast.buyer({ agentCode: agent.agentCode });
  await (await cast.admin()).call(listingFeedApi.grant, { email: lister.email, memberId: 'BB100' });
  await buyer.call(savedSearchesApi.save, { zip: '01970' });
  feed.put('Property', property(1, HOME));
  await sync();

  const [home] = await homes();
  const [listingId, event] = [home.id, await cast.event(lister, home)];
  await buyer.call(favoritesApi.add, { listingId });
  await buyer.call(rsvpsApi.save, { eventId: event.id });
  const hours = { start: TEST_START, end: later(TEST_START, 2 * HOUR) };
  const plan = await buyer.call(toursApi.planOpenHouses, hours);
  const { id: visitId } = await cast.checkIn(buyer, event);
  const { threadId } = await buyer.call(messagesApi.sendAboutVisit, {
    id: crypto.randomUUID(),
    visitId,
    text: 'Hello',
  });
  const guest = browserOf(server);
  const guestPage = await guest.checkIn(event);

  const start = later(TEST_START, DAY);
  const { id: tourId } = await agent.call(toursApi.create, { buyerId: buyer.id, start });
  await agent.call(toursApi.addListing, { tourId, listingId });
  await agent.call(toursApi.send, { tourId });
  const [{ requestId, time }] = (await agent.call(toursApi.get, { tourId })).stops;
  await lister.call(showingsApi.confirm, { requestId, slot: time.start });
  const ids = {
    listingId,
    eventId: event.id,
    visitId,
    threadId,
    tourId,
    requestId,
    buyerId: buyer.id,
  };

  feed.put('Property', property(1, { ...HOME, InternetAddressDisplayYN: false }));
  await sync();
  expect(await buyer.call(toursApi.get, { tourId: plan.id })).toMatchObject({
    stops: [{ home: { address: 'Address withheld', lat: null }, time: null }],
  });
  await wait(3 * HOUR);
  expect((await tellingReads(buyer, ids)).sort()).toEqual([
    '/me/calendar',
    '/me/rsvps',
    '/showing-requests/:requestId',
    '/tours/:tourId',
  ]);

  await wait(2 * DAY);
  const between = await lister.call(messagesApi.openBetweenAgents, {
    listingId,
    agentId: agent.id,
  });
  await lister.call(messagesApi.send, {
    id: crypto.randomUUID(),
    threadId: between.threadId,
    text: 'Thanks for coming',
  });
  expect.soft(await tellingReads(buyer, ids)).toEqual([]);
  expect.soft(await tellingReads(agent, ids)).toEqual([]);
  const shownToGuest = [await guest.open(guestPage.url), await guest.visitsOfferedTo(buyer)];
  expect(JSON.stringify(shownToGuest)).not.toMatch(WHEREABOUTS);
  expect(await tellingReads(lister, ids)).toEqual(
    expect.arrayContaining([
      '/events/:eventId',
      '/me/calendar',
      '/notifications',
      '/showing-requests/:requestId',
      '/threads',
    ]),
  );
});
