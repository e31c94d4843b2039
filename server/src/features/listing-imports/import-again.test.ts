import { DAY, later } from '@open-house/contract/core/time';
import { eventsApi } from '@open-house/contract/events/endpoints';
import { listingsApi } from '@open-house/contract/listings/endpoints';
import { notificationsApi } from '@open-house/contract/notifications/endpoints';
import { rsvpsApi } from '@open-house/contract/rsvps/endpoints';
import { beforeEach, expect, test } from 'vitest';
import { useTestServer } from '../../../test/test-server';
import { acceptOffer } from '../closings/closing.test-data';
import { csvOf, importerFor, openHouse } from './files.test-data';

const { server, cast } = useTestServer();

const FIRST = {
  Remarks: 'Sunny.',
  Latitude: '42.3656',
  Longitude: '-71.104',
  ...openHouse('3/8/2037 1 PM', '3 PM'),
};

let agent, run, preview, listings, events, listingId;
beforeEach(async () => {
  agent = await cast.agent();
  ({ run, preview, listings, events } = importerFor(server, agent));
  await run(csvOf(FIRST));
  [{ id: listingId }] = await listings();
});

const edit = (changes) => agent.call(listingsApi.update, { listingId, ...changes });

test('the same file again changes nothing', async () => {
  const before = [await listings(), await events()];
  server.clock.advance(1000);
  expect(await run(csvOf(FIRST))).toMatchObject({
    created: 0,
    updated: 0,
    unchanged: 1,
    warnings: [],
  });
  expect([await listings(), await events()]).toEqual(before);
});

test("a new price is previewed and saved, and another agent's listing is untouched", async () => {
  const other = importerFor(server, await cast.agent());
  expect(await other.run(csvOf(FIRST))).toMatchObject({ created: 1 });

  const file = csvOf({ ...FIRST, 'List Price': '485000' });
  expect((await preview(file)).changedListings).toMatchObject([
    { changes: [{ label: 'Price', from: '$500,000', to: '$485,000', isHeldBack: false }] },
  ]);
  expect(await run(file)).toMatchObject({ created: 0, updated: 1 });
  expect(await listings()).toMatchObject([{ id: listingId, price: '485000' }]);
  expect(await other.listings()).toMatchObject([{ price: '500000' }]);
});

test('a blank cell or a missing column erases nothing, whatever is filled in for new listings', async () => {
  const [before] = await listings();
  const codes = [{ field: 'status', code: '', meaning: 'closed' }];
  await run('MLS #,Sq Ft,Remarks,Price\n7301001,1400,,', { city: 'Salem', codes });
  expect(await listings()).toEqual([{ ...before, squareFeet: 1400 }]);
});

test('a stale file undoes no edit or status from the app, unless the agent says so', async () => {
  await edit({ price: '475000', description: null, status: 'under_offer' });
  const file = csvOf({ ...FIRST, Beds: '4' });
  expect((await preview(file)).changedListings[0].changes).toMatchObject([
    { label: 'Price', from: '$475,000', to: '$500,000', isHeldBack: true },
    { label: 'Status', from: 'Under offer', to: 'Active', isHeldBack: true },
    { label: 'Beds', isHeldBack: false },
    { label: 'Description', isHeldBack: true },
  ]);
  await run(file);
  expect(await run(file)).toMatchObject({ unchanged: 1, conflicts: 1 });
  expect(await listings()).toMatchObject([
    { price: '475000', description: '', status: 'under_offer', beds: 4 },
  ]);

  await run(file, { overwrite: true });
  expect(await listings()).toMatchObject([
    { price: '500000', description: 'Sunny.', status: 'active' },
  ]);
});

test('a home put back on the market in the app stays there', async () => {
  await edit({ status: 'under_offer' });
  await edit({ status: 'active' });
  await run(csvOf({ Status: 'Pending' }));
  expect(await listings()).toMatchObject([{ status: 'active' }]);
});

test('files carry a sale to its end, which cancels the coming open house', async () => {
  await run(csvOf({ Status: 'Pending' }));
  expect(await preview(csvOf({ Status: 'Sold' }))).toMatchObject({
    cancelledEvents: 1,
    changedListings: [{ cancelledEvents: [expect.stringContaining('Open house Sun, Mar 8')] }],
  });
  await run(csvOf({ Status: 'Sold' }));
  expect(await listings()).toMatchObject([{ status: 'closed' }]);
  expect(await events()).toMatchObject([{ cancelledAt: server.clock.now() }]);
});

test.each(['Active', 'Withdrawn'])(
  'a home that is %s does not go back to draft, and the agent is told',
  async (Status) => {
    await run(csvOf({ Status }));
    expect(await run(csvOf({ Status: 'Coming Soon' }))).toMatchObject({
      unchanged: 1,
      warnings: [{ row: 2 }],
    });
  },
);

test('a listing typed in the app gains only what it lacks', async () => {
  await cast.listing(agent, { mlsNumber: 'a900', price: '610000' });
  await run(csvOf({ 'MLS #': 'A900', 'Year Built': '1910', Latitude: '42.1', Longitude: '-71.2' }));
  expect((await listings())[1]).toMatchObject({ price: '610000', yearBuilt: 1910, lat: 42.3656 });
});

test.each([{ Address: '120 Elm Street' }, { Zip: '02141' }])(
  'a home corrected to %o does not keep the coordinates of the wrong house',
  async (cells) => {
    expect(await run(csvOf(cells))).toMatchObject({ updated: 1 });
    expect(await listings()).toMatchObject([{ lat: null, lng: null }]);
  },
);

test('an open house that was moved or cancelled in the app does not come back', async () => {
  const [{ id: eventId, start, end }] = await events();
  await agent.call(eventsApi.update, { eventId, start: later(start, DAY), end: later(end, DAY) });
  await run(csvOf(FIRST));
  await agent.call(eventsApi.cancel, { eventId });
  await run(csvOf(openHouse('3/9/2037 1 PM', '3 PM')));
  expect(await events()).toHaveLength(1);
});

test('an open house that overlaps one is not added, and the agent is told', async () => {
  const [{ id: eventId, start, end }] = await events();
  await agent.call(eventsApi.update, { eventId, start: later(start, DAY), end: later(end, DAY) });
  const { warnings } = await run(csvOf(openHouse('3/9/2037 2 PM', '4 PM')));
  expect(warnings[0].reason).toContain('the listing has one for Mon, Mar 9 · 1–3 PM');
  expect(await events()).toHaveLength(1);
});

test('rows with no MLS number are known by their address', async () => {
  const at = (Address) => ({ 'MLS #': '', Address });
  expect(await run(csvOf(at('5 Ash Court'), at('7 Ash Court'), at('5 ash court')))).toMatchObject({
    created: 2,
    skipped: [{ row: 4 }],
  });
  expect(await run(csvOf(at('5 Ash Court'), at('12 Elm Street')))).toMatchObject({
    created: 0,
    unchanged: 2,
  });
});

test('a stale file does not make a home active while its closing is open', async () => {
  await acceptOffer(server, { agent, listing: (await listings())[0] });
  const { warnings } = await run(csvOf(FIRST), { overwrite: true });
  expect(warnings).toMatchObject([{ reason: expect.stringContaining('accepted offer') }]);
  expect(await listings()).toMatchObject([{ status: 'under_offer' }]);
});

test('an open house that the file moves keeps its RSVPs, who are told, and it can move back', async () => {
  const [{ id: eventId, start }] = await events();
  const buyer = await cast.buyer();
  await buyer.call(rsvpsApi.save, { eventId });
  const file = csvOf(openHouse('3/14/2037 1 PM', '3 PM'));
  expect((await preview(file)).changedListings[0].movedOpenHouses).toHaveLength(1);
  expect(await run(file)).toMatchObject({ updated: 1, events: 0, movedEvents: 1 });
  expect(await events()).toMatchObject([{ id: eventId, start: '2037-03-14T17:00:00.000Z' }]);
  expect((await buyer.call(notificationsApi.list)).items).toMatchObject([{ type: 'event_moved' }]);

  await run(csvOf(FIRST));
  expect(await events()).toMatchObject([{ id: eventId, start }]);
});

test('a second open house is added beside the first, and one that the file calls off is cancelled', async () => {
  await run(csvOf(FIRST, { 'MLS #': '7301001', ...openHouse('3/14/2037 1 PM', '3 PM') }));
  expect(await run(csvOf({ ...FIRST, 'Open House Status': 'Canceled' }))).toMatchObject({
    cancelledEvents: 1,
  });
  expect(await events()).toMatchObject([
    { cancelledAt: server.clock.now() },
    { cancelledAt: null },
  ]);
});

test('an edited fact follows the file again once the file has agreed', async () => {
  await edit({ price: '475000', status: 'under_offer' });
  expect(await run(csvOf({ 'List Price': '475000', Status: 'Pending' }))).toMatchObject({
    unchanged: 1,
  });
  expect(await run(csvOf({ 'List Price': '460000' }))).toMatchObject({ conflicts: 0 });
  expect(await listings()).toMatchObject([{ price: '460000', status: 'active' }]);
});

test('an offer noted in the app does not hold back the sale', async () => {
  await edit({ status: 'under_offer' });
  await run(csvOf({ Status: 'Sold' }));
  expect(await listings()).toMatchObject([{ status: 'closed' }]);
});

test('a home typed in with no MLS number takes its number, however the address is spelled', async () => {
  const { id } = await cast.listing(agent, {
    address: '5 North Ash Court, Apt. 2-B',
    city: 'Cambridgeport',
  });
  const row = (number, Address) => ({ 'MLS #': number, Address });
  expect(await run(csvOf(row('A1', '5 N ASH CT #2B'), row('A2', '5 N ASH CT #3B')))).toMatchObject({
    created: 1,
    updated: 1,
  });
  expect((await listings())[1]).toMatchObject({
    id,
    mlsNumber: 'A1',
    address: '5 North Ash Court, Apt. 2-B',
  });
});

test('a relisted home takes its new number, and the old file cannot take it back', async () => {
  await edit({ status: 'withdrawn' });
  const relisted = { 'MLS #': '7400000', 'List Price': '480000' };
  const both = csvOf({ Status: 'Expired' }, relisted);
  expect(await run(both)).toMatchObject({ created: 0, updated: 1, skipped: [{ row: 2 }] });
  expect((await run(csvOf(FIRST))).skipped).toEqual([
    { row: 2, reason: 'It was relisted as 7400000.' },
  ]);
  expect(await listings()).toMatchObject([
    { id: listingId, mlsNumber: '7400000', price: '480000', status: 'active' },
  ]);
});

test.each([
  ['both numbers are in the file', [{}, { 'MLS #': '7400000' }]],
  ['the row is an earlier sale', [{ 'MLS #': '6000000', Status: 'Sold' }]],
  ['the row is the lot next door', [{ 'MLS #': '7400000', 'Property Type': 'Land' }]],
])('a row at the same address is another listing when %s', async (_, rows) => {
  expect(await run(csvOf(...rows))).toMatchObject({ created: 1, updated: 0 });
});
