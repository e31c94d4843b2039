import { HOUR } from '@open-house/contract/core/time';
import { listingsApi } from '@open-house/contract/listings/endpoints';
import { savedSearchesApi } from '@open-house/contract/saved-searches/endpoints';
import {
  MAX_SAVED_SEARCHES,
  TOO_MANY_SEARCHES,
} from '@open-house/contract/saved-searches/saved-search';
import { searchApi, unknownPlace } from '@open-house/contract/search/endpoints';
import fc from 'fast-check';
import { sql } from 'kysely';
import { beforeAll, beforeEach, expect, test, vi } from 'vitest';
import { takeNotices } from '../../../test/notices';
import { expectRefusal, useTestServer } from '../../../test/test-server';
import { IDS_PER_JOB } from '../../jobs/fan-out';
import { digestSweep } from './digests';
import { matchDelivery, searchMatching } from './match';

const { server, cast } = useTestServer();

let agent, buyer;
beforeAll(async () => {
  agent = await cast.agent();
});
beforeEach(async () => {
  buyer = await cast.buyer();
});

const save = (filters) => buyer.call(savedSearchesApi.save, filters);
const saved = async () => (await buyer.call(savedSearchesApi.list)).items;
const change = ({ id }, facts) => agent.call(listingsApi.update, { listingId: id, ...facts });

async function digestsAfter(milliseconds = 0) {
  expect(await server.runJobs()).toEqual([]);
  if (milliseconds > 0) {
    server.clock.advance(milliseconds);
    await server.runJob(digestSweep);
    expect(await server.runJobs()).toEqual([]);
  }
  return takeNotices(server, buyer, 'saved_search_match');
}

test('ZIP 02139 survives saving, matching and the route that runs the search', async () => {
  await save({ zip: '02139', maxPrice: '$600,000' });
  expect(await saved()).toMatchObject([{ zip: '02139', maxPrice: '600000' }]);

  await cast.listing(agent, { zip: '21390' });
  const { id: listingId } = await cast.listing(agent, { zip: '02139' });
  expect(await digestsAfter()).toMatchObject([
    {
      title: 'New match: 12 Elm Street, Cambridge',
      body: '$500,000. Matches your search: 02139 · Up to $600,000',
      route: `/listings/${listingId}`,
      data: { listingId },
    },
  ]);

  await Promise.all([cast.listing(agent), cast.listing(agent)]);
  expect(await digestsAfter(6 * HOUR)).toMatchObject([
    { route: '/buyer?zip=02139&maxPrice=600000' },
  ]);
});

test('the first match goes at once, and later ones wait together for the 6-hour mark', async () => {
  await save({ city: 'boston', minBeds: 3 });
  await cast.listing(agent, { city: 'Boston' });
  expect(await digestsAfter()).toHaveLength(1);

  for (const number of [1, 2, 3, 4]) {
    await cast.listing(agent, { city: 'Boston', address: `${number} Beacon St` });
    expect(await digestsAfter(HOUR)).toEqual([]);
  }
  expect(await digestsAfter(2 * HOUR - 1)).toEqual([]);
  expect(await digestsAfter(1)).toMatchObject([
    {
      title: '4 homes match: Boston · 3+ bd',
      body: '4 Beacon St · 3 Beacon St · 2 Beacon St and 1 more',
    },
  ]);

  expect(await digestsAfter(6 * HOUR)).toEqual([]);
  await cast.listing(agent, { city: 'Boston' });
  expect(await digestsAfter()).toHaveLength(1);
});

test('a home is announced again only for a new price or a return to the market', async () => {
  await save({ state: 'MA' });
  const listing = await cast.listing(agent, { status: 'draft' });
  async function digestsFor(...changes) {
    for (const facts of changes) await change(listing, facts);
    return (await digestsAfter(6 * HOUR)).length;
  }
  expect(await digestsFor()).toBe(0);
  expect(await digestsFor({ status: 'active' })).toBe(1);
  expect(await digestsFor({ description: 'Freshly painted.', price: '500000.00' })).toBe(0);
  await change(listing, { price: '490000' });
  expect(await digestsAfter(6 * HOUR)).toMatchObject([
    {
      title: 'New price: 12 Elm Street, Cambridge',
      body: '$490,000, was $500,000. Matches your search: Massachusetts',
    },
  ]);
  expect(await digestsFor({ status: 'under_offer' }, { status: 'active' })).toBe(1);
  expect(await digestsFor({ status: 'withdrawn' })).toBe(0);
});

test('a corrected fact brings a home to a search that it did not match before', async () => {
  await save({ minBeds: 4 });
  const listing = await cast.listing(agent, { beds: null });
  expect(await digestsAfter()).toEqual([]);
  await change(listing, { beds: 4 });
  expect(await digestsAfter()).toHaveLength(1);
});

test('a home that goes while it waits is left out, and uses up no digest', async () => {
  await save({});
  await cast.listing(agent);
  expect(await digestsAfter()).toHaveLength(1);
  const gone = await cast.listing(agent);
  expect(await digestsAfter(HOUR)).toEqual([]);
  await change(gone, { status: 'withdrawn' });
  expect(await digestsAfter(5 * HOUR)).toEqual([]);

  const next = await cast.listing(agent);
  expect(await digestsAfter()).toMatchObject([{ route: `/listings/${next.id}` }]);
});

test('the same search is kept once, and a deleted one goes quiet', async () => {
  const { id } = await save({ city: 'St. Albans', maxPrice: '600k' });
  await save({ city: 'saint albans', maxPrice: '600000.00', minBeds: 0 });
  expect(await saved()).toMatchObject([{ id }]);

  await cast.listing(agent, { city: 'St. Albans' });
  await buyer.call(savedSearchesApi.remove, { searchId: id });
  expect(await saved()).toEqual([]);
  expect(await digestsAfter()).toEqual([]);
});

test('a search is told of exactly the new homes that running it finds', async () => {
  const city = fc.constantFrom('St. Johnsbury', 'saint johnsbury', 'Norwich');
  const zip = fc.constantFrom('05819', '05055');
  const type = fc.constantFrom('single', 'condo');
  const price = fc.constantFrom('99999.99', '100000', '900000');
  const [beds, baths] = [fc.constantFrom(null, 0, 2, 3), fc.constantFrom(null, 0, 1, 1.5)];
  const someFilters = fc
    .record({ city, zip, type, minBeds: beds, minBaths: baths, minPrice: price, maxPrice: price })
    .filter(({ minPrice, maxPrice }) => Number(minPrice) <= Number(maxPrice))
    .chain((all) => fc.subarray(Object.entries(all), { minLength: 1, maxLength: 3 }))
    .map((entries) => ({ ...Object.fromEntries(entries), state: 'VT' }));

  const searches = [];
  for (const filters of fc.sample(someFilters, 40))
    searches.push({ filters, ...(await save(filters)) });
  for (const facts of fc.sample(fc.record({ city, zip, type, price, beds, baths }), 15))
    await cast.listing(agent, { ...facts, state: 'VT' });
  expect(await digestsAfter()).not.toEqual([]);

  for (const { id, filters } of searches) {
    const { items } = await buyer.call(searchApi.listings, filters);
    const { rows } =
      await sql`select listing_id from search_matches where search_id = ${id}`.execute(server.db);
    expect(new Set(rows.map(({ listingId }) => listingId)), JSON.stringify(filters)).toEqual(
      new Set(items.map((home) => home.id)),
    );
  }
});

test('a town with no homes can be saved, and half a name cannot', async () => {
  await expectRefusal(save({ city: 'Camb' }), unknownPlace('Camb'));
  await expectRefusal(save({ city: 'Nantucket; Truro, VT' }), unknownPlace('Truro, VT'));
  await expectRefusal(save({ zip: '00000' }), unknownPlace('00000'));
  await save({ city: 'Nantucket; Truro, MA; Manhattan' });

  await cast.listing(agent, { address: '9 Pearl St', city: 'New York', state: 'NY', zip: '10004' });
  expect(await digestsAfter()).toMatchObject([{ title: 'New match: 9 Pearl St, New York' }]);
});

test('a drawn area hears of a home inside it, also one that is placed later', async () => {
  await save({ area: '-72,42,-71,42,-72,43' });
  await cast.listing(agent, { address: '1 Far Corner', lat: 42.9, lng: -71.1 });
  expect(await digestsAfter()).toEqual([]);

  const found = { lat: 42.1, lng: -71.9, zip: '02139' };
  vi.spyOn(server.geocoder, 'locate').mockResolvedValueOnce(found);
  await cast.listing(agent, { address: '2 Near Corner', lat: null, lng: null });
  expect(await digestsAfter()).toMatchObject([
    { body: '$500,000. Matches your search: Drawn area' },
  ]);
});

test('one search too many is refused', async () => {
  for (let minBeds = 1; minBeds <= MAX_SAVED_SEARCHES; minBeds += 1)
    await save({ minBeds, state: 'AK' });
  await expectRefusal(save({ state: 'AK' }), TOO_MANY_SEARCHES);
  expect(await saved()).toHaveLength(MAX_SAVED_SEARCHES);
});

test('across slices and places, every matching search is told once, at first and in its digest', async () => {
  const matching = 2 * IDS_PER_JOB + 7;
  await sql`
    with buyers as (
      insert into users (role, display_name, email, created_at)
      select 'buyer', step, step || '@salem.test', now() from generate_series(1, ${matching + 100}) step
      returning id, display_name::int as step
    )
    insert into saved_searches (buyer_id, city, zip, min_price, created_at)
    select id, 'Salem', case when step % 3 = 0 then '02139' end, step, ${server.clock.now()} from buyers
  `.execute(server.db);
  const tally = sql`
    select count(*) as notices, count(distinct user_id) as buyers
    from notifications join users on users.id = user_id where email like '%@salem.test'`;
  for (const [earlier, wait] of [0, 6 * HOUR].entries()) {
    await cast.listing(agent, { city: 'Salem', price: String(matching) });
    await digestsAfter(wait);
    expect((await tally.execute(server.db)).rows).toEqual([
      { notices: matching * (earlier + 1), buyers: matching },
    ]);
  }
});

test('the searches that a home does not match cost no job', async () => {
  await sql`
    insert into saved_searches (buyer_id, city, min_price, created_at)
    select ${buyer.id}, 'Lenox', step, now() from generate_series(1, ${10 * IDS_PER_JOB}) step
  `.execute(server.db);
  const home = await cast.listing(agent, { city: 'Lenox', price: '3' });
  await server.runJob(searchMatching, { listingIds: [home.id], places: ['lenox'] });
  const queued = sql`select from graphile_worker.jobs where task_identifier = ${matchDelivery.name}`;
  expect((await queued.execute(server.db)).rows).toHaveLength(1);
  expect(await digestsAfter()).toHaveLength(3);
});
