import { listingDetailsApi } from '@open-house/contract/listing-details/endpoints';
import { listingsApi } from '@open-house/contract/listings/endpoints';
import { afterEach, beforeAll, expect, test, vi } from 'vitest';
import { HOME } from '../../../test/cast';
import { useTestServer } from '../../../test/test-server';
import { geocodeListings } from './geocode';

const { server, cast } = useTestServer();

const PALAFOX = { address: '5 Palafox Place', city: 'Downtown Pensacola', state: 'FL' };
const MATCH = { lat: 30.4121, lng: -87.2154, zip: '32502' };
const UNPLACED = { ...PALAFOX, lat: null, lng: null, zip: null, status: 'draft' };

let agent;
beforeAll(async () => {
  agent = await cast.agent();
  server.geocoder.matches.set(PALAFOX.address, MATCH);
});
afterEach(() => vi.restoreAllMocks());

const reread = ({ id }) => agent.call(listingDetailsApi.get, { listingId: id });
const change = ({ id }, changes) => agent.call(listingsApi.update, { listingId: id, ...changes });

test('a save never waits for the geocoder, which later fills the position, ZIP and zone', async () => {
  const locate = vi
    .spyOn(server.geocoder, 'locate')
    .mockRejectedValueOnce(new Error('It is down.'));
  const listing = await cast.listing(agent, UNPLACED);
  expect(locate).not.toHaveBeenCalled();

  expect(await server.runJobs()).toHaveLength(1);
  expect(await reread(listing)).toMatchObject({ ...UNPLACED, timeZone: 'America/New_York' });
  expect(await server.runJobs()).toEqual([]);
  expect(await reread(listing)).toMatchObject({ ...MATCH, timeZone: 'America/Chicago' });
});

test('a new address drops the old position, and keeps the ZIP that was typed', async () => {
  const listing = await cast.listing(agent);
  expect(await change(listing, { ...PALAFOX, zip: '32501' })).toMatchObject({ lat: null });
  await server.runJobs();
  expect(await reread(listing)).toMatchObject({ ...MATCH, zip: '32501' });
});

test.each([
  ['another ZIP drops', {}, { zip: '02140' }, null],
  ['a first ZIP keeps', { zip: null, status: 'draft' }, { zip: '02140' }, HOME.lat],
  ['other capitals keep', {}, { address: HOME.address.toUpperCase() }, HOME.lat],
])('%s the position', async (_, facts, changes, lat) => {
  expect(await change(await cast.listing(agent, facts), changes)).toMatchObject({ lat });
});

test.each([
  ['"I\'m at the property"', { lat: 30.41, lng: -87.21 }],
  ['a new address', { address: '9 Unknown Way' }],
])('a slow answer does not overwrite %s', async (_, meanwhile) => {
  const listing = await cast.listing(agent, { ...UNPLACED, zip: MATCH.zip });
  vi.spyOn(server.geocoder, 'locate').mockImplementationOnce(async () => {
    await change(listing, meanwhile);
    return MATCH;
  });
  await server.runJobs();
  expect(await reread(listing)).toMatchObject({ lat: null, ...meanwhile });
});

/** Runs one job for them all, as after an import, and gives how many it placed. */
async function placedOfBatch(addresses) {
  const homes = [];
  for (const address of addresses) homes.push(await cast.listing(agent, { ...UNPLACED, address }));
  const running = server.runJob(geocodeListings, { listingIds: homes.map(({ id }) => id) });
  await expect(running, 'it fails, to be tried again').rejects.toThrow('It choked.');
  return (await Promise.all(homes.map(reread))).filter(({ lat }) => lat).length;
}

const chokeOnBadLane = () =>
  vi.spyOn(server.geocoder, 'locate').mockImplementation(async ({ address }) => {
    if (address.endsWith('Bad Lane')) throw new Error('It choked.');
    return MATCH;
  });

test('an address that the geocoder fails on holds up no other', async () => {
  chokeOnBadLane();
  expect(await placedOfBatch(['1 Bad Lane', '2 Bad Lane', ...Array(6).fill('3 Good Lane')])).toBe(
    6,
  );
});

test('a geocoder that is down is not asked about every home', async () => {
  const locate = chokeOnBadLane();
  await placedOfBatch(Array(6).fill('1 Bad Lane'));
  expect(locate).toHaveBeenCalledTimes(3);
});
