import { expect, test } from 'vitest';
import { HOUR, later, MINUTE } from '../core/time';
import { isPointRelevant, mapLink } from './whereabouts';

const FIRED_AT = '2037-03-01T18:00:00.000Z';
const HOME = { address: '3 Oak & Ash Rd #4', city: 'Stow', state: 'MA', zip: '01775' };

const mapped = (point, home) => new URL(mapLink({ point, home })).searchParams.get('query');

test('the map shows the phone, else the property, else searches for the address', () => {
  const located = { ...HOME, lat: 42.4, lng: -71.5 };
  expect(mapped({ lat: 42.123456, lng: -71 }, located)).toBe('42.12346,-71.00000');
  expect(mapped(null, located)).toBe('42.40000,-71.50000');
  expect(mapped(null, { ...HOME, lat: null, lng: null })).toBe('3 Oak & Ash Rd #4, Stow, MA 01775');
  expect(mapLink({ point: null, home: null })).toBeNull();
});

test('a point counts if it is from this event, or at most 15 minutes old', () => {
  const counts = (age, eventStart) =>
    isPointRelevant({ takenAt: later(FIRED_AT, -age) }, FIRED_AT, eventStart);
  const start = later(FIRED_AT, -HOUR);
  expect([counts(15 * MINUTE, null), counts(15 * MINUTE + 1, null)]).toEqual([true, false]);
  expect([counts(HOUR, start), counts(HOUR + 1, start)]).toEqual([true, false]);
});
