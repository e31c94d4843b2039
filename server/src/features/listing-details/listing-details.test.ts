import { links } from '@open-house/contract/core/links';
import { DAY, dayOf, later } from '@open-house/contract/core/time';
import { listingDetailsApi } from '@open-house/contract/listing-details/endpoints';
import { listingsApi, NOT_LISTED_YET } from '@open-house/contract/listings/endpoints';
import { COUNTY_APPRAISER } from '@open-house/contract/listings/past-taxes';
import { priceLinesOf } from '@open-house/contract/price-history/price-history';
import { beforeEach, describe, expect, test } from 'vitest';
import { HOME } from '../../../test/cast';
import { TEST_START, useTestServer } from '../../../test/test-server';
import { saveListingRows } from '../listings/save-listing';

const { server, cast } = useTestServer();

let agent;
beforeEach(async () => {
  server.clock.set(TEST_START);
  agent = await cast.agent();
});

const daysAgo = (days) => dayOf(later(server.clock.now(), -days * DAY), 'America/New_York');
const read = ({ id }, person = cast.stranger) =>
  person.call(listingDetailsApi.get, { listingId: id });
const pageOf = async ({ id }) => (await server.app.inject(links.sharedListing(id))).body;

describe('the price history', () => {
  const historyOf = async (listing) =>
    priceLinesOf(await read(listing)).map(({ what, price }) => `${what}: ${price}`);

  async function apply({ id: listingId }, ...changes) {
    for (const change of changes) {
      server.clock.advance(DAY);
      await agent.call(listingsApi.update, { listingId, ...change });
    }
  }

  test('has each price that was asked on the market, and none from a draft', async () => {
    const listing = await cast.listing(agent, { status: 'draft', price: '611111' });
    await apply(
      listing,
      { price: '622222' },
      { status: 'withdrawn' },
      { status: 'active', price: '500000' },
      { price: '475000' },
      { status: 'under_offer', description: 'A new roof.' },
      { price: '475100' },
      { status: 'withdrawn' },
      { price: '455000' },
      { status: 'active', price: '450000' },
    );
    expect(await historyOf(listing)).toEqual([
      'Listed again: $450,000',
      'Raised $100: $475,100',
      'Cut $25,000 (5%): $475,000',
      'Listed: $500,000',
    ]);
    expect(await pageOf(listing)).toContain('Cut $25,000 (5%)');
  });

  test('follows rows that are saved in bulk, and does not guess what an older listing first asked', async () => {
    const id = crypto.randomUUID();
    const home = { ...HOME, id, agentId: agent.id, timeZone: 'UTC', listedOn: daysAgo(40) };
    for (const price of ['500000', '500000', '480000']) {
      server.clock.advance(DAY);
      const now = server.clock.now();
      const row = { ...home, price, createdAt: now, updatedAt: now };
      await saveListingRows(server, [row], ['price', 'updatedAt']);
    }
    expect(await historyOf(home)).toEqual(['Cut $20,000 (4%): $480,000', 'Asking price: $500,000']);
    expect((await read(home)).priceHistory[0].at).toBe(server.clock.now());
  });
});

test.each([
  [{ yearlyTaxes: '8412.50' }, 'Taxes', '$8,412.50 a year'],
  [{ monthlyFees: '350' }, 'Fees', '$350 a month'],
  [{ monthlyFees: '0' }, 'Fees', 'None'],
  [{ lotSquareFeet: 5200 }, 'Lot', '5,200 sq ft'],
  [{ lotSquareFeet: 65_340 }, 'Lot', '1.5 acres'],
  [{ parkingSpaces: 1 }, 'Parking', '1 space'],
  [{ parkingSpaces: 0 }, 'Parking', 'None'],
  [{ neighborhood: 'Cambridgeport' }, 'Neighborhood', 'Cambridgeport'],
  [{}, 'Days listed', 'New today'],
])('the public page of %j says "%s: %s"', async (facts, label, value) => {
  expect(await pageOf(await cast.listing(agent, facts))).toContain(`${label}</dt><dd>${value}<`);
});

test("days listed count from the listing service's day", async () => {
  expect(await pageOf(await cast.listing(agent, { listedOn: daysAgo(12) }))).toContain('12 days');
});

test('a home cannot have been listed on a day that has not come where it is', async () => {
  server.clock.set('2037-03-02T03:00:00.000Z');
  const refusal = { fields: { listedOn: NOT_LISTED_YET.message } };
  await expect(cast.listing(agent, { listedOn: '2037-03-02' })).rejects.toMatchObject(refusal);
  const { id: listingId } = await cast.listing(agent, { listedOn: '2037-03-01' });
  await expect(
    agent.call(listingsApi.update, { listingId, listedOn: '2037-03-02' }),
  ).rejects.toMatchObject(refusal);
});

test("a Florida home's past taxes reach only its own side, and its page links to its appraiser", async () => {
  const yearlyTaxes = '7319.27';
  const tampa = { state: 'FL', city: 'Tampa', lat: 27.95, lng: -82.46 };
  const florida = await cast.listing(agent, { ...tampa, yearlyTaxes });
  for (const outsider of [cast.stranger, await cast.buyer(), await cast.agent()])
    expect(JSON.stringify(await read(florida, outsider))).not.toContain(yearlyTaxes);
  expect(await read(florida, agent)).toMatchObject({ yearlyTaxes });
  expect(await pageOf(florida)).not.toContain('319.27');
  expect(await pageOf(florida)).toContain('https://www.hcpafl.org/');

  const elsewhere = await cast.listing(agent, { yearlyTaxes });
  expect(await read(elsewhere)).toMatchObject({ yearlyTaxes });
  expect(await pageOf(elsewhere)).not.toContain(COUNTY_APPRAISER.title);
});
