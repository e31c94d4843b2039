import { DEFAULT_AGENT_REGIONS } from '@open-house/contract/agents/regions';
import { searchApi } from '@open-house/contract/search/endpoints';
import { parsePlace } from '@open-house/contract/search/place';
import { beforeAll, expect, test } from 'vitest';
import { useTestServer } from '../../../test/test-server';

const { cast } = useTestServer();

// prettier-ignore
const HOMES = {
  linden: ['48 North Linden Street, Unit 2', 'Cambridge', 'MA', '02139', { mlsNumber: '73410200' }],
  cooper: ['480 Cooper’s Green', 'Somerville', 'MA', '02144', { neighborhood: 'Davis Square' }],
  pond: ['3 Pond St', 'Boston', 'MA', '02130'],
  ashmont: ['4 Ashmont St', 'Dorchester', 'MA', '02124'],
  chelsea: ['200 W 23rd St', 'New York', 'NY', '10011', { neighborhood: 'Chelsea' }],
  slope: ['5 Fifth Avenue', 'Brooklyn', 'NY', '11215', { mlsNumber: 'RLS-10987' }],
  astoria: ['31-10 Ditmars Blvd', 'Astoria', 'NY', '11105'],
  farm: ['6 Farm Rd', 'Brooklyn', 'CT', '06234'],
};

const names = {};
beforeAll(async () => {
  const agent = await cast.agent();
  for (const [name, [address, city, state, zip, more]] of Object.entries(HOMES))
    names[(await cast.listing(agent, { address, city, state, zip, ...more })).id] = name;
});

test.each([
  ['Cambridge, Somerville', 'cooper linden'],
  ['cambridge ma or 02139 or 02130', 'linden pond'],
  ['NYC', 'astoria chelsea slope'],
  ['New York City', 'astoria chelsea slope'],
  ['New York, NY', 'astoria chelsea slope'],
  ['Manhattan', 'chelsea'],
  ['Queens', 'astoria'],
  ['Astoria', 'astoria'],
  ['Brooklyn', 'farm slope'],
  ['Brooklyn, NY; Chelsea', 'chelsea slope'],
  ['Chelsea, MA', ''],
  ['Boston', 'ashmont pond'],
  ['Jamaica Plain', 'pond'],
  ['davis square', 'cooper'],
  ['48 N. Linden St #2', 'linden'],
  ['48 Lind', 'linden'],
  ['48 North Linden Street, Cambridge, Massachusetts 02139-4307', 'linden'],
  ['48 Linden St, Salem', ''],
  ['48 Cooper', ''],
  ["480 cooper's green somerville", 'cooper'],
  ['200 West 23 Street, Manhattan', 'chelsea'],
  ['31-10 Ditmars Boulevard', 'astoria'],
  ['73410200', 'linden'],
  ['MLS #73410200', 'linden'],
  ['rls-10987', 'slope'],
  ["1 a' & !(", ''],
])('"%s" finds: %s', async (typed, expected) => {
  const place = parsePlace(typed, DEFAULT_AGENT_REGIONS);
  const { items } = await cast.stranger.call(searchApi.listings, place);
  const found = items.map(({ id }) => names[id]);
  expect(found.sort().join(' ')).toBe(expected);
});
