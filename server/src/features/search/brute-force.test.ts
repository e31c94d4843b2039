import { DAY, HOUR, later } from '@open-house/contract/core/time';
import { mapApi } from '@open-house/contract/map/endpoints';
import { readBounds } from '@open-house/contract/map/geometry';
import { savedSearchesApi } from '@open-house/contract/saved-searches/endpoints';
import { SEARCH_PAGE_SIZE, searchApi } from '@open-house/contract/search/endpoints';
import fc from 'fast-check';
import { sql } from 'kysely';
import { beforeAll, expect, test } from 'vitest';
import { useTestServer } from '../../../test/test-server';
import { idsOf } from '../../db/any-of';
import { emit } from '../../domain-events';
import { atomically } from '../../services';
import { listingsChanged, listingsSaved } from '../listings/domain-events';
import { findListings } from './find-listings';
import { weekendOf } from './weekend';

const { server, cast } = useTestServer();

const TRIANGLE = '-72,42,-71.0005,42,-72,42.9995';
const contextNow = () => ({ ...server, now: server.clock.now() });

let homes;
const emitForHomes = (event) =>
  atomically(contextNow(), (context) => emit(context, event, { listingIds: idsOf(homes) }));

beforeAll(async () => {
  const now = server.clock.now();
  const sundayNight = later(weekendOf(now).monday, -3 * HOUR);
  await sql`
    insert into listings (
      address, city, state, zip, neighborhood, lat, lng, time_zone, status, price, former_price, beds,
      baths, type, square_feet, monthly_fees, parking_spaces, created_at, updated_at
    )
    select n || (array[' Elm St', ' Oak St'])[1 + n % 43 % 2], (array['Lowell', 'Salem'])[1 + n % 2],
      (array['MA', 'MA', 'NH'])[1 + n % 3], (array['01970', '01850'])[1 + n % 23 % 2],
      case when n % 29 < 9 then 'Highlands' end,
      case when n % 31 > 0 then 42.001 + n % 97 / 100.0 end, case when n % 31 > 0 then -71.999 + n % 89 / 100.0 end,
      'America/New_York', case when n % 37 > 0 then 'active' else 'withdrawn' end, 200 + n % 7 * 100,
      nullif(n % 11, 0) * 100, nullif(n % 13, 0), nullif(n % 17, 0) / 2.0,
      (array['single', 'single', 'condo', 'multi', 'land'])[1 + n % 5], nullif(n % 41, 0) * 100,
      nullif(n % 47 % 5, 0) * 100, nullif(n % 53 % 4, 3), ${now}::timestamptz - n % 19 * interval '24 hours', ${now}
    from generate_series(1, 900) n
  `.execute(server.db);
  await sql`
    insert into events (listing_id, type, start, "end", qr_token, check_in_code)
    select id, 'open_house', ${sundayNight}, ${later(sundayNight, HOUR)}, id, id from listings
    where split_part(address, ' ', 1)::int < 400
  `.execute(server.db);
  homes = await server.db.selectFrom('listings').selectAll().execute();
  await emitForHomes(listingsSaved);
  await emitForHomes(listingsChanged);
});

function isIn(home, place) {
  const [name, state = home.state] = place.split(', ');
  return [home.city, home.neighborhood, home.zip].includes(name) && state === home.state;
}

const BY_HAND = {
  city: (home, places) => places.split('; ').some((place) => isIn(home, place)),
  state: (home, state) => home.state === state,
  zip: (home, zip) => home.zip === zip,
  address: (home, street) => home.address.includes(street),
  bounds({ lat, lng }, bounds) {
    const [west, south, east, north] = readBounds(bounds);
    return lng >= west && lng <= east && lat >= south && lat <= north;
  },
  area: ({ lat, lng }) => lat !== null && lat - 42 + (lng + 72) < 0.9995,
  type: (home, type) => home.type === type,
  minPrice: ({ price }, least) => Number(price) >= least,
  maxPrice: ({ price }, most) => Number(price) <= most,
  minBeds: ({ beds }, least) => beds >= least,
  minBaths: ({ baths }, least) => baths >= least,
  minSquareFeet: ({ squareFeet }, least) => squareFeet >= least,
  maxSquareFeet: ({ squareFeet }, most) => squareFeet <= most,
  maxMonthlyFees: ({ monthlyFees }, most) => Number(monthlyFees) <= most,
  minParking: ({ parkingSpaces }, least) => parkingSpaces >= least,
  maxDaysListed: ({ listedAt }, days) => listedAt >= later(server.clock.now(), -days * DAY),
  hasPriceCut: ({ price, formerPrice }) => Number(formerPrice) > Number(price),
  openThisWeekend: ({ address }) => parseInt(address) < 400,
};

function byHand({ sort, ...filters }) {
  const keyOf = (home) => (sort?.startsWith('price') ? home.price : home.listedAt) + home.id;
  const ascending = homes
    .filter((home) => home.status === 'active')
    .filter((home) => Object.entries(filters).every(([name, value]) => BY_HAND[name](home, value)))
    .sort((a, b) => (keyOf(a) < keyOf(b) ? -1 : 1));
  return sort === 'price_asc' ? ascending : ascending.reverse();
}

const oneOf = fc.constantFrom;
const anyPlace = oneOf(
  {},
  { city: 'Lowell' },
  { city: 'Salem', state: 'NH' },
  { city: 'Salem, NH; Highlands; 01850' },
  { state: 'NH' },
  { zip: '01970' },
  { zip: '01970', city: 'Salem' },
  { address: 'Oak' },
  { bounds: '-71.8,42.2,-71.3,42.7' },
  { bounds: '-80,30,-71.5,42.5' },
  { bounds: '-71.8,42.2,-71.3,42.7', city: 'Salem' },
  { area: TRIANGLE },
);
const anyFacts = fc
  .record({
    type: oneOf('single', 'condo', 'land'),
    minPrice: oneOf('100', '300'),
    maxPrice: oneOf('300', '700'),
    minBeds: oneOf(0, 2, 8, 11, 20),
    minBaths: oneOf(0.5, 2.5, 7.5),
    minSquareFeet: oneOf(0, 1500),
    maxSquareFeet: oneOf(1500, 3000),
    maxMonthlyFees: oneOf('0', '200'),
    minParking: oneOf(0, 2),
    maxDaysListed: oneOf(1, 7),
    hasPriceCut: oneOf(true),
    openThisWeekend: oneOf(true),
  })
  .chain((all) => fc.subarray(Object.entries(all), { maxLength: 4 }));
const anySearch = fc
  .tuple(anyPlace, anyFacts, oneOf('newest', 'price_asc', 'price_desc'))
  .map(([place, facts, sort]) => ({ ...place, ...Object.fromEntries(facts), sort }));

test('searches that arrive together each get their own homes', async () => {
  const searches = fc.sample(anySearch, 40);
  const pages = await Promise.all(searches.map((search) => findListings(contextNow(), search)));
  expect(pages.map(({ json }) => idsOf(JSON.parse(json).items))).toEqual(
    searches.map((search) => idsOf(byHand(search)).slice(0, SEARCH_PAGE_SIZE)),
  );
});

test('two pages of any search are what filtering every home gives', async () => {
  await fc.assert(
    fc.asyncProperty(anySearch, async (search) => {
      const { items, nextCursor: cursor } = await cast.stranger.call(searchApi.listings, search);
      if (cursor)
        items.push(...(await cast.stranger.call(searchApi.listings, { ...search, cursor })).items);
      expect(idsOf(items)).toEqual(idsOf(byHand(search)).slice(0, 2 * SEARCH_PAGE_SIZE));
    }),
    { numRuns: 100 },
  );
});

test('each match that has a position is in exactly one pin', async () => {
  await fc.assert(
    fc.asyncProperty(anySearch, async (search) => {
      const placed = byHand(search).filter(({ lat }) => lat !== null);
      const { items: pins } = await cast.stranger.call(mapApi.pins, search);
      const pinned = pins.flatMap(({ bounds, ...pin }) => {
        const inside = placed.filter((home) => BY_HAND.bounds(home, bounds));
        const lowestPrice = String(Math.min(...inside.map(({ price }) => price)));
        expect(pin).toEqual({ count: inside.length, lowestPrice });
        return inside;
      });
      expect(idsOf(pinned).sort()).toEqual(idsOf(placed).sort());
      expect(pins.length).toBeLessThanOrEqual(12 * 12);
    }),
    { numRuns: 50 },
  );
});

test('a saved search is told of the same homes', async () => {
  const buyer = await cast.buyer();
  const saved = [];
  for (const search of fc.sample(anySearch, 30))
    saved.push([search, await buyer.call(savedSearchesApi.save, search)]);
  await emitForHomes(listingsChanged);
  expect(await server.runJobs()).toEqual([]);

  for (const [search, { id }] of saved) {
    const told = sql`select listing_id as id from search_matches where search_id = ${id}`;
    const { rows } = await told.execute(server.db);
    expect(idsOf(rows).sort(), JSON.stringify(search)).toEqual(idsOf(byHand(search)).sort());
  }
});
