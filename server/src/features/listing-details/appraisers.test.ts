import { expect, test } from 'vitest';
import { zipTable } from '../listings/zip-table';
import { APPRAISER_DIRECTORY } from './appraiser-sites';
import { appraisersOf } from './appraisers';

const appraisersAt = (lat, lng) => appraisersOf({ state: 'FL', lat, lng });

test.each([
  ['Tampa', 27.95, -82.46, ['Hillsborough']],
  ['Key West', 24.555, -81.78, ['Monroe']],
  ['Islamorada', 24.924, -80.628, ['Monroe']],
  ['Miami Beach', 25.79, -80.13, ['Miami-Dade']],
  ['Hallandale Beach, by the county line', 25.981, -80.148, ['Broward', 'Miami-Dade']],
])('a home in %s leads to the appraiser of its county', (_, lat, lng, counties) => {
  expect(appraisersAt(lat, lng).map(({ label }) => label)).toEqual(
    counties.map((county) => `${county} County appraiser`),
  );
});

test('each of the 67 counties has a site of its own', () => {
  const sites = zipTable()
    .lookupByState('FL')
    .flatMap(({ latitude, longitude }) => appraisersAt(latitude, longitude))
    .flatMap(({ url }) => (url === APPRAISER_DIRECTORY ? [] : url));
  expect(new Set(sites).size).toBe(67);
});

test('a home with no pin, or one outside Florida, leads to the directory', () => {
  for (const appraisers of [appraisersAt(null, null), appraisersAt(42.36, -71.1)])
    expect(appraisers).toMatchObject([{ url: APPRAISER_DIRECTORY }]);
});
