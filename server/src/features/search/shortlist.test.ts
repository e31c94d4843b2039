import { HOUR, later } from '@open-house/contract/core/time';
import { SEARCH_PAGE_SIZE, searchApi } from '@open-house/contract/search/endpoints';
import fc from 'fast-check';
import { sql } from 'kysely';
import { beforeAll, expect, test } from 'vitest';
import { useTestServer } from '../../../test/test-server';
import { findListings } from './find-listings';
import { MANY_MATCHES, WALK } from './shortlist';

const { server, cast } = useTestServer();

let homes;

// Plain homes fill the walk of a search by date or by lowest price, so the varied ones lie beyond it.
beforeAll(async () => {
  const now = server.clock.now();
  await sql`
    insert into listings (address, city, state, zip, time_zone, status, price, beds, baths, type, created_at, updated_at)
    select n, 'Boston', 'MA', '02116', 'America/New_York', 'active', 100, 1, 1, 'condo', ${now}::timestamptz, now()
    from generate_series(1, ${WALK.anywhere * 1.5}) n
    union all
    select -n, (array['Boston', 'Salem'])[1 + n % 2], (array['MA', 'MA', 'NH'])[1 + n % 3], '01970',
      'America/New_York', 'active', 200 + n % 7 * 100, nullif(n % 13, 0), nullif(n % 17, 0) / 2.0,
      (array['single', 'single', 'condo', 'multi', 'land'])[1 + n % 5],
      ${now}::timestamptz - (1 + n % 19) * interval '1 day', now()
    from generate_series(1, 1200) n
    union all
    select -1200 - n, 'Boston', 'MA', '02116', 'America/New_York', 'active', 500, 3, 1, 'single',
      ${now}::timestamptz - n * interval '1 hour', now()
    from generate_series(1, ${MANY_MATCHES * 1.2}) n
  `.execute(server.db);
  // In parts, since each event updates its home and one statement would near its deadline.
  for (let part = 0; part < 10; part++)
    await sql`
    insert into events (listing_id, type, start, "end", qr_token, check_in_code)
    select id, 'open_house', ${now}, ${later(now, HOUR)}, id, id from listings
    where address::int > -600 and abs(address::int) % 10 = ${part}
  `.execute(server.db);
  await sql`analyze`.execute(server.db);
  homes = await server.db.selectFrom('listings').selectAll().execute();
});

function byHand({
  city,
  state,
  zip,
  type,
  minPrice,
  maxPrice,
  minBeds,
  minBaths,
  openThisWeekend,
  sort,
}) {
  const keyOf = (home) => (sort?.startsWith('price') ? home.price : home.listedAt) + home.id;
  const ascending = homes
    .filter((home) =>
      Object.entries({ city, state, zip, type }).every(
        ([name, wanted]) => !wanted || home[name] === wanted,
      ),
    )
    .filter(({ price }) => price >= (minPrice ?? price) && price <= (maxPrice ?? price))
    .filter(({ beds, baths }) => beds >= (minBeds ?? 0) && baths >= (minBaths ?? 0))
    .filter(({ address }) => !openThisWeekend || Number(address) > -600)
    .sort((a, b) => (keyOf(a) < keyOf(b) ? -1 : 1));
  return (sort === 'price_asc' ? ascending : ascending.reverse()).map(({ id }) => id);
}

const perhaps = (...values) => fc.option(fc.constantFrom(...values), { freq: 2 });

test('searches that arrive together each get their own homes', async () => {
  const searches = [0, 2, 8, 11, 20].map((minBeds) => ({ city: 'Salem', minBeds }));
  const context = { ...server, now: server.clock.now() };
  const pages = await Promise.all(searches.map((search) => findListings(context, search)));
  expect(pages.map(({ json }) => JSON.parse(json).items.map(({ id }) => id))).toEqual(
    searches.map((search) => byHand(search).slice(0, SEARCH_PAGE_SIZE)),
  );
});

test('a common kind of home is found behind a long run of others', async () => {
  const search = { type: 'single', minBeds: 3, maxPrice: '500', minPrice: '500' };
  const { items } = await cast.stranger.call(searchApi.listings, search);
  expect(byHand(search).length).toBeGreaterThan(MANY_MATCHES);
  expect(items.map(({ id }) => id)).toEqual(byHand(search).slice(0, SEARCH_PAGE_SIZE));
});

test('two pages of any search, common or rare, are what filtering every home gives', async () => {
  const searches = fc.record({
    place: fc.constantFrom(
      {},
      { city: 'Boston' },
      { city: 'Boston', state: 'NH' },
      { state: 'NH' },
      { zip: '01970' },
      { zip: '01970', city: 'Salem' },
    ),
    type: perhaps('single', 'condo', 'land'),
    minPrice: perhaps('100', '300'),
    maxPrice: perhaps('300', '700'),
    minBeds: perhaps(0, 2, 8, 11, 20),
    minBaths: perhaps(0.5, 2.5, 6, 7.5),
    openThisWeekend: perhaps(true),
    sort: fc.constantFrom('newest', 'price_asc', 'price_desc'),
  });
  await fc.assert(
    fc.asyncProperty(searches, async ({ place, ...filters }) => {
      const search = { ...place, ...filters };
      const first = await cast.stranger.call(searchApi.listings, search);
      const cursor = first.nextCursor;
      const second =
        cursor && (await cast.stranger.call(searchApi.listings, { ...search, cursor }));
      expect([...first.items, ...(second?.items ?? [])].map(({ id }) => id)).toEqual(
        byHand(search).slice(0, 2 * SEARCH_PAGE_SIZE),
      );
    }),
    { numRuns: 100 },
  );
});
