import { accountsApi } from '@open-house/contract/accounts/endpoints';
import { buyersApi } from '@open-house/contract/buyers/endpoints';
import { clientsApi } from '@open-house/contract/clients/endpoints';
import { DAY, later } from '@open-house/contract/core/time';
import { hostingApi } from '@open-house/contract/hosting/endpoints';
import { listingDetailsApi } from '@open-house/contract/listing-details/endpoints';
import { listingsApi } from '@open-house/contract/listings/endpoints';
import { offerAlertsApi } from '@open-house/contract/offer-alerts/endpoints';
import { NOT_TAKING_OFFERS, TOO_MANY_ALERTS } from '@open-house/contract/offer-alerts/offer-alert';
import { beforeEach, expect, test } from 'vitest';
import { noticesOf } from '../../../test/notices';
import { expectRefusal, refusalsAmong, TEST_START, useTestServer } from '../../../test/test-server';
import { alertFanOut } from './fan-out';

const { server, cast } = useTestServer();

const MESSAGE = 'Best and final by noon.';

let agent, listing, event;
beforeEach(async () => {
  server.clock.set(TEST_START);
  ({ agent, listing, event } = await cast.openHouse());
});

const atListing = (endpoint, input) => agent.call(endpoint, { listingId: listing.id, ...input });
const preview = () => atListing(offerAlertsApi.preview);
const send = (input) =>
  atListing(offerAlertsApi.send, { message: MESSAGE, sellerApproved: true, ...input });

async function visitor({ agentCode, anonymous = true } = {}) {
  const buyer = await cast.buyer({ agentCode });
  await cast.checkIn(buyer, event, { anonymous });
  return buyer;
}

async function timesTold(...people) {
  expect(await server.runJobs()).toEqual([]);
  const notices = await Promise.all(people.map((one) => noticesOf(server, one, 'offer_alert')));
  return notices.map(({ length }) => length);
}

test('each visitor and each present agent is told once, and the home goes under offer', async () => {
  const [shared, former, present] = await Promise.all([cast.agent(), cast.agent(), cast.agent()]);
  const twice = await visitor(shared);
  const named = await visitor({ ...shared, anonymous: false });
  const switched = await visitor(former);
  await cast.checkIn(twice, await cast.event(agent, listing));
  await switched.call(buyersApi.saveProfile, { agentCode: present.agentCode });
  await cast.addGuest(agent, event, { guestName: 'Gus', phone: '617-555-0131', textConsent: true });
  expect(await preview()).toEqual({
    visitors: 4,
    agreedToTexts: 1,
    outsideAgents: [],
    leftToday: 5,
  });

  const { id: offerAlertId } = await send();
  await server.runJob(alertFanOut, { offerAlertId });
  expect(await timesTold(twice, named, switched, shared, present)).toEqual([1, 1, 1, 1, 1]);
  expect(await timesTold(former, agent)).toEqual([0, 0]);
  expect(await noticesOf(server, twice, 'offer_alert')).toMatchObject([
    { body: MESSAGE, route: `/listings/${listing.id}`, data: { listingId: listing.id } },
  ]);
  expect(await atListing(listingDetailsApi.get)).toMatchObject({ status: 'under_offer' });
  expect((await atListing(offerAlertsApi.sent)).items).toMatchObject([{ id: offerAlertId }]);
});

test('a visit counts for 90 days before the sending, however late the job runs', async () => {
  const outside = await visitor();
  server.clock.advance(1);
  const inside = await visitor();
  server.clock.advance(90 * DAY);
  expect(await preview()).toMatchObject({ visitors: 1 });
  await send();
  server.clock.advance(DAY);
  expect(await timesTold(inside, outside)).toEqual([1, 0]);
});

test.each([
  ['Cambridge', {}, '2037-03-02T05:00:00.000Z', '2037-03-03T05:00:00.000Z'],
  ['Cambridge as the clocks change', {}, '2037-03-08T05:00:00.000Z', '2037-03-09T04:00:00.000Z'],
  [
    'Pensacola',
    { city: 'Pensacola', state: 'FL', zip: '32501', lat: 30.42, lng: -87.22 },
    '2037-03-02T06:00:00.000Z',
    '2037-03-03T06:00:00.000Z',
  ],
])('five alerts fit between two midnights in %s', async (_, place, midnight, nextMidnight) => {
  listing = await cast.listing(agent, place);
  server.clock.set(later(midnight, -1));
  await send();
  server.clock.set(midnight);
  for (let sent = 0; sent < 5; sent += 1) await send();
  server.clock.set(later(nextMidnight, -1));
  await expectRefusal(send(), TOO_MANY_ALERTS);
  server.clock.set(nextMidnight);
  await send();
  expect(await preview()).toMatchObject({ leftToday: 4 });
});

test('of alerts that race, exactly five are sent', async () => {
  const buyer = await visitor();
  const refusals = await refusalsAmong(Array.from({ length: 9 }, () => send()));
  expect(refusals).toEqual(Array(4).fill(TOO_MANY_ALERTS.code));
  expect(await timesTold(buyer)).toEqual([5]);
});

test("nothing is sent without the seller's approval, or for a home off the market", async () => {
  const buyer = await visitor();
  for (const sellerApproved of [false, undefined]) {
    await expect(send({ sellerApproved })).rejects.toMatchObject({
      fields: { sellerApproved: expect.stringContaining("seller's approval") },
    });
  }
  expect(await atListing(listingDetailsApi.get)).toMatchObject({ status: 'active' });
  await atListing(listingsApi.update, { status: 'withdrawn' });
  await expectRefusal(send(), NOT_TAKING_OFFERS);
  expect(await timesTold(buyer)).toEqual([0]);
});

test('the count does not show that a code belongs to a named visitor', async () => {
  const client = await visitor({ ...agent, anonymous: false });
  await cast.checkIn(client, await cast.event(agent, listing));
  expect(await preview()).toMatchObject({ visitors: 2 });
  await send();
  expect(await timesTold(client, agent)).toEqual([1, 0]);
});

test('the count stands still as an anonymous visitor links the sender, is removed and leaves', async () => {
  const buyer = await visitor(await cast.agent());
  const before = await preview();
  for (const step of [
    () => buyer.call(buyersApi.saveProfile, { agentCode: agent.agentCode }),
    () => agent.call(clientsApi.remove, { buyerId: buyer.id }),
    () => buyer.call(accountsApi.deleteAccount),
  ]) {
    await step();
    expect(await preview()).toEqual(before);
  }
});

test("a stand-in host is not told on account of their own client's visit, anonymous or named", async () => {
  const { agentCode, ...standIn } = await cast.agent();
  await agent.call(hostingApi.handOver, { eventId: event.id, agentCode });
  const client = await visitor({ agentCode });
  await send();
  expect(await timesTold(client, standIn)).toEqual([1, 0]);

  await visitor({ agentCode, anonymous: false });
  await send();
  expect(await timesTold(standIn)).toEqual([0]);
});

test('the preview lists each outside agent once, and none from a visit that its reader is not shown', async () => {
  const { agent, listing, event } = await cast.openHouse();
  const nora = { represented: true, agentPhone: '781-555-0164' };
  await cast.addGuest(agent, event, { ...nora, guestName: 'Gus Guest', agentName: 'Nora Quinn' });
  await cast.addGuest(agent, event, nora);
  await cast.addGuest(agent, event, { represented: true, agentName: 'Otto Numberless' });
  await cast.checkIn(await cast.buyer({ agentCode: (await cast.agent()).agentCode }), event);
  server.clock.advance(1_000);
  const listedFor = async ({ call }) =>
    (await call(offerAlertsApi.preview, { listingId: listing.id })).outsideAgents;
  expect(await listedFor(agent)).toEqual([
    { name: 'Nora Quinn', phone: '+17815550164', visits: 2 },
    { name: 'Otto Numberless', phone: null, visits: 1 },
  ]);
  expect(await listedFor(await cast.coAgent(agent, listing))).toMatchObject([
    { name: 'Nora Quinn', visits: 1 },
  ]);
});
