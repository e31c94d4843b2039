import { HOUR, later } from '@open-house/contract/core/time';
import { fromWallClock } from '@open-house/contract/core/wall-clock';
import { eventsApi } from '@open-house/contract/events/endpoints';
import { listingsApi } from '@open-house/contract/listings/endpoints';
import { listingCard } from '@open-house/contract/listings/listing';
import { searchApi } from '@open-house/contract/search/endpoints';
import { describePlace } from '@open-house/contract/search/filters';
import { beforeAll, expect, test } from 'vitest';
import { useTestServer } from '../../../test/test-server';

const { server, cast } = useTestServer();

const HOMES = {
  cambridge: { price: '500000' },
  boston: { city: 'Boston', zip: '02116', price: '600000.50', beds: 2, baths: 1.5, type: 'condo' },
  maine: { city: 'Portland', state: 'ME', zip: '04101', price: '700000', beds: 12, type: 'multi' },
  lot: {
    city: 'PORTLAND',
    state: 'CT',
    zip: '06480',
    price: '90000',
    beds: null,
    baths: null,
    type: 'land',
  },
  florida: { city: 'St. Petersburg', state: 'FL', zip: '33701', price: '400000', baths: 3 },
};

let agent;
const listed = {};
beforeAll(async () => {
  agent = await cast.agent();
  for (const status of ['draft', 'under_offer', 'closed', 'withdrawn'])
    listed[status] = await cast.listing(agent, { address: status, city: 'Portsmouth', status });
  for (const [address, facts] of Object.entries(HOMES)) {
    server.clock.advance(1);
    listed[address] = await cast.listing(agent, { address, ...facts });
  }
});

const search = (filters) => cast.stranger.call(searchApi.listings, filters);
const found = async (filters) => (await search(filters)).items.map(({ address }) => address);

test.each([
  [{}, ['florida', 'lot', 'maine', 'boston', 'cambridge']],
  [{ sort: 'price_asc' }, ['lot', 'florida', 'cambridge', 'boston', 'maine']],
  [{ sort: 'price_desc', minPrice: '500k' }, ['maine', 'boston', 'cambridge']],
  [{ zip: '02139', maxPrice: '$600,000' }, ['cambridge']],
  [{ minPrice: '500000', maxPrice: '600000.49' }, ['cambridge']],
  [{ city: ' portland ' }, ['lot', 'maine']],
  [{ city: 'Portland', state: 'me' }, ['maine']],
  [{ city: 'saint petersburg' }, ['florida']],
  [{ city: '%' }, []],
  [{ minBeds: 3 }, ['florida', 'maine', 'cambridge']],
  [{ minBaths: 1.5, type: 'condo' }, ['boston']],
  [{ minBeds: 0, type: 'land', zip: '' }, ['lot']],
])('%j finds %j', async (filters, expected) => {
  expect(await found(filters)).toEqual(expected);
});

test.each([
  [{ minPrice: '2', maxPrice: '1' }, 'The maximum is below the minimum.'],
  [{ zip: '2139' }, 'ZIP must be 5 digits.'],
  [{ minSquareFeet: 900, maxSquareFeet: 800 }, 'The maximum is below the minimum.'],
  [{ bounds: '-70,42,-71,43' }, 'Send west,south,east,north in degrees.'],
  [{ bounds: '-71,42,-70' }, 'Send west,south,east,north in degrees.'],
  [{ area: '-71,42,-70,43' }, 'Send 3 to 60 corners, as lng,lat,lng,lat and so on.'],
  [{ city: 'Salem;'.repeat(21) }, 'Name at most 20 places.'],
  [{ sort: 'random()' }, 'Choose one.'],
])('%j is refused', async (filters, message) => {
  await expect(search(filters)).rejects.toMatchObject({ status: 400, message });
});

test('places are suggested with their states, those with homes first', async () => {
  const suggested = async (startingWith) =>
    (await cast.stranger.call(searchApi.cities, { startingWith })).items.map(describePlace);
  expect((await suggested('port')).slice(0, 2)).toEqual(['Portland, ME', 'Portland, CT']);
  expect((await suggested('Saint Pet'))[0]).toBe('St. Petersburg, FL');
  expect(await suggested('nantuc')).toEqual(['Nantucket, MA']);
  expect((await suggested('NYC'))[0]).toBe('New York, NY');
  expect(await suggested('manhat')).toContain('Manhattan, NY');
  expect((await suggested('0213'))[0]).toBe('02139, MA');
  expect(await suggested('%')).toEqual([]);
});

test('"open this weekend" means an open house on the coming Saturday or Sunday that is not over', async () => {
  const at = (reading) => fromWallClock(`2037-03-${reading}`, 'America/New_York');
  const open = (home, reading, plan) =>
    cast.event(agent, listed[home], { start: at(reading), ...plan });
  await open('cambridge', '06T21:00');
  await open('cambridge', '14T12:00');
  const saturday = await open('boston', '07T11:00');
  const moved = { start: at('08T20:00'), end: at('08T22:00') };
  await agent.call(eventsApi.update, { eventId: (await open('maine', '03T12:00')).id, ...moved });
  await open('lot', '07T11:00', { type: 'private' });
  await agent.call(eventsApi.cancel, { eventId: (await open('florida', '08T12:00')).id });

  function openAt(instant) {
    server.clock.set(instant);
    return found({ openThisWeekend: true });
  }
  expect(await openAt(at('02T09:00'))).toEqual(['maine', 'boston']);
  expect((await search({ zip: '02116', openThisWeekend: true })).items).toMatchObject([
    { nextOpenHouse: { start: saturday.start, end: saturday.end } },
  ]);
  expect((await search({ type: 'land' })).items).toMatchObject([{ nextOpenHouse: null }]);
  expect(await openAt(later(saturday.end, -1))).toEqual(['maine', 'boston']);
  expect(await openAt(saturday.end)).toEqual(['maine']);
  expect(await openAt(at('08T21:00'))).toEqual(['maine']);
  expect(await openAt(at('09T06:00'))).toEqual(['cambridge']);
});

test("a result has a card's fields and no others, and its text stays text", async () => {
  const address = '1 "Quay" \\ Ñ </script>';
  await cast.listing(agent, { address, zip: '02999', price: '500000.50' });
  const [card] = (await search({ zip: '02999' })).items;
  expect(card).toMatchObject({ address, price: '500000.50' });
  expect(listingCard.noUnknown().validateSync(card, { strict: true })).toBe(card);
  await agent.call(listingsApi.update, { listingId: card.id, status: 'withdrawn' });
});

test('a draft counts as new from the day that it is published', async () => {
  server.clock.advance(HOUR);
  await agent.call(listingsApi.update, { listingId: listed.draft.id, status: 'active' });
  expect((await found({}))[0]).toBe('draft');
});
