import fc from 'fast-check';
import { expect, test } from 'vitest';
import { DEFAULT_AGENT_REGIONS } from '../agents/regions';
import { describeFilters, describePlace, searchRoute } from './filters';
import { ANYWHERE, parsePlace } from './place';

test.each([
  ['', {}],
  [' 02139 ', { zip: '02139' }],
  ['Cambridge, MA 02139-4307', { zip: '02139' }],
  ['portland', { city: 'portland' }],
  ['Portland,me', { city: 'Portland', state: 'ME' }],
  ['Concord new hampshire', { city: 'Concord', state: 'NH' }],
  ['New York, N.Y.', { city: 'New York', state: 'NY' }],
  ['Port Washington', { city: 'Port Washington' }],
  ['Vermont', { state: 'VT' }],
])('"%s" is the place %j', (typed, place) => {
  expect(parsePlace(typed, DEFAULT_AGENT_REGIONS)).toEqual({ ...ANYWHERE, ...place });
});

test('a place reads back from the words that describe it', () => {
  const places = fc.record({
    city: fc.constantFrom(null, 'New York', 'St. Augustine', 'Florida City', 'Winter Park'),
    state: fc.constantFrom(...DEFAULT_AGENT_REGIONS),
  });
  fc.assert(
    fc.property(places, (place) => {
      expect(parsePlace(describePlace(place), DEFAULT_AGENT_REGIONS)).toMatchObject({ ...place });
    }),
  );
});

test('filters are described in words, and keep their leading zero in a route', () => {
  const filters = { zip: '02139', maxPrice: '600000', minBeds: 3, minBaths: null, type: 'condo' };
  expect(describeFilters(filters)).toBe('02139 · Up to $600,000 · 3+ bd · Condo');
  expect(searchRoute(filters)).toBe('/buyer?zip=02139&maxPrice=600000&minBeds=3&type=condo');
  expect(searchRoute({ state: 'MA' })).toBe('/buyer?stateCode=MA');
  expect(describeFilters({})).toBe('All homes');
});
