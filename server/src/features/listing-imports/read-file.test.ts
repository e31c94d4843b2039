import { DEFAULT_AGENT_REGIONS } from '@open-house/contract/agents/regions';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import writeWorkbook from 'write-excel-file/node';
import { readSpan } from './dates';
import { csvOf, openHouse, ROW } from './files.test-data';
import { openTable, readListingFile } from './read-file';

const read = async (text, choices = {}) =>
  readListingFile(await openTable(Buffer.from(text)), choices, DEFAULT_AGENT_REGIONS);
const homeOf = async (cells) => (await read(csvOf(cells))).homes[0];

// prettier-ignore
test.each([
  [{ 'List Price': '1.250.000,00' }, { price: '1250000' }],
  [{ 'List Price': '200000.0000' }, { price: '200000' }],
  [{ Beds: 'Studio' }, { beds: 0 }],
  [{ Beds: '2.0', Baths: '2,5' }, { beds: 2, baths: 2.5 }],
  [{ Baths: '2 1/2' }, { baths: 2.5 }],
  [{ Baths: '2f 1h' }, { baths: 2.5 }],
  [{ Baths: '2.1' }, { baths: 2.5 }],
  [{ 'Half Baths': '1' }, { baths: 2.5 }],
  [{ Baths: '3', 'Full Baths': '2', 'Half Baths': '1' }, { baths: 2.5 }],
  [{ Baths: undefined, BathroomsTotalInteger: '3', BathroomsHalf: '1' }, { baths: 2.5 }],
  [{ Zip: '2139' }, { zip: '02139' }],
  [{ Zip: '2139.0' }, { zip: '02139' }],
  [{ Zip: '02139-4307' }, { zip: '02139' }],
  [{ State: 'new hampshire' }, { state: 'NH' }],
  [{ 'Property Type': 'TOWNHOUSE' }, { type: 'condo' }],
  [{ 'Property Type': 'Condo/Co-op' }, { type: 'condo' }],
  [{ 'Property Type': 'Mobile Home' }, { type: 'single' }],
  [{ Status: 'UAG' }, { status: 'under_offer' }],
  [{ Unit: 'Unit 4B' }, { address: '12 Elm Street #4B' }],
  [{ Address: '12 Elm Street #4B', Unit: '4B' }, { address: '12 Elm Street #4B' }],
  [{ Address: undefined, 'Street #': '9', Street: 'Oak  Lane' }, { address: '9 Oak Lane' }],
  [{ Address: '9 Oak Lane, Apt 2, Salem, N.H. 03079', City: '', State: '', Zip: '' }, { address: '9 Oak Lane, Apt 2', city: 'Salem', state: 'NH', zip: '03079' }],
  [{ 'Sq Ft': '3,276', 'HOA/Month': '$288' }, { squareFeet: 3276, hasHoa: true }],
  [{ '$/Square Feet': '650', 'Square Feet': '1076' }, { squareFeet: 1076 }],
  [{ City: 'Salem\0\0', State: 'ＮＨ' }, { city: 'Salem', state: 'NH' }],
  [{ 'Property Type': 'Land', 'Sub Type': 'Residential' }, { type: 'land' }],
  [{ 'Property Type': 'Residential Income', 'Sub Type': 'Townhouse' }, { type: 'multi' }],
  [{ 'Property Type': undefined, Class: 'Condominium' }, { type: 'condo' }],
  [{ Baths: undefined, BathroomsFull: '1', BathroomsThreeQuarter: '2', BathroomsHalf: '0' }, { baths: 3 }],
  [{ Beds: undefined, 'no. beds': '2' }, { beds: 2 }],
  [{ Address: '6 Ash Way # 12, Cambridge MA 02139', Unit: '12' }, { address: '6 Ash Way # 12' }],
  [{ Address: '6 Ash Way Cambridge MA 02139' }, { address: '6 Ash Way' }],
  [{ Address: '6 Ash Way, Cambridge' }, { address: '6 Ash Way' }],
  [{ Address: '6 Cambridge Ct' }, { address: '6 Cambridge Ct', state: 'MA' }],
  [{ Address: '6 Ash Way #Lot 3', Unit: 'Lot 3' }, { address: '6 Ash Way #Lot 3' }],
  [{ City: 'Salem, MA 01970', State: '', Zip: '' }, { city: 'Salem', state: 'MA', zip: '01970' }],
  [{ State: undefined, St: 'MA' }, { state: 'MA', status: 'active' }],
  [{ 'Association Fee': '1,000', 'Fee Frequency': 'Quarterly' }, { monthlyFees: '333.33', hasHoa: true }],
  [{ Taxes: '$6,120', Acres: '0.25', 'Parking Spaces': '2' }, { yearlyTaxes: '6120', lotSquareFeet: 10890, parkingSpaces: 2 }],
  [{ 'Lot Size': '1.5 acres', Location: 'Riverside', 'List Date': '1/21/2037' }, { lotSquareFeet: 65340, neighborhood: 'Riverside', listedOn: '2037-01-21' }],
  [{ Latitude: '42,366', Longitude: '−71,104' }, { lat: 42.366, lng: -71.104 }],
])('%o is read as %o', async (cells, facts) => {
  const home = await homeOf(cells);
  expect(home.facts).toMatchObject(facts);
  expect([...home.unread]).toEqual([]);
});

test('a price is the same however a spreadsheet groups its digits', async () => {
  const locale = fc.constantFrom('en-US', 'de-DE', 'fr-FR', 'de-CH');
  await fc.assert(
    fc.asyncProperty(fc.integer({ min: 1, max: 99_000_000 }), locale, async (dollars, style) => {
      const cell = dollars.toLocaleString(style, { minimumFractionDigits: 2 });
      expect((await homeOf({ 'List Price': cell })).facts.price).toBe(String(dollars));
    }),
  );
});

test.each([
  [{ Beds: '' }, 'beds'],
  [{ Baths: 'N/A' }, 'baths'],
  [{ 'Sq Ft': '0' }, 'squareFeet'],
  [{ Latitude: '0', Longitude: '0' }, 'lat'],
])('%o leaves the %s unknown', async (cells, fact) => {
  const home = await homeOf(cells);
  expect(home.facts).not.toHaveProperty(fact);
  expect([...home.unread]).toEqual([]);
});

test.each([
  [{ 'List Price': '500.000' }, 'price'],
  [{ 'Sq Ft': '2.000' }, 'squareFeet'],
  [{ Beds: 'three' }, 'beds'],
  [{ Zip: '21' }, 'zip'],
  [{ Latitude: '42.36', Longitude: '71.1' }, 'lng'],
  [{ Status: 'CS' }, 'status'],
  [{ 'Property Type': 'Residential', 'Sub Type': 'Houseboat' }, 'type'],
])('%o is not guessed at', async (cells, fact) => {
  const home = await homeOf(cells);
  expect(home.facts).not.toHaveProperty(fact);
  expect(home.unread.get(fact)).toContain(`“${Object.values(cells).at(-1)}”`);
});

test.each([
  ['', 'March-08-2037 01:00 PM', 'March-08-2037 02:30 PM'],
  ['', '3/8/37 1pm', '2:30 p.m.'],
  ['', 'Sun, Mar 8th, 2037 1 PM', '14:30'],
  ['', '08-Mar-2037 13:00', '2037/03/08 14:30:00'],
  ['', '2037-03-08T18:00:00Z', '2037-03-08 15:30:00-0400'],
  ['3/8/2037', '1:00 PM', '2:30 PM'],
  ['50107', '0.5416667', '50107,6041667'],
  ['2037-03-08T00:00:00', '1899-12-30T13:00:00', '1899-12-30T14:30:00'],
])(
  '"%s" "%s" to "%s" is 1–2:30 PM in Pensacola, on the day the clocks change',
  (day, start, end) => {
    expect(readSpan({ day, start, end }, 'America/Chicago', false)).toEqual({
      start: '2037-03-08T18:00:00.000Z',
      end: '2037-03-08T19:30:00.000Z',
    });
  },
);

test.each([
  ['3/8/2037 1:00', '3:00'],
  ['3/8/2037 1 PM', ''],
  ['3/8 1 PM', '3 PM'],
  ['2/30/2037 1 PM', '3 PM'],
  ['3/8/2037 3 PM', '1 PM'],
])('"%s" to "%s" is no open house', (start, end) => {
  expect(readSpan({ day: '', start, end }, 'America/Chicago', false)).toBeUndefined();
});

test("one date with its day first settles the order of the file's others", async () => {
  const ambiguous = openHouse('08/03/2037 13:00', '15:00');
  expect((await read(csvOf(ambiguous))).isDayFirst).toBe(false);
  expect((await read(csvOf(ambiguous, openHouse('15/03/2037 13:00', '15:00')))).isDayFirst).toBe(
    true,
  );
});

test("notes beside a workbook's table cost no row, and their column can be chosen", async () => {
  const rows = Array.from({ length: 60 }, (_, n) =>
    Object.values({ ...ROW, 'MLS #': 7301001 + n }),
  );
  const column = rows[0].push('Call first') - 1;
  rows[59].push(null, null, 'Checked');
  const workbook = await writeWorkbook([Object.keys(ROW), ...rows]).toBuffer();
  const { homes, skipped } = await read(workbook, { columns: [{ field: 'description', column }] });
  expect(skipped).toEqual([]);
  expect(homes).toHaveLength(60);
  expect(homes[0].facts.description).toBe('Call first');
});
