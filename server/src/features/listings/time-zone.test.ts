import { expect, test } from 'vitest';
import zipcodes from 'zipcodes';
import { timeZoneOf } from './time-zone';

test.each([
  ['Pensacola, by position', { lat: 30.42, lng: -87.22 }, 'America/Chicago'],
  ['Pensacola, by ZIP', { zip: '32501' }, 'America/Chicago'],
  ['Blountstown, on the line', { zip: '32424', lat: 30.44, lng: -85.05 }, 'America/Chicago'],
  ['Pensacola, by name', { city: 'PENSACOLA', state: 'FL' }, 'America/Chicago'],
  ['Port St. Joe', { zip: '32456' }, 'America/New_York'],
  ['Tallahassee', { zip: '32301', lat: 30.44, lng: -84.28 }, 'America/New_York'],
  ['Lubec, beside Canada', { zip: '04652', lat: 44.86, lng: -66.98 }, 'America/New_York'],
  ['Austin, by ZIP', { zip: '78701' }, 'America/Chicago'],
  ['Austin, by name', { city: 'austin', state: 'TX' }, 'America/Chicago'],
  ['Boston, with a mistyped ZIP', { state: 'MA', zip: '92108' }, 'America/New_York'],
  ['a home with neither', {}, 'America/New_York'],
])('the time zone of %s', (_, place, zone) => {
  expect(timeZoneOf(place)).toBe(zone);
});

test('every Florida town has the zone of its ZIP codes', () => {
  const areas = zipcodes.lookupByState('FL');
  expect(areas.map(({ city }) => [city, timeZoneOf({ city, state: 'FL' })])).toEqual(
    areas.map(({ city, zip }) => [city, timeZoneOf({ zip })]),
  );
});
