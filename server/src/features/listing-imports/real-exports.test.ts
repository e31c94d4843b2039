// Made-up homes under the column names of real listing services.
import { listingsApi } from '@open-house/contract/listings/endpoints';
import { beforeEach, expect, test } from 'vitest';
import { useTestServer } from '../../../test/test-server';
import { csvOf, importerFor } from './files.test-data';

const { server, cast } = useTestServer();

let agent, run, preview, listings;
beforeEach(async () => {
  agent = await cast.agent();
  ({ run, preview, listings } = importerFor(server, agent));
});

test('MLS PIN numbers its towns, and has two columns for the waterfront', async () => {
  await run(`PROP_TYPE|LIST_NO|STATUS|LIST_PRICE|STREET_NO|STREET_NAME|TOWN_NUM|ZIP_CODE|TOTAL_BRS|WATERFRONT|WATERFRONT_FLAG
"MF"|71000005|"PCG"|915000|"3-5"|"Gull St"|77|"01930"|5|"F"|"Y"`);
  expect(await listings()).toMatchObject([
    {
      address: '3-5 Gull St',
      city: 'Gloucester',
      state: 'MA',
      beds: 5,
      isWaterfront: true,
      status: 'active',
    },
  ]);
});

test("Flexmls has an address in parts, and the owner's details, which cannot be chosen", async () => {
  const file = `Ownr/Occ Name - DND2,Contact,List Number,Property Type,Dwelling Type,Status,List Price,House Number,Compass,Street Name,St Suffix,Unit #,City/Town Code,State/Province,Zip Code,Geo Lat,Geo Lon,Approx SQFT,Roof
Pat Private,(772) 555-0177,F9,Residential,Townhouse,A,280000,88.0,S,9TH,AVE,2.0,Vero Beach,FL,32960,27.63,-80.39,960,Tile`;
  for (const column of [0, 1]) {
    const shown = await preview(file, { columns: [{ field: 'description', column }] });
    expect(JSON.stringify(shown)).not.toMatch(/Pat Private|0177/);
    expect(shown.unusedColumns).toEqual(['Ownr/Occ Name - DND2', 'Contact', 'Roof']);
  }
  await run(file);
  expect(await listings()).toMatchObject([
    {
      address: '88 S 9TH AVE #2',
      city: 'Vero Beach',
      type: 'condo',
      squareFeet: 960,
      lat: 27.63,
      description: '',
    },
  ]);
});

test("Matrix calls the status St, and the agent's answers serve their next such file", async () => {
  const matrix = (
    number,
  ) => `MLS # Link,St,Address,List Price,#Beds,#FBaths,#HBaths,SqFt LA,Type of Property,Waterfront Property (Y/N)
M${number},CS,${number} Ibis Road,"$640,000",4,3,1,"¤2,210",Single,No`;
  const codes = [{ field: 'status', code: 'CS', meaning: 'closed' }];
  await run(matrix(1), { city: 'Hollywood', state: 'FL', codes });
  expect(await preview(matrix(2))).toMatchObject({
    remembersAnswers: true,
    filledIn: { city: 'Hollywood', state: 'FL' },
  });
  await run(matrix(2), { city: 'Davie' });
  const facts = {
    state: 'FL',
    status: 'closed',
    type: 'single',
    beds: 4,
    baths: 3.5,
    squareFeet: 2210,
    isWaterfront: false,
  };
  expect(await listings()).toMatchObject([
    { ...facts, mlsNumber: 'M1', city: 'Hollywood' },
    { ...facts, mlsNumber: 'M2', city: 'Davie' },
  ]);

  expect(await preview(csvOf({}))).toMatchObject({ remembersAnswers: false });
  const another = importerFor(server, await cast.agent());
  expect(await another.preview(matrix(2))).toMatchObject({ remembersAnswers: false, created: 0 });
});

test('a whole place may stand under State, and a bare number is no address', async () => {
  const { skipped } = await run(`TYPE,PRICE,ADDRESS,STATE
Co-op for sale,390000,2 Wren Place Apt 5D,"Astoria, NY 11102"
House for sale,390000,180442,"Astoria, NY 11102"`);
  expect(skipped).toEqual([{ row: 3, reason: "Address “180442” can't be used." }]);
  expect(await listings()).toMatchObject([
    { city: 'Astoria', state: 'NY', zip: '11102', type: 'condo', status: 'active' },
  ]);
});

test('a RESO reply that has more pages says so', async () => {
  const reply = (link) => JSON.stringify({ value: [{ ListingId: '1' }], '@odata.nextLink': link });
  expect((await preview(reply('https://feed.test/next'))).warnings[0].reason).toContain(
    'more pages',
  );
  expect((await preview(reply(null))).warnings).toEqual([]);
});

test("an agent finds an imported address with their phone's apostrophe", async () => {
  await run(csvOf({ Address: "7 Miller's Row" }));
  expect((await agent.call(listingsApi.mine, { matching: 'Miller’s' })).items).toHaveLength(1);
});
