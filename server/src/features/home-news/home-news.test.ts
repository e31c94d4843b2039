import { randomUUID } from 'node:crypto';
import { DAY, HOUR, later, MINUTE } from '@open-house/contract/core/time';
import { eventsApi } from '@open-house/contract/events/endpoints';
import { spanFrom } from '@open-house/contract/events/span';
import { favoritesApi } from '@open-house/contract/favorites/endpoints';
import { listingsApi } from '@open-house/contract/listings/endpoints';
import { savedSearchesApi } from '@open-house/contract/saved-searches/endpoints';
import { beforeEach, expect, test } from 'vitest';
import { noticesOf } from '../../../test/notices';
import { useTestServer } from '../../../test/test-server';
import { idsOf } from '../../db/any-of';
import { browserOf } from '../door/browser.test-data';
import { inboxOf } from '../guest-emails/inbox.test-data';
import { moveIn } from '../households/household.test-data';
import { digestSweep } from '../saved-searches/digests';
import { MOST_NEWS_A_DAY, newsDelivery, newsFanOut } from './fan-out';

const { server, cast } = useTestServer();

let agent, seller, listing, listingId, event, saver;
let houseNumber = 0;
beforeEach(async () => {
  const address = `${++houseNumber} News Street`;
  ({ agent, seller, listing, event } = await cast.openHouse({ address }));
  listingId = listing.id;
  saver = await cast.buyer();
  await saver.call(favoritesApi.add, { listingId });
});

function change(facts, after = HOUR) {
  server.clock.advance(after);
  return agent.call(listingsApi.update, { listingId, ...facts });
}

function plan(choices) {
  server.clock.advance(3 * HOUR);
  return cast.event(agent, listing, { start: later(server.clock.now(), 2 * DAY), ...choices });
}

async function heardBy(person, type = 'price_cut') {
  expect(await server.runJobs()).toEqual([]);
  return (await noticesOf(server, person, type)).map(({ body }) => body);
}

async function guestWithEmail({ confirms }) {
  const email = `${randomUUID()}@example.test`;
  await (await browserOf(server).checkIn(event)).submit({ form: 'mail', email });
  const [{ pageUrl }] = await inboxOf(server, email);
  if (confirms) await (await browserOf(server).open(pageUrl)).submit({ form: 'confirm' });
  return async () => (await inboxOf(server, email)).slice(1).map(({ subject }) => subject);
}

test('all who saved or visited hear of a cut once, though its jobs run again', async () => {
  const [visitor, housemate, latecomer] = await Promise.all([1, 2, 3].map(() => cast.buyer()));
  await moveIn(housemate, saver);
  await cast.checkIn(saver, event, { anonymous: false });
  await cast.checkIn(visitor, event);
  await seller.call(favoritesApi.add, { listingId });
  const confirmed = await guestWithEmail({ confirms: true });
  const unconfirmed = await guestWithEmail({ confirms: false });

  await change({ price: '475000' });
  await cast.checkIn(latecomer, event);
  expect(await noticesOf(server, saver, 'price_cut')).toEqual([]);
  await server.runJobs();
  const news = server.db.selectFrom('homeNews').select('id').where('price', '=', '475000');
  const newsIds = idsOf(await news.execute());
  await server.runJob(newsFanOut, { newsIds });
  await server.runJob(newsDelivery, { newsId: newsIds[0], userIds: [saver.id] });
  await change({ description: 'Now with a new roof.' });

  for (const person of [saver, visitor, housemate])
    expect(await heardBy(person)).toEqual(['Now $475,000, was $500,000.']);
  for (const person of [latecomer, seller, agent]) expect(await heardBy(person)).toEqual([]);
  expect(await confirmed()).toEqual([`Price cut: ${listing.address}, Cambridge`]);
  expect(await unconfirmed()).toEqual([]);
});

test('a rise is no news, nor is a slip that is put right', async () => {
  await change({ price: '5000000' });
  await change({ price: '500000' }, MINUTE);
  await change({ price: '49000' });
  await change({ price: '490000' }, MINUTE);
  expect(await heardBy(saver)).toEqual(['Now $490,000, was $500,000.']);
  await change({ price: '495000' });
  expect(await heardBy(saver)).toHaveLength(1);
  await change({ price: '490000' });
  expect((await heardBy(saver)).at(-1)).toBe('Now $490,000, was $495,000.');
});

test('nothing is said of a home that is withdrawn, hidden or no longer saved', async () => {
  await change({ price: '490000' });
  await change({ status: 'withdrawn' });
  expect(await heardBy(saver)).toEqual([]);

  await change({ status: 'active' });
  await change({ price: '480000' });
  const hideFor = (hiddenFor) =>
    server.db.updateTable('listings').set({ hiddenFor }).where('id', '=', listingId).execute();
  await hideFor(['moderated']);
  expect(await heardBy(saver)).toEqual([]);

  await hideFor([]);
  await saver.call(favoritesApi.remove, { listingId });
  await change({ price: '470000' });
  expect(await heardBy(saver)).toEqual([]);
});

test('an open house is news when it is added, and a showing or a cancelled one never is', async () => {
  const mailed = await guestWithEmail({ confirms: true });
  await plan({ type: 'private' });
  await agent.call(eventsApi.cancel, { eventId: (await plan()).id });
  expect(await heardBy(saver, 'open_house_added')).toEqual([]);

  const { id: eventId, start } = await plan();
  await server.runJobs();
  await agent.call(eventsApi.update, { eventId, ...spanFrom(later(start, DAY), HOUR) });
  expect(await heardBy(saver, 'open_house_added')).toHaveLength(1);
  expect(await mailed()).toEqual([`New open house: ${listing.address}, Cambridge`]);
});

test('a saved search does not repeat a cut to a follower, but still tells them of a rise', async () => {
  const stranger = await cast.buyer();
  for (const buyer of [saver, stranger]) await buyer.call(savedSearchesApi.save, { zip: '02139' });
  async function matchesAfter(price) {
    await change({ price }, DAY);
    await server.runJobs();
    await server.runJob(digestSweep);
    const counts = [];
    for (const buyer of [saver, stranger])
      counts.push((await heardBy(buyer, 'saved_search_match')).length);
    return counts;
  }
  const [saverBefore, strangerBefore] = await matchesAfter('500000');
  expect(await matchesAfter('480000')).toEqual([saverBefore, strangerBefore + 1]);
  expect(await heardBy(saver)).toHaveLength(1);
  expect(await matchesAfter('485000')).toEqual([saverBefore + 1, strangerBefore + 2]);
});

test("a home's cuts reach its followers only so often in a day", async () => {
  for (let cut = 1; cut <= MOST_NEWS_A_DAY + 1; cut++) {
    await change({ price: String(500_000 - cut) });
    await server.runJobs();
  }
  expect(await heardBy(saver)).toHaveLength(MOST_NEWS_A_DAY);
  await change({ price: '450000' }, DAY);
  expect(await heardBy(saver)).toHaveLength(MOST_NEWS_A_DAY + 1);
});
