import { DAY, later } from '@open-house/contract/core/time';
import { eventsApi } from '@open-house/contract/events/endpoints';
import { listingsApi } from '@open-house/contract/listings/endpoints';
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
  const { warnings } = await run(csvOf(openHouse('3/8/2037 2 PM', '4 PM')));
  expect(warnings[0].reason).toContain('the listing has one for Sun, Mar 8 · 1–3 PM');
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
