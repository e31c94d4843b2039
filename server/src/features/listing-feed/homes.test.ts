import { NOT_FOUND } from '@open-house/contract/core/errors';
import { links } from '@open-house/contract/core/links';
import { DAY, later } from '@open-house/contract/core/time';
import { favoritesApi } from '@open-house/contract/favorites/endpoints';
import { listingFeedApi } from '@open-house/contract/listing-feed/endpoints';
import { ASK_ITS_AGENT } from '@open-house/contract/listings/endpoints';
import { messagesApi } from '@open-house/contract/messages/endpoints';
import { rsvpsApi } from '@open-house/contract/rsvps/endpoints';
import { savedSearchesApi } from '@open-house/contract/saved-searches/endpoints';
import { searchApi } from '@open-house/contract/search/endpoints';
import { showingsApi } from '@open-house/contract/showings/endpoints';
import { expect, test } from 'vitest';
import { property } from '../../../../dev/stand-ins/fake-feed';
import { tablesHolding } from '../../../test/tables-holding';
import { expectRefusal } from '../../../test/test-server';
import { noticesOf, openHouseAt, useFeedServer } from './feed.test-data';

const { server, cast, connect, sync, homes, inSearch, pageOf } = useFeedServer();

test('a home has its facts and its credit, and nothing private is stored', async () => {
  const feed = await connect('reso');
  const facts = {
    AssociationFee: 1200,
    AssociationFeeFrequency: 'Annually',
    LotSizeAcres: 0.5,
    ListingContractDate: '2037-02-01',
    GarageSpaces: 2,
  };
  const secrets = { PrivateRemarks: 'Zebra', ShowingInstructions: 'Zebra', OwnerName: 'Zebra' };
  feed.put(
    'Property',
    property(1, { ...facts, ...secrets, ListOfficeName: 'Wharf\0 Realty\ud800' }),
  );
  feed.put('Property', property(2, { PropertyType: 'Residential Lease' }));
  feed.put('Property', property(3, { StandardStatus: 'Closed' }));
  feed.put(
    'Property',
    property(4, { InternetAddressDisplayYN: false, UnparsedAddress: '4 Zebra Way' }),
  );
  await sync();
  const [home, ...others] = await homes();
  expect(others).toEqual([]);
  expect(home).toMatchObject({
    monthlyFees: '100',
    lotSquareFeet: 21780,
    listedOn: '2037-02-01',
    parkingSpaces: 2,
  });
  expect(await pageOf(home)).toMatchObject({
    agent: { name: 'Lena Lister', brokerage: 'Wharf Realty', phone: '+19785550134' },
    feedSource: { isClaimed: false, notice: expect.stringContaining('Bay MLS') },
    takesRequests: false,
  });
  expect(await (await fetch(server.url + links.sharedListing(home.id))).text()).toMatch(
    /Wharf Realty.*not guaranteed/s,
  );
  expect(await tablesHolding(server, ['Zebra'])).toEqual([]);
  expect(await (await cast.admin()).call(listingFeedApi.state)).toMatchObject({
    homes: 1,
    skipped: [{ reason: 'A rental, not a home for sale.', count: 1 }],
  });
});

test('the first load tells nobody, and a home that comes later does', async () => {
  const buyer = await cast.buyer();
  await buyer.call(savedSearchesApi.save, { zip: '01970' });
  const feed = await connect('reso', 3);
  feed.put('OpenHouse', openHouseAt(1, '08'));
  await sync();
  feed.put('Property', property(2, { PublicRemarks: 'Reworded.' }));
  feed.put('Property', property(4, { InternetEntireListingDisplayYN: false }));
  await sync();
  expect(await noticesOf(buyer)).toEqual([]);

  feed.put('Property', property(5));
  await sync();
  expect(await noticesOf(buyer)).toHaveLength(1);
});

test("the search box knows the first load's neighborhoods", async () => {
  (await connect('reso')).put('Property', property(1, { SubdivisionName: 'Pickering Wharf' }));
  await sync();
  const { items } = await cast.stranger.call(searchApi.cities, { startingWith: 'pickering wh' });
  expect(items).toEqual([{ city: 'Pickering Wharf', state: 'MA' }]);
});

test('an unclaimed home can be visited, but takes no request or message', async () => {
  const feed = await connect('reso', 1);
  feed.put('OpenHouse', openHouseAt(1, '01'));
  await sync();
  const [buyer, agent, [home]] = [await cast.buyer(), await cast.agent(), await homes()];
  const listingId = home.id;
  await expectRefusal(
    buyer.call(showingsApi.request, { listingId, slots: [later(server.clock.now(), DAY)] }),
    ASK_ITS_AGENT,
  );
  await expectRefusal(
    agent.call(messagesApi.openBetweenAgents, { listingId, agentId: agent.id }),
    ASK_ITS_AGENT,
  );

  const [event] = (await pageOf(home)).events;
  expect(event.listedBy).toMatchObject({ brokerage: 'Wharf Realty' });
  await cast.checkIn(buyer, event, { location: { lat: home.lat, lng: home.lng } });
  await expect(cast.feedback(buyer, event)).resolves.toMatchObject({ overall: 4 });
});

test.each([
  { InternetEntireListingDisplayYN: false },
  { InternetAddressDisplayYN: false },
  { MlgCanUse: ['VOW'] },
])('%o hides a home even from those who saved it, until it is lifted', async (flag) => {
  const feed = await connect('mlsgrid', 1);
  feed.put('OpenHouse', openHouseAt(1, '08'));
  await sync();
  const [buyer, [home]] = [await cast.buyer(), await homes()];
  await buyer.call(favoritesApi.add, { listingId: home.id });
  feed.put('Property', property(1, { ...flag, ListPrice: 500_000 }));
  await sync();
  expect(await inSearch()).toEqual([]);
  await expectRefusal(pageOf(home, buyer), NOT_FOUND);
  expect(JSON.stringify([await buyer.call(favoritesApi.list), await noticesOf(buyer)])).not.toMatch(
    /Feed Street|500,?000/,
  );

  feed.records.Property.delete('K1');
  feed.put('Property', property(1));
  await sync();
  expect(await pageOf(home)).toMatchObject({
    address: '1 Feed Street',
    status: 'active',
    events: [{}],
  });
});

test('an open house may come before its home, and moves and ends with word to its guests', async () => {
  const feed = await connect('reso');
  feed.put('OpenHouse', openHouseAt(1, '08'));
  await sync();
  feed.put('Property', property(1));
  await sync();
  const [buyer, [home]] = [await cast.buyer(), await homes()];
  const [{ id: eventId }] = (await pageOf(home)).events;
  await buyer.call(rsvpsApi.save, { eventId });

  feed.put('OpenHouse', openHouseAt(1, '15'));
  await sync();
  expect((await pageOf(home)).events).toMatchObject([
    { id: eventId, start: '2037-03-15T17:00:00.000Z' },
  ]);
  feed.records.OpenHouse.clear();
  await sync({ sweeps: true });
  expect((await pageOf(home)).events).toEqual([]);
  expect((await noticesOf(buyer)).map(({ type }) => type).sort()).toEqual([
    'event_cancelled',
    'event_moved',
  ]);
});

test('a home relisted by its agent is the same listing, and by another is a new one', async () => {
  const feed = await connect('reso', 2);
  await sync();
  const [first, second] = await homes();
  feed.put('Property', property(3, { UnparsedAddress: '1 FEED ST' }));
  feed.put('Property', property(4, { UnparsedAddress: '2 Feed St', ListAgentMlsId: 'BB200' }));
  for (const n of [1, 2]) feed.put('Property', property(n, { StandardStatus: 'Canceled' }));
  await sync();
  expect(await homes()).toMatchObject([
    { id: second.id, status: 'withdrawn' },
    { id: first.id },
    {},
  ]);
  expect(await inSearch()).toEqual(['MLS3', 'MLS4']);
});
