import { UNREADABLE_FILE } from '@open-house/contract/core/file-errors';
import {
  listingImportsApi,
  NO_LISTING_COLUMNS,
} from '@open-house/contract/listing-imports/endpoints';
import { savedSearchesApi } from '@open-house/contract/saved-searches/endpoints';
import { sql } from 'kysely';
import { beforeEach, expect, test } from 'vitest';
import writeWorkbook from 'write-excel-file/node';
import { expectRefusal, useTestServer } from '../../../test/test-server';
import { csvOf, importerFor, openHouse, ROW } from './files.test-data';

const { server, cast } = useTestServer();

let agent, run, preview, listings, events;
beforeEach(async () => {
  agent = await cast.agent();
  ({ run, preview, listings, events } = importerFor(server, agent));
});

test('an ordinary file needs no choices, and its preview saves nothing', async () => {
  const file = csvOf({ Remarks: 'Sunny, "quiet"\ncorner lot' }, { Beds: '', Baths: '' });
  const expected = await preview(file);
  expect(await listings()).toEqual([]);

  const outcome = await run(file);
  expect(outcome).toMatchObject({ created: 2, updated: 0, skipped: [], warnings: [] });
  expect(expected).toMatchObject(outcome);
  expect(await listings()).toMatchObject([
    {
      address: '12 Elm Street',
      zip: '02139',
      price: '500000',
      type: 'single',
      status: 'active',
      beds: 3,
      baths: 2,
      description: 'Sunny, "quiet"\ncorner lot',
    },
    { mlsNumber: '7301002', beds: null, baths: null },
  ]);
});

test('each row that cannot be used is listed with its number and reason', async () => {
  const unusable = [
    [{ 'Property Type': 'Parking' }, 'A parking space, not a home.'],
    [{ 'Property Type': 'Residential Lease' }, 'A rental, not a home for sale.'],
    [{ State: 'Maryland' }, 'Maryland is outside the states that are served.'],
    [{ 'MLS #': 'Total' }, 'A row of totals, not a home.'],
    [{ State: 'NH' }, '02139 is in Massachusetts, not New Hampshire.'],
    [{ 'List Price': '' }, 'It has no price.'],
    [{ 'List Price': '$0' }, "Price “$0” can't be used."],
    [{ 'MLS #': '7301001' }, 'Row 3 has the same MLS number.'],
    [{ 'MLS #': '7.3E+06' }, "MLS number “7.3E+06” can't be used."],
    [{ 'Property Type': 'Yurt' }, 'Say what the property type “Yurt” means.'],
    [{ City: 'x'.repeat(81) }, `City “${'x'.repeat(60)}…” can't be used.`],
  ];
  const rows = csvOf({}, ...unusable.map(([cells]) => cells));
  const outcome = await run(`My listings\n${rows}${Object.values(ROW).join()}\n`);
  expect(outcome.created).toBe(1);
  expect(outcome.skipped).toEqual([
    ...unusable.map(([, reason], index) => ({ row: index + 4, reason })),
    { row: 15, reason: expect.stringContaining('more cells than the header') },
  ]);
});

test('a row with no ZIP is a draft, which the geocoder completes in the background', async () => {
  server.geocoder.matches.set('3 Mill Road', { lat: 42.37, lng: -71.11, zip: '02138' });
  const file = csvOf({ Address: '3 Mill Road', Zip: '' });
  expect(await run(file)).toMatchObject({ created: 1, drafts: 1, warnings: [{ row: 2 }] });
  await server.runJobs();
  expect(await listings()).toMatchObject([{ status: 'draft', zip: '02138', lat: 42.37 }]);

  await run(file);
  expect(await listings()).toMatchObject([{ status: 'active', zip: '02138', lat: 42.37 }]);
});

test('a listing date that has not come is left out, with a warning', async () => {
  const file = csvOf({ 'List Date': '3/1/2037' }, { 'List Date': '3/2/2037' });
  expect(await run(file)).toMatchObject({ created: 2, warnings: [{ row: 3 }] });
  expect(await listings()).toMatchObject([{ listedOn: '2037-03-01' }, { listedOn: null }]);
});

test('days on the market date a new listing, and never move that date', async () => {
  await run(csvOf({ DOM: '28' }));
  expect(await run(csvOf({ DOM: '30' }))).toMatchObject({ unchanged: 1 });
  expect(await listings()).toMatchObject([{ listedOn: '2037-02-01' }]);
});

test('an uncertain status gives a draft until the agent says what it means', async () => {
  const file = csvOf({ Status: 'CS' }, { Status: 'cs' });
  expect((await preview(file)).codes).toContainEqual({
    field: 'status',
    code: 'CS',
    rows: 2,
    meaning: null,
  });
  expect(await run(file)).toMatchObject({ drafts: 2, warnings: [{ row: 2 }, { row: 3 }] });
  await run(file, { codes: [{ field: 'status', code: 'CS', meaning: 'closed' }] });
  expect(await listings()).toMatchObject([{ status: 'closed' }, { status: 'closed' }]);
  await expect(
    run(file, { codes: [{ field: 'status', code: 'CS', meaning: 'condo' }] }),
  ).rejects.toMatchObject({ status: 400 });
});

test('the agent names the columns and fills in what the file lacks', async () => {
  const file = 'Where;Asking\n4 Pier Way;725000';
  await expectRefusal(run(file), NO_LISTING_COLUMNS);
  const columns = [
    { field: 'address', column: 0 },
    { field: 'price', column: 1 },
  ];
  expect(await preview(file, { columns })).toMatchObject({
    lacks: { city: true, state: true },
    skipped: [{ row: 2, reason: 'It has no city.' }],
  });

  const codes = [
    { field: 'type', code: '', meaning: 'condo' },
    { field: 'status', code: '', meaning: 'withdrawn' },
  ];
  await run(file, { columns, codes, city: 'Portland', state: 'Maine' });
  expect(await listings()).toMatchObject([
    {
      address: '4 Pier Way',
      city: 'Portland',
      state: 'ME',
      type: 'condo',
      status: 'withdrawn',
    },
  ]);
});

test("coming open houses become events, in each home's own zone", async () => {
  const sunday = openHouse('March-08-2037 01:00 PM', 'March-08-2037 03:00 PM');
  const pensacola = { City: 'Pensacola', State: 'FL', Zip: '32501' };
  const outcome = await run(
    csvOf(
      sunday,
      { ...sunday, ...pensacola },
      { ...sunday, ...pensacola, Zip: '' },
      { ...sunday, Status: 'Sold' },
      openHouse('2/22/2037 1 PM', '3 PM'),
      openHouse('Sunday', 'late'),
    ),
  );
  expect(outcome).toMatchObject({ created: 6, events: 2, pastOpenHouses: 1 });
  expect(outcome.warnings.filter(({ reason }) => reason.includes('open house'))).toMatchObject([
    { row: 4 },
    { row: 5 },
    { row: 7 },
  ]);
  expect(await events()).toMatchObject([
    { type: 'open_house', start: '2037-03-08T17:00:00.000Z', end: '2037-03-08T19:00:00.000Z' },
    { start: '2037-03-08T18:00:00.000Z' },
  ]);
});

test('a workbook is read as its CSV would be', async () => {
  const times = openHouse(new Date('2037-03-07T13:00Z'), new Date('2037-03-07T14:30Z'));
  const row = { ...ROW, 'MLS #': 7301001, Zip: 2139, 'List Price': 499999.99, ...times };
  const sheet = [['March export'], Object.keys(row), Object.values(row)];
  await run(await writeWorkbook(sheet, { dateFormat: 'm/d/yy h:mm' }).toBuffer());
  expect(await listings()).toMatchObject([
    { mlsNumber: '7301001', zip: '02139', price: '499999.99' },
  ]);
  expect(await events()).toMatchObject([{ start: '2037-03-07T18:00:00.000Z' }]);
});

test('a RESO reply gives listings and public open houses, and nothing private', async () => {
  const on = (day, OpenHouseType, OpenHouseStatus) => ({
    OpenHouseStartTime: `2037-03-${day}T17:00:00Z`,
    OpenHouseEndTime: `2037-03-${day}T19:00:00Z`,
    OpenHouseType,
    OpenHouseStatus,
  });
  const property = {
    PrivateRemarks: 'Lockbox 9911',
    ...{
      ListingId: 'R1',
      StreetNumber: '8',
      StreetDirPrefix: 'N',
      StreetName: 'Bay',
      StreetSuffix: 'Road',
      UnitNumber: '2',
    },
    ...{
      City: 'Newport',
      StateOrProvince: 'RI',
      PostalCode: '02840',
      Latitude: 41.49,
      Longitude: -71.31,
    },
    ...{
      ListPrice: 815000,
      BedroomsTotal: null,
      BathroomsFull: 2,
      BathroomsHalf: 1,
      BathroomsTotalInteger: 3,
    },
    ...{
      PropertyType: 'Residential',
      PropertySubType: 'Townhouse',
      StandardStatus: 'ActiveUnderContract',
    },
  };
  const file = JSON.stringify({
    value: [
      {
        ...property,
        OpenHouse: [
          on(14, 'Public', 'Active'),
          on(15, 'Broker', 'Active'),
          on(16, 'Public', 'Canceled'),
        ],
      },
      { ...property, ListingId: 'R2', InternetAddressDisplayYN: false },
      { ...property, ListingId: 'R3', PropertyType: 'ResidentialLease' },
      null,
    ],
  });
  const choices = { columns: [{ field: 'description', column: 0 }] };
  expect(JSON.stringify(await preview(file, choices))).not.toContain('9911');
  expect(await run(file, choices)).toMatchObject({ created: 2, skipped: [{ row: 3 }, { row: 4 }] });
  expect(await listings()).toMatchObject([
    {
      address: '8 N Bay Road #2',
      type: 'condo',
      status: 'under_offer',
      beds: null,
      baths: 2.5,
      lat: 41.49,
      description: '',
    },
    { status: 'draft' },
  ]);
  expect(await events()).toMatchObject([{ start: '2037-03-14T17:00:00.000Z' }]);
  await expectRefusal(run(file.slice(0, -9)), UNREADABLE_FILE);
});

test('a long import shows its progress, and the same file sent twice at once doubles nothing', async () => {
  const file = csvOf(...Array.from({ length: 100 }, (_, n) => ({ Address: `${n + 1} Slow Lane` })));
  const { id } = await cast.listing(agent, { mlsNumber: '7301100', lat: null, lng: null });
  const share = async () => (await agent.call(listingImportsApi.progress)).share;

  // A lock on the last row's listing holds both imports halfway.
  const { both } = await server.db.transaction().execute(async (db) => {
    await sql`select from listings where id = ${id} for update`.execute(db);
    const both = Promise.all([run(file), run(file)]);
    await expect.poll(share, { timeout: 30_000 }).toBe(0.5);
    return { both };
  });
  const [first, second] = await both;
  expect(first.created + second.created).toBe(99);
  expect(await listings()).toHaveLength(100);
  expect(await share()).toBeNull();
});

test('a file so long that batches share a commit is saved, counted and matched whole', async () => {
  const buyer = await cast.buyer();
  await buyer.call(savedSearchesApi.save, { zip: '01970' });
  const rows = Array.from({ length: 2510 }, (_, index) => ({
    Address: `${index + 1} Long Road`,
    Zip: index % 50 === 0 ? '01970' : '02139',
    Beds: index % 1250 === 0 ? 'many' : '3',
    'List Price': index === 70 ? '' : '500000',
    Latitude: 42.52,
    Longitude: -70.9,
  }));
  expect(await run(csvOf(...rows))).toMatchObject({
    created: 2509,
    skipped: [{ row: 72 }],
    warnings: [{ row: 2 }, { row: 1252 }, { row: 2502 }],
  });
  expect(await listings()).toHaveLength(2509);
  expect(await server.runJobs()).toEqual([]);
  expect(await server.db.selectFrom('searchMatches').select('listingId').execute()).toHaveLength(
    51,
  );
});
