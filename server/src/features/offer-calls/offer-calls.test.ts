import { calendarApi } from '@open-house/contract/calendar/endpoints';
import { CLOSING_UNDER_WAY } from '@open-house/contract/closings/closing';
import { links } from '@open-house/contract/core/links';
import { HOUR } from '@open-house/contract/core/time';
import { favoritesApi } from '@open-house/contract/favorites/endpoints';
import { listingDetailsApi } from '@open-house/contract/listing-details/endpoints';
import { listingsApi } from '@open-house/contract/listings/endpoints';
import {
  DEADLINES_PER_DAY,
  offerCallsApi,
  TOO_MANY_DEADLINES,
} from '@open-house/contract/offer-calls/endpoints';
import { offersApi } from '@open-house/contract/offers/endpoints';
import { ALREADY_PAST } from '@open-house/contract/offers/offer';
import { beforeEach, expect, test } from 'vitest';
import { takeNotices } from '../../../test/notices';
import { expectRefusal, useTestServer } from '../../../test/test-server';
import { browserOf } from '../door/browser.test-data';
import { inboxOf } from '../guest-emails/inbox.test-data';
import { homeForOffers } from '../offers/offer.test-data';
import { bookShowing } from '../showings/booked.test-data';
import { callDelivery, callFanOut } from './fan-out';

const { server, cast } = useTestServer();

const CALLED = 'Call for offers on 12 Elm Street';

let agent, seller, robin, rival, listing, listingId, send, inDays, follower;
beforeEach(async () => {
  ({ agent, seller, robin, rival, listing, listingId, send, inDays } = await homeForOffers(
    server,
    cast,
  ));
  follower = await cast.buyer();
  await follower.call(favoritesApi.add, { listingId });
});

const call = (days, instructions) =>
  agent.call(offerCallsApi.save, { listingId, deadline: inDays(days), instructions });
const shownCall = async () => (await cast.stranger.call(offerCallsApi.get, { listingId })).call;
async function heardBy(person) {
  expect(await server.runJobs()).toEqual([]);
  return (await takeNotices(server, person, 'offer_call')).map(({ title }) => title);
}

test('everyone with an interest hears once, even if the jobs run twice, and the home stays active', async () => {
  const event = await cast.event(agent, listing);
  const [anonymous, bystander] = [
    await cast.buyer({ agentCode: rival.agentCode }),
    await cast.buyer(),
  ];
  for (const visitor of [anonymous, follower]) await cast.checkIn(visitor, event);
  const [guest, outsider] = ['guest@example.test', 'outsider@example.test'];
  const guestPage = await (
    await browserOf(server).checkIn(event)
  ).submit({ form: 'mail', email: guest });
  await (
    await browserOf(server).open((await inboxOf(server, guest))[0].pageUrl)
  ).submit({ form: 'confirm' });
  await bookShowing({ server, agent, listing }, robin, 3 * HOUR);
  await Promise.all([send(agent, { sendTo: outsider }), send(agent, { sendTo: outsider })]);
  server.clock.advance(4 * HOUR);

  await call(3, 'Send a <pre-approval> too.');
  await server.runJobs();
  const { id: offerCallId } = await server.db
    .selectFrom('offerCalls')
    .select('id')
    .where('listingId', '=', listingId)
    .executeTakeFirst();
  await server.runJob(callFanOut, { offerCallId });
  await server.runJob(callDelivery, { offerCallId, userIds: [follower.id] });

  for (const person of [anonymous, rival, follower, robin, seller])
    expect(await heardBy(person)).toEqual([CALLED]);
  for (const person of [agent, bystander]) expect(await heardBy(person)).toEqual([]);
  for (const address of [guest, outsider])
    expect(
      server.messageSender.sentTo(address).filter(({ subject }) => subject === CALLED),
    ).toHaveLength(1);
  for (const url of [links.sharedListing(listingId), guestPage.url])
    expect((await browserOf(server).open(url)).html.replaceAll(/<\/?span[^>]*>/g, '')).toMatch(
      /Offers are due Wed, Mar 4 · 1 PM.*&lt;pre-approval/,
    );
  expect((await follower.call(listingDetailsApi.get, { listingId })).status).toBe('active');
});

test('a moved or lifted deadline is news, and new instructions are not', async () => {
  await call(3);
  await heardBy(follower);
  await call(3, 'By email, please.');
  expect(await heardBy(follower)).toEqual([]);
  expect(await shownCall()).toEqual({ deadline: inDays(3), instructions: 'By email, please.' });

  const calendar = async () => (await follower.call(calendarApi.entries, {})).entries;
  await call(4);
  expect(await heardBy(follower)).toEqual(['New offer deadline on 12 Elm Street']);
  expect(await calendar()).toMatchObject([{ title: 'Offers due at 1 PM', day: '2037-03-05' }]);
  await agent.call(offerCallsApi.cancel, { listingId });
  await agent.call(offerCallsApi.cancel, { listingId });
  expect(await heardBy(follower)).toEqual(['No more offer deadline on 12 Elm Street']);
  expect([await shownCall(), await calendar()]).toEqual([null, []]);
});

test('past the deadline a late offer is still taken, and the next call is a new round', async () => {
  await call(1);
  await heardBy(follower);
  server.clock.set(inDays(2));
  expect(await shownCall()).toBeNull();
  await send(robin);
  await expectRefusal(call(1), ALREADY_PAST);
  await call(5);
  expect([await heardBy(follower), await heardBy(robin)]).toEqual([[CALLED], [CALLED]]);
});

test('it ends with the listing or an acceptance, and what had not gone out stays in', async () => {
  await call(3);
  await agent.call(listingsApi.update, { listingId, status: 'withdrawn' });
  await agent.call(listingsApi.update, { listingId, status: 'active' });
  expect([await shownCall(), await heardBy(follower)]).toEqual([null, []]);

  await call(3);
  await agent.call(offersApi.accept, { ...(await send(robin)), version: 1 });
  expect(await shownCall()).toBeNull();
  await expectRefusal(call(4), CLOSING_UNDER_WAY);
});

test('a deadline cannot be moved without end', async () => {
  for (let days = 1; days <= DEADLINES_PER_DAY; days += 1) await call(days);
  await expectRefusal(call(9), TOO_MANY_DEADLINES);
});
