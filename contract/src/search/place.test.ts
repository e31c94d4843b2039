import fc from 'fast-check';
import { expect, test } from 'vitest';
import { DEFAULT_AGENT_REGIONS } from '../agents/regions';
import { describeFilters, describePlace, searchRoute } from './filters';
import { ANYWHERE, parsePlace, splitLastPlace } from './place';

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
  ['5672', { zip: '5672' }],
  ['Portland, OR', { city: 'Portland', state: 'OR' }],
  ['Cambridge, Somerville', { city: 'Cambridge; Somerville' }],
  ['Salem, NH, salem ma or 02139', { city: 'Salem, NH; salem, MA; 02139' }],
  ['02139 02144', { city: '02139; 02144' }],
  ['02139 and Back Bay', { city: '02139; Back Bay' }],
  ['Brooklyn, NY; New York, NY', { city: 'Brooklyn, NY; New York, NY' }],
  ['Manhattan, New York', { city: 'Manhattan', state: 'NY' }],
  ['Park Slope, Brooklyn, NY 11215', { city: 'Park Slope; 11215' }],
  ['48  Linden Row', { address: '48 Linden Row' }],
  ['12000 5th St, Miami, Florida 33131-1234', { address: '12000 5th St, Miami, FL 33131' }],
  ['73410200', { address: '73410200' }],
  ['MLS# TB8312345', { address: 'MLS# TB8312345' }],
])('"%s" is the place %j', (typed, place) => {
  expect(parsePlace(typed, DEFAULT_AGENT_REGIONS)).toEqual({ ...ANYWHERE, ...place });
});

test.each([
  ['Ma', '', 'Ma'],
  ['Portland, ME', '', 'Portland'],
  ['Cambridge, MA, som', 'Cambridge, MA', 'som'],
])('in "%s", "%s" is settled and "%s" is being typed', (typed, ...parts) => {
  expect(splitLastPlace(typed, DEFAULT_AGENT_REGIONS)).toEqual(parts);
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
